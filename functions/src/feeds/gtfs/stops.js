import { detach } from '../csv.js';
import { parseCount, parsePosition } from './fields.js';

const STOPS = {
  name: 'stops.txt',
  maxRows: 1_000_000,
  required: ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'],
  optional: ['stop_code', 'location_type', 'parent_station', 'platform_code'],
};
const TRANSFERS = {
  name: 'transfers.txt',
  required: [],
  optional: ['from_stop_id', 'to_stop_id', 'min_transfer_time'],
};

/** The feed's stops, and `indexOf(id)`. Groups and entrances are not `boardable`. */
export async function readStops(archive) {
  const list = [];
  const indexes = new Map();
  const indexOf = (id) => indexes.get(id) ?? indexes.get(id.toUpperCase());

  await archive.read(STOPS, ([feedId, name, latitude, longitude, code, type, parent, platform]) => {
    const id = detach(feedId.toUpperCase());
    if (!id) return 'it has no stop_id';
    if (indexes.has(id)) return `stop ${id} is listed twice`;
    const { lat, lon } = parsePosition(latitude, longitude) ?? {};
    const boardable = Number(type) === 0;
    const parentId = parent.toUpperCase();
    indexes.set(id, list.length);
    list.push({ id, name, lat, lon, code, boardable, parentId, platform, changeSeconds: 0 });
    // The stop stays, as its trips need it and the register may know where it is.
    return Number.isFinite(latitude * longitude)
      ? undefined
      : `the position of ${id} is not two numbers`;
  });

  await archive.read(TRANSFERS, ([from, to, seconds]) => {
    const stop = from === to && list[indexOf(from)];
    if (stop) stop.changeSeconds = Math.max(stop.changeSeconds, parseCount(seconds) ?? 0);
  });

  return { list, indexOf };
}
