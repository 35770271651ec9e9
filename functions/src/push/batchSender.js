import { rankOf } from '../alerts/severity.js';
import { backOffBy } from '../feeds/backOff.js';
import { MINUTE } from '../time/london.js';
import { messageAbout } from './message.js';
import { taskEntry } from './queue.js';
import { receiptFor } from './receipts.js';
import { removeSubscriptions } from './subscriptions.js';

// A wait of 0 is until the next run.
const waitAfter = backOffBy([0, 2, 4, 8, 15].map((minutes) => minutes * MINUTE));

/** Gives a function that sends one batch and records how each message fared. */
export function createBatchSender({ store, clock, log, pushSender }) {
  async function trySending(messages) {
    try {
      return await pushSender.send(messages);
    } catch (error) {
      log.warn('Notifications could not be sent', { count: messages.length, error: error.message });
      return undefined;
    }
  }

  /** False when the sender could not be reached. */
  return async function sendBatch(subscribers, alert, { alertId, alertIds, startedAt, attempts }) {
    const results = await trySending(subscribers.map(messageAbout(alert)));
    const idsWhere = (test) =>
      subscribers.flatMap(({ id }, index) => (test(results?.[index]) ? id : []));
    const sent = idsWhere((result) => result === 'sent');
    const dead = idsWhere((result) => result === 'dead');
    const deviceIds = idsWhere((result) => result !== 'sent' && result !== 'dead');

    const rank = rankOf(alert.severity);
    const dueAt = clock.now() + waitAfter(attempts + 1);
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
  };
}
