// A subscription follows `topics`: its stops, and the areas that they lie in. `since` holds the
// time at which each was added. Its document is named by the token's hash, so only the token's
// holder can address it.
import { createHash } from 'node:crypto';
import { DAY } from '../time/london.js';
import { localAreaOf } from '../timetable/stopKinds.js';

const COLLECTION = 'subscriptions';
const LIFETIME = 90 * DAY;
const PAGE_SIZE = 500;
// Firestore's limit for array-contains-any.
export const VALUES_PER_QUERY = 30;

const pathOf = (deviceId) => `${COLLECTION}/${deviceId}`;

export const areaTopic = (area) => `area:${area}`;

export async function saveSubscription(store, { token, stopIds }, now) {
  const path = pathOf(createHash('sha256').update(token).digest('hex'));
  if (stopIds.length === 0) return store.delete([path]);
  const areas = new Set(stopIds.flatMap((id) => localAreaOf(id) ?? []));
  const topics = [...stopIds, ...[...areas].map(areaTopic)];
  return store.update(path, (stored) => {
    const before = stored?.expiresAt > now ? stored : undefined;
    const since = topics.map((topic) => before?.since[before.topics.indexOf(topic)] ?? now);
    return { version: 1, token, topics, since, expiresAt: now + LIFETIME };
  });
}

/** Whether a subscription is alive, and already had one of a Set of topics at the time `at`. */
export const followed = ({ topics, since, expiresAt }, wanted, { at, now }) =>
  expiresAt > now && topics.some((topic, index) => wanted.has(topic) && since[index] <= at);

/** Gives `{ subscribers, cursor }` a page at a time. Given a page's cursor, it resumes after it. */
export async function* subscribersTo(store, topics, cursor = { first: 0 }) {
  let { first, after } = cursor;
  while (first < topics.length) {
    const where = ['topics', 'array-contains-any', topics.slice(first, first + VALUES_PER_QUERY)];
    const found = await store.query(COLLECTION, { where, after, limit: PAGE_SIZE });
    after = found[PAGE_SIZE - 1]?.id;
    if (!after) first += VALUES_PER_QUERY;
    yield { subscribers: found.map(({ id, data }) => ({ id, ...data })), cursor: { first, after } };
  }
}

export async function readSubscribers(store, deviceIds) {
  const found = await store.getMany(deviceIds.map(pathOf));
  return found.flatMap((data, index) => (data ? { id: deviceIds[index], ...data } : []));
}

export const removeSubscriptions = (store, deviceIds) => store.delete(deviceIds.map(pathOf));

export async function removeAbandoned(store, now) {
  const expired = await store.query(COLLECTION, {
    where: ['expiresAt', '<=', now],
    limit: PAGE_SIZE,
  });
  await removeSubscriptions(
    store,
    expired.map(({ id }) => id),
  );
}
