import { isDeepStrictEqual } from 'node:util';
import { LRUCache } from 'lru-cache';
import { readStationMessages } from '../feeds/darwinMessages.js';
import { cachedRead } from '../store/cachedRead.js';
import { decodePack, encodePack } from '../store/packs.js';
import { HOUR, MINUTE } from '../time/london.js';
import { idOf } from './notice.js';
import { withHistory } from './polling/carryOver.js';

const COLLECTION = 'stationMessages';
const STATIONS = 3000;
export const MESSAGES_DUE_AFTER = 5 * MINUTE;
// A message has no end of its own, and is seen only while riders open its station's board.
const MESSAGES_LAST = HOUR;

const unpack = ({ checkedAt, bytes }) => ({ checkedAt, notices: decodePack(bytes) });
const isCurrent = (record, now) => now - record?.checkedAt < MESSAGES_LAST;

/** What the API's instances have seen on Darwin's boards: one document for each station. */
export function createStationMessages({ store, clock }) {
  const recorded = new LRUCache({ max: STATIONS });
  const readStored = cachedRead({
    clock,
    seconds: 30,
    max: STATIONS,
    async load(stopId) {
      const document = await store.get(`${COLLECTION}/${stopId}`);
      return document && unpack(document);
    },
  });

  /** `{ checkedAt, notices }`, or undefined when the board has not been read lately. */
  async function read(stopId) {
    const stored = await readStored(stopId);
    const own = recorded.get(stopId);
    const newest = own && !(stored?.checkedAt > own.checkedAt) ? own : stored;
    return isCurrent(newest, clock.now()) ? newest : undefined;
  }

  async function record({ id, name, mode, lat, lon }, messages) {
    const now = clock.now();
    const before = await read(id);
    const notices = readStationMessages(messages, now).map((notice) => {
      const old = before?.notices.find(({ key }) => key === notice.key);
      // One found at a first look may be weeks old, and is no news.
      const quiet = old ? old.scopes[0].quiet && old.severity === notice.severity : !before;
      const scopes = [
        { kind: 'posted', stop: { id, name, mode, lat, lon }, wording: notice.title, quiet },
      ];
      return withHistory({ ...notice, scopes, undated: true }, old, now);
    });
    const isSame = before && isDeepStrictEqual(notices, before.notices);
    if (isSame && now - before.checkedAt < MESSAGES_DUE_AFTER) return;

    recorded.set(id, { checkedAt: now, notices });
    const concernsJob = notices.length > 0 || before?.notices.length > 0;
    await store.set(`${COLLECTION}/${id}`, {
      version: 1,
      checkedAt: now,
      noticedAt: concernsJob ? now : 0,
      alertIds: notices.map(idOf),
      bytes: encodePack(notices),
    });
  }

  async function find(alertId) {
    const where = ['alertIds', 'array-contains', alertId];
    const seen = (await store.query(COLLECTION, { where, limit: 20 })).map(({ data }) =>
      unpack(data),
    );
    const { notices = [] } = seen.find((station) => isCurrent(station, clock.now())) ?? {};
    return notices.filter((notice) => idOf(notice) === alertId);
  }

  return { read, record, find };
}

/** For the job: folds the stations written since its last run into one pack, as a feed's state. */
export async function gatherStationMessages({ store, shelf }, state = {}, now) {
  // A write may land a little after the time that it carries.
  const since = Math.max((state.checkedAt ?? 0) - 15, now - MESSAGES_LAST);
  const written = await store.query(COLLECTION, { where: ['noticedAt', '>=', since] });
  if (written.length === 0 && !state.entries) return { ...state, checkedAt: now };

  const byStation = new Map((await shelf.load(state.pack))?.stations);
  for (const { id, data } of written) byStation.set(id, unpack(data));
  const stations = [...byStation].filter(
    ([, seen]) => isCurrent(seen, now) && seen.notices.length > 0,
  );
  const notices = stations.flatMap(([, seen]) => seen.notices);
  const pack = await shelf.save(COLLECTION, { stations, notices }, state.pack);
  return { checkedAt: now, entries: notices.length, pack };
}
