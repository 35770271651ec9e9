import { makeNotice, readPeriod } from '../alerts/notice.js';
import { headlineOf, readTflList, readTflText, TFL } from './tflStatus.js';

// On a sign this heading has a line to itself, and so no full stop.
const CLOSED_HEADING = /^Bus Stop Closed\.? ?(?=[A-Z]|$)/;

/** A diversion or a line's closure is posted at each of its stops, and reads as one alert. */
function titleOf({ type, commonName }, text) {
  const detail = text.replace(CLOSED_HEADING, '');
  if (type !== 'Closure') return headlineOf(text) || `${commonName}: ${type}`;
  if (/\bdiversion\b/i.test(detail)) return `Stop closed: ${headlineOf(detail)}`;
  return `${/station$/i.test(commonName) && detail === text ? 'Closed' : 'Stop closed'}: ${commonName}`;
}

function readStopNotice(entry, now) {
  const { atcoCode, stationAtcoCode, type, fromDate, toDate } = entry;
  // A bus stop's "station" is the group of poles on both sides of the road.
  const id = (
    /^9\d\dG/i.test(stationAtcoCode) && !/^[0-8]/.test(atcoCode) ? stationAtcoCode : atcoCode
  )?.toUpperCase();
  if (!id) throw new Error('it has no atcoCode');
  const { text, links } = readTflText(entry.description);
  const closed = type === 'Closure';
  const isPartClosure = type === 'Part Closure';
  const period = fromDate ? readPeriod(fromDate, toDate) : { from: now };
  const isStation = id.startsWith('9');

  return makeNotice({
    subject: `stop:${id}:${type}`,
    gist: isPartClosure ? text : undefined,
    source: TFL,
    severity: closed || isPartClosure ? 'warning' : 'info',
    title: titleOf({ commonName: id, ...entry }, text),
    description: text.replace(CLOSED_HEADING, 'Bus Stop Closed. ').trim(),
    links,
    periods: [period],
    undated: !fromDate,
    updatedAt: period.from,
    scopes: [
      {
        kind: 'posted',
        stop: { id },
        closed,
        // At a station it is about a lift or one line, and leaves the other trains alone.
        wording: isStation && !closed ? text : undefined,
      },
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
