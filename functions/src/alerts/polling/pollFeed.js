import { backOffBy } from '../../feeds/backOff.js';
import { FeedError } from '../../feeds/download.js';
import { digestOf } from '../../store/digest.js';
import { DAY, MINUTE } from '../../time/london.js';
import { describeSkips } from '../notice.js';
import { learnAuthorAreas } from './authorAreas.js';
import { carryOver } from './carryOver.js';
import { downloadBodies, readBodies, SOURCES } from './sources.js';

// Runs start a few seconds either side of their minute.
const SLACK = 15;
// A wait of 0 is until the next run.
const waitAfter = backOffBy([0, 0, 2 * MINUTE, 2 * MINUTE, 4 * MINUTE], 15 * MINUTE);
// The producer stamps every export, so a file that stays the same this long has been abandoned.
const FROZEN_AFTER = DAY;

async function readFeed({ feed, shelf, log }, state, now) {
  const bodies = await downloadBodies(feed);
  const digest = digestOf(Buffer.concat(bodies));
  if (digest === state.digest) return state;

  const reading = await readBodies(feed, bodies, now);
  const { producedAt, skipped } = reading;
  if (producedAt < Math.min(state.producedAt, state.arrivedAt)) {
    throw new FeedError(`${feed.name} went back to an older file`);
  }
  if (skipped.length > 0) {
    log.warn('Alerts were skipped', {
      feed: feed.name,
      count: skipped.length,
      examples: describeSkips(skipped),
    });
  }
  const previous = await shelf.load(state.pack);
  const { notices, gone } = carryOver(reading, previous, now);
  const authored = notices.filter((notice) => notice.author);
  const authorAreas = learnAuthorAreas(authored, previous?.authorAreas);
  return {
    digest,
    producedAt,
    arrivedAt: producedAt && producedAt === state.producedAt ? state.arrivedAt : now,
    entries: notices.length,
    skipped: skipped.length,
    pack: await shelf.save(feed.name, { notices, gone, authorAreas }, state.pack),
  };
}

/** Reads a feed if it is due, and gives its new state. A failure keeps the last good notices. */
export async function pollFeed(parts, state = {}, now) {
  const { feed, log } = parts;
  if (now < state.dueAt - SLACK) return state;
  try {
    const read = await readFeed(parts, state, now);
    if (read.producedAt && now - read.arrivedAt > FROZEN_AFTER) {
      throw new FeedError(`${feed.name} has repeated one file for over a day`);
    }
    const dueAt = now + (SOURCES[feed.name].interval ?? 0);
    return { ...read, checkedAt: now, dueAt, failures: 0 };
  } catch (error) {
    log.warn('An alert feed failed', { feed: feed.name, error: error.message });
    const failures = (state.failures ?? 0) + 1;
    return { ...state, failures, dueAt: now + waitAfter(failures, error.retryAfter) };
  }
}
