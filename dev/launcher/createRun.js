import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** One run's scratch `folder` and all that it starts, which `exit` or a signal stops, last first. */
export function createRun({ exitCodeOnSignal }) {
  const folder = mkdtempSync(join(tmpdir(), 'stopside-'));
  const stops = [() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 })];
  let ending;

  async function stopAll(code) {
    while (stops.length > 0) await stops.pop()();
    process.exit(code);
  }

  const exit = (code) => (ending ??= stopAll(code));

  /** Stopping one part upsets the others, so only the first cause is worth printing. */
  function fail(error) {
    if (!ending) console.error(error.message);
    return exit(1);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exit(exitCodeOnSignal));
  }
  return {
    folder,
    onExit: (stop) => stops.push(stop),
    isEnding: () => Boolean(ending),
    exit,
    fail,
  };
}
