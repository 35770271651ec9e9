import { decodePack, encodePack } from '../../../store/packs.js';
import { DAY } from '../../../time/london.js';
import { SEEN_AT, TALLY_LENGTH, newTally } from './tally.js';

// Keeps a page under a document's 1 MiB, however badly it compresses.
const MAX_TALLIES = 10_000;
const FORGET_AFTER_SECONDS = 60 * DAY;

function pack(tallies, now) {
  const kept = tallies.filter(([, tally]) => now - tally[SEEN_AT] < FORGET_AFTER_SECONDS);
  if (kept.length > MAX_TALLIES) {
    kept.sort(([, a], [, b]) => b[SEEN_AT] - a[SEEN_AT]).splice(MAX_TALLIES);
  }
  const values = new Float32Array(kept.length * TALLY_LENGTH);
  kept.forEach(([, tally], index) => {
    values.set(tally, index * TALLY_LENGTH);
    // An instant does not fit in 32 bits of floating point, but an age does.
    values[index * TALLY_LENGTH + SEEN_AT] = now - tally[SEEN_AT];
  });
  return encodePack({ now, keys: kept.map(([key]) => key), values }, { level: 1 });
}

function unpackTally({ now, values }, index) {
  const tally = newTally();
  for (let field = 0; field < TALLY_LENGTH; field++) {
    tally[field] = values[index * TALLY_LENGTH + field];
  }
  tally[SEEN_AT] = now - tally[SEEN_AT];
  return tally;
}

/** The tallies, by key, of one document. Each is unpacked when first used, for a quick start. */
export function openPage({ savedAt = 0, bytes } = {}) {
  const { keys = [], ...saved } = bytes ? decodePack(bytes) : {};
  // A tally, or else its index among the saved ones.
  const entries = new Map();
  keys.forEach((key, index) => entries.set(key, index));

  function tally(key) {
    const entry = entries.get(key);
    if (Array.isArray(entry)) return entry;
    const opened = entry === undefined ? newTally() : unpackTally(saved, entry);
    entries.set(key, opened);
    return opened;
  }

  const everyTally = () => Array.from(entries.keys(), (key) => [key, tally(key)]);
  return { savedAt, changed: false, tally, toBytes: (now) => pack(everyTally(), now) };
}
