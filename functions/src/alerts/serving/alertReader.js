import { cachedRead } from '../../store/cachedRead.js';
import { isRailStation } from '../../timetable/stopKinds.js';
import { alertShelf, NEVER_POLLED, readAlertStatus } from '../alertStatus.js';
import { checksAt } from '../coverage.js';
import { openAlertSet } from '../publishing/openAlertSet.js';
import { messageHits, hitsFromRows } from './stopHits.js';

const REFRESH_SECONDS = 20;

/** Holds the published alerts in memory, and lays a station's newest messages over them. */
export function createAlertReader({ store, clock, feeds, log, stationMessages }) {
  const shelf = alertShelf(store);
  let held = { status: NEVER_POLLED, set: openAlertSet() };

  // Alerts never cost a rider the board. What is held ages, and so comes to read as failed.
  function carryOn(error) {
    log.warn('Alerts could not be loaded', { error: error.message });
  }

  async function load() {
    const status = await readAlertStatus(store);
    const pack = status.published?.pack;
    const isHeld = pack?.path === held.status.published?.pack.path;
    held = { status, set: isHeld ? held.set : openAlertSet(await shelf.load(pack)) };
  }
  const refresh = cachedRead({ clock, seconds: REFRESH_SECONDS, load });
  const refreshAtOnce = cachedRead({ clock, seconds: 1, load });

  async function current() {
    await refresh().catch(carryOn);
    return held;
  }

  /**
   * One stop's `hits` and `checks`. `hitsFrom` gives further hits, from its departures. At a station,
   * the `messages` on its board take the place of the `outdated` ones that were published.
   */
  async function lookAt({ stop, now, cachedOnly }) {
    const { status, set } = await current();
    const hasMessages = feeds.railBoards && !cachedOnly && isRailStation(stop.id);
    const seen = hasMessages ? await stationMessages.read(stop.id).catch(carryOn) : undefined;
    const published = set.hitsAt(stop.id);
    const messages = seen ? messageHits(set, seen.notices, now) : [];
    const outdated = seen ? published.filter(({ alert }) => alert.feed === 'stationMessages') : [];
    const messagesCheckedAt = seen?.checkedAt;
    return {
      hits: seen ? [...published.filter((hit) => !outdated.includes(hit)), ...messages] : published,
      outdated,
      messages,
      hitsFrom: (rows) => hitsFromRows(set, stop, rows),
      checks: checksAt(stop, { feeds, status, now, messagesCheckedAt }),
      messagesCheckedAt,
    };
  }

  /** A notification or another instance's board may name an alert before this one has it. */
  async function find(id, now) {
    if (!(await current()).set.find(id)) await refreshAtOnce();
    const published = held.set.find(id);
    if (published || !feeds.railBoards) return published;
    return messageHits(held.set, await stationMessages.find(id), now)[0]?.alert;
  }

  return { current, lookAt, find };
}
