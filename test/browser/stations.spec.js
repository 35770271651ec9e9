import { expect, test } from './support/index.js';

const CENTRAL = '910GWNDBRYC';
const GUILDHALL = '940GZZLUXGH';

const departure = (page, name) =>
  page.getByTestId('departures').getByRole('button', { name }).first();

/** Skips on until a station's next live departure to `headsign` is due in `seconds`. */
async function stageTrain(town, { stopId, headsign, seconds }) {
  const { departures } = await town.get(`/stops/${stopId}/departures`);
  const now = await town.now();
  const dueIn = (row) => (Date.parse(row.expectedTime) - now) / 1000;
  const train = departures.find((row) => row.headsign === headsign && dueIn(row) > seconds);
  await town.wait(Math.ceil(dueIn(train) - seconds));
}

/** The marker, labelled Estimated, closes on the rider's stop while `seconds` pass. */
async function expectToApproach({ page, town }, seconds) {
  const marker = page.getByRole('img', { name: /on the map.*Estimated/ });
  async function pixelsAway() {
    const [train, stop] = [
      await marker.boundingBox(),
      await page.getByText('Your stop').first().boundingBox(),
    ];
    return Math.hypot(train.x - stop.x, train.y - stop.y);
  }
  await expect(marker).toBeVisible();
  await expect(page.getByTestId('approach')).toContainText('2 stops away');
  const before = await pixelsAway();

  await town.wait(seconds);
  await expect(page.getByTestId('approach')).toContainText('At your stop');
  await expect.poll(pixelsAway).toBeLessThan(before);
}

test('a train is followed from the board to the map', async ({ app, page, town }) => {
  await stageTrain(town, { stopId: CENTRAL, headsign: 'Kingsmere', seconds: 300 });
  await app.open(`/stops/${CENTRAL}`);
  await departure(page, /train to Kingsmere.*live.*Platform 1/).click();
  await expectToApproach({ page, town }, 280);
  await expect(page.getByTestId('trip-stop').filter({ hasText: 'Eastwell Parkway' })).toBeVisible();
});

test('a metro train is followed from the board to the map', async ({ app, page, town }) => {
  await stageTrain(town, { stopId: GUILDHALL, headsign: 'Retail Park', seconds: 200 });
  await app.open(`/stops/${GUILDHALL}`);
  await departure(page, /Cross train to Retail Park.*live.*Platform 1.*Southbound/).click();
  await expectToApproach({ page, town }, 205);
});

test('a railway board explains its trouble, and filters by where trains call', async ({
  app,
  page,
}) => {
  await app.open(`/stops/${CENTRAL}`);
  await expect(departure(page, /^Cancelled.*shortage of train crew/)).toBeAttached();
  await expect(departure(page, /Delayed by a fault with the signalling/)).toBeAttached();
  await expect(departure(page, /Ends at Eastwell Parkway, not Kingsmere/)).toBeAttached();
  await app.expectAccessible();

  await page.getByRole('button', { name: 'Calling at…' }).click();
  await page.getByRole('button', { name: 'Thorpe Lacey', exact: true }).click();
  await expect(departure(page, /to (Market Averley|Eastwell Parkway)/)).toHaveCount(0);
  await expect(departure(page, /to Kingsmere/)).toBeVisible();
});

test('a suspended metro line has an alert and no trains', async ({ app, page }) => {
  await app.open(`/stops/${GUILDHALL}`);
  await expect(departure(page, /Cross train/)).toBeVisible();
  await expect(departure(page, /Foundry train/)).toHaveCount(0);
  await page.getByRole('button', { name: /alert/i }).first().click();
  await expect(page.getByText('Foundry line: suspended').last()).toBeVisible();
});
