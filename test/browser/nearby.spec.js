import { expect, test } from './support/index.js';
import { centreOf, dragFrom, MAP_CENTRE, panUntil } from './support/map.js';

const FRESH_INSTALL = { settings: { firstLaunchDone: false } };

const rows = (page) => page.getByTestId('nearby-stop');

test('check 1: permission granted', async ({ app, page, town }) => {
  await app.open('/', FRESH_INSTALL);
  await expect(page.getByText(/needs your location/)).toBeVisible();
  await app.expectAccessible();
  await page.getByRole('button', { name: 'Continue' }).click();

  const { stops } = await town.get(`/stops?lat=${town.rider.lat}&lon=${town.rider.lon}&radius=800`);
  expect(stops.length).toBeGreaterThan(10);
  await expect(page.getByRole('region', { name: `Map with ${stops.length} stops` })).toBeVisible();
  for (const [index, stop] of stops.slice(0, 6).entries()) {
    await expect(rows(page).nth(index)).toHaveAccessibleName(new RegExp(`^${stop.name}, .*\\d+ m`));
  }
  await app.expectAccessible();
});

test.describe('with location refused', () => {
  test.use({ permissions: [] });

  test('check 2: permission denied', async ({ app, page }) => {
    await app.open('/', FRESH_INSTALL);
    await page.getByRole('button', { name: 'Continue' }).click();
    await expect(page).toHaveURL(/\/search/);
    await expect(page.getByRole('button', { name: 'Enable location' })).toBeVisible();

    await page.getByTestId('tab-Nearby').click();
    await expect(page.getByText(/Allow location to see the stops near you/)).toBeInViewport();
    await app.expectAccessible();
  });
});

test('a pin opens its board, and Back finds Nearby as it was', async ({ app, page, town }) => {
  const { stop } = await town.get(`/stops/${town.homeStop.id}/departures`);
  await app.moveTo(stop);
  await app.open('/nearby');
  await expect(rows(page).first()).toBeInViewport();
  // Pins are drawn on a canvas, a moment after the rows.
  await expect(async () => {
    if (page.url().includes('/nearby')) await page.mouse.click(MAP_CENTRE.x, MAP_CENTRE.y);
    await expect(page).toHaveURL(new RegExp(`/stops/${stop.id}`), { timeout: 3000 });
  }).toPass();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(rows(page).nth(1)).toBeInViewport();
  await expect(page.getByText('Stops near you')).toBeVisible();

  for (const tab of ['Favourites', 'Plan']) {
    await page.getByTestId(`tab-${tab}`).click();
    await page.getByTestId('tab-Nearby').click();
    await rows(page).first().click();
    await page.clock.runFor(500);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await expect(rows(page).nth(1)).toBeInViewport();
  }
});

test('Back finds the list where it was scrolled to', async ({ app, page }) => {
  await app.open('/nearby');
  await expect(rows(page).nth(1)).toBeInViewport();
  const heading = await centreOf(page.getByText('Stops near you'));
  await dragFrom(page, { x: MAP_CENTRE.x, y: heading.y - 22 }, { x: 0, y: -300 });
  await expect(async () => {
    await page.mouse.move(MAP_CENTRE.x, 500);
    await page.mouse.wheel(0, 400);
    await expect(rows(page).nth(12)).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ intervals: [100] });

  await rows(page).nth(12).click();
  await expect(page.getByText(/^Updated/)).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(rows(page).nth(12)).toBeInViewport();
});

test('panning loads the stops of the visible area', async ({ app, page }) => {
  await app.open('/nearby');
  await expect(rows(page).first()).toBeInViewport();
  const asked = page.waitForResponse(/\/stops\?bbox=/);
  const locate = page.getByRole('button', { name: 'Back to my location' });
  await panUntil(page, locate, -120);
  expect((await (await asked).json()).stops.length).toBeGreaterThan(0);
  await expect(page.getByText('Stops on the map')).toBeVisible();

  await locate.click();
  await expect(page.getByText('Stops near you')).toBeVisible();
});

test('a rider outside Great Britain is told so', async ({ app, page }) => {
  await app.moveTo({ lat: 48.857, lon: 2.352 });
  await app.open('/nearby');
  await expect(page.getByText('Outside coverage area')).toBeInViewport();
});
