import { test as base, expect } from '@playwright/test';
import { riderPlaces } from '../../../dev/sampleTown/riderPlaces.js';
import { driveApp } from './app.js';
import { launchOptions } from './chromium.js';
import { watchForProblems } from './problems.js';
import { connectToTown } from './town.js';

export { expect };

export const test = base.extend({
  launchOptions: [launchOptions, { scope: 'worker' }],
  geolocation: { latitude: riderPlaces[0].lat, longitude: riderPlaces[0].lon, accuracy: 10 },
  permissions: [['geolocation'], { scope: 'test' }],

  // The server's clock is held, so a slow machine changes nothing that a test sees.
  town: [
    async ({ page, request }, provide) => {
      const town = connectToTown({ page, request });
      await town.send('holdClock', { held: true });
      await town.send('reset');
      await page.clock.install({ time: await town.now() });
      await provide(town);
      await town.send('reset');
      await town.send('holdClock', { held: false });
    },
    { auto: true },
  ],

  problems: [
    async ({ page, baseURL }, provide) => {
      const problems = watchForProblems(page, baseURL);
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],

  app: ({ page }, provide) => provide(driveApp(page)),
});
