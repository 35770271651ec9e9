import { randomBytes } from 'node:crypto';
import { encodePack, partPaths } from '../../store/packs.js';
import { FORMAT, packId, packIdOfPart, PARTS, POINTER } from '../storage.js';

const serialOf = (id) => parseInt(id, 10);

/** Versions count upwards, and two runs never write to the same one. */
export function nextVersion(previous, now) {
  const serial = Math.max(now, previous ? serialOf(previous.version) + 1 : 0);
  return `${serial}_${randomBytes(3).toString('hex')}`;
}

const editionsOf = ({ sources }) => Object.values(sources).flatMap((source) => source.editions);

function requireWhole(stored, pointer, layout) {
  const packs = Object.entries(layout.parts).map(([name, parts]) => ({
    id: packId(pointer.version, name),
    parts,
  }));
  const expected = [...packs, ...editionsOf(pointer)].flatMap(({ id, parts }) =>
    partPaths(id, parts),
  );
  const missing = expected.find((id) => !stored.has(id));
  if (missing) throw new Error(`The new timetable lacks its part ${missing}`);
}

/** The version before stays, for instances that have not yet seen the switch. */
function leftovers(stored, pointer, previous) {
  const kept = previous ? [pointer, previous] : [pointer];
  const editions = new Set(kept.flatMap(editionsOf).map((edition) => edition.id));
  const isInUse = (id) =>
    kept.some(({ version }) => id.startsWith(version)) || editions.has(packIdOfPart(id));
  return [...stored].filter((id) => !isInUse(id)).map((id) => `${PARTS}/${id}`);
}

/** Checks that a version is whole, puts it in service with one write, and clears out old ones. */
export async function switchVersion({ store, log }, { layout, ...description }, previous) {
  const pointer = { ...description, format: FORMAT, bytes: encodePack(layout) };
  // Listed before the switch, so that it holds nothing of an import that builds on this one.
  const stored = new Set(await store.listIds(PARTS));
  requireWhole(stored, pointer, layout);

  // A transaction that is tried again may find that its first try did succeed.
  const expected = [previous?.version, pointer.version];
  const switched = await store.update(POINTER, (found) =>
    expected.includes(found?.version) ? pointer : undefined,
  );
  if (!switched) throw new Error('Another import finished first');

  await store
    .delete(leftovers(stored, pointer, previous))
    .catch((error) =>
      log.warn('Old timetables are left for the next import', { error: error.message }),
    );
}
