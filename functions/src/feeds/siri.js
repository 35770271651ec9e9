import { LRUCache } from 'lru-cache';
import { parseInstant } from '../time/london.js';
import { detach } from './csv.js';
import { FeedError } from './download.js';
import { eachXmlRecord, textAt } from './xml.js';

// A national file repeats a few thousand times among 60,000, and most again in the next file.
const instants = new LRUCache({ max: 30_000 });

export function instantAt(element, ...names) {
  const text = textAt(element, ...names);
  if (text && !instants.has(text)) instants.set(detach(text), parseInstant(text));
  return instants.get(text) || undefined;
}

/** An operator's or a stop's code, which publishers write in either case. */
export const codeAt = (element, ...names) => textAt(element, ...names)?.toUpperCase();

// London's LineRef is an internal number.
export const lineOf = (journey) =>
  textAt(journey, 'PublishedLineName') ?? textAt(journey, 'LineRef');

/**
 * Calls `onRecord` with each `record` element of a SIRI delivery, and gives the time it was made.
 * A delivery that reports an error is refused, since it would read as "nothing to report".
 */
export async function eachSiriRecord(chunks, record, onRecord) {
  const wanted = {
    root: 'Siri',
    record: [record, 'ResponseTimestamp', 'Status', 'ErrorCondition'],
  };
  let producedAt;
  await eachXmlRecord(chunks, wanted, (element) => {
    if (element.name === record) onRecord(element);
    else if (element.name === 'ResponseTimestamp') producedAt ??= instantAt(element);
    else if (element.name === 'ErrorCondition' || /^(false|0)$/i.test(textAt(element))) {
      throw new FeedError('The SIRI delivery reports an error of its own');
    }
  });
  return producedAt;
}
