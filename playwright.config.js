const { defineConfig } = require('@playwright/test');

// A Wednesday morning. The tests hold the clock and skip it forward, so they run one at a time.
const TOWN_TIME = '2027-03-10T08:00:00Z';

module.exports = defineConfig({
  testDir: 'test/browser',
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: process.env.STOPSIDE_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  // Playwright stores the named group as STOPSIDE_URL. Set that to use a running `npm run dev`.
  webServer: process.env.STOPSIDE_URL
    ? undefined
    : {
        command: `node dev/launcher/index.js --app export --port 0 --at ${TOWN_TIME}`,
        wait: { stdout: /running at (?<stopside_url>\S+)/ },
        timeout: 900_000,
        gracefulShutdown: { signal: 'SIGINT', timeout: 60_000 },
      },
});
