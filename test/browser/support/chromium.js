import { findChromium } from '../../../dev/launcher/prerequisites.js';

export const launchOptions = {
  executablePath: findChromium(),
  // No name resolves, so neither the app nor Chromium itself can reach an outside host.
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
};
