// npm test [-- SUITE [FILE… | the suite runner's own options]]
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { execa } from 'execa';
import { createRun } from '../dev/launcher/createRun.js';
import { startEmulators } from '../dev/launcher/emulators.js';
import { checkPrerequisites, findChromium } from '../dev/launcher/prerequisites.js';

const run = createRun({ exitCodeOnSignal: 1 });

async function passes(file, args, env) {
  const options = { env, preferLocal: true, stdio: 'inherit', reject: false, killSignal: 'SIGINT' };
  const runner = execa(file, args, options);
  return !(await runner).failed;
}

// Node 20's test runner expands no patterns, and would run a folder's helpers as tests.
function nodeTests(folder, args, env) {
  const isTest = (path) => path.endsWith('.test.js');
  const all = readdirSync(folder, { recursive: true }).map((name) => join(folder, name));
  const files = args.some(isTest) ? [] : all.filter(isTest);
  return passes(process.execPath, ['--test', '--test-reporter=spec', ...args, ...files], env);
}

const SUITES = {
  backend: (args) => nodeTests('test/backend', args),

  app: (args) => passes('jest', args),

  async emulator(args) {
    checkPrerequisites();
    const { firestoreHost } = await startEmulators(run, { only: ['firestore'] });
    const env = { FIRESTORE_EMULATOR_HOST: firestoreHost, METADATA_SERVER_DETECTION: 'none' };
    return nodeTests('test/emulator', ['--test-concurrency=1', ...args], env);
  },

  browser: (args) => passes('playwright', ['test', ...args], { CHROMIUM_PATH: findChromium() }),
};

async function main([chosen, ...args]) {
  const names = Object.keys(SUITES);
  if (chosen && !names.includes(chosen)) throw new Error(`Name a suite: ${names.join(', ')}.`);

  const failed = [];
  for (const name of chosen ? [chosen] : names) {
    if (run.isEnding()) return;
    console.log(`\nThe ${name} tests\n`);
    if (!(await SUITES[name](args))) failed.push(name);
  }
  if (failed.length > 0) throw new Error(`\nThese suites failed: ${failed.join(', ')}.`);
  await run.exit(0);
}

await main(process.argv.slice(2)).catch(run.fail);
