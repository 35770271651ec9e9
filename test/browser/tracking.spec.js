import { expect, test } from './support/index.js';
import { centreOf, panUntil } from './support/map.js';

const marker = (page) => page.getByRole('img', { name: /^Bus .* on the map/ });
const approach = (page) => page.getByTestId('approach');
const pixelsBetween = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

async function trackBus({ app, page, town }, wanted) {
  const bus = await town.stageBus(wanted);
  await app.open(`/track/${bus.tripId}?stopId=${bus.stopId}&seq=${bus.seq}`);
  await expect(marker(page)).toBeVisible();
  return bus;
}

// With the camera freed, only the bus itself can move the marker.
async function freeCamera(page) {
  await panUntil(page, page.getByRole('button', { name: 'Follow the bus' }), 12);
  await page.clock.runFor(1500);
}

test('a stop opens from a link, and its bus glides along the map', async ({ app, page, town }) => {
  const bus = await town.stageBus({ dueIn: 240 });
  await app.open(`/stops/${bus.stopId}`);
  const row = new RegExp(`^Bus ${bus.routeShortName} to ${bus.headsign}, in [34] minutes, live`);
  await page.getByRole('button', { name: row }).first().click();
  await expect(approach(page)).toHaveText(/\d min.*Live.*\d stops? away/);
  await expect(marker(page)).toBeVisible();
  await expect(page.getByText(/Sample advert/).filter({ visible: true })).toHaveCount(0);
  await app.expectAccessible();

  await freeCamera(page);
  const stop = await centreOf(page.getByRole('img', { name: 'Your stop' }));
  const pixelsToGo = async () => pixelsBetween(await centreOf(marker(page)), stop);
  let toGo = await pixelsToGo();
  await town.wait(60);
  for (let step = 0; step < 3; step++) {
    await expect.poll(pixelsToGo, { intervals: [100] }).toBeLessThan(toGo - 0.5);
    toGo = await pixelsToGo();
  }

  await page.getByRole('button', { name: 'Follow the bus' }).click();
  await expect.poll(pixelsToGo).toBeGreaterThan(100);
  expect((await centreOf(marker(page))).y).toBeLessThan((await approach(page).boundingBox()).y);
});

test('with reduced motion, the marker steps to each report', async ({ app, page, town }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await trackBus({ app, page, town }, { dueIn: 240 });
  await freeCamera(page);
  const before = await centreOf(marker(page));
  await town.wait(60);
  await expect.poll(() => centreOf(marker(page))).not.toEqual(before);
  const stepped = await centreOf(marker(page));
  await page.clock.runFor(3000);
  expect(await centreOf(marker(page))).toEqual(stepped);
});

test('a trip opens from a link, with scheduled and expected times', async ({ app, page, town }) => {
  const bus = await town.stageBus({ dueIn: 240 });
  const { trip } = await town.get(`/trips/${bus.tripId}`);
  await app.open(`/trips/${bus.tripId}`);
  await expect(page.getByTestId('trip-stop')).toContainText(trip.stopTimes.map(({ name }) => name));
  await expect(page.getByTestId('trip-stop').last()).toHaveAccessibleName(
    /expected \d\d:\d\d, scheduled \d\d:\d\d/,
  );
  await app.expectAccessible();
  await page.getByRole('button', { name: 'Track this bus' }).click();
  await expect(marker(page)).toBeVisible();
});

test('a silent bus is "last seen", and then its position is unavailable', async ({
  app,
  page,
  town,
}) => {
  await town.loseSignal(await trackBus({ app, page, town }, { dueIn: 420 }));
  await town.wait(130);
  await expect(marker(page)).toContainText(/last seen \d+s ago/);
  await expect(approach(page)).toHaveText(/^\d\d:\d\dScheduledSignal lost/);

  await town.wait(190);
  await expect(page.getByText('Live position unavailable')).toBeVisible();
  await expect(marker(page)).toHaveCount(0);
});

test('a bus passes the stop and finishes, and the next one is offered', async ({
  app,
  page,
  town,
}) => {
  const bus = await trackBus({ app, page, town }, { dueIn: 120 });
  await town.passStop(bus);
  await expect(page.getByText('Passed your stop')).toBeVisible();
  await expect(page.getByTestId('departure')).toContainText(bus.headsign);
  await app.expectAccessible();

  await town.finishTrip(bus);
  await expect(page.getByText('Journey finished')).toBeVisible();
  await expect(marker(page)).toHaveCount(0);
  await page.getByTestId('departure').click();
  await expect(page).not.toHaveURL(new RegExp(bus.tripId));
  await expect(page.getByRole('heading', { name: `To ${bus.headsign}` })).toBeVisible();
});

test('a cancellation takes the place of the countdown', async ({ app, page, town }) => {
  await town.cancelBus(await trackBus({ app, page, town }, { dueIn: 420 }));
  await expect(page.getByText('This bus is not running.')).toBeVisible();
  await expect(approach(page)).toHaveCount(0);
  await expect(marker(page)).toHaveCount(0);
  await app.expectAccessible();
});

test('offline, tracking says why it is off, and recovers by itself', async ({
  app,
  context,
  page,
  town,
}) => {
  await trackBus({ app, page, town }, { dueIn: 300 });
  await context.setOffline(true);
  await town.wait(15);
  await expect(page.getByText('Live tracking is off until you reconnect.')).toBeVisible();
  await expect(approach(page)).not.toContainText('Live');

  await context.setOffline(false);
  await expect(approach(page)).toContainText('Live');
});
