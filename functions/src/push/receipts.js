// Who has been told of an alert, and at what severity: one document for each batch that was sent.
import { randomUUID } from 'node:crypto';
import { range } from 'd3-array';
import { decodePack, encodePack } from '../store/packs.js';
import { VALUES_PER_QUERY } from './subscriptions.js';

const COLLECTION = 'pushReceipts';

// 64 bits of the token's hash tell a million devices apart.
const markOf = (deviceId) => deviceId.slice(0, 16);

async function findReceipts(store, alertIds) {
  const queries = range(0, alertIds.length, VALUES_PER_QUERY).map((first) =>
    store.query(COLLECTION, {
      where: ['alertIds', 'array-contains-any', alertIds.slice(first, first + VALUES_PER_QUERY)],
    }),
  );
  return (await Promise.all(queries)).flat();
}

/** Gives a test of whether a device already knows of this alert at `rank` or worse. */
export async function readReceipts(store, alertIds, rank) {
  const receipts = (await findReceipts(store, alertIds)).filter(({ data }) => data.rank >= rank);
  const told = new Set(receipts.flatMap(({ data }) => decodePack(data.bytes)));
  return (deviceId) => told.has(markOf(deviceId));
}

/** As a `[path, data]` entry to write. */
export const receiptFor = (alertIds, rank, deviceIds) => [
  `${COLLECTION}/${randomUUID()}`,
  { version: 1, alertIds, rank, bytes: encodePack(deviceIds.map(markOf)) },
];

export async function removeReceipts(store, alertIds) {
  const ids = new Set((await findReceipts(store, alertIds)).map(({ id }) => id));
  await store.delete([...ids].map((id) => `${COLLECTION}/${id}`));
}
