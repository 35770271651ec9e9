import { mkdirSync, realpathSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import getPort from 'get-port';
import { REGION } from '../../functions/src/config/functions.js';
import { startProgram } from './startProgram.js';

/** The CLI takes a project that begins `demo-` to have nothing in the cloud. */
export const PROJECT_ID = 'demo-stopside';

const HOST = '127.0.0.1';
const FUNCTIONS_ENTRY = fileURLToPath(new URL('../functions', import.meta.url));
const RULES = fileURLToPath(new URL('../../firestore.rules', import.meta.url));

/** Free ports throughout, so that tests can run beside `npm run dev`. */
async function writeConfig(folder) {
  const emulators = { ui: { enabled: false }, singleProjectMode: false };
  for (const name of ['functions', 'firestore', 'hub', 'eventarc', 'tasks']) {
    emulators[name] = { host: HOST, port: await getPort({ host: HOST }) };
  }
  emulators.firestore.websocketPort = await getPort({ host: HOST });
  const config = {
    functions: { source: relative(realpathSync(folder), FUNCTIONS_ENTRY), runtime: 'nodejs22' },
    firestore: { rules: RULES },
    emulators,
  };
  writeFileSync(join(folder, 'firebase.json'), JSON.stringify(config));
  return emulators;
}

/** Settings under which the CLI calls no outside host, and knows nothing of the user's account. */
function offlineSettings(folder) {
  mkdirSync(join(folder, 'configstore'));
  writeFileSync(
    join(folder, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return {
    XDG_CONFIG_HOME: folder,
    CI: 'true',
    NO_UPDATE_NOTIFIER: '1',
    METADATA_SERVER_DETECTION: 'none',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    npm_config_offline: 'true',
    npm_config_update_notifier: 'false',
  };
}

function showProblems(line) {
  if (/"severity":"(WARNING|ERROR)"|^⚠(?!.*will drop support)/.test(line)) console.warn(line);
}

export async function startEmulators(run, { only, env }) {
  const { firestore, functions } = await writeConfig(run.folder);
  const output = await startProgram(run, {
    name: 'The Firebase emulators',
    command: ['firebase', 'emulators:start', '--only', only.join(), '--project', PROJECT_ID],
    ready: /All emulators ready|Failed to load function/,
    onLine: showProblems,
    cwd: run.folder,
    env: {
      ...env,
      ...offlineSettings(run.folder),
      TMPDIR: run.folder,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // Otherwise each overlapping request starts another process, with empty caches.
      FUNCTIONS_EMULATOR_PARALLEL: '1',
    },
  });
  if (!output.some((line) => line.includes('All emulators ready'))) {
    throw new Error(`The functions did not load:\n${output.join('\n')}`);
  }
  return {
    firestoreHost: `${HOST}:${firestore.port}`,
    functionsUrl: `http://${HOST}:${functions.port}/${PROJECT_ID}/${REGION}`,
  };
}
