// Reads "Southern between London Victoria and Oxted / East Grinstead via Woldingham". Each phrase
// becomes a letter, so that a sentence's shape can be matched with a regular expression.
import { keyOf, wordsOf } from './stationNames.js';

const PLACE = 'P';
const OPERATOR = 'O';
const OTHER = '-';
// prettier-ignore
const LINKING_WORDS = new Map([
  ['between', 'b'], ['and', 'a'], ['to', 't'], ['from', 'f'], ['via', 'v'], ['through', 'v'],
  ['/', '/'], [',', '/'], ['or', '/'],
]);
const PLACES = 'P(?:/P)*';
const CLAUSE = new RegExp(
  [
    `(?:b(?<between>${PLACES})a|(?<from>${PLACES})t)(?<to>${PLACES})(?:v(?<via>${PLACES}))?`,
    `[tfv](?<through>${PLACES})(?![/t]P)`,
    `(?<alone>${PLACES})`,
  ].join('|'),
  'dg',
);

const LONGEST_NAME = 7;
const MAX_WORDS = 1000;
// Capitalised, but no part of a place's name.
const NOT_A_PLACE =
  /^(?:(?:mon|tues|wednes|thurs|fri|satur|sun)days?|january|february|april|may|june|july|august|september|october|november|december|stations?|rail|area|closed|closure|lines?|services?|trains?|until|on|at|in|no|all)$/i;

const isCapitalised = (word = '') => /^\p{Lu}/u.test(word);
const mayBeInName = (word) =>
  isCapitalised(word) && !NOT_A_PLACE.test(word) && !LINKING_WORDS.has(word.toLowerCase());

function knownPhraseAt(words, start, { text, names, operators }) {
  // "4 March" is a date, though March has a station.
  if (!isCapitalised(words[start]) || /^\d\d? March$/.test(`${words[start - 1]} ${words[start]}`)) {
    return undefined;
  }
  for (let length = Math.min(LONGEST_NAME, words.length - start); length > 0; length--) {
    const key = keyOf(words.slice(start, start + length));
    const operator = operators.find(({ name }) => keyOf(wordsOf(name)) === key);
    if (operator) return { letter: OPERATOR, length, operator };
    const stations = names.called(key, text);
    if (stations) return { letter: PLACE, length, stations };
  }
  return undefined;
}

function phraseAt(words, start, vocabulary) {
  const known = knownPhraseAt(words, start, vocabulary);
  if (known?.operator) return known;
  const opensSentence = start === 0 || /^[:.]$/.test(words[start - 1]);
  if (!known && (opensSentence || !mayBeInName(words[start]))) {
    return { letter: LINKING_WORDS.get(words[start].toLowerCase()) ?? OTHER, length: 1 };
  }
  // A known name inside a longer one is another place: Epsom Downs is not Epsom.
  let length = known?.length ?? 1;
  while (vocabulary.hasLowerCase && mayBeInName(words[start + length])) length++;
  if (length === known?.length) return known;
  const town = length === 1 ? vocabulary.names.inTown(keyOf([words[start]])) : [];
  return { letter: PLACE, length, stations: town, isTown: true };
}

function phrasesOf(text, names, operators) {
  const words = wordsOf(text).slice(0, MAX_WORDS);
  // In a title or in capitals, a capital letter says nothing of where a name ends.
  const hasLowerCase = words.some((word) => /^\p{Ll}/u.test(word));
  const phrases = [];
  for (let start = 0; start < words.length; start += phrases.at(-1).length) {
    phrases.push(phraseAt(words, start, { text, names, operators, hasLowerCase }));
  }
  return phrases;
}

/**
 * Gives the `operators` that the text names, and its `clauses`: `{ from, to, via }` for the ends of
 * a stretch, `{ through }` for "to / from" and `{ alone }`. Each is a list of `{ stations, isTown }`.
 */
export function readRailProse(text, names, operators) {
  const phrases = phrasesOf(text, names, operators);
  const shape = phrases.map(({ letter }) => letter).join('');
  const placesIn = (span) =>
    span ? phrases.slice(...span).filter(({ stations }) => stations) : [];
  return {
    operators: phrases.flatMap(({ operator }) => operator ?? []),
    clauses: [...shape.matchAll(CLAUSE)].map(({ indices: { groups } }) => ({
      from: placesIn(groups.between ?? groups.from),
      to: placesIn(groups.to),
      via: placesIn(groups.via),
      through: placesIn(groups.through),
      alone: placesIn(groups.alone),
    })),
  };
}
