import { between, blockKey, junctionsAlong, locate, pairsOf } from './lattice.js';
import { mainStreets } from './mainStreets.js';
import { sideStreets } from './sideStreets.js';

/** No real authority has this ATCO area. */
const ATCO_AREA = '700';
const BLOCKS_BETWEEN_STOPS = 3;
const COMPASS = ['E', 'NE', 'N', 'NW', 'W', 'SW', 'S', 'SE'];

/** By the middle of their block: a name, and the letters on the two flags in the town centre. */
const LANDMARKS = {
  '0.5,0': ['Market Place', 'A', 'B'],
  '-3.5,0': ['Corn Exchange', 'C', 'D'],
  '4.5,0': ['Central Library', 'E', 'F'],
  '-2,1.5': ['Town Hall', 'G', 'H'],
  '3,1.5': ['Theatre Royal', 'J', 'K'],
  '3,4.5': ['Central Station', 'L', 'M'],
  '-2,-1.5': ["St Mary's Church", 'N', 'P'],
  '3,-1.5': ['Old Mill', 'R', 'S'],
  '-2,4.5': ['Castle Gardens'],
  '-2,-7.5': ['Riverside'],
  '3,-7.5': ['Leisure Centre'],
  '7.5,0': ['Victoria Park'],
  '-27.5,0': ['Westmoor Green'],
  '22.5,0': ['Eastfield Shops'],
  '40.5,4': ['Parkway Station'],
  '-2,22.5': ['Water Tower'],
  '-2,-22.5': ['Southfields School'],
  '16.5,22.5': ['Royal Infirmary'],
  '-19.5,13.5': ['University'],
  '16.5,-22.5': ['Retail Park'],
  '-18.5,-19.5': ['The Priory'],
};
const BRIDGES = ['-2,-4.5', '3,-4.5', '12,-4.5', '-12,-4.5'];

function hasStops(street, key, index) {
  if (LANDMARKS[key]) return true;
  return (
    street.name !== 'High Street' && index % BLOCKS_BETWEEN_STOPS === 1 && !BRIDGES.includes(key)
  );
}

const unclaimedTurnings = new Set(sideStreets);

/** A side street that meets this block, and has not yet given its name to other stops. */
function claimTurning(block) {
  const ends = block.map(String);
  const meetsBlock = ({ corners }) => corners.some((at) => ends.includes(String(at)));
  const turning = [...unclaimedTurnings].find(meetsBlock);
  unclaimedTurnings.delete(turning);
  return turning;
}

/** The stop for buses that drive `from` `to`: on their left, a little past its twin. */
function stopBeside(from, to) {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  const [east, north] = to.map((x, axis) => (x - from[axis]) / length);
  const halt = between(from, to, 0.72);
  const place = [halt[0] - north * 0.08, halt[1] + east * 0.08];
  const bearing = COMPASS.at(Math.round(Math.atan2(north, east) / (Math.PI / 4)));
  return { approach: `${from}>${to}`, place, bearing, ...locate(place) };
}

function pairOn(street, [from, to]) {
  const [landmark, ...letters] = LANDMARKS[blockKey(from, to)] ?? [];
  const name = landmark ?? claimTurning([from, to])?.name ?? `${street.name} Farm`;
  return [stopBeside(from, to), stopBeside(to, from)].map((stop, side) => ({
    ...stop,
    name,
    indicator: letters.length ? `Stop ${letters[side]}` : ['adj', 'opp'][side],
    street: street.name,
  }));
}

export const busStops = mainStreets
  .flatMap((street) =>
    pairsOf(junctionsAlong(street.corners))
      .filter((block, index) => hasStops(street, blockKey(...block), index))
      .flatMap((block) => pairOn(street, block)),
  )
  .map((stop, index) => {
    const number = String(index + 1).padStart(4, '0');
    return { ...stop, id: `${ATCO_AREA}0WB${number}`, code: `wen${number}` };
  });

const stopsByApproach = new Map(busStops.map((stop) => [stop.approach, stop]));

export const stopsAlong = (junctions) =>
  pairsOf(junctions).flatMap(([from, to]) => stopsByApproach.get(`${from}>${to}`) ?? []);

export const stopsNamed = (name) => busStops.filter((stop) => stop.name === name);
