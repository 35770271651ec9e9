import { rulerAt } from '../geo/distance.js';
import { decodePack } from '../store/packs.js';
import { hashToNumber, lineKeyOf, parseTripId } from './ids.js';
import { nearestStops } from './nearestStops.js';
import { once, packCache } from './packCache.js';
import { listStops, openCatalogue } from './packs/catalogue.js';
import { cellOfAddress, openDirectory, placeOfAddress } from './packs/directory.js';
import { openFeedTrips } from './packs/feedTrips.js';
import { openLines } from './packs/lines.js';
import { openNetwork } from './packs/network.js';
import { openCell } from './packs/openCell.js';
import { openShapes } from './packs/shapes.js';
import { createServiceDays } from './serviceDays.js';
import { packId, readPack } from './storage.js';

const CELL_CACHE_BYTES = 320e6;
const LINE_CACHE_BYTES = 80e6;

/** The version that a pointer names. Its packs are read as questions need them. */
export function openTimetable(store, { version, importedAt, counts, sources, firstDay, bytes }) {
  const { parts, cellBounds, directoryStarts, linePackCount } = decodePack(bytes);
  const read = (name) => readPack(store, packId(version, name), parts[name]);
  const days = createServiceDays(firstDay);

  const addressOf = openDirectory(directoryStarts, (number) => read(`directory${number}`));
  const cellAt = packCache(
    CELL_CACHE_BYTES,
    (number) => read(`cell${number}`),
    (pack) => openCell(pack, days),
  );
  const linesAt = packCache(
    LINE_CACHE_BYTES,
    (number) => read(`lines${number}`),
    (pack) => openLines(pack, days),
  );

  async function atStop(id, ask, otherwise) {
    const address = await addressOf(id);
    if (address === undefined) return otherwise;
    return ask(await cellAt(cellOfAddress(address)), placeOfAddress(address));
  }

  async function onLine(id, ask) {
    if (linePackCount === 0) return null;
    return ask(await linesAt(hashToNumber(lineKeyOf(id)) % linePackCount));
  }

  return {
    version,
    importedAt,
    counts,
    sources: Object.fromEntries(
      Object.entries(sources).map(([name, { editions, ...state }]) => [name, state]),
    ),

    stop: (id) => atStop(id, (cell, place) => cell.stops[place], null),
    oppositeOf: (id) => atStop(id, (cell, place) => cell.oppositeOf(place)),
    routesAt: (id) => atStop(id, (cell, place) => cell.routesAt(place), []),
    /** The departures from `from` to `to`, both included, in time order. */
    callsAt: (id, from, to) => atStop(id, (cell, place) => cell.callsAt(place, from, to), []),
    onwardStops: (call) => atStop(call.stopId, (cell) => cell.onwardStops(call), []),

    stopsNear({ lat, lon, radius, limit }) {
      // A little wider, as the ruler's scale is that of the centre alone.
      const box = rulerAt(lat).bufferPoint([lon, lat], radius * 1.01);
      return nearestStops({ cellBounds, cellAt }, { centre: { lat, lon }, box, radius, limit });
    },

    stopsInBox({ west, south, east, north, limit }) {
      const centre = { lat: (south + north) / 2, lon: (west + east) / 2 };
      return nearestStops(
        { cellBounds, cellAt },
        { centre, box: [west, south, east, north], limit },
      );
    },

    async trip(id) {
      const run = parseTripId(id);
      return run && onLine(id, (lines) => lines.trip(run));
    },
    schedule: (routeId, day) => onLine(routeId, (lines) => lines.schedule(routeId, day)),

    allStops: async () =>
      listStops(...(await Promise.all([read('catalogue'), read('stopDetails')]))),
    stations: once(() => read('stations')),
    catalogue: once(async () => openCatalogue(await read('catalogue'))),

    network: once(async () => {
      const network = openNetwork(await read('network'), days);
      return {
        ...network,
        feedTrips: once(async () => openFeedTrips(await read('feedTrips'))),
        shapes: once(async () => openShapes(await read('shapes'), network)),
      };
    }),
  };
}
