import { createPackShelf } from '../store/packShelf.js';
import { createDeliveries } from './deliveries.js';
import { updateLedger } from './ledger.js';
import { queueStarts } from './queue.js';
import { removeReceipts } from './receipts.js';
import { removeAbandoned } from './subscriptions.js';

const POINTER = 'alertStatus/ledger';

/** Turns the published alerts into notifications. The caller's lease keeps two runs apart. */
export function createPusher({ store, clock, log, pushSender }) {
  const shelf = createPackShelf(store, 'pushLedger');
  const deliverDue = createDeliveries({ store, clock, log, pushSender });

  async function noteStarts(set, feedsRead) {
    const now = clock.now();
    const before = (await store.get(POINTER))?.pack;
    const { ledger, starts, forgotten } = updateLedger(await shelf.load(before), {
      set,
      feedsRead,
      now,
    });
    // Queued first: if the run dies here the start is queued again, and receipts stop a repeat.
    await queueStarts(store, starts, now);
    await removeReceipts(store, forgotten);
    const pack = await shelf.save('ledger', ledger, before);
    if (pack === before) return;
    await store.set(POINTER, { version: 1, pack });
    await shelf.keepOnly([pack]);
  }

  return {
    async push(set, feedsRead) {
      if (pushSender) {
        await noteStarts(set, feedsRead);
        await deliverDue(set);
      }
      await removeAbandoned(store, clock.now());
    },
  };
}
