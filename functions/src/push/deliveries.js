// A delivery is a stored task: tell the followers of some `topics`, or retry some `deviceIds`.
import { randomUUID } from 'node:crypto';
import { rankOf } from '../alerts/severity.js';
import { decodePack, encodePack } from '../store/packs.js';
import { HOUR, MINUTE } from '../time/london.js';
import { isWorthPushing, topicsOf } from './ledger.js';
import { messageAbout } from './message.js';
import { readReceipts, receiptFor } from './receipts.js';
import { followed, readSubscribers, removeSubscriptions, subscribersTo } from './subscriptions.js';

const COLLECTION = 'pushQueue';
const TASKS_PER_RUN = 300;
// The next poll waits for this one, so a large fan-out carries on in later runs.
const SECONDS_PER_RUN = 40;
// Minutes to wait after each failed attempt. 0 is the next run.
const RETRY_WAITS = [0, 2, 4, 8, 15];
const GIVE_UP_AFTER = 6 * HOUR;

const taskEntry = ({ topics, deviceIds, ...task }) => [
  `${COLLECTION}/${randomUUID()}`,
  { version: 1, ...task, bytes: encodePack({ topics, deviceIds }) },
];

export const queueDeliveries = (store, starts, now) =>
  store.setMany(
    starts.map((start) => taskEntry({ ...start, startedAt: now, dueAt: now, attempts: 0 })),
  );

export function createDeliveries({ store, clock, log, pushSender }) {
  async function trySending(messages) {
    try {
      return await pushSender.send(messages);
    } catch (error) {
      log.warn('Notifications could not be sent', { count: messages.length, error: error.message });
      return undefined;
    }
  }

  /** Sends one batch and records how each fared. False when the sender could not be reached. */
  async function sendBatch(subscribers, alert, { alertId, alertIds, startedAt, attempts }) {
    const results = await trySending(subscribers.map(messageAbout(alert)));
    const idsWhere = (test) =>
      subscribers.flatMap(({ id }, index) => (test(results?.[index]) ? id : []));
    const sent = idsWhere((result) => result === 'sent');
    const dead = idsWhere((result) => result === 'dead');
    const deviceIds = idsWhere((result) => result !== 'sent' && result !== 'dead');

    const rank = rankOf(alert.severity);
    const dueAt = clock.now() + (RETRY_WAITS[attempts] ?? RETRY_WAITS.at(-1)) * MINUTE;
    const retry = { alertId, alertIds, rank, startedAt, dueAt, attempts: attempts + 1, deviceIds };
    await store.setMany([
      ...(sent.length > 0 ? [receiptFor(alertIds, rank, sent)] : []),
      ...(deviceIds.length > 0 ? [taskEntry(retry)] : []),
    ]);
    await removeSubscriptions(store, dead);
    log.info('Notifications were pushed', {
      alertId,
      sent: sent.length,
      dead: dead.length,
      failed: deviceIds.length,
    });
    return Boolean(results);
  }

  /** Gives a cursor if it had to stop early. */
  async function deliver(task, set, deadline) {
    const now = clock.now();
    const alert = [task.alertId, ...task.alertIds].map(set.find).find(Boolean);
    if (!isWorthPushing(alert, now) || now - task.startedAt > GIVE_UP_AFTER) return undefined;

    const { topics, deviceIds } = decodePack(task.bytes);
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
    const due = await store.query(COLLECTION, {
      where: ['dueAt', '<=', clock.now()],
      limit: TASKS_PER_RUN,
    });
    due.sort(
      ({ data: a }, { data: b }) =>
        a.attempts - b.attempts || b.rank - a.rank || b.startedAt - a.startedAt,
    );
    for (const { id, data: task } of due) {
      if (clock.now() >= deadline) return;
      const cursor = await deliver(task, set, deadline);
      const path = `${COLLECTION}/${id}`;
      await (cursor ? store.set(path, { ...task, cursor }) : store.delete([path]));
    }
  };
}
