import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inBritain } from '../../../functions/src/geo/coverage.js';
import { metresBetween } from '../../../functions/src/geo/distance.js';
import { gridToLatLon } from '../../../functions/src/geo/nationalGrid.js';
import { needsShared, readShared } from '../../support/shared.js';

test('islands and piers are in Great Britain, and its neighbours are not', () => {
  // prettier-ignore
  const places = {
    Scilly: [49.915, -6.317, true], Unst: [60.8, -0.83, true], Barra: [56.954, -7.488, true],
    Islay: [55.68, -6.5, true], 'Southend pier': [51.515, 0.722, true], Dover: [51.11, 1.33, true],
    Belfast: [54.6, -5.93, false], Rathlin: [55.29, -6.19, false], Douglas: [54.15, -4.48, false],
    Calais: [50.95, 1.85, false], Alderney: [49.71, -2.2, false], Dublin: [53.35, -6.26, false],
  };
  for (const [name, [lat, lon, inside]] of Object.entries(places)) {
    assert.equal(inBritain({ lat, lon }), inside, name);
  }
});

test('the whole British coast is inside, and none of Northern Ireland', needsShared, () => {
  for (const { properties, geometry } of JSON.parse(readShared('data/bus/uk-countries.geojson'))
    .features) {
    const points = geometry.coordinates.flat(geometry.type === 'MultiPolygon' ? 2 : 1);
    const misplaced = points.filter(
      ([lon, lat]) => inBritain({ lat, lon }) !== properties.greatBritain,
    );
    assert.deepEqual(misplaced, []);
  }
});

test('a grid reference converts with the datum shift, without which it is 100 m out', () => {
  const greenwichTransitCircle = { lat: 51.47781, lon: -0.00147 };
  assert.ok(metresBetween(gridToLatLon(538885, 177322), greenwichTransitCircle) < 10);
});
