import { withZip } from '../zip.js';
import { openArchive } from './archive.js';
import { readCalendars } from './calendars.js';
import { readJourneys } from './journeys.js';
import { readRoutes } from './routes.js';
import { addShapes } from './shapes.js';
import { readStops } from './stops.js';

const MAX_UNPACKED_BYTES = 16e9;

/**
 * Reads a GTFS zip (a path or a Buffer) into a schedule: the feed's own stops and routes, with its
 * trips as patterns and columns, and its calendars as sets of days from `firstDay`.
 */
export const readGtfs = (zip, { firstDay, skipped, isRail }) =>
  withZip(zip, { maxBytes: MAX_UNPACKED_BYTES }, async (files) => {
    const archive = openArchive(files, skipped);
    const stops = await readStops(archive);
    const routes = await readRoutes(archive);
    const { services, startDay } = await readCalendars(archive, firstDay);
    const { shapeIds, ...journeys } = await readJourneys(archive, {
      routes,
      stops,
      services,
      isRail,
    });
    await addShapes(archive, { patterns: journeys.patterns, shapeIds, stops: stops.list });
    return { ...journeys, firstDay, startDay, stops: stops.list, routes: routes.list };
  });
