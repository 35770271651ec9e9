import { DateTime } from 'luxon';
import Papa from 'papaparse';
import { LONDON, parseInstant } from '../../../functions/src/time/london.js';
import { createTimetables } from '../../../functions/src/timetable/createTimetables.js';
import { STOPS, zipTables } from '../../support/gtfs.js';
import { startWorld } from '../../support/world.js';

export const FRIDAY = '2027-01-15';

export const clockTime = (instant) =>
  DateTime.fromSeconds(instant, { zone: LONDON }).toISOTime({
    suppressSeconds: true,
    suppressMilliseconds: true,
    includeOffset: false,
  });

/** A NaPTAN file from rows that give only the columns that matter. */
export function naptanFile(rows) {
  const full = rows.map(({ lat, lon, ...row }) => ({
    StopType: 'BCT',
    Status: 'active',
    Latitude: lat,
    Longitude: lon,
    ...row,
  }));
  return Papa.unparse(full, { columns: [...new Set(full.flatMap(Object.keys))] });
}

/**
 * A world that has imported `files`: by source, its content or GTFS tables. Change `world.files`
 * and call `importAt` for another night. `timetable` is the version that a new instance sees.
 */
export async function imported(t, files, { at = `${FRIDAY}T04:15`, ...parts } = {}) {
  const serve = (name) => () => (files[name]?.stop_times ? zipTables(files[name]) : files[name]);
  const source = Object.fromEntries(Object.keys(files).map((name) => [name, serve(name)]));
  const world = await startWorld(t, { at, source, ...parts });

  const helpers = {
    ...world,
    files,
    async importAt(time) {
      world.setTime(time);
      try {
        return (helpers.report = await world.jobs.importTimetable());
      } finally {
        helpers.timetable = await createTimetables(world).current();
      }
    },
    /** Takes a stop's letter or id, and a London date or two times. */
    calls: (stop, from = FRIDAY, to = `${from}T23:59:59`) =>
      helpers.timetable.callsAt(STOPS[stop]?.id ?? stop, parseInstant(from), parseInstant(to)),
    times: async (...where) =>
      (await helpers.calls(...where)).map((call) => clockTime(call.scheduledTime)),
    firstTrip: async (...where) =>
      helpers.timetable.trip((await helpers.calls(...where))[0].tripId),
  };
  await helpers.importAt(at);
  return helpers;
}
