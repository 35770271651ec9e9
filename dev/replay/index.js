// Reads one JSON request a line, and prints the answer that the backend gave at that moment.
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { parseInstant } from '../../functions/src/time/london.js';
import { createMemoryStore } from '../memoryStore.js';
import { openRecording } from '../recording/openRecording.js';
import { createPlayer } from './createPlayer.js';

// Standard output is for answers alone.
const log = { info() {}, warn: console.error, error: console.error };

async function openStore() {
  if (!process.env.FIRESTORE_EMULATOR_HOST) return createMemoryStore();
  const { openEmulatorStore } = await import('./emulatorStore.js');
  return openEmulatorStore();
}

function parseRequest(line) {
  const request = JSON.parse(line.trim());
  const at = parseInstant(String(request.at));
  if (Number.isNaN(at)) throw new Error('"at" must be a time such as 2022-12-03T16:20:00Z');
  if (!String(request.path).startsWith('/')) throw new Error('"path" must start with /');
  return { ...request, at };
}

async function replay(folder) {
  if (!folder) throw new Error('Name a recording: npm run -s replay -- DIR');
  const recording = openRecording(resolve(process.env.INIT_CWD ?? '', folder));
  const store = await openStore();
  let player;
  let lineNumber = 0;
  try {
    for await (const line of createInterface({ input: process.stdin })) {
      lineNumber++;
      if (!line.trim()) continue;
      const request = parseRequest(line);
      player ??= await createPlayer({ recording, store, log, firstRequestAt: request.at });
      await player.advanceTo(request.at);
      console.log(JSON.stringify(await player.ask(request)));
    }
  } catch (error) {
    throw new Error(`Line ${lineNumber}: ${error.message}`);
  } finally {
    player?.close();
    await store.close?.();
  }
}

await replay(process.argv[2]).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
