import { withLease } from '../../store/lease.js';
import { MINUTE } from '../../time/london.js';
import { BUS_FEEDS } from './feedNames.js';
import { POLL_SECONDS } from './limits.js';
import { openSchedule } from './matching/schedule.js';
import { createFeedReader } from './polling/feedReader.js';
import { applyPoll, newFleet, newStatus } from './polling/poll.js';
import {
  attachJourneys,
  detachJourneys,
  loadJourneys,
  readHead,
  saveJourneys,
} from './polling/savedFleet.js';
import { publishShards } from './published/publisher.js';
import { STATUS_PATH } from './published/shards.js';

// No less than the function's time-out, and short enough that a killed run costs one more minute.
const LEASE_SECONDS = 90;

/** The job that reads the national bus feeds and publishes what boards lay over the timetable. */
export function createBusPoller({ store, clock, feeds, log, timetables, feedTimeoutSeconds = 10 }) {
  const readFeeds = createFeedReader({ feeds, clock, log, timeoutSeconds: feedTimeoutSeconds });
  const fleet = newFleet();
  // Of the saved journeys that this instance last read or wrote.
  let revision = 0;

  /** Takes up a new timetable. While that cannot be read, the one before still serves. */
  async function refreshSchedule() {
    try {
      const timetable = await timetables.current();
      if (!timetable || timetable.version === fleet.schedule?.version) return;
      const schedule = await openSchedule(timetable);
      fleet.journeys = attachJourneys(detachJourneys(fleet), schedule);
      fleet.schedule = schedule;
    } catch (error) {
      if (!fleet.schedule) throw error;
      log.warn('The new timetable could not be loaded', { cause: error.message });
    }
  }

  /** Takes up what another instance has saved since this one last ran. */
  async function catchUp() {
    const head = await readHead(store);
    if (head.revision === revision) return;
    const [saved] = await Promise.all([loadJourneys(store, head), fleet.history.load(store)]);
    fleet.journeys = attachJourneys(saved, fleet.schedule);
    revision = head.revision;
  }

  async function save() {
    await saveJourneys(store, fleet, revision + 1);
    revision++;
    await fleet.history.save(store, clock.now());
  }

  async function poll(status, { isBusy } = {}) {
    applyPoll(fleet, status, await readFeeds(status.feeds, { isBusy }), clock.now());
    status.shards = await publishShards(store, fleet, status.shards, clock.now());
    status.publishedAt = clock.now();
    await store.set(STATUS_PATH, status);
    log.info('Polled the bus feeds', status.buses);
  }

  async function exclusively(work) {
    if (!BUS_FEEDS.some((name) => feeds[name])) return;
    await withLease({ store, clock }, 'pollBuses', LEASE_SECONDS, async () => {
      await refreshSchedule();
      if (fleet.schedule) await catchUp();
      await work((await store.get(STATUS_PATH)) ?? newStatus());
      if (fleet.schedule) await save();
    });
  }

  return {
    pollOnce: () => exclusively(poll),

    /** Polls on each quarter of a minute. A slow poll costs the next its turn; a failed one does not. */
    runMinute() {
      const start = clock.now();
      const isNewInstance = !fleet.schedule;
      return exclusively(async (status) => {
        for (let turn = start; turn < start + MINUTE; turn += POLL_SECONDS) {
          const wait = turn - clock.now();
          if (wait > 0) await clock.sleep(wait);
          else if (turn > start && wait < -POLL_SECONDS / 2) continue;
          await poll(status, { isBusy: isNewInstance && turn === start }).catch((error) =>
            log.error('A bus poll failed', { cause: error.message }),
          );
        }
      });
    },
  };
}
