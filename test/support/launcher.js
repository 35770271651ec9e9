import { fileURLToPath } from 'node:url';
import { execa } from 'execa';

const LAUNCHER = fileURLToPath(new URL('../../dev/launcher/index.js', import.meta.url));

/** `npm run dev` on a free port, without Expo. */
export const runLauncher = (args, env) =>
  execa(process.execPath, [LAUNCHER, '--app', 'none', '--port', '0', ...args], {
    env,
    reject: false,
  });

/** Resolves once it is running, and stops it when test `t` ends. */
export async function startLauncher(t, args) {
  const launcher = runLauncher(args);
  const interrupt = () => {
    launcher.kill('SIGINT');
    return launcher;
  };
  t.after(interrupt);

  const origin = await new Promise((resolve, reject) => {
    launcher.stdout.on('data', (text) => {
      const [, address] = String(text).match(/running at (\S+)/) ?? [];
      if (address) resolve(address);
    });
    launcher.then(({ stderr }) => reject(new Error(stderr)));
  });

  async function ask(path, body) {
    const response = await fetch(origin + path, {
      method: body ? 'POST' : 'GET',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson && (await response.json()),
    };
  }
  return { pid: launcher.pid, ask, interrupt };
}
