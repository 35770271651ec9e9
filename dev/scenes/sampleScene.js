// A scene is what the launcher runs on: a feed `source` to serve, or real `feeds` to read. The jobs
// first catch up through its `openingPolls`; its clock then runs from `startAt`, or in real time.
// Once it is imported, `survey` gives its map and the places where the rider can stand.
import { MINUTE } from '../../functions/src/time/london.js';
import { systemClock } from '../../functions/src/time/systemClock.js';
import { createSampleTown } from '../sampleTown/createSampleTown.js';
import { TOWN_NAME } from '../sampleTown/layout/districts.js';
import { range } from '../sampleTown/layout/lattice.js';
import { mapFeatures } from '../sampleTown/mapFeatures.js';
import { riderPlaces } from '../sampleTown/riderPlaces.js';

// Long enough for some bus to have been seen and then lost.
const HISTORY_SECONDS = 6 * MINUTE;

export function sampleScene({ at }) {
  const opening = at ?? systemClock.now();
  const town = createSampleTown(opening);
  return {
    label: `Sample data: ${TOWN_NAME} is an invented town`,
    town,
    source: town.source,
    openingPolls: range(opening - HISTORY_SECONDS, opening, MINUTE),
    startAt: at,
    survey: () => ({ mapFeatures: mapFeatures(), riderPlaces }),
  };
}
