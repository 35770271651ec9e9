import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';
import getPort from 'get-port';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { startProgram } from './startProgram.js';

const DEV_ENTRY = fileURLToPath(new URL('..', import.meta.url));

// Headless, Expo does not download React Native DevTools.
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const startExpo = (run, args, { env, ...options } = {}) =>
  startProgram(run, {
    name: 'Expo',
    command: ['expo', ...args],
    preferLocal: true,
    cwd: DEV_ENTRY,
    env: { ...OFFLINE, ...env },
    ...options,
  });

/** Each `--app` mode gives the middleware that serves the app at the launcher's `origin`. */
export const APP_SERVERS = {
  async metro(run, origin) {
    const port = await getPort({ host: '127.0.0.1' });
    await startExpo(run, ['start', '--localhost', '--port', String(port)], {
      ready: /Waiting on/,
      onLine: (line) => line.trim() && console.log(line),
      env: { EXPO_PACKAGER_PROXY_URL: origin, EXPO_PUBLIC_DEV_SERVER: origin },
    });
    return createProxyMiddleware({ target: `http://localhost:${port}`, ws: true });
  },

  async export(run) {
    const root = join(run.folder, 'web');
    await startExpo(run, ['export', '--platform', 'web', '--output-dir', root]);
    return [
      express.static(root),
      (_request, response) => response.sendFile('index.html', { root }),
    ];
  },
};
