// An edition is one night's reading of one source. It is stored apart from the timetable built from
// it, so that it can stand in when its source fails, and supply the trips that began before the
// next.
import { max } from 'd3-array';
import { downloadStream, FeedError, withDownloadedFile } from '../../feeds/download.js';
import { readGtfs } from '../../feeds/gtfs/readGtfs.js';
import { readNaptan } from '../../feeds/naptan.js';
import { createSkippedRows } from '../../feeds/skippedRows.js';
import { DAY, HOUR } from '../../time/london.js';
import { countDays, daysBetween } from '../daySets.js';
import { fromColumns, toColumns } from '../packs/columns.js';
import { packId, readPack, writePack } from '../storage.js';

const LEAST_SHARE_OF_TRIPS = 0.65;
const LEAST_SHARE_OF_STOPS = 0.9;
const LATEST_RUNNING = 3 * HOUR;

/** The earliest service day whose run, ending at this time, may have been on the road today. */
export const earliestDayRunning = (today, endTime) =>
  today - Math.floor((endTime + LATEST_RUNNING) / DAY);

export const endTimeOf = ({ trips, patterns, offsets }, trip) =>
  trips.start[trip] +
  offsets[trips.arrivals[trip] + patterns[trips.pattern[trip]].stops.length - 1];

function weekOfService({ services, trips, patterns, firstDay }, fromDay) {
  const week = daysBetween(firstDay, fromDay, fromDay + 6);
  const runs = services.map((days) => countDays(days & week));
  const size = { trips: 0, calls: 0 };
  trips.service.forEach((service, trip) => {
    size.trips += runs[service];
    size.calls += runs[service] * patterns[trips.pattern[trip]].stops.length;
  });
  return size;
}

const timetableSource = (limits) => ({
  read: (feed, options) => withDownloadedFile(feed, limits, (file) => readGtfs(file, options)),
  isEmpty: ({ patterns }) => patterns.length === 0,
  sizeOf: weekOfService,
  leastShare: LEAST_SHARE_OF_TRIPS,
  lastEndOf: (schedule) => max(schedule.trips.start.keys(), (trip) => endTimeOf(schedule, trip)),
});

// The time-outs together leave half of the function's 1,800 s for the work itself.
export const SOURCES = {
  busTimetable: timetableSource({ timeoutSeconds: 600, maxBytes: 3e9 }),
  railTimetable: timetableSource({ timeoutSeconds: 120, maxBytes: 300e6 }),
  stops: {
    read: (feed, { skipped }) =>
      readNaptan(downloadStream(feed, { timeoutSeconds: 180, maxBytes: 400e6 }), skipped),
    isEmpty: ({ stops }) => stops.length === 0,
    sizeOf: ({ stops }) => ({ stops: stops.length }),
    leastShare: LEAST_SHARE_OF_STOPS,
  },
};

async function loadEdition(store, { id, parts }) {
  const { stops, services, ...rest } = await readPack(store, id, parts);
  return { ...rest, stops: fromColumns(stops), services: services?.map(BigInt) };
}

/** Stores an edition, unless it is stored already, and gives what the pointer keeps of it. */
export async function saveEdition(store, { content, ...edition }) {
  edition.parts ??= await writePack(store, edition.id, {
    ...content,
    stops: toColumns(content.stops),
    services: content.services?.map(String),
  });
  return edition;
}

async function readEdition(name, last, { feeds, version, today, firstDay, skipped }) {
  const source = SOURCES[name];
  const content = await source.read(feeds[name], { firstDay, skipped });
  if (source.isEmpty(content)) throw new FeedError('It has no usable rows');

  const fromDay = last ? Math.max(today, content.startDay) : 0;
  const size = source.sizeOf(content, fromDay);
  for (const [unit, usual] of Object.entries(last ? source.sizeOf(last.content, fromDay) : {})) {
    if (size[unit] < usual * source.leastShare) {
      throw new FeedError(
        `It is much smaller than the last: ${size[unit]} ${unit} against ${usual}`,
      );
    }
  }
  return { id: packId(version, name), fromDay, lastEnd: source.lastEndOf?.(content), content };
}

/** Each edition holds from its `fromDay` until the next one's. */
function stillNeeded(editions, today) {
  return editions.filter((edition, index) => {
    const later = editions.slice(index + 1);
    const untilDay = Math.min(...later.map(({ fromDay }) => fromDay));
    const fromDay = Math.max(edition.fromDay, earliestDayRunning(today, edition.lastEnd));
    return later.length === 0 || (edition.lastEnd !== undefined && fromDay < untilDay);
  });
}

/**
 * Reads a source afresh, and gives its state with the `editions` to build from, oldest first.
 * If it fails, its `error` is noted and the editions of the last import stand.
 */
export async function refreshSource(name, before, run) {
  const { store, log, now, today } = run;
  const editions = [];
  for (const edition of stillNeeded(before?.editions ?? [], today)) {
    editions.push({ ...edition, content: await loadEdition(store, edition) });
  }

  const skippedRows = createSkippedRows();
  const state = { lastSuccess: before?.lastSuccess };
  try {
    editions.push(await readEdition(name, editions.at(-1), { ...run, skipped: skippedRows }));
    state.lastSuccess = now;
  } catch (error) {
    state.error = error.message;
    log.error('A timetable source failed', { source: name, error: error.message });
  }

  const skipped = skippedRows.summary();
  if (skipped.count > 0) log.warn('Rows were skipped', { source: name, ...skipped });
  return { ...state, skipped, editions: stillNeeded(editions, today) };
}
