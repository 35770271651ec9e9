import { rankOf } from '../alerts/severity.js';
import { HOUR } from '../time/london.js';
import { createBatchSender } from './batchSender.js';
import { isWorthPushing, topicsOf } from './ledger.js';
import { dueTasks, taskEntry } from './queue.js';
import { readReceipts } from './receipts.js';
import { followed, readSubscribers, subscribersTo } from './subscriptions.js';

// The next poll waits for this one, so a large fan-out carries on in later runs.
const SECONDS_PER_RUN = 40;
const GIVE_UP_AFTER = 6 * HOUR;

/** Gives a function that works through the queue, for the alerts of a published set. */
export function createDeliveries(parts) {
  const { store, clock } = parts;
  const sendBatch = createBatchSender(parts);

  /** Gives a cursor if it had to stop early. */
  async function deliver(task, set, deadline) {
    const now = clock.now();
    const alert = [task.alertId, ...task.alertIds].map(set.find).find(Boolean);
    if (!isWorthPushing(alert, now) || now - task.startedAt > GIVE_UP_AFTER) return undefined;

    const { topics, deviceIds } = task;
    const reached = topicsOf(alert.reaches, set);
    const wanted = topics ? new Set(topics.filter((topic) => reached.has(topic))) : reached;
    const alertIds = [...new Set([...task.alertIds, ...alert.ids])];
    const isTold = await readReceipts(store, alertIds, rankOf(alert.severity));
    const pages = topics
      ? subscribersTo(store, topics, task.cursor)
      : [{ subscribers: await readSubscribers(store, deviceIds) }];

    const tried = new Set();
    for await (const { subscribers, cursor } of pages) {
      const due = subscribers.filter(
        (one) =>
          !tried.has(one.id) &&
          !isTold(one.id) &&
          followed(one, wanted, { at: task.startedAt, now }),
      );
      for (const { id } of due) tried.add(id);
      const isReachable = due.length === 0 || (await sendBatch(due, alert, { ...task, alertIds }));
      if (!isReachable || clock.now() >= deadline) return cursor;
    }
    return undefined;
  }

  return async function deliverDue(set) {
    const deadline = clock.now() + SECONDS_PER_RUN;
    for (const task of await dueTasks(store, clock.now())) {
      if (clock.now() >= deadline) return;
      const cursor = await deliver(task, set, deadline);
      await (cursor ? store.set(...taskEntry({ ...task, cursor })) : store.delete([task.path]));
    }
  };
}
