import { expect, test } from './support/index.js';

test('search forgives a slip, opens a board, and refuses a place abroad', async ({
  app,
  page,
  town,
}) => {
  await app.open('/search');
  const field = page.getByRole('textbox', { name: 'Search stops and places' });
  await field.fill('Belfast');
  await expect(page.getByText('Outside coverage area')).toBeVisible();

  await field.fill('markte place');
  const result = page.getByRole('button', { name: 'Market Place, Bus stop, Stop A' });
  await expect(result).toBeVisible();
  await app.expectAccessible();
  await result.click();
  await expect(page).toHaveURL(new RegExp(`/stops/${town.homeStop.id}`));
});
