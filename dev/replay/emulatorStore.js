import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createFirestoreStore } from '../../functions/src/store/firestoreStore.js';

/** The real store on the Firestore emulator. Each project id is a database of its own. */
export function openEmulatorStore(projectId = `demo-${randomUUID().slice(0, 18)}`) {
  if (!process.env.FIRESTORE_EMULATOR_HOST) throw new Error('FIRESTORE_EMULATOR_HOST is not set');
  // Otherwise Google's client looks for a cloud metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId }, randomUUID());
  return { ...createFirestoreStore(getFirestore(app)), close: () => deleteApp(app) };
}
