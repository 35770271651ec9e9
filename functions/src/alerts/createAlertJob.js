import { SCHEDULED_FUNCTIONS } from '../config/functions.js';
import { createPusher } from '../push/createPusher.js';
import { withLease } from '../store/lease.js';
import { londonDay } from '../time/london.js';
import { alertShelf, readAlertStatus, writeAlertStatus } from './alertStatus.js';
import { assembleAlertSet } from './assembleAlertSet.js';
import { AREA_COVERED_FOR } from './coverage.js';
import { openAlertSet } from './openAlertSet.js';
import { createPlacer } from './placing/createPlacer.js';
import { pollFeed } from './polling/pollFeed.js';
import { SOURCES } from './polling/sources.js';
import { gatherStationMessages } from './stationMessages.js';

const mapValues = async (names, valueOf) =>
  Object.fromEntries(await Promise.all(names.map(async (name) => [name, await valueOf(name)])));

function stampBusAreas(known, { busAreas }, { checkedAt } = {}, now) {
  const stamps = [...Object.entries(known), ...busAreas.map((area) => [area, checkedAt])];
  return Object.fromEntries(stamps.filter(([, carriedAt]) => carriedAt > now - AREA_COVERED_FOR));
}

/** Each minute: reads the feeds that are due, publishes the alerts if they changed, and pushes. */
export function createAlertJob({ store, clock, feeds, log, timetables, pushSender }) {
  const shelf = alertShelf(store);
  const pusher = createPusher({ store, clock, log, pushSender });
  let placing;
  let opened;

  function poll(states, now) {
    const names = Object.keys(SOURCES).filter((name) => feeds[name]);
    return mapValues([...names, ...(feeds.railBoards ? ['stationMessages'] : [])], (name) =>
      feeds[name]
        ? pollFeed({ feed: feeds[name], shelf, log }, states[name], now)
        : gatherStationMessages({ store, shelf }, states[name], now),
    );
  }

  async function placerFor(timetable) {
    if (!placing || placing.version !== timetable?.version) {
      placing = { version: timetable?.version, placer: createPlacer(await timetable?.catalogue()) };
    }
    return placing.placer;
  }

  async function publish(states, timetable, published, now) {
    const read = Object.keys(states).filter((name) => states[name].pack);
    const basis = [
      timetable?.version,
      londonDay(now),
      ...read.map((name) => states[name].pack.path),
    ].join();
    if (basis === published?.basis) return published;
    const readings = await mapValues(read, (name) => shelf.load(states[name].pack));
    const { set, ...facts } = assembleAlertSet(readings, await placerFor(timetable), now);
    return { ...facts, basis, pack: await shelf.save('published', set, published?.pack) };
  }

  async function open(pack) {
    if (opened?.path !== pack.path)
      opened = { path: pack.path, set: openAlertSet(await shelf.load(pack)) };
    return opened.set;
  }

  async function runAlone() {
    const now = clock.now();
    const [before, timetable] = await Promise.all([readAlertStatus(store), timetables.current()]);
    const states = await poll(before.feeds, now);
    const published = await publish(states, timetable, before.published, now);
    const busAreas = stampBusAreas(before.busAreas, published, states.busDisruptions, now);
    // A feed counts as checked only once what it said is published, in this one write.
    await writeAlertStatus(store, { version: 1, feeds: states, published, busAreas });

    if (published !== before.published) {
      // An instance may still be loading the set before this one.
      await shelf.keepOnly(
        [published, before.published, ...Object.values(states)].map((holder) => holder?.pack),
      );
    }
    // Until the first import, most alerts reach no stop, and would all seem new after it.
    if (timetable) {
      const feedsRead = Object.keys(states).filter((name) => states[name].checkedAt);
      await pusher.push(await open(published.pack), feedsRead);
    }
  }

  const { timeoutSeconds } = SCHEDULED_FUNCTIONS.pollAlerts;
  return { run: () => withLease({ store, clock }, 'alerts', timeoutSeconds, runAlone) };
}
