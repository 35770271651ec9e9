import polylines from '@mapbox/polyline';
import { rulerAt } from '../../geo/distance.js';

export const packShapes = (patterns) => patterns.map((pattern) => pattern.shape);

const alongRoad = ({ polyline, stopVertex }) => ({
  points: polylines.decode(polyline),
  stopVertex,
});

function stopToStop({ patterns, calls, stops }, pattern) {
  const path = calls.stop.subarray(patterns.firstCall[pattern], patterns.firstCall[pattern + 1]);
  return {
    points: Array.from(path, (stop) => [stops.lat[stop], stops.lon[stop]]),
    stopVertex: [...path.keys()],
  };
}

export const openShapes = (shapes, network) => ({
  polylineOf: (pattern) =>
    shapes[pattern]?.polyline ?? polylines.encode(stopToStop(network, pattern).points),

  /** Works out afresh a pattern's vertices, and the metres along it of each vertex and stop. */
  of(pattern) {
    const shape = shapes[pattern];
    const { points, stopVertex } = shape ? alongRoad(shape) : stopToStop(network, pattern);
    const [lats, lons, metres] = [0, 1, 2].map(() => new Float64Array(points.length));
    points.forEach(([lat, lon], vertex) => {
      lats[vertex] = lat;
      lons[vertex] = lon;
      if (vertex === 0) return;
      const step = rulerAt(lat).distance([lons[vertex - 1], lats[vertex - 1]], [lon, lat]);
      metres[vertex] = metres[vertex - 1] + step;
    });
    const stopMetres = new Float64Array(stopVertex.map((vertex) => metres[vertex]));
    return { lats, lons, metres, stopVertex, stopMetres, followsRoad: Boolean(shape) };
  },
});
