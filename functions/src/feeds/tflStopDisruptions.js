import { makeNotice, readPeriod } from '../alerts/notice.js';
import { headlineOf, readTflList, readTflText, TFL } from './tflNotices.js';

// On a sign this heading has a line to itself, and so no full stop.
const CLOSED_HEADING = /^Bus Stop Closed\.? ?(?=[A-Z]|$)/;

/** A diversion is posted at each stop that it misses. With one title, those merge into one alert. */
function closureTitle(text, stopName, isStation) {
  const detail = text.replace(CLOSED_HEADING, '');
  const subject = /\bdiversion\b/i.test(detail) ? headlineOf(detail) : stopName;
  return [isStation ? 'Closed' : 'Stop closed', subject].filter(Boolean).join(': ');
}

/** A bus stop's "station" is the group of poles on both sides of the road, so its own code counts. */
function stopIdOf({ atcoCode, stationAtcoCode }) {
  const isAtStation = /^9\d\dG/i.test(stationAtcoCode) && !/^[0-8]/.test(atcoCode);
  const id = (isAtStation ? stationAtcoCode : atcoCode)?.trim().toUpperCase();
  if (!id) throw new Error('it has no atcoCode');
  return id;
}

function readStopNotice(entry, now) {
  const id = stopIdOf(entry);
  const isStation = id.startsWith('9');
  const { text, links } = readTflText(entry.description);
  const type = String(entry.type).toLowerCase().replace(/\W/g, '');
  const closed = type === 'closure';
  const period = entry.fromDate ? readPeriod(entry.fromDate, entry.toDate) : { from: now };

  return makeNotice({
    entry: entry.atcoCode,
    subject: `stop:${id}:${type}`,
    // A part closure repeats its line's status word for word.
    gist: type === 'partclosure' ? text : undefined,
    source: TFL,
    severity: closed || type === 'partclosure' ? 'warning' : 'info',
    title: closed
      ? closureTitle(text, entry.commonName, isStation)
      : headlineOf(text) || entry.type,
    description: text.replace(CLOSED_HEADING, 'Bus Stop Closed. ').trim(),
    links,
    periods: [period],
    undated: !entry.fromDate,
    updatedAt: period.from,
    // At an open station it is about a lift or one line, and leaves the other trains alone.
    scopes: [
      { kind: 'posted', stop: { id }, closed, wording: isStation && !closed ? text : undefined },
    ],
  });
}

/** Reads TfL's stop disruptions as `{ notices, skipped }`. */
export const readStopDisruptions = (bytes, now) =>
  readTflList(
    bytes,
    (entry) => entry.atcoCode,
    (entry) => readStopNotice(entry, now),
  );
