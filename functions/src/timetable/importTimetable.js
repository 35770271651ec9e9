import { sum } from 'd3-array';
import { FeedError } from '../feeds/download.js';
import { MAX_TRIP_DAYS } from '../feeds/gtfs/fields.js';
import { withLease } from '../store/lease.js';
import { londonDay } from '../time/london.js';
import { assembleTimetable } from './import/assembleTimetable.js';
import { refreshSource, saveEdition } from './import/editions.js';
import { SOURCES } from './import/sources.js';
import { nextVersion, switchVersion } from './import/switchVersion.js';
import { writeVersion } from './import/writeVersion.js';
import { openTimetable } from './openTimetable.js';
import { failuresOf } from './requireEverySource.js';
import { readPointer } from './storage.js';

// A scheduled function's longest run.
const LEASE_SECONDS = 1800;

/** Stops with none of their timetables would tell every rider that nothing is coming. */
function requireSomethingNew(sources) {
  const { stops, ...timetables } = sources;
  const failures = failuresOf(sources);
  const states = Object.values(timetables);
  const lacksTimetables =
    states.length > 0 && states.every(({ editions }) => editions.length === 0);
  if (lacksTimetables || failures.length === Object.keys(sources).length) {
    throw new FeedError(`Nothing was imported. ${failures.join('. ')}`);
  }
}

async function runImport({ store, clock, feeds, log }, names) {
  const now = clock.now();
  const today = londonDay(now);
  const firstDay = today - MAX_TRIP_DAYS;
  const previous = await readPointer(store);
  const version = nextVersion(previous, now);

  const run = { store, feeds, log, now, today, firstDay, version };
  const sources = {};
  for (const name of names) sources[name] = await refreshSource(name, previous?.sources[name], run);
  requireSomethingNew(sources);

  const earlierRoutes = previous ? (await openTimetable(store, previous).catalogue()).routes : [];
  const timetable = assembleTimetable(sources, { firstDay, today, earlierRoutes });
  if (timetable.listedStops.length === 0) {
    throw new FeedError('Nothing was imported. No stop is open in Britain');
  }
  const counts = {
    stops: timetable.listedStops.length,
    routes: timetable.routes.length,
    patterns: timetable.patterns.length,
    trips: sum(timetable.patterns, (pattern) => pattern.trips.length),
  };

  for (const source of Object.values(sources)) {
    source.editions = await Promise.all(
      source.editions.map((edition) => saveEdition(store, edition)),
    );
  }
  const layout = await writeVersion(store, version, timetable);
  const report = { version, counts, sources };
  await switchVersion({ store, log }, { ...report, importedAt: now, firstDay, layout }, previous);
  log.info('The timetable was imported', { version, ...counts });
  return report;
}

/**
 * Builds a new timetable from the configured sources and puts it in service. Gives null if there
 * are none, or another import is running. If it throws, the last timetable is still in service.
 */
export async function importTimetable(outside) {
  const names = Object.keys(SOURCES).filter((name) => outside.feeds[name]);
  if (names.length === 0) return null;
  const run = () => runImport(outside, names);
  return (await withLease(outside, 'timetableImport', LEASE_SECONDS, run)) ?? null;
}
