import { join } from 'node:path';
import { HTTP_FUNCTIONS } from '../../functions/src/config/functions.js';
import { createBackend } from '../../functions/src/createBackend.js';
import { createDevClock } from '../devClock.js';
import { createDevServer } from '../devServer/createDevServer.js';
import { createFaults } from '../devServer/createFaults.js';
import { createPushInbox } from '../devServer/createPushInbox.js';
import { createFeedApp } from '../feedServer/createFeedApp.js';
import { listen } from '../feedServer/listen.js';
import { localFeeds } from '../feedServer/localFeeds.js';
import { openEmulatorStore } from '../replay/emulatorStore.js';
import { createJobRunner } from './createJobRunner.js';
import { PROJECT_ID, startEmulators } from './emulators.js';
import { APP_SERVERS } from './expo.js';

async function step(label, work) {
  console.log(`… ${label}`);
  const began = performance.now();
  const result = await work();
  console.log(`✓ ${label} (${Math.round((performance.now() - began) / 1000)} s)`);
  return result;
}

/** Takes the port before anything slow starts, and answers 503 until `open` is given an app. */
async function claimPort(port) {
  let answer = (_request, response) =>
    response.writeHead(503, { Refresh: '2' }).end('Stopside is starting.');
  const { origin } = await listen((...call) => answer(...call), port).catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is busy: stop what is using it, or add -- --port ${port + 1}`);
  });
  return { origin, open: (app) => (answer = app) };
}

async function serveFeeds(source, clock) {
  const { origin } = await listen(createFeedApp({ source, clock }));
  return localFeeds(origin, Object.keys(source));
}

// A worker takes seconds to start, which the app's first call would count against its time-out.
async function wakeFunctions(functionsUrl) {
  for (const name of Object.keys(HTTP_FUNCTIONS)) await fetch(`${functionsUrl}/${name}/health`);
}

async function startBackend(run, scene) {
  const clockFile = join(run.folder, 'clock.json');
  const clock = createDevClock(clockFile, scene.openingPolls[0]);
  const faults = createFaults(scene.source);
  const feeds = scene.feeds ?? (await serveFeeds(faults.source, clock));

  const { firestoreHost, functionsUrl } = await step('Functions and Firestore emulators', () =>
    startEmulators(run, {
      only: ['functions', 'firestore'],
      env: { STOPSIDE_CLOCK_FILE: clockFile, STOPSIDE_FEEDS: JSON.stringify(feeds) },
    }),
  );
  process.env.FIRESTORE_EMULATOR_HOST = firestoreHost;

  const warn = (message, fields) =>
    run.isEnding() || console.warn(message, JSON.stringify(fields) ?? '');
  const log = { info() {}, warn, error: warn };
  const pushInbox = createPushInbox();
  const store = openEmulatorStore(PROJECT_ID);
  const backend = createBackend({ store, clock, feeds, log, pushSender: pushInbox });
  const jobs = createJobRunner({ jobs: backend.jobs, clock, log });

  await Promise.all([step('Timetable and places', jobs.importAll), wakeFunctions(functionsUrl)]);
  await step('Live times and alerts', async () => {
    await jobs.pollAfter(0);
    for (const instant of scene.openingPolls.slice(1)) await jobs.pollAfter(instant - clock.now());
  });
  const setting = await scene.survey({ backend, now: clock.now() });
  return { ...setting, backend, clock, faults, functionsUrl, jobs, log, pushInbox };
}

/** Starts everything on a scene (see scenes/), and gives the one address that serves it. */
export async function launch(run, scene, { port, app }) {
  const { origin, open } = await claimPort(port);
  console.log(`Starting Stopside. ${scene.label}`);
  const [parts, serveApp] = await Promise.all([
    startBackend(run, scene),
    APP_SERVERS[app] && step('Expo', () => APP_SERVERS[app](run, origin)),
  ]);
  open(createDevServer({ ...parts, scene, serveApp }));
  parts.clock.runFrom(scene.startAt);
  parts.jobs.keepPolling();
  return origin;
}
