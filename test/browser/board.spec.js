import { expect, test } from './support/index.js';

const rowsOf = (page) => page.getByTestId('departures').getByTestId('departure');
const rowOf = (page, bus) => rowsOf(page).getByTestId(bus.tripId);

test('check 3: live countdown', async ({ app, page, town }) => {
  const bus = await town.stageBus({ dueIn: 90 });
  await app.open(`/stops/${bus.stopId}`);
  await expect(rowOf(page, bus).getByText('2 min', { exact: true })).toBeVisible();
  await expect(rowOf(page, bus)).toContainText('Live');

  await town.wait(40);
  await expect(rowOf(page, bus)).toContainText('Due');
  await app.expectAccessible();
});

test('check 4: stale real-time data', async ({ app, page, town }) => {
  const bus = await town.stageBus({ dueIn: 300 });
  await app.open(`/stops/${bus.stopId}`);
  await expect(rowOf(page, bus)).toContainText('Live');

  await town.loseSignal(bus);
  await town.wait(121);
  await expect(rowOf(page, bus)).toContainText('Scheduled');
});

test('a late bus that loses its signal stays on the board and says so', async ({
  app,
  page,
  town,
}) => {
  const bus = await town.stageBus({ dueIn: 300, late: true });
  await app.open(`/stops/${bus.stopId}`);
  await expect(rowOf(page, bus)).toContainText(/Was \d\d:\d\d/);

  await town.loseSignal(bus);
  await town.wait(130);
  await expect(rowOf(page, bus)).toContainText('Running late, signal lost');
});

test('a server error neither blanks nor moves the rows', async ({ app, page, town }) => {
  await app.open(`/stops/${town.homeStop.id}`);
  await expect(rowsOf(page)).toHaveCount(20);
  const { y } = await rowsOf(page).first().boundingBox();

  await town.setServer('failing');
  await town.wait(30);
  await expect(page.getByText("Couldn't load departures")).toBeVisible();
  expect(await rowsOf(page).first().boundingBox()).toMatchObject({ y });

  await town.setServer('working');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText(/^Updated/)).toBeVisible();
});

test('a chip shows one line beyond the first 20 rows, and one tap crosses the road', async ({
  app,
  page,
  town,
}) => {
  const { departures, opposite } = await town.get(`/stops/${town.homeStop.id}/departures?line=X4`);
  await app.open(`/stops/${town.homeStop.id}`);
  await page.getByRole('radio', { name: 'X4' }).click();
  await expect(rowsOf(page)).toHaveText(departures.map(() => /^X4/));

  await page.getByRole('button', { name: 'Stop opposite' }).click();
  await expect(page).toHaveURL(`/stops/${opposite.id}`);
  await expect(page.getByRole('radio', { name: 'All lines' })).toBeChecked();
});

test('"Calling at" leaves only the trains that go there', async ({ app, page }) => {
  await app.open('/stops/910GWNDBRYC');
  await page.getByRole('button', { name: 'Calling at' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Market Averley' }).click();
  await expect(page.getByRole('button', { name: 'Calling at Market Averley' })).toBeVisible();
  await expect(rowsOf(page).first()).toContainText('Market Averley');
  await expect(rowsOf(page).filter({ hasNotText: 'Market Averley' })).toHaveCount(0);
});
