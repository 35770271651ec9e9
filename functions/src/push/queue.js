// A task is stored work: tell the followers of some `topics`, or retry some `deviceIds`.
import { randomUUID } from 'node:crypto';
import { sort } from 'd3-array';
import { decodePack, encodePack } from '../store/packs.js';

const COLLECTION = 'pushQueue';
const TASKS_PER_RUN = 300;

/** As a `[path, data]` entry to write. */
export const taskEntry = ({
  topics,
  deviceIds,
  path = `${COLLECTION}/${randomUUID()}`,
  ...task
}) => [path, { version: 1, ...task, bytes: encodePack({ topics, deviceIds }) }];

export const queueStarts = (store, starts, now) =>
  store.setMany(
    starts.map((start) => taskEntry({ ...start, startedAt: now, dueAt: now, attempts: 0 })),
  );

/** Each with its `path`. First attempts come first, then the worst and the newest. */
export async function dueTasks(store, now) {
  const due = await store.query(COLLECTION, { where: ['dueAt', '<=', now], limit: TASKS_PER_RUN });
  const tasks = due.map(({ id, data: { bytes, ...task } }) => ({
    ...task,
    ...decodePack(bytes),
    path: `${COLLECTION}/${id}`,
  }));
  return sort(
    tasks,
    (task) => task.attempts,
    (task) => -task.rank,
    (task) => -task.startedAt,
  );
}
