import { stopsNamed } from './layout/busStops.js';
import { locate } from './layout/lattice.js';

/** Where the dev panel can stand the rider. The first is where they begin. */
export const riderPlaces = [
  { name: 'Town centre', ...locate([1, 0.55]) },
  { name: 'Railway station', ...locate([3, 5]) },
  { name: 'Suburbs', ...locate([-1, 19]) },
  { name: 'Open country', ...locate([-40, 35]) },
];

/** The busy stop beside the rider. */
export const [homeStop] = stopsNamed('Market Place');
