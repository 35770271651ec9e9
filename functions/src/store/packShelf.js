import { digestOf } from './digest.js';
import { decodePack, encodePack, partPaths, readParts, writeParts } from './packs.js';

/**
 * Keeps values of any size in a collection, each under the digest of its content. A `pack`, which
 * is `{ path, parts }`, is never rewritten, so whoever holds one reads a whole value.
 */
export const createPackShelf = (store, collection) => ({
  /** Writes nothing when the value is already that of the `current` pack. */
  async save(name, value, current) {
    const bytes = encodePack(value);
    const path = `${collection}/${name}-${digestOf(bytes)}`;
    return path === current?.path ? current : { path, parts: await writeParts(store, path, bytes) };
  },

  load: async (pack) => pack && decodePack(await readParts(store, pack.path, pack.parts)),

  /** Deletes all other packs, those that a killed run left behind among them. */
  async keepOnly(packs) {
    const kept = new Set(packs.flatMap((pack) => (pack ? partPaths(pack.path, pack.parts) : [])));
    const paths = (await store.listIds(collection)).map((id) => `${collection}/${id}`);
    await store.delete(paths.filter((path) => !kept.has(path)));
  },
});
