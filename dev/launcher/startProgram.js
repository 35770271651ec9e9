import { execa } from 'execa';

const LINES_KEPT = 20;
const STOP_WITHIN_MS = 20_000;

/**
 * Starts a program that ends with the run, and resolves once it prints a line that is `ready`.
 * Without `ready`, it resolves when the program succeeds. `onLine` hears what it prints once ready.
 */
export function startProgram(run, { name, command: [file, ...args], ready, onLine, ...options }) {
  // Detached, or it would hear Ctrl-C twice, and the Firebase CLI would then leave Java running.
  const program = execa(file, args, {
    ...options,
    detached: true,
    stdin: 'ignore',
    all: true,
    buffer: false,
    reject: false,
    killSignal: 'SIGINT',
    forceKillAfterDelay: STOP_WITHIN_MS,
  });
  process.once('exit', () => program.kill());
  run.onExit(() => {
    program.kill();
    return program;
  });

  async function follow(resolve) {
    let latest = [];
    let isReady = false;
    for await (const line of program.iterable({ from: 'all' })) {
      latest = [...latest.slice(1 - LINES_KEPT), line];
      if (isReady) onLine?.(line);
      isReady ||= Boolean(ready?.test(line));
      if (isReady) resolve(latest);
    }
    const { failed } = await program;
    if (ready || failed) throw new Error(`${name} stopped:\n${latest.join('\n')}`);
    resolve(latest);
  }
  return new Promise((resolve) => follow(resolve).catch(run.fail));
}
