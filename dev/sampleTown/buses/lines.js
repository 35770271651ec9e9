import { rulerAt } from '../../../functions/src/geo/distance.js';
import { stopsAlong } from '../layout/busStops.js';
import { junctionsAlong, locate, trace } from '../layout/lattice.js';

export const ruler = rulerAt(locate([0, 0]).lat);

const TOWN_BUSES = { id: 'OP1', code: 'WNDB', name: 'Wendbury Buses' };
const VALLEY_LINK = { id: 'OP2', code: 'WVLK', name: 'Wend Valley Link' };
export const operators = [TOWN_BUSES, VALLEY_LINK];

// `every` and `nightly` are minutes between buses; `via` lists the corners of the outward route.
// prettier-ignore
export const lines = [
  { name: '1', ends: ['Westmoor', 'Eastfield'], every: 10, nightly: 15,
    via: [[-28, 0], [23, 0]] },
  { name: '2', ends: ['Beacon Hill', 'Retail Park'], every: 12, nightly: 20,
    via: [[-2, 23], [-2, 0], [3, 0], [3, -9], [17, -23]] },
  { name: '3', ends: ['Southfields', 'Royal Infirmary'], every: 10, nightly: 20,
    via: [[-2, -23], [-2, 0], [3, 0], [3, 9], [17, 23]] },
  { name: '5', ends: ['Priory Park', 'Beacon Hill'], every: 15, nightly: 30,
    via: [[-19, -20], [-8, -9], [-2, -9], [-2, 23]] },
  { name: '8', ends: ['Retail Park', 'Royal Infirmary'], every: 20,
    via: [[17, -23], [3, -9], [12, -9], [12, 9], [3, 9], [17, 23]] },
  { name: '12', ends: ['Priory Park', 'Royal Infirmary'], every: 20,
    via: [[-19, -20], [-8, -9], [-12, -9], [-12, 9], [3, 9], [17, 23]] },
  { name: 'U1', ends: ['University', 'Central Station'], every: 12, nightly: 30,
    via: [[-20, 14], [-6, 0], [3, 0], [3, 5]] },
  { name: '36', ends: ['Southfields', 'Eastfield'], every: 20, operator: VALLEY_LINK,
    via: [[-2, -23], [-2, -9], [3, -9], [3, 0], [23, 0]] },
  { name: 'X4', ends: ['Westmoor', 'Eastwell Parkway'], every: 15, nightly: 30, operator: VALLEY_LINK,
    via: [[-28, 0], [30, 0], [34, 4], [41, 4]] },
].map((line, index) => ({ id: String(9001 + index), operator: TOWN_BUSES, ...line }));

export const linesNamed = (...names) => lines.filter(({ name }) => names.includes(name));

const TIMETABLED_METRES_A_SECOND = 5.2;

function patternOf(line, directionId) {
  const corners = directionId === 0 ? line.via : line.via.toReversed();
  const stops = stopsAlong(junctionsAlong(corners));
  const kerbs = stops.map(({ lat, lon }) => [lon, lat]);
  const shape = ruler.lineSlice(kerbs[0], kerbs.at(-1), trace(corners));
  const calls = stops.map((stop, index) => {
    const along = ruler.lineDistance(ruler.lineSlice(kerbs[0], kerbs[index], shape));
    return { stop, along, offset: Math.round(along / TIMETABLED_METRES_A_SECOND / 60) * 60 };
  });
  const headsign = line.ends[1 - directionId];
  return { id: `${line.id}-${directionId}`, line, directionId, headsign, shape, calls };
}

/** A line in one direction. A call's `along` is in metres, and its `offset` in seconds. */
export const patterns = lines.flatMap((line) => [patternOf(line, 0), patternOf(line, 1)]);
