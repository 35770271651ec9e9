// What the Functions emulator loads: the release's HTTP functions on the launcher's feeds and clock.
// The emulator fires no schedules, so the launcher runs the jobs.
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { defineFunctions } from '../../functions/src/defineFunctions.js';
import { createFirestoreStore } from '../../functions/src/store/firestoreStore.js';
import { followDevClock } from '../devClock.js';

export const { api, finder, planner } = defineFunctions({
  connect: () => ({
    store: createFirestoreStore(getFirestore(initializeApp())),
    clock: followDevClock(process.env.STOPSIDE_CLOCK_FILE),
    feeds: JSON.parse(process.env.STOPSIDE_FEEDS),
    log: logger,
  }),
});
