import { metresBetween } from '../geo/distance.js';
import { MAX_QUERY_WORDS } from './matchWords.js';
import { respacings } from './words.js';

const FEW_MATCHES = 5;
const SAME_TOWN_METRES = 4000;

const isSame = (a, b) =>
  a.id === b.id ||
  (a.kind === 'town' &&
    b.kind === 'town' &&
    a.name === b.name &&
    metresBetween(a, b) < SAME_TOWN_METRES);

export const bestFirst = (matches) =>
  matches
    .sort((a, b) => b.score - a.score)
    .filter((match, at) => matches.findIndex(({ result }) => isSame(result, match.result)) === at);

/** Matches for the words as typed, and a way to widen them by forgiving one slip. */
export function findByName(indexes, words, options) {
  const search = (reading, forgiving) =>
    indexes.flatMap((index) =>
      index.byWords(reading.slice(0, MAX_QUERY_WORDS), { ...options, forgiving }),
    );
  const asTyped = search(words, false);

  function forgiven() {
    // One word may be a slip that happens to be some small stop's name, as "Picadilly" is.
    const isSure = words.length > 1 && asTyped.some((match) => match.wholeName);
    if (isSure || asTyped.length >= FEW_MATCHES) return asTyped;
    const respaced = [...respacings(words)].flatMap((reading) => search(reading, false));
    return [...asTyped, ...search(words, true), ...respaced.filter((match) => match.wholeName)];
  }

  return { asTyped, forgiven };
}
