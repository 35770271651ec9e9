import { FieldPath } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

// The emulator refuses a commit over 4 MiB, and production one over 10 MiB.
const BATCH_BYTES = 3_000_000;
const BATCH_WRITES = 400;
const PARALLEL_BATCHES = 4;

const weigh = (value) => {
  if (value instanceof Uint8Array || typeof value === 'string') return value.length;
  if (value === null || typeof value !== 'object') return 8;
  return Object.entries(value).reduce((sum, [key, item]) => sum + key.length + weigh(item), 0);
};

function* inBatches(writes) {
  let batch = [];
  let bytes = 0;
  for (const write of writes) {
    const size = weigh(write);
    if (batch.length === BATCH_WRITES || bytes + size > BATCH_BYTES) {
      yield batch;
      batch = [];
      bytes = 0;
    }
    batch.push(write);
    bytes += size;
  }
  if (batch.length > 0) yield batch;
}

/** The few things that the backend asks of Firestore. A path is `collection/id`. */
export function createFirestoreStore(firestore) {
  firestore.settings({ ignoreUndefinedProperties: true });
  const dataOf = (snapshot) => snapshot.data() ?? null;

  async function commit(writes, addTo) {
    await pLimit(PARALLEL_BATCHES).map([...inBatches(writes)], (group) => {
      const batch = firestore.batch();
      for (const write of group) addTo(batch, write);
      return batch.commit();
    });
  }

  return {
    get: async (path) => dataOf(await firestore.doc(path).get()),

    async getMany(paths) {
      if (paths.length === 0) return [];
      return (await firestore.getAll(...paths.map((path) => firestore.doc(path)))).map(dataOf);
    },

    async set(path, data) {
      await firestore.doc(path).set(data);
    },

    setMany: (entries) =>
      commit(entries, (batch, [path, data]) => batch.set(firestore.doc(path), data)),

    delete: (paths) => commit(paths, (batch, path) => batch.delete(firestore.doc(path))),

    async listIds(collection) {
      const { docs } = await firestore.collection(collection).select().get();
      return docs.map((document) => document.id);
    },

    /** Gives `[{ id, data }]`. Equality and array filters give id order, and page by `after`. */
    async query(collection, { where, limit, after } = {}) {
      let query = firestore.collection(collection);
      if (where) query = query.where(...where);
      if (after) query = query.orderBy(FieldPath.documentId()).startAfter(after);
      if (limit) query = query.limit(limit);
      return (await query.get()).docs.map((found) => ({ id: found.id, data: found.data() }));
    },

    /** `change` may run more than once. Undefined keeps the document, and null deletes it. */
    update: (path, change) =>
      firestore.runTransaction(async (transaction) => {
        const document = firestore.doc(path);
        const next = change(dataOf(await transaction.get(document)));
        if (next === null) transaction.delete(document);
        else if (next !== undefined) transaction.set(document, next);
        return next;
      }),
  };
}
