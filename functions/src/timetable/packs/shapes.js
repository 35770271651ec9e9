import polylines from '@mapbox/polyline';
import { rulerAt } from '../../geo/distance.js';

export const packShapes = (patterns) => patterns.map((pattern) => pattern.shape);

function stopToStop({ patterns, calls, stops }, pattern) {
  const path = [
    ...calls.stop.subarray(patterns.firstCall[pattern], patterns.firstCall[pattern + 1]),
  ];
  return {
    polyline: polylines.encode(path.map((stop) => [stops.lat[stop], stops.lon[stop]])),
    stopVertex: [...path.keys()],
  };
}

/**
 * `of(pattern)` decodes a pattern's line afresh, with the metres along it of each vertex and stop.
 */
export function openShapes(shapes, network) {
  return {
    of(pattern) {
      const { polyline, stopVertex } = shapes[pattern] ?? stopToStop(network, pattern);
      const points = polylines.decode(polyline);
      const [lats, lons, metres] = [0, 1, 2].map(() => new Float64Array(points.length));
      points.forEach(([lat, lon], vertex) => {
        lats[vertex] = lat;
        lons[vertex] = lon;
        if (vertex === 0) return;
        const step = rulerAt(lat).distance([lons[vertex - 1], lats[vertex - 1]], [lon, lat]);
        metres[vertex] = metres[vertex - 1] + step;
      });
      const stopMetres = new Float64Array(stopVertex.map((vertex) => metres[vertex]));
      return {
        polyline,
        lats,
        lons,
        metres,
        stopVertex,
        stopMetres,
        followsRoad: Boolean(shapes[pattern]),
      };
    },
  };
}
