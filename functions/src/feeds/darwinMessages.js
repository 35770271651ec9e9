import { makeNotice } from '../alerts/notice.js';
import { oneLine } from '../alerts/wording.js';
import { readHtml } from './htmlText.js';
import { incidentPageOf } from './railIncidents.js';

const SEVERITIES = new Map([
  ['SEVERE', 'severe'],
  ['MAJOR', 'severe'],
  ['MINOR', 'warning'],
]);
const MAX_MESSAGES = 20;

/** A Darwin board's `nrccMessages` as notices. They have no dates, so they start when seen. */
export const readStationMessages = (messages, now) =>
  (messages ?? []).slice(0, MAX_MESSAGES).flatMap((message) => {
    const { text, links } = readHtml(String(message?.xhtmlMessage ?? ''));
    if (!/\p{L}/u.test(text)) return [];
    const aboutPage = incidentPageOf(links);
    return makeNotice({
      // The page outlasts changes of wording.
      key: `message:${aboutPage ?? oneLine(text)}`,
      source: 'National Rail',
      severity: SEVERITIES.get(String(message.severity).toUpperCase()) ?? 'info',
      description: text,
      links,
      aboutPage,
      periods: [{ from: now }],
    });
  });
