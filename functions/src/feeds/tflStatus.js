import { groups } from 'd3-array';
import { makeNotice, readPeriod } from '../alerts/notice.js';
import { oneLine } from '../alerts/wording.js';
import { parseInstant } from '../time/london.js';
import { TFL_MODES } from './tflModes.js';
import { headlineOf, readTflList, readTflText, TFL } from './tflNotices.js';

// TfL's codes are no scale. Each list runs from the worst, and any other code is information.
const SEVERE = [1, 2, 16, 3, 6];
const WARNING = [4, 5, 11, 8, 15, 7, 9];
const NO_ALERT = [10, 18, 20];

function gravityOf({ statusSeverity }) {
  const place = [...SEVERE, ...WARNING].indexOf(statusSeverity);
  return place < 0 ? SEVERE.length + WARNING.length : place;
}

const severityOf = ({ statusSeverity: code }) =>
  SEVERE.includes(code) ? 'severe' : WARNING.includes(code) ? 'warning' : 'info';

function titleOf({ name, modeName }, status, reason) {
  // Every bus notice is a "Special Service", and one text often serves several routes.
  if (modeName === 'bus' && reason) return headlineOf(reason);
  const isLine = ['tube', 'overground'].includes(modeName) && !/(line|overground)$/i.test(name);
  const state = status.statusSeverityDescription ?? 'Disruption';
  return `${name}${isLine ? ' line' : ''}: ${state.toLowerCase()}`;
}

/** Statuses with one reason are one event, seen on several sections or in several ways. */
function readEvent(line, statuses, now) {
  const [worst] = statuses.toSorted((a, b) => gravityOf(a) - gravityOf(b));
  const reason = readTflText(worst.reason ?? worst.disruption?.description);
  const periods = statuses
    .flatMap((status) => status.validityPeriods ?? [])
    .map(({ fromDate, toDate }) => readPeriod(fromDate, toDate));
  const sections = statuses.map((status) => status.disruption?.affectedStops ?? []);
  const isWholeLine = sections.some((section) => section.length === 0);
  const stops = (isWholeLine ? [] : sections.flat()).map((stop) => ({
    id: (stop.naptanId ?? stop.id).toUpperCase(),
  }));
  const isLiveTrouble =
    line.modeName !== 'bus' && (worst.disruption?.category ?? 'RealTime') === 'RealTime';
  const { id, name, modeName } = line;

  return makeNotice({
    entry: id,
    // TfL restarts the period of live trouble at each update.
    subject: `line:${id}:${isLiveTrouble ? 'live' : periods[0]?.from}`,
    gist: reason.text || undefined,
    source: TFL,
    severity: severityOf(worst),
    title: titleOf(line, worst, reason.text),
    description: reason.text,
    advice: readTflText(worst.disruption?.additionalInfo).text,
    links: reason.links,
    periods: periods.length > 0 ? periods : [{ from: now }],
    undated: periods.length === 0,
    updatedAt:
      parseInstant(worst.disruption?.lastUpdate ?? worst.disruption?.created ?? '') ||
      periods[0]?.from,
    scopes: [{ kind: 'tflLine', lineId: id, name, modeName, mode: TFL_MODES.get(modeName), stops }],
  });
}

function readLine(line, now) {
  if (typeof line.name !== 'string' || !line.id || !line.lineStatuses) {
    throw new Error('it is not a line status');
  }
  if (!TFL_MODES.has(line.modeName)) return [];
  const troubles = line.lineStatuses
    .map((status) => ({ ...status, statusSeverity: Number(status.statusSeverity) }))
    .filter((status) => !NO_ALERT.includes(status.statusSeverity));
  const events = groups(troubles, (status) => oneLine(status.reason ?? ''));
  return events.map(([, statuses]) => readEvent(line, statuses, now));
}

/** Reads TfL's line statuses as `{ notices, skipped }`. They have a `subject` in place of a key. */
export const readLineStatuses = (bytes, now) =>
  readTflList(
    bytes,
    (line) => line.id,
    (line) => readLine(line, now),
  );
