import { notReady, outsideCoverage } from '../middleware/refusals.js';
import { cachedRead } from '../store/cachedRead.js';
import { DAY, MINUTE } from '../time/london.js';
import { bestFirst, findByName } from './findByName.js';
import { loadForeignPlaces } from './foreignPlaces.js';
import { findPostcodes, isForeignPostcode, postcodeArea } from './postcodes.js';
import { POINTS } from './ranking.js';
import { openIndex } from './searchIndex.js';
import { PARTS, readPack, readPointer } from './storedPacks.js';
import { wordsOf } from './words.js';

const MAX_RESULTS = 20;
const POSTCODE_AREAS_KEPT = 20;

const isTownOrStation = ({ kind, mode }) =>
  kind === 'town' || ['rail', 'metro', 'subway', 'tram'].includes(mode);

function codeMatches(stops, text, matches) {
  const result = stops?.index.withCode(text.replaceAll(' ', '').toUpperCase());
  if (!result) return [];
  // In lower case, "lee" is more likely the start of Leeds than the code of Lee.
  const yields = text.length === 3 && text !== text.toUpperCase();
  const rival = Math.max(...matches.filter((m) => isTownOrStation(m.result)).map((m) => m.score));
  return [{ result, score: yields && rival > 0 ? rival : POINTS.code }];
}

async function postcodeMatches(streets, text) {
  const area = postcodeArea(text);
  const lines = area && (await streets?.postcodesIn(area));
  if (!lines) return [];
  return findPostcodes(lines, text, MAX_RESULTS / 2).map((result) => ({
    result,
    score: POINTS.code,
  }));
}

export function createSearch({ store, clock }) {
  let foreignPlaces;

  async function loadPart(part, loaded) {
    const pointer = await readPointer(store, part);
    if (!pointer || pointer.version === loaded?.version) return loaded;
    const load = (name) => readPack(store, pointer, name);
    return {
      version: pointer.version,
      index: openIndex(await load('index')),
      postcodesIn: cachedRead({ clock, seconds: DAY, max: POSTCODE_AREAS_KEPT, load }),
    };
  }
  const readPart = cachedRead({ clock, seconds: 5 * MINUTE, max: PARTS.length, load: loadPart });

  // Perth and Boston are British first. A street or hamlet called Paris is not what was meant.
  async function isAbroad(words, matches, served) {
    const isForeign = await (foreignPlaces ??= loadForeignPlaces());
    // When nothing matches, the first words may still name it: "Belfast City Airport".
    const lengths = matches.length > 0 ? [words.length] : [words.length, 2, 1];
    const name = lengths.map((length) => words.slice(0, length)).find(isForeign);
    if (!name) return false;
    const { asTyped } = findByName(served, name, { limit: MAX_RESULTS });
    return !asTyped.some(({ wholeName, result }) => wholeName && isTownOrStation(result));
  }

  async function find(text, near) {
    if (isForeignPostcode(text)) throw outsideCoverage();
    const [stops, towns, streets] = await Promise.all(PARTS.map((part) => readPart(part)));
    const indexesOf = (...parts) => parts.filter(Boolean).map((part) => part.index);
    const indexes = indexesOf(stops, towns, streets);
    if (indexes.length === 0) throw notReady();
    const words = wordsOf(text);
    if (words.length === 0) return [];

    const { asTyped, forgiven } = findByName(indexes, words, { near, limit: MAX_RESULTS });
    const coded = [...codeMatches(stops, text, asTyped), ...(await postcodeMatches(streets, text))];
    const named = coded.length > 0 ? asTyped : forgiven();
    if (coded.length === 0 && (await isAbroad(words, named, indexesOf(stops, towns)))) {
      throw outsideCoverage();
    }
    return bestFirst([...named, ...coded])
      .slice(0, MAX_RESULTS)
      .map((match) => match.result);
  }

  return { find };
}
