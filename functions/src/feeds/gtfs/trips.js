import { createIndex, createLabels } from '../../timetable/packs/columns.js';
import { detach } from '../csv.js';
import { parseCount, parseTime } from './fields.js';

export const MAX_TRIPS = 4_000_000;
const MIN_HEADWAY_SECONDS = 30;

const TRIPS = {
  name: 'trips.txt',
  maxRows: MAX_TRIPS,
  required: ['trip_id', 'route_id', 'service_id'],
  optional: ['trip_headsign', 'direction_id', 'block_id', 'shape_id'],
};
const FREQUENCIES = {
  name: 'frequencies.txt',
  required: ['trip_id', 'start_time', 'end_time', 'headway_secs'],
};

/** trips.txt as columns. `direction` is -1 where the feed gives none; other blanks are 0. */
export async function readTrips(archive, { routes, services, labels }) {
  const indexes = new Map();
  const serviceIndexes = createIndex(services.keys());
  const blocks = createLabels();
  const shapeIds = createLabels();
  const trips = { route: [], service: [], headsign: [], direction: [], block: [], shape: [] };

  await archive.read(TRIPS, ([id, routeId, serviceId, headsign, direction, block, shapeId]) => {
    const route = routes.indexOf(routeId);
    if (route === undefined) return `route ${routeId} is not in routes.txt`;
    if (!services.has(serviceId)) return `service ${serviceId} has no calendar`;
    if (indexes.has(id)) return `trip ${id} is listed twice`;
    indexes.set(detach(id), indexes.size);
    trips.route.push(route);
    trips.service.push(serviceIndexes.of(serviceId));
    trips.headsign.push(labels.of(headsign));
    trips.direction.push([0, 1].indexOf(parseCount(direction)));
    // Each operator numbers its own blocks.
    trips.block.push(blocks.of(block && `${routes.list[route].operatorCode} ${block}`));
    trips.shape.push(shapeIds.of(shapeId));
    return undefined;
  });

  return { ...trips, indexes, shapeIds };
}

/** A map from a trip's index to its periods of repeating, each `{ from, until, headway }`. */
export async function readFrequencies(archive, trips) {
  const periods = new Map();
  await archive.read(FREQUENCIES, ([tripId, start, end, seconds]) => {
    const trip = trips.indexes.get(tripId);
    const [from, until, headway] = [parseTime(start), parseTime(end), parseCount(seconds || '0')];
    if (trip === undefined) return `trip ${tripId} is not in trips.txt`;
    if (!(from >= 0 && until >= 0)) return `"${start}" to "${end}" is not a period`;
    if (headway !== 0 && !(headway >= MIN_HEADWAY_SECONDS)) {
      return `headway_secs "${seconds}" is neither 0 nor at least ${MIN_HEADWAY_SECONDS}`;
    }
    if (!periods.has(trip)) periods.set(trip, []);
    periods.get(trip).push({ from, until, headway });
    return undefined;
  });
  return periods;
}

/** With no headway, the operator has promised only the first departure. */
export function departuresIn({ from, until, headway }) {
  const count = headway > 0 ? Math.max(1, Math.ceil((until - from) / headway)) : 1;
  return Array.from({ length: count }, (_, run) => from + run * headway);
}
