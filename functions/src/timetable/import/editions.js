// An edition is one night's reading of one source. It is stored apart from the timetable, to stand
// in when its source fails and to supply the trips that began before the next edition's first day.
import { FeedError } from '../../feeds/download.js';
import { createSkippedRows } from '../../feeds/skippedRows.js';
import { DAY, HOUR } from '../../time/london.js';
import { fromColumns, toColumns } from '../packs/columns.js';
import { packId, readPack, writePack } from '../storage.js';
import { SOURCES } from './sources.js';

const LONGEST_DELAY = 3 * HOUR;

/** The earliest service day whose run, ending at this time, may have been on the road today. */
export const earliestDayRunning = (today, endTime) =>
  today - Math.floor((endTime + LONGEST_DELAY) / DAY);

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
