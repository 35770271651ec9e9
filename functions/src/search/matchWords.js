import { bisectLeft, least, sum } from 'd3-array';
import { oneSlipFrom, spellingsOf } from './words.js';

export const MAX_QUERY_WORDS = 10;
// A mark has three bits for each query word: it fits, it fits whole, it fits only with a slip.
export const WHOLE_SHIFT = MAX_QUERY_WORDS;
export const SLIP_SHIFT = 2 * MAX_QUERY_WORDS;

const SHORTEST_WITH_SLIP = 3;
const SHORTEST_PREFIX_WITH_SLIP = 5;

/** Runs `{ from, to }` of the sorted vocabulary that a query word may stand for, best last. */
function runsFor(vocabulary, word, forgiving) {
  function run(text, asPrefix, shift) {
    const from = bisectLeft(vocabulary, text);
    if (!vocabulary[from]?.startsWith(text)) return [];
    if (asPrefix) return { from, to: bisectLeft(vocabulary, `${text}~`, from), shift };
    return vocabulary[from] === text ? { from, to: from + 1, shift } : [];
  }
  const slips = forgiving && word.length >= SHORTEST_WITH_SLIP ? [...oneSlipFrom(word)] : [];
  return [
    ...slips.map((slip) => run(slip, slip.length >= SHORTEST_PREFIX_WITH_SLIP, SLIP_SHIFT)),
    run(word, true, 0),
    ...spellingsOf(word).map((spelling) => run(spelling, false, WHOLE_SHIFT)),
  ].flat();
}

/**
 * Marks each word of the index with how it fits the query, and gives the index words of the
 * rarest query word, whose entries are the only ones worth scoring.
 */
export function matchWords({ vocabulary, postingStarts }, marks, queryWords, forgiving) {
  // Longest first, so that "st" does not use up the word that "station" needs.
  const words = queryWords.toSorted((a, b) => b.length - a.length);
  const runsByWord = words.map((word) => runsFor(vocabulary, word, forgiving));
  const rarest = least(runsByWord, (runs) =>
    sum(runs, ({ from, to }) => postingStarts[to] - postingStarts[from]),
  );

  marks.fill(0);
  const leads = new Set();
  runsByWord.forEach((runs, position) => {
    const bit = 1 << position;
    for (const { from, to, shift } of runs.toReversed()) {
      for (let word = from; word < to; word++) {
        if (!(marks[word] & bit)) marks[word] |= bit | (bit << shift);
        if (runs === rarest) leads.add(word);
      }
    }
  });

  return {
    leads,
    leadBit: 1 << runsByWord.indexOf(rarest),
    firstBit: 1 << words.indexOf(queryWords[0]),
    count: words.length,
  };
}
