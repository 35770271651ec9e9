// The one document that the job rewrites each minute, and that the API polls:
//   feeds       by name: when each was last read, and the pack of its last good notices
//   published   the pack of placed alerts, and the `basis` that it was made from
//   busAreas    by area: when the bus feed last carried anything for it
import { createPackShelf } from '../store/packShelf.js';

const PATH = 'alertStatus/current';

export const NEVER_POLLED = { version: 1, feeds: {}, busAreas: {} };

export const readAlertStatus = async (store) => (await store.get(PATH)) ?? NEVER_POLLED;
export const writeAlertStatus = (store, status) => store.set(PATH, status);
export const alertShelf = (store) => createPackShelf(store, 'alertPacks');
