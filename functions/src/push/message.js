import { badgesOf } from '../alerts/placing/reach.js';
import { oneLine, shorten } from '../alerts/wording.js';
import { digestOf } from '../store/digest.js';

const MAX_LINES_NAMED = 5;

function linesOf({ reaches }) {
  const lines = badgesOf(reaches);
  return lines.length > MAX_LINES_NAMED ? '' : lines.map(({ name }) => name).join(', ');
}

/** Gives the notification for a subscriber. Its `id` is the same at every attempt. */
export function messageAbout(alert) {
  const [alertId] = alert.ids;
  const title = shorten(alert.title, 120);
  const body = shorten(
    [linesOf(alert), oneLine(alert.description)].filter(Boolean).join(' · '),
    240,
  );
  return ({ id, token }) => ({
    id: digestOf(`${id} ${alertId} ${alert.severity}`),
    token,
    title,
    body,
    data: { alertId },
  });
}
