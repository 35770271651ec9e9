import { bisector } from 'd3-array';
import { rulerAt } from '../geo/distance.js';
import { DEGREE, FIELD_SEPARATOR, TEXT_FIELDS } from './buildIndex.js';
import { matchWords, SLIP_SHIFT, WHOLE_SHIFT } from './matchWords.js';
import { nearPoints, PART_OF_A_WORD, POINTS } from './ranking.js';

const NO_MATCH = -Infinity;
const lowestBit = (bits) => bits & -bits;
const placeAmong = bisector((found) => -found.score).right;

/** Searches a built index. A match is `{ score, wholeName, result }`. */
export function openIndex(index) {
  const { words, wordStarts, nameLengths, localityLengths, prominences, lats, lons } = index;
  const { postings, postingStarts, text, textStarts, byCode } = index;
  const marks = new Int32Array(index.vocabulary.length);
  // Set by wordPoints beside its result, to spare an object for each entry scored.
  let wholeName = false;

  const fieldsOf = (entry) =>
    text.toString('utf8', textStarts[entry], textStarts[entry + 1]).split(FIELD_SEPARATOR);

  function resultOf(entry) {
    const result = { type: 'stop', lat: lats[entry] / DEGREE, lon: lons[entry] / DEGREE };
    fieldsOf(entry).forEach((value, at) => (result[TEXT_FIELDS[at]] = value || undefined));
    result.locality ??= '';
    if (result.kind) result.type = 'place';
    return result;
  }

  /** Each of an entry's words answers one query word at most, and all must be answered. */
  function wordPoints(entry, { count, firstBit }) {
    const first = wordStarts[entry];
    const nameEnd = first + nameLengths[entry];
    const localityEnd = nameEnd + localityLengths[entry];
    let wanted = (1 << count) - 1;
    let inName = 0;
    let inLocality = 0;
    let whole = 0;
    let slips = 0;
    for (let at = first; at < wordStarts[entry + 1] && wanted; at++) {
      const mark = marks[words[at]];
      const fits = mark & wanted;
      if (!fits) continue;
      const fitsWhole = fits & (mark >> WHOLE_SHIFT);
      const fitsAsTyped = fits & ~(mark >> SLIP_SHIFT);
      wanted ^= lowestBit(fitsWhole || fitsAsTyped || fits);
      if (fitsWhole) whole++;
      if (!fitsAsTyped) slips++;
      if (at < nameEnd) inName += fitsWhole ? 1 : PART_OF_A_WORD;
      else if (at < localityEnd) inLocality++;
    }
    if (wanted || slips > 1) return NO_MATCH;
    wholeName = inName === nameLengths[entry] && whole === count;
    return (
      (POINTS.wholeName * inName) / nameLengths[entry] +
      (POINTS.wholeWords * whole) / count +
      (inLocality && (POINTS.wholeLocality * inLocality) / localityLengths[entry]) +
      (marks[words[first]] & firstBit ? POINTS.sameFirstWord : 0) +
      POINTS.slip * slips
    );
  }

  function mostWordPoints(lead, { count, leadBit }) {
    const whole = marks[lead] & (leadBit << WHOLE_SHIFT) ? count : count - 1;
    const name = POINTS.wholeName * (whole > 0 ? 1 : PART_OF_A_WORD);
    const locality = count > 1 ? POINTS.wholeLocality : 0;
    return name + POINTS.sameFirstWord + locality + (POINTS.wholeWords * whole) / count;
  }

  function standingFrom(near) {
    if (!near) return (entry) => prominences[entry];
    const ruler = rulerAt(near.lat);
    const [east, north] = [
      [1, 0],
      [0, 1],
    ].map((step) => ruler.distance([0, 0], step) / 1000 / DEGREE);
    return (entry) => {
      const across = (lons[entry] - near.lon * DEGREE) * east;
      const up = (lats[entry] - near.lat * DEGREE) * north;
      return Math.floor(prominences[entry]) + nearPoints(Math.sqrt(across * across + up * up));
    };
  }

  function byWords(queryWords, { near, limit, forgiving }) {
    const query = matchWords(index, marks, queryWords, forgiving);
    const standingOf = standingFrom(near);
    const best = [];
    let toBeat = NO_MATCH;
    for (const lead of query.leads) {
      const most = mostWordPoints(lead, query);
      const mostWithNear = most + (near ? POINTS.near : 0);
      for (let at = postingStarts[lead]; at < postingStarts[lead + 1]; at++) {
        const entry = postings[at];
        if (prominences[entry] + mostWithNear <= toBeat) break;
        const standing = standingOf(entry);
        if (standing + most <= toBeat) continue;
        const score = standing + wordPoints(entry, query);
        if (score <= toBeat || best.some((found) => found.entry === entry)) continue;
        best.splice(placeAmong(best, -score), 0, { entry, score, wholeName });
        if (best.length > limit) best.pop();
        if (best.length === limit) toBeat = best[limit - 1].score;
      }
    }
    return best.map((found) => ({ ...found, result: resultOf(found.entry) }));
  }

  const codeOf = (entry) => fieldsOf(entry)[0];
  const findCode = bisector(codeOf).left;

  function withCode(code) {
    const entry = byCode[findCode(byCode, code)];
    return entry !== undefined && codeOf(entry) === code ? resultOf(entry) : undefined;
  }

  return { byWords, withCode };
}
