import { expect, test } from './support/index.js';
import { centreOf, dragFrom } from './support/map.js';

// Long enough to take two lines.
const COPYRIGHT = 'Map data ©2027 GeoBasis-DE/BKG (©2009), Google, Inst. Geogr. Nacional';
const ONE_PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVQI12N4/PYhAAVoArIeprGKAAAAAElFTkSuQmCC';

// Stands in for the Map Tiles API, as its documentation describes it.
async function openOnGoogle({ app, baseURL, context, page, town }, tileAnswer) {
  const expiry = `${Math.floor((await town.now()) / 1000) + 14 * 86_400}`;
  await context.route('**/google/v1/createSession?*', (route) =>
    route.fulfill({ json: { session: 'SESSION', expiry } }),
  );
  await context.route('**/google/tile/v1/viewport?*', (route) =>
    route.fulfill({ json: { copyright: COPYRIGHT } }),
  );
  await context.route('**/google/v1/2dtiles/**', tileAnswer);

  const firstTile = context.waitForEvent('request', (request) =>
    request.url().includes('/2dtiles/'),
  );
  const headers = { 'X-Android-Package': 'uk.stopside.app' };
  await app.open('/nearby', {
    dev: { googleMap: { key: 'KEY', baseUrl: `${baseURL}/google`, headers } },
  });
  await expect(page.getByTestId('nearby-stop').first()).toBeInViewport();
  return firstTile;
}

test('Google’s tiles carry the app’s identity, and the sheet never covers their credit', async ({
  app,
  baseURL,
  context,
  page,
  town,
}) => {
  const tile = await openOnGoogle({ app, baseURL, context, page, town }, (route) =>
    route.fulfill({ contentType: 'image/png', body: Buffer.from(ONE_PIXEL, 'base64') }),
  );
  expect(tile.url()).toMatch(/\/2dtiles\/\d+\/\d+\/\d+\?session=SESSION&key=KEY$/);
  expect(tile.headers()['x-android-package']).toBe('uk.stopside.app');

  const heading = page.getByRole('heading', { name: 'Stops near you' });
  const pill = await page.getByRole('button', { name: 'Search stops and places' }).boundingBox();
  async function expectCreditInTheClear() {
    for (const words of ['Google Maps', COPYRIGHT]) {
      const { y, height } = await page.getByText(words).boundingBox();
      expect(y).toBeGreaterThanOrEqual(pill.y + pill.height);
      // The sheet's edge is 20 points above its heading.
      expect(y + height).toBeLessThanOrEqual((await heading.boundingBox()).y - 20);
    }
  }
  await expect(expectCreditInTheClear).toPass();

  await dragFrom(page, { x: 195, y: (await heading.boundingBox()).y - 12 }, { x: 0, y: -280 });
  await expect.poll(async () => (await centreOf(heading)).y).toBeLessThan(170);
  await expect(expectCreditInTheClear).toPass();
});

test('when the tiles fail, the stops stay and nothing complains', async ({
  app,
  baseURL,
  context,
  page,
  town,
}) => {
  const tile = await openOnGoogle({ app, baseURL, context, page, town }, (route) => route.abort());
  expect(await tile.response()).toBeNull();
  await expect(page.getByRole('region', { name: /^Map with \d\d stops/ })).toBeVisible();
});
