// What TfL's line statuses and stop disruptions write alike.
import { createNoticeList } from '../alerts/notice.js';
import { firstSentence, oneLine, shorten } from '../alerts/wording.js';
import { FeedError } from './download.js';
import { readHtml } from './htmlText.js';
import { parseJson } from './json.js';

export const TFL = 'Transport for London';

/** TfL lays text out for signs, with line breaks that are written as a backslash and an n. */
export function readTflText(text) {
  const read = readHtml((text ?? '').replaceAll('\\n', ' '));
  return { text: read.text === 'null' ? '' : oneLine(read.text), links: read.links };
}

export const headlineOf = (text) => shorten(firstSentence(text), 120);

/** An error is an object where a list should be. */
export function readTflList(bytes, keyOf, read) {
  const entries = parseJson(bytes, 'TfL');
  if (!Array.isArray(entries)) throw new FeedError("TfL's answer is not a list");
  const list = createNoticeList();
  for (const entry of entries) {
    list.add(entry ? String(keyOf(entry)) : undefined, () => read(entry));
  }
  return list.finish();
}
