import { createSkippedRows } from '../feeds/skippedRows.js';
import { withLease } from '../store/lease.js';
import { DAY } from '../time/london.js';
import { createStopCounter, indexStops, indexStreets, indexTowns } from './indexPlaces.js';
import { readPointer, replacePart } from './storedPacks.js';

const LEASE_SECONDS = 1800;
// Open Names is 1.7 GB unzipped, and changes quarterly.
const STREETS_REFRESH = 30 * DAY;

async function importParts({ store, clock, feeds, log, timetables }) {
  const stops = (await (await timetables.current())?.allStops()) ?? [];
  const countStops = createStopCounter(stops);
  const streetsAge = clock.now() - ((await readPointer(store, 'streets'))?.importedAt ?? 0);
  const builds = {
    stops: stops.length > 0 && (() => indexStops(stops, countStops)),
    towns: feeds.localities && ((skipped) => indexTowns(feeds.localities, countStops, skipped)),
    streets:
      feeds.openNames &&
      streetsAge >= STREETS_REFRESH &&
      ((skipped) => indexStreets(feeds.openNames, countStops, skipped)),
  };

  const failures = [];
  for (const [part, build] of Object.entries(builds).filter(([, wanted]) => wanted)) {
    const skipped = createSkippedRows();
    try {
      const size = await replacePart({ store, clock }, part, await build(skipped));
      log.info('Imported places', { part, size, skipped: skipped.summary() });
    } catch (error) {
      failures.push(`${part}: ${error.message}`);
    }
  }
  if (failures.length > 0) throw new Error(`Search keeps its last ${failures.join('; ')}`);
}

/** Rebuilds the search data from the timetable's stops, the localities and Open Names. */
export const importPlaces = (parts) =>
  withLease(parts, 'importPlaces', LEASE_SECONDS, () => importParts(parts));
