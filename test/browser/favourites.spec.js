import { busStops } from '../../dev/sampleTown/layout/busStops.js';
import { expect, test } from './support/index.js';

const STATION = { id: '910GWNDBRYC', name: 'Wendbury Central' };

const cardsOf = (page) => page.getByTestId('favourite');
const openTab = (page, name) => page.getByRole('tab', { name }).click();
const inOrder = (...stops) => stops.map(({ name }) => new RegExp(`^${name}`));

async function drag(page, target, { right = 0, down = 0 }) {
  const box = await target.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.clock.runFor(100);
  await page.mouse.move(x + right, y + down, { steps: 12 });
  await page.mouse.up();
}

test('check 5: adding a favourite', async ({ app, page, town }) => {
  await app.open(`/stops/${town.homeStop.id}`);
  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Favourites');

  await expect(cardsOf(page)).toHaveText(inOrder(town.homeStop));
  await expect(cardsOf(page).getByTestId('departure')).toHaveCount(3);
  await app.expectAccessible();
});

test('check 6: favourites limit', async ({ app, page }) => {
  await app.open(`/stops/${STATION.id}`, { favourites: busStops.slice(0, 50) });
  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await expect(page.getByText('Favourites full')).toBeInViewport();

  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Favourites');
  await expect(page.getByText('50 stops')).toBeVisible();
});

test('check 10: offline favourites', async ({ app, context, page, town }) => {
  await app.open('/favourites', { favourites: [town.homeStop] });
  await expect(cardsOf(page).getByTestId('departure')).toHaveCount(3);

  await context.setOffline(true);
  await expect(page.getByText(/^Offline – last updated \d\d:\d\d$/)).toBeVisible({
    timeout: 40_000,
  });
  await expect(cardsOf(page).getByTestId('departure').first()).toBeVisible();

  await openTab(page, 'Plan');
  await expect(page.getByText(/can't plan a journey/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Plan journey' })).toBeDisabled();
});

test('saved boards outlast a restart with no connection, are not live, and recover unaided', async ({
  app,
  page,
  town,
}) => {
  await app.open('/favourites', { favourites: [STATION] });
  await expect(cardsOf(page)).toContainText('Live');

  await town.setServer('unreachable');
  await town.wait(130);
  await page.reload();
  await expect(page.getByText(/^Offline – last updated/)).toBeVisible();
  await expect(cardsOf(page)).toContainText('Scheduled');
  await expect(cardsOf(page)).not.toContainText('Live');

  await town.setServer('working');
  await expect(cardsOf(page)).toContainText('Live');
});

test('dragging reorders the cards, a swipe removes one, and Undo brings it back', async ({
  app,
  page,
  town,
}) => {
  await app.open('/favourites', { favourites: [town.homeStop, STATION] });
  await expect(page.getByTestId('departure')).toHaveCount(6);

  await drag(page, page.getByTestId('drag-handle').first(), { down: 280 });
  await expect(cardsOf(page)).toHaveText(inOrder(STATION, town.homeStop));

  await drag(page, cardsOf(page).first(), { right: -180 });
  await expect(cardsOf(page)).toHaveText(inOrder(town.homeStop));
  await expect(page).toHaveURL('/favourites');

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(cardsOf(page)).toHaveText(inOrder(STATION, town.homeStop));
});
