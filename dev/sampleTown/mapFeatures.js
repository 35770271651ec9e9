import { mapArea, mapLine, mapPoint } from '../baseMap/features.js';
import { districts } from './layout/districts.js';
import { grounds, ponds, river } from './layout/landscape.js';
import { locate, range, trace } from './layout/lattice.js';
import { countryRoads, mainStreets } from './layout/mainStreets.js';
import { metroPath, railwayPath } from './layout/railLines.js';
import { sideStreets } from './layout/sideStreets.js';

const SHOPPING_STREETS = { west: -5, south: -2, east: 5, north: 2 };

// prettier-ignore
const boxOutline = ({ west, south, east, north }) =>
  trace([[west, south], [east, south], [east, north], [west, north], [west, south]]);

function roundOutline({ centre: [u, v], radius }) {
  const ring = range(0, 35)
    .map((step) => (step * Math.PI) / 18)
    .map((angle) => {
      const reach = radius * (1.08 + 0.08 * Math.sin(3 * angle + u));
      return [u + reach * Math.cos(angle), v + reach * Math.sin(angle)];
    });
  return trace([...ring, ring[0]], 1);
}

const middleOf = ({ west, south, east, north }) => locate([(west + east) / 2, (south + north) / 2]);

const streetLines = (kind, streets) =>
  streets.map(({ name, corners }) => mapLine(kind, trace(corners), name));

export const mapFeatures = () => [
  ...districts.map((district) => mapArea('built-up', roundOutline(district))),
  mapArea('shops', boxOutline(SHOPPING_STREETS)),
  ...grounds.map((ground) => mapArea(ground.kind, boxOutline(ground))),
  ...ponds.map((pond) => mapArea('pond', roundOutline(pond))),
  mapLine('river', trace(river.course), river.name),
  ...streetLines('side-street', sideStreets),
  ...streetLines('main-street', [...mainStreets, ...countryRoads]),
  mapLine('railway', railwayPath),
  mapLine('metro', metroPath),
  ...grounds.map((ground) => mapPoint('landmark', middleOf(ground), ground.name)),
  ...districts.map(({ name, centre }) => mapPoint('district', locate(centre), name)),
];
