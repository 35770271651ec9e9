import { least, sum } from 'd3-array';
import { HOUR, MINUTE } from '../time/london.js';
import { FORWARD } from './raptor.js';
import { walkSeconds } from './walking.js';

const SHORT_WALK = 20 * MINUTE;
const LONGEST_WALK = HOUR;
// Another vehicle is only worth listing if it saves more than this.
const WORTH_A_CHANGE = 5 * MINUTE;

export const isShortWalk = (metres) => walkSeconds(metres) <= SHORT_WALK;

const changeCount = ({ rides }) => Math.max(0, rides.length - 1);

const isAsGood = (a, b) =>
  a.departAt >= b.departAt && a.arriveAt <= b.arriveAt && changeCount(a) <= changeCount(b);

function isNeedlessBeside(journey, simpler) {
  const ridesSaved = journey.rides.length - simpler.rides.length;
  const lost =
    Math.max(0, journey.departAt - simpler.departAt) +
    Math.max(0, simpler.arriveAt - journey.arriveAt);
  return simpler.rides.length > 0 && ridesSaved > 0 && lost <= ridesSaved * WORTH_A_CHANGE;
}

function walkAlone({ metres, direction, earliest, latest }) {
  const seconds = walkSeconds(metres);
  if (seconds > LONGEST_WALK || seconds > latest - earliest) return null;
  const departAt = direction === FORWARD ? earliest : latest - seconds;
  return { departAt, arriveAt: departAt + seconds, rides: [], links: [{ metres, seconds }] };
}

/**
 * The journeys worth showing, with walking alone if that is sensible. The earliest arrival comes
 * first, or the latest departure when working back from an arrival.
 */
export function shortlist(journeys, query) {
  const { metres, direction, count } = query;
  const cost = ({ departAt, arriveAt }) => (direction === FORWARD ? arriveAt : -departAt);
  const duration = ({ departAt, arriveAt }) => arriveAt - departAt;

  const walk = walkAlone(query);
  const beatsWalking = (journey) =>
    sum(journey.links, (link) => link.metres) < metres &&
    (!isShortWalk(metres) || duration(journey) < duration(walk));
  const options = walk ? journeys.filter(beatsWalking) : [...journeys];
  if (walk && (isShortWalk(metres) || options.every((other) => cost(walk) < cost(other)))) {
    options.push(walk);
  }

  // In this order, a journey can only be beaten by one before it.
  options.sort(
    (a, b) => cost(a) - cost(b) || changeCount(a) - changeCount(b) || duration(a) - duration(b),
  );
  const distinct = options.filter(
    (journey, rank) =>
      rank === 0 ||
      !options.some(
        (other, otherRank) =>
          (otherRank < rank && isAsGood(other, journey)) || isNeedlessBeside(journey, other),
      ),
  );

  const shown = distinct.slice(0, count);
  const simplest = least(distinct, changeCount);
  if (simplest && !shown.includes(simplest)) shown[count - 1] = simplest;
  return shown;
}
