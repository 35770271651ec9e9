import { expect } from '@playwright/test';

// The middle of Nearby's map between the search pill and the sheet, where the rider is drawn.
export const MAP_CENTRE = { x: 195, y: 236 };

export async function dragFrom(page, start, by) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + by.x, start.y + by.y, { steps: 6 });
  await page.mouse.up();
}

// A drag is lost if it lands while the map is still placing its camera.
export function panUntil(page, locator, pixels) {
  return expect(async () => {
    await dragFrom(page, MAP_CENTRE, { x: pixels, y: 0 });
    await expect(locator).toBeVisible({ timeout: 3000 });
  }).toPass();
}

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
