import { bisectLeft, cumsum, min } from 'd3-array';
import { rulerAt } from '../../geo/distance.js';
import { localAreaOf } from '../../timetable/stopKinds.js';
import { DEGREE } from './packAlertSet.js';

const NO_ALERTS = {
  stops: { id: [], lat: [], lon: [], mode: [], name: [], indicator: [] },
  alerts: [],
};

const holds = (sorted, value) => sorted[bisectLeft(sorted, value)] === value;

/** Opens what packAlertSet made. A hit is `{ alert, reach }`; dates are the caller's to check. */
export function openAlertSet({ stops, alerts: packed } = NO_ALERTS) {
  const [lats, lons] = [stops.lat, stops.lon].map((steps) =>
    cumsum(steps).map((sum) => sum / DEGREE),
  );
  const stopAt = (index) => ({
    id: stops.id[index],
    name: stops.name[index] || stops.id[index],
    indicator: stops.indicator[index] || undefined,
    mode: stops.mode[index],
    lat: lats[index],
    lon: lons[index],
  });

  const alerts = packed.map(({ drawn, reaches, ...alert }) => ({
    ...alert,
    drawnStops: () => drawn.map(stopAt),
    reaches: reaches.map((reach) => ({ ...reach, stops: cumsum(reach.stops) })),
  }));
  const byId = new Map(alerts.flatMap((alert) => alert.ids.map((id) => [id, alert])));
  const hits = alerts.flatMap((alert) => alert.reaches.map((reach) => ({ alert, reach })));
  const areaHits = hits.filter(({ reach }) => reach.areas);
  const hitsByStop = new Map();

  const hitsInArea = (area) => areaHits.filter(({ reach }) => reach.areas.includes(area));

  function hitsAt(stopId) {
    if (hitsByStop.has(stopId)) return hitsByStop.get(stopId);
    const index = bisectLeft(stops.id, stopId);
    const inArea = hitsInArea(localAreaOf(stopId));
    if (stops.id[index] !== stopId) return inArea;
    hitsByStop.set(stopId, [...hits.filter(({ reach }) => holds(reach.stops, index)), ...inArea]);
    return hitsByStop.get(stopId);
  }

  /** The listed `stops` in a circle, and the `hits` at them, each with its `distance`. */
  function within({ lat, lon, radius }) {
    const ruler = rulerAt(lat);
    const [, south, , north] = ruler.bufferPoint([lon, lat], radius);
    const distances = new Map();
    lats.forEach((stopLat, index) => {
      if (stopLat < south || stopLat > north) return;
      const distance = ruler.distance([lon, lat], [lons[index], stopLat]);
      if (distance <= radius) distances.set(index, distance);
    });
    return {
      stops: [...distances].map(([index, distance]) => ({ ...stopAt(index), distance })),
      hits: hits
        .map((hit) => ({ ...hit, distance: min(hit.reach.stops, (index) => distances.get(index)) }))
        .filter(({ distance }) => distance !== undefined),
    };
  }

  return {
    alerts,
    hitsAt,
    hitsInArea,
    within,
    untimetabledHits: hits.filter(({ reach }) => reach.untimetabledMode),
    find: (id) => byId.get(id),
    stopIdsOf: (reach) => Array.from(reach.stops, (index) => stops.id[index]),
  };
}
