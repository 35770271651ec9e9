import { ascending, group, max, min } from 'd3-array';
import { idOf } from '../notice.js';
import { tidyPeriods } from '../periods.js';
import { rankOf, worseOf } from '../severity.js';
import { unique, uniqueBy } from '../unique.js';

const gistOf = ({ source, gist, title, description }) =>
  `${source} ${gist ?? title + description}`.toLowerCase().replace(/[^\p{L}\d]/gu, '');

const placeOf = ({ reaches }) =>
  reaches.map(({ stopIds, areas, services }) => [stopIds.toSorted(), areas, services]);

// Merging is never allowed to show an alert at a place and time that no member gave.
const SAME_ALERT = [
  ({ ids }) => ids[0],
  (alert) => JSON.stringify([gistOf(alert), alert.periods]),
  (alert) => JSON.stringify([gistOf(alert), alert.severity, placeOf(alert)]),
];

function merge(alerts) {
  if (alerts.length === 1) return alerts[0];
  const all = (field) => alerts.flatMap((alert) => alert[field] ?? []);
  return {
    ...alerts[0],
    ids: unique(all('ids')),
    severity: all('severity').reduce(worseOf),
    advice: unique(all('advice')).join('\n\n') || undefined,
    links: uniqueBy(all('links'), ({ url }) => url),
    periods: tidyPeriods(all('periods')),
    announceFrom: min(alerts, (alert) => alert.announceFrom ?? 0),
    updatedAt: max(all('updatedAt')),
    changedAt: max(all('changedAt')),
    reaches: uniqueBy(all('reaches'), (reach) => JSON.stringify(reach)),
  };
}

/** Whether a station's message only points at this incident, and rates it no worse. */
export const isSignpostedBy = (incident, message) =>
  Boolean(message.aboutPage) &&
  incident.page === message.aboutPage &&
  rankOf(incident.severity) >= rankOf(message.severity);

/** Shows the incident in the message's place, at the message's stations too. */
const withSignpost = (incident, message) => ({
  ...incident,
  ids: unique([...incident.ids, ...message.ids]),
  reaches: [...incident.reaches, ...message.reaches],
});

/** An alert answers to the id of each notice in it, and goes by that of the longest-standing. */
export const asAlert = (notice) => ({ ...notice, ids: [idOf(notice)] });

/** Makes one alert of placed notices in the same words that share their times or their place. */
export function mergeRepeats(notices) {
  let alerts = notices
    .toSorted((a, b) => a.firstSeen - b.firstSeen || ascending(a.key, b.key))
    .map(asAlert);
  for (const keyOf of SAME_ALERT) alerts = [...group(alerts, keyOf).values()].map(merge);

  const messages = alerts.filter((alert) => alert.aboutPage);
  return alerts
    .filter((alert) => !alert.aboutPage || !alerts.some((other) => isSignpostedBy(other, alert)))
    .map((alert) =>
      messages.filter((message) => isSignpostedBy(alert, message)).reduce(withSignpost, alert),
    );
}
