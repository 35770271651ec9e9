import { createIndex, createLabels } from '../../timetable/packs/columns.js';
import { detach } from '../csv.js';
import { parseCount } from './fields.js';

export const MAX_TRIPS = 4_000_000;

const TRIPS = {
  name: 'trips.txt',
  maxRows: MAX_TRIPS,
  required: ['trip_id', 'route_id', 'service_id'],
  optional: ['trip_headsign', 'direction_id', 'block_id', 'shape_id'],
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
