import { LRUCache } from 'lru-cache';
import { createAtlas } from './atlas.js';
import { placeNamedScope } from './namedScope.js';
import { placePostedScope } from './postedScope.js';
import { createRailwayPlacer } from './railwayScope.js';
import { placeTflLineScope } from './tflLineScope.js';

/** For one version of the timetable. `place` turns a notice's `scopes` into `reaches`. */
export function createPlacer(catalogue) {
  const atlas = createAtlas(catalogue);
  const placeRailwayScope = createRailwayPlacer(atlas);
  // Every notice is placed again when any feed changes, and prose is slow to place.
  const railways = new LRUCache({
    max: 1000,
    memoMethod: (_key, _stale, { context }) => placeRailwayScope(context),
  });
  const placers = {
    named: placeNamedScope,
    posted: placePostedScope,
    tflLine: placeTflLineScope,
    railway: (scope) => railways.memo(JSON.stringify(scope), { context: scope }),
  };

  return {
    atlas,
    place: (notice, authorAreas) => ({
      ...notice,
      reaches: notice.scopes.flatMap((scope) => placers[scope.kind](scope, { atlas, authorAreas })),
    }),
  };
}
