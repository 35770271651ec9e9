import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// Only where nothing is stored yet, so that a restart keeps what the app has saved.
function seedDevice(stores) {
  for (const [name, state] of Object.entries(stores)) {
    const key = `stopside.${name}`;
    if (!localStorage.getItem(key))
      localStorage.setItem(key, JSON.stringify({ state, version: 1 }));
  }
}

const asFavourite = ({ id, name }, position) => ({ stopId: id, stopName: name, position });

export function driveApp(page) {
  const devPanel = page.getByTestId('dev-panel');
  return {
    notifications: page.getByTestId('notification'),
    devPanel,

    /** Installs the app with this much already saved, and opens it at `path`. */
    async open(path = '/', { settings, dev, favourites = [] } = {}) {
      await page.addInitScript(seedDevice, {
        settings: { firstLaunchDone: true, ...settings },
        dev: { usesDeviceLocation: true, locationPermission: 'granted', ...dev },
        favourites: { favourites: favourites.map(asFavourite) },
      });
      await page.goto(path);
    },

    moveTo: ({ lat, lon }) =>
      page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy: 10 }),

    toggleDevPanel: () => page.getByRole('button', { name: /Dev panel/ }).click(),

    async expectAccessible({ except = [] } = {}) {
      const axe = new AxeBuilder({ page }).withTags(WCAG_AA).disableRules(except);
      const { violations } = await axe.analyze();
      const faults = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`),
      );
      expect(faults).toEqual([]);
    },
  };
}
