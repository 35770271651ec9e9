import { ascending } from 'd3-array';

export const DEGREE = 1e5;
// The most stops that an alert's map shows.
const MAX_DRAWN_STOPS = 200;

/** The most particular stops that an alert has: those not served, else those named, else all. */
function drawnStopsOf({ reaches }) {
  const tiers = [(reach) => reach.mayNotStop, (reach) => reach.namesStops, () => true];
  const stops = tiers
    .map((isInTier) => reaches.filter(isInTier).flatMap((reach) => reach.stopIds))
    .find((found) => found.length > 0);
  return [...new Set(stops)].slice(0, MAX_DRAWN_STOPS);
}

/**
 * The whole country's alerts as one value to store. Stops are listed once, in columns, and reaches
 * hold their positions in that list. Positions and ids are sorted and differenced to pack small.
 */
export function packAlertSet(alerts, { atlas, feedStops }) {
  const drawn = alerts.map(drawnStopsOf);
  const isDrawn = new Set(drawn.flat());
  const reached = alerts.flatMap(({ reaches }) => reaches.flatMap((reach) => reach.stopIds));
  const ids = [...new Set([...reached, ...atlas.stations.map(({ id }) => id)])].sort();
  const indexes = new Map(ids.map((id, index) => [id, index]));
  const stops = ids.map((id) => atlas.stop(id) ?? feedStops.get(id) ?? { id });
  const indexesOf = (stopIds) => stopIds.map((id) => indexes.get(id));
  const differences = (values) => values.map((value, index) => value - (values[index - 1] ?? 0));
  const degrees = (field) =>
    differences(stops.map((stop) => Math.round((stop[field] ?? 0) * DEGREE)));
  const ifDrawn = (field) => stops.map((stop) => (isDrawn.has(stop.id) && stop[field]) || '');

  return {
    stops: {
      id: ids,
      lat: degrees('lat'),
      lon: degrees('lon'),
      mode: stops.map((stop) => stop.mode ?? 'bus'),
      name: ifDrawn('name'),
      indicator: ifDrawn('indicator'),
    },
    alerts: alerts.map(({ key, gist, subject, scopes, reaches, ...alert }, index) => ({
      ...alert,
      drawn: indexesOf(drawn[index]),
      reaches: reaches.map(({ stopIds, ...reach }) => ({
        ...reach,
        stops: differences(indexesOf(stopIds).sort(ascending)),
      })),
    })),
  };
}
