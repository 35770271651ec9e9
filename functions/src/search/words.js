// Each group's words stand for one another.
// prettier-ignore
const SYNONYMS = [
  ['rd', 'road'], ['st', 'street'], ['st', 'saint'], ['ave', 'av', 'avenue'], ['ln', 'lane'],
  ['dr', 'drive'], ['sq', 'square'], ['stn', 'station'], ['ctr', 'center', 'centre'],
  ['cres', 'crescent'], ['gdns', 'gardens'], ['pk', 'park'], ['pl', 'place'], ['ct', 'court'],
  ['cl', 'close'], ['terr', 'terrace'], ['gt', 'great'], ['mt', 'mount'], ['jn', 'jct', 'junction'],
  ['x', 'cross'], ['hosp', 'hospital'], ['sch', 'school'], ['intl', 'international'],
  ['rail', 'railway', 'train'],
];

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Lower-case words without accents, apostrophes or "and", which is as often written "&". */
export const wordsOf = (text = '') =>
  (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\p{M}'’‘`ʼ]/gu, '')
      .match(/[a-z0-9]+/g) ?? []
  ).filter((word, position) => word !== 'and' || position === 0);

/** The word itself, and those that mean the same. */
export const spellingsOf = (word) => [
  ...new Set([word, ...SYNONYMS.filter((group) => group.includes(word)).flat()]),
];

/** Every string that is one dropped, added, changed or swapped letter away. */
export function oneSlipFrom(word) {
  const slips = new Set();
  for (let at = 0; at <= word.length; at++) {
    const [head, tail] = [word.slice(0, at), word.slice(at)];
    slips.add(head + tail.slice(1));
    if (tail.length > 1) slips.add(head + tail[1] + tail[0] + tail.slice(2));
    for (const letter of LETTERS)
      slips.add(head + letter + tail).add(head + letter + tail.slice(1));
  }
  slips.delete(word);
  return slips;
}

/** Every reading of the words with one space added or removed. */
export function* respacings(words) {
  for (const [at, word] of words.entries()) {
    if (at > 0) yield words.toSpliced(at - 1, 2, words[at - 1] + word);
    for (let cut = 2; cut <= word.length - 2; cut++) {
      yield words.toSpliced(at, 1, word.slice(0, cut), word.slice(cut));
    }
  }
}
