import { expect, test } from './support/index.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const instruction = (page, name) => page.getByRole('heading', { name });

async function planTo(page, name) {
  await button(page, /^To:/).click();
  await page.getByLabel('Search stops and places').fill(name);
  await button(page, new RegExp(`^${name},`))
    .first()
    .click();
  const answer = page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith('/plan'),
  );
  await button(page, 'Plan journey').click();
  return (await (await answer).json()).itineraries;
}

/** Starts guidance along a bus ride, and walks the rider to its stop. */
async function waitForBus({ app, page, town }) {
  const bus = await town.stageBus({ dueIn: 240, line: '1' });
  const { trip } = await town.get(`/trips/${bus.tripId}`);
  await app.open('/plan');
  const itineraries = await planTo(page, trip.stopTimes.at(-2).name);
  // At some times of day another bus beats the staged one.
  const chosen = itineraries.findIndex(
    ({ legs: [walk, ride] }) => walk.mode === 'walk' && ride?.mode === 'bus' && ride.stopCount > 3,
  );
  await page.getByTestId('itinerary').nth(chosen).click();
  await button(page, 'Start guidance').click();
  await expect(instruction(page, /^Walk \d+ m to /)).toBeVisible();

  const ride = itineraries[chosen].legs[1];
  await app.moveTo(ride.from);
  await expect(
    instruction(page, `Take the ${ride.routeShortName} bus towards ${ride.headsign}`),
  ).toBeVisible();
  return ride;
}

test('check 8: planner results', async ({ app, page }) => {
  await app.open('/plan');
  await expect(button(page, 'From: Current location')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Leave now' })).toBeChecked();
  const { length } = await planTo(page, 'Eastwell Parkway');

  const cards = page.getByTestId('itinerary');
  await expect(cards).toHaveCount(length);
  expect([1, 2, 3, 4, 5]).toContain(length);
  for (const card of await cards.all()) {
    await expect(card.getByText(/^\d+ min$/)).toBeVisible();
    await expect(card.getByTestId('mode-chips').locator('svg').first()).toBeVisible();
  }
  await app.expectAccessible();

  await cards.first().click();
  await expect(page.getByText(/^\d+ stops? · /).first()).toBeVisible();
  await expect(page.getByLabel('Map of the journey')).toBeVisible();
  await expect(button(page, 'Start guidance')).toBeVisible();
  await app.expectAccessible();
});

test('check 9: alighting reminder', async ({ app, page, town }) => {
  const ride = await waitForBus({ app, page, town });

  // In short skips, each heard by the app. In a long one its clock and the server's part company.
  async function runUntilPast(seq) {
    for (let hasPassed = false; !hasPassed;) {
      const heard = page.waitForResponse(`**/trips/${ride.tripId}`);
      await town.wait(20);
      hasPassed = (await (await heard).json()).trip.stopTimes[seq].passed;
    }
  }

  await runUntilPast(ride.fromSeq);
  const riding = instruction(page, `Ride ${ride.stopCount} stops, get off at ${ride.toName}`);
  await expect(riding).toBeVisible();
  await expect(page.getByText(/Sample advert/)).toBeHidden();
  await page.reload();
  await expect(riding).toBeVisible();
  await app.expectAccessible();

  await runUntilPast(ride.toSeq - 3);
  await expect(instruction(page, /^Ride 3 stops/)).toBeVisible();
  await expect(app.notifications).toHaveCount(0);

  await runUntilPast(ride.toSeq - 1);
  await expect(app.notifications).toContainText([
    `Get off at the next stopYour stop is ${ride.toName}`,
  ]);
  await app.moveTo(ride.to);
  await expect(instruction(page, /^Ride /)).toBeHidden();
  await expect(app.notifications).toHaveCount(1);
});

test('check 10: planning is disabled offline', async ({ app, page, context }) => {
  await app.open('/plan');
  await expect(button(page, 'Plan journey')).toBeEnabled();
  await context.setOffline(true);
  await expect(
    page.getByText("Offline – you can't plan a journey until you're connected"),
  ).toBeVisible();
  await expect(button(page, 'Plan journey')).toBeDisabled();
  await app.expectAccessible();

  await context.setOffline(false);
  await expect(button(page, 'Plan journey')).toBeEnabled();
});

test('a cancelled bus brings a banner and a new plan, and End closes guidance', async ({
  app,
  page,
  town,
}) => {
  await town.cancelBus(await waitForBus({ app, page, town }));
  await expect(page.getByText(/^The \d\d:\d\d bus to .* is cancelled$/)).toBeVisible();
  await expect(page.getByText('Here is your new plan.')).toBeVisible();
  await app.expectAccessible();

  await button(page, 'End').click();
  await expect(instruction(page, 'Plan a journey')).toBeVisible();
});

test('a date past the sixth day ahead is refused, and the sixth is planned', async ({
  app,
  page,
}) => {
  await app.open('/plan');
  await planTo(page, 'Eastwell Parkway');
  await page.getByRole('radio', { name: 'Arrive by' }).click();
  const field = page.getByLabel('Date and time');

  await field.fill('2028-01-01T09:00');
  await button(page, 'Plan journey').click();
  await expect(page.getByText(/^Choose a date up to /)).toBeVisible();

  await field.fill((await field.getAttribute('max')).replace('23:59', '09:00'));
  await button(page, 'Plan journey').click();
  await expect(page.getByTestId('itinerary').first()).toContainText(
    /– (08:\d\d|09:00).*Leaves \w{3}/,
  );
});
