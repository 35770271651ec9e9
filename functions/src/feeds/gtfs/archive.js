import { basename } from 'node:path/posix';
import { eachCsvRecord } from '../csv.js';
import { FeedError } from '../download.js';

const REQUIRED_TABLES = [
  ['agency.txt'],
  ['stops.txt'],
  ['routes.txt'],
  ['trips.txt'],
  ['stop_times.txt'],
  ['calendar.txt', 'calendar_dates.txt'],
];

/** The tables of a GTFS zip, at its top or in a folder. An absent optional table reads as empty. */
export function openArchive(files, skipped) {
  const tables = new Map(files.map((file) => [basename(file.name).toLowerCase(), file]));
  const missing = REQUIRED_TABLES.find((choices) => !choices.some((name) => tables.has(name)));
  if (missing) throw new FeedError(`The archive has no ${missing.join(' or ')}`);

  return {
    skipped,
    async read(table, onRecord) {
      const file = tables.get(table.name);
      if (file) await eachCsvRecord(await file.open(), { ...table, skipped }, onRecord);
    },
  };
}
