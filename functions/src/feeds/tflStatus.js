import { createNoticeList, makeNotice, readPeriod } from '../alerts/notice.js';
import { firstSentence, oneLine, shorten } from '../alerts/wording.js';
import { parseInstant } from '../time/london.js';
import { FeedError } from './download.js';
import { readHtml } from './htmlText.js';

export const TFL = 'Transport for London';

// TfL's codes are no scale. Each list runs from the worst, and any other code is information.
const SEVERE = [1, 2, 16, 3, 6];
const WARNING = [4, 5, 11, 8, 15, 7, 9];
const NO_ALERT = [10, 18, 20];

const MODES = new Map([
  ['tube', 'metro'],
  ['dlr', 'metro'],
  ['cable-car', 'metro'],
  ['tram', 'tram'],
  ['overground', 'rail'],
  ['elizabeth-line', 'rail'],
  ['bus', 'bus'],
  ['river-bus', 'ferry'],
]);
export const TFL_MODES = [...MODES.keys()];

/** TfL lays text out for signs, with line breaks that are written as a backslash and an n. */
export function readTflText(text) {
  const read = readHtml((text ?? '').replaceAll('\\n', ' '));
  return { text: read.text === 'null' ? '' : oneLine(read.text), links: read.links };
}

export const headlineOf = (text) => shorten(firstSentence(text), 120);

/** An error is an object where a list should be. */
export function readTflList(bytes, keyOf, read) {
  let entries;
  try {
    entries = JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw new FeedError("TfL's answer is not JSON");
  }
  if (!Array.isArray(entries)) throw new FeedError("TfL's answer is not a list");
  const list = createNoticeList();
  for (const entry of entries)
    list.add(entry ? String(keyOf(entry)) : undefined, () => read(entry));
  return list.finish();
}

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
    scopes: [{ kind: 'tflLine', lineId: id, name, modeName, mode: MODES.get(modeName), stops }],
  });
}

function readLine(line, now) {
  if (typeof line.name !== 'string' || !line.id || !line.lineStatuses) {
    throw new Error('it is not a line status');
  }
  if (!MODES.has(line.modeName)) return [];
  const troubles = line.lineStatuses
    .map((status) => ({ ...status, statusSeverity: Number(status.statusSeverity) }))
    .filter((status) => !NO_ALERT.includes(status.statusSeverity));
  const reasonOf = (status) => oneLine(status.reason ?? '');
  return [...new Set(troubles.map(reasonOf))].map((reason) =>
    readEvent(
      line,
      troubles.filter((status) => reasonOf(status) === reason),
      now,
    ),
  );
}

/** Reads TfL's line statuses as `{ notices, skipped }`. They have a `subject` in place of a key. */
export const readLineStatuses = (bytes, now) =>
  readTflList(
    bytes,
    (line) => line.id,
    (line) => readLine(line, now),
  );
