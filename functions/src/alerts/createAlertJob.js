import { SCHEDULED_FUNCTIONS } from '../config/functions.js';
import { createPusher } from '../push/createPusher.js';
import { withLease } from '../store/lease.js';
import { alertShelf, readAlertStatus, writeAlertStatus } from './alertStatus.js';
import { AREA_COVERED_FOR } from './coverage.js';
import { pollFeed } from './polling/pollFeed.js';
import { configuredSources } from './polling/sources.js';
import { createPublisher } from './publishing/createPublisher.js';
import { openAlertSet } from './publishing/openAlertSet.js';
import { gatherStationMessages } from './stationMessages.js';

function stampBusAreas(known, { busAreas }, { checkedAt } = {}, now) {
  const stamps = [...Object.entries(known), ...busAreas.map((area) => [area, checkedAt])];
  return Object.fromEntries(stamps.filter(([, carriedAt]) => carriedAt > now - AREA_COVERED_FOR));
}

/** Each minute: reads the feeds that are due, publishes the alerts if they changed, and pushes. */
export function createAlertJob({ store, clock, feeds, log, timetables, pushSender }) {
  const shelf = alertShelf(store);
  const pusher = createPusher({ store, clock, log, pushSender });
  const publish = createPublisher(shelf);
  let opened;

  async function poll(before, now) {
    const polls = configuredSources(feeds).map(async (name) => [
      name,
      await pollFeed({ feed: feeds[name], shelf, log }, before[name], now),
    ]);
    const states = Object.fromEntries(await Promise.all(polls));
    if (feeds.railBoards) {
      states.stationMessages = await gatherStationMessages(
        { store, shelf },
        before.stationMessages,
        now,
      );
    }
    return states;
  }

  async function open(pack) {
    if (opened?.path !== pack.path) {
      opened = { path: pack.path, set: openAlertSet(await shelf.load(pack)) };
    }
    return opened.set;
  }

  async function runAlone() {
    const now = clock.now();
    const [before, timetable] = await Promise.all([readAlertStatus(store), timetables.current()]);
    const states = await poll(before.feeds, now);
    const published = await publish({ states, timetable, published: before.published, now });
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
