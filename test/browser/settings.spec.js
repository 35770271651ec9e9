import { expect, test } from './support/index.js';

const adverts = (page) => page.getByText('Sample advert');

test('check 11: ad removal', async ({ app, page, town }) => {
  await app.open('/nearby');
  await expect(adverts(page)).toBeVisible();

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Remove ads' }).click();
  await expect(page.getByText('Ads removed', { exact: true })).toBeVisible();
  await expect(adverts(page)).toHaveCount(0);

  await page.goto(`/stops/${town.homeStop.id}`);
  await expect(page.getByTestId('departure').first()).toBeVisible();
  await expect(adverts(page)).toHaveCount(0);
});

test('an ad that fails leaves the board its whole height', async ({ app, page, town }) => {
  await app.open(`/stops/${town.homeStop.id}`, { dev: { adsFail: true } });
  const { y, height } = await page.getByTestId('departures').boundingBox();
  expect(y + height).toBe(page.viewportSize().height);
});

test('Settings and About are accessible', async ({ app, page }) => {
  await app.open('/settings');
  await expect(page.getByText('£2.99')).toBeVisible();
  await app.expectAccessible();

  await page.getByRole('button', { name: 'About' }).click();
  await expect(page.getByText('collects no personal data')).toBeVisible();
  await app.expectAccessible();
});
