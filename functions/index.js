import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { defineJsonSecret } from 'firebase-functions/params';
import { describeFeeds } from './src/config/feeds.js';
import { parseKeys } from './src/config/keys.js';
import { defineFunctions } from './src/defineFunctions.js';
import { createGatewaySender } from './src/push/gatewaySender.js';
import { createFirestoreStore } from './src/store/firestoreStore.js';
import { systemClock } from './src/time/systemClock.js';

const keysSecret = defineJsonSecret('STOPSIDE_KEYS');

function connect() {
  const keys = parseKeys(keysSecret.value());
  return {
    store: createFirestoreStore(getFirestore(initializeApp())),
    clock: systemClock,
    feeds: describeFeeds({ keys }),
    pushSender: keys.pushGateway && createGatewaySender(keys.pushGateway),
    log: logger,
  };
}

export const { api, finder, planner, importTimetable, importPlaces, pollBuses, pollAlerts } =
  defineFunctions({ connect, secrets: [keysSecret] });
