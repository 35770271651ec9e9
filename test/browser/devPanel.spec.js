import { expect, test } from './support/index.js';

test('a severe alert published for a starred stop gives exactly one notification', async ({
  app,
  page,
  town,
}) => {
  await app.open(`/stops/${town.homeStop.id}`);
  await page.getByRole('button', { name: /favourites/i }).click();
  await page.goto('/settings');
  const subscribed = page.waitForResponse(
    (response) => response.url().endsWith('/alert-subscriptions') && response.ok(),
  );
  await page.getByRole('switch', { name: 'Alert notifications for favourites' }).click();
  await subscribed;
  await town.wait(60);

  await app.toggleDevPanel();
  await app.devPanel.getByRole('button', { name: 'Alert at Market Place' }).click();
  await expect(app.notifications).toHaveText([/Police incident at Market Place/]);

  // The job runs ten times more, and the phone then collects whatever has been sent.
  await town.wait(300);
  await page.waitForResponse(/\/dev\/pushes\//);
  await page.waitForResponse(/\/dev\/pushes\//);
  await expect(app.notifications).toHaveCount(1);

  await app.notifications.click();
  await expect(page.getByText('Buses are being held while the road is cleared.')).toBeVisible();
  await expect(app.notifications).toHaveCount(0);
});

test('the dev panel moves the rider and fails the server, and covers none of the app', async ({
  app,
  page,
  town,
}) => {
  await app.open('/', { dev: { usesDeviceLocation: false } });
  const firstStopNamed = (name) => page.getByRole('button', { name }).first();
  await expect(page.getByText(/^Sample data/)).toBeVisible();
  await expect(firstStopNamed(/^Market Place/)).toBeVisible();

  await app.toggleDevPanel();
  await app.devPanel.getByRole('radio', { name: 'Suburbs' }).click();
  await expect(firstStopNamed(/^Water Tower/)).toBeAttached();
  await expect(firstStopNamed(/^Market Place/)).toBeHidden();
  await page.getByRole('button', { name: 'Settings' }).click({ trial: true });
  await expect(page.getByRole('tab', { name: /Favourites/ })).toBeInViewport({ ratio: 1 });

  await app.devPanel.getByRole('radio', { name: 'Failing' }).click();
  await expect(app.devPanel.getByRole('radio', { name: 'Failing' })).toBeChecked();
  await town.wait(30);
  await expect(page.getByText("Couldn't load departures")).toBeVisible();
});

test('the dev panel carries the rider along the journey being guided', async ({ app, page }) => {
  await app.open('/search', { dev: { usesDeviceLocation: false } });
  await page.getByLabel('Search stops and places').fill('Eastfield');
  await page.getByRole('button', { name: /^Eastfield,/ }).click();
  await page.getByRole('button', { name: 'Directions to here' }).click();
  await page.getByRole('button', { name: 'Plan journey' }).click();
  await page.getByTestId('itinerary').first().click();
  await page.getByRole('button', { name: 'Start guidance' }).click();
  await expect(page.getByRole('heading', { name: /^Walk/ })).toBeVisible();

  await app.toggleDevPanel();
  await app.devPanel.getByRole('button', { name: 'Carry along the itinerary' }).click();
  const setDown = app.devPanel.getByRole('button', { name: 'Set the rider down' });
  await expect(setDown).toBeVisible();
  while (await setDown.isVisible()) await page.clock.fastForward(500);
  await expect(page.getByText("You've arrived")).toBeVisible();
  await expect(app.notifications).toHaveText([/^Get off at the next stop/]);
});
