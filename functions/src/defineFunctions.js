import { onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { HTTP_FUNCTIONS, REGION, SCHEDULED_FUNCTIONS } from './config/functions.js';
import { createBackend } from './createBackend.js';
import { LONDON } from './time/london.js';

/**
 * The Cloud Functions, by name. `connect` gives what createBackend needs. It is called on an
 * instance's first request, since secrets cannot be read before.
 */
export function defineFunctions({ connect, secrets = [] }) {
  let connected;
  const backend = () => (connected ??= createBackend(connect()));
  const common = { region: REGION, secrets };

  return Object.fromEntries([
    ...Object.entries(HTTP_FUNCTIONS).map(([name, options]) => [
      name,
      onRequest({ ...common, ...options, invoker: 'public' }, (request, response) =>
        backend()[name](request, response),
      ),
    ]),
    ...Object.entries(SCHEDULED_FUNCTIONS).map(([name, { job = name, ...options }]) => [
      name,
      onSchedule({ ...common, ...options, timeZone: LONDON, maxInstances: 1 }, async () => {
        await backend().jobs[job]();
      }),
    ]),
  ]);
}
