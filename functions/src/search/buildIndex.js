import { ascending, cumsum } from 'd3-array';
import { wordsOf } from './words.js';

export const DEGREE = 1e5;
export const TEXT_FIELDS = ['code', 'id', 'name', 'locality', 'indicator', 'mode', 'kind'];
export const FIELD_SEPARATOR = '\u001f';

const MAX_WORDS = 30;

const startsOf = (lengths) => Uint32Array.from(cumsum([0, ...lengths]));

function invert(entries, wordCount) {
  const uses = new Uint32Array(wordCount);
  for (const { words } of entries) for (const word of words) uses[word]++;
  const postingStarts = startsOf(uses);
  const next = postingStarts.slice();
  const postings = new Uint32Array(postingStarts.at(-1));
  entries.forEach(({ words }, entry) => words.forEach((word) => (postings[next[word]++] = entry)));
  return { postingStarts, postings };
}

/**
 * Gathers named points into typed arrays that are searched just as they are stored. A point has
 * TEXT_FIELDS, a position, a `prominence` and `alsoKnownBy`: words that find it but are not shown.
 * One with an `alias` is matched as if that were its name.
 */
export function createIndexBuilder() {
  const entries = [];
  const wordIds = new Map();
  const idOf = (word) => wordIds.get(word) ?? wordIds.set(word, wordIds.size).size - 1;

  function add(point) {
    const name = wordsOf(point.alias ?? point.name).slice(0, MAX_WORDS);
    if (name.length === 0) return;
    if (name[0] === 'st') name[0] = 'saint';
    const locality = wordsOf(point.locality).slice(0, MAX_WORDS);
    entries.push({
      text: TEXT_FIELDS.map((field) => point[field]).join(FIELD_SEPARATOR),
      words: [...name, ...locality, ...wordsOf(point.alsoKnownBy)].map(idOf),
      nameLength: name.length,
      localityLength: locality.length,
      prominence: point.prominence,
      code: point.code,
      lat: Math.round(point.lat * DEGREE),
      lon: Math.round(point.lon * DEGREE),
    });
  }

  function finish() {
    // Most prominent first, so that a search can stop early in each word's list.
    entries.sort((a, b) => b.prominence - a.prominence);
    const vocabulary = [...wordIds.keys()].sort();
    const rankOf = new Uint32Array(vocabulary.length);
    vocabulary.forEach((word, rank) => (rankOf[wordIds.get(word)] = rank));
    for (const entry of entries) entry.words = entry.words.map((id) => rankOf[id]);

    const column = (Type, field) => Type.from(entries, (entry) => entry[field]);
    const coded = [...entries.keys()].filter((entry) => entries[entry].code);
    return {
      vocabulary,
      text: Buffer.from(entries.map(({ text }) => text).join('')),
      textStarts: startsOf(entries.map(({ text }) => Buffer.byteLength(text))),
      words: Uint32Array.from(entries.flatMap(({ words }) => words)),
      wordStarts: startsOf(entries.map(({ words }) => words.length)),
      nameLengths: column(Uint8Array, 'nameLength'),
      localityLengths: column(Uint8Array, 'localityLength'),
      prominences: column(Float32Array, 'prominence'),
      lats: column(Int32Array, 'lat'),
      lons: column(Int32Array, 'lon'),
      byCode: Uint32Array.from(coded.sort((a, b) => ascending(entries[a].code, entries[b].code))),
      ...invert(entries, vocabulary.length),
    };
  }

  return { add, finish };
}
