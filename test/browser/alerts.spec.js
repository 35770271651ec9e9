import { expect, test } from './support/index.js';

test('check 12: service alert', async ({ app, page, town }) => {
  const alert = await town.publishAlert({
    title: 'Gas leak on High Street',
    lines: ['1'],
    advice: 'Allow extra time.',
  });
  await app.open('/nearby');
  await page.getByRole('tab', { name: /Alerts/ }).click();

  const card = page.getByRole('button', { name: alert.title });
  await expect(card).toContainText(/Severe · Until \d\d:\d\d/);
  await expect(card.getByText('1', { exact: true })).toBeVisible();
  await app.expectAccessible();

  await card.click();
  await expect(page.getByText('Allow extra time.')).toBeVisible();
  const stop = page.getByRole('button', { name: town.homeStop.name });
  await expect(stop).toBeVisible();
  await app.expectAccessible();
  await stop.click();
  await expect(page.getByRole('button', { name: /\d alerts? at this stop/ })).toBeVisible();
});

test('a failed alert feed keeps the old alerts and says that it could not check', async ({
  app,
  page,
  town,
}) => {
  const alert = await town.publishAlert({ title: 'Fallen tree' });
  await town.stopFeeds('alerts');
  await town.wait(660);
  await app.open('/alerts');
  await expect(page.getByText("Couldn't check for alerts")).toBeVisible();
  await expect(page.getByRole('button', { name: alert.title })).toBeVisible();
});
