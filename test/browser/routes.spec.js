import { DateTime } from 'luxon';
import { expect, test } from './support/index.js';

async function openFirstRoute({ app, page }) {
  await app.open('/nearby');
  await page.getByRole('switch', { name: 'Routes here' }).click();
  await page.getByTestId('nearby-route').first().click();
  await expect(page.getByTestId('timetable-trip').first()).toBeVisible();
}

test('check 7: seven-day schedule', async ({ app, page, town }) => {
  const today = DateTime.fromJSDate(await town.now(), { zone: 'Europe/London' }).setLocale('en-GB');
  const nameOf = (days) => today.plus({ days }).toFormat('cccc d LLLL');
  await openFirstRoute({ app, page });
  await app.expectAccessible();

  const days = page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio');
  await expect(days).toHaveCount(7);
  await expect(days.last()).toHaveAccessibleName(nameOf(6));
  await expect(page.getByRole('radio', { name: nameOf(7) })).toHaveCount(0);

  await days.last().click();
  await page.getByTestId('timetable-trip').first().click();
  await expect(page.getByText(today.plus({ days: 6 }).toFormat('ccc d LLL'))).toBeVisible();
  await expect(page.getByTestId('trip-stop').first()).toBeVisible();
});

test('a timetable that was viewed is still there after a restart offline', async ({
  app,
  page,
  town,
}) => {
  await openFirstRoute({ app, page });
  const firstTrip = await page.getByTestId('timetable-trip').first().textContent();
  await town.setServer('unreachable');
  await page.reload();
  await expect(page.getByText(/^Offline – last updated \d\d:\d\d/)).toBeVisible();
  await expect(page.getByTestId('timetable-trip').first()).toHaveText(firstTrip);
});
