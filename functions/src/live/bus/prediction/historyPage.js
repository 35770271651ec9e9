import { decodePack, encodePack } from '../../../store/packs.js';
import { DAY } from '../../../time/london.js';
import { SEEN_AT, TALLY_LENGTH, newTally } from './tally.js';

// Keeps a page under a document's 1 MiB, however badly it compresses.
const MAX_TALLIES = 10_000;
const FORGET_AFTER_SECONDS = 60 * DAY;

function pack(tallies, now) {
  const kept = [...tallies].filter(([, tally]) => now - tally[SEEN_AT] < FORGET_AFTER_SECONDS);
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

function unpack(bytes) {
  const { now, keys, values } = decodePack(bytes);
  const tallies = new Map();
  keys.forEach((key, index) => {
    const tally = newTally().map((_, field) => values[index * TALLY_LENGTH + field]);
    tally[SEEN_AT] = now - tally[SEEN_AT];
    tallies.set(key, tally);
  });
  return tallies;
}

/** The tallies, by key, that are stored in one document. */
export function openPage({ savedAt = 0, bytes } = {}) {
  const tallies = bytes ? unpack(bytes) : new Map();
  return {
    savedAt,
    changed: false,
    toBytes: (now) => pack(tallies, now),
    tally(key) {
      if (!tallies.has(key)) tallies.set(key, newTally());
      return tallies.get(key);
    },
  };
}
