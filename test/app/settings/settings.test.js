import { screen } from '@testing-library/react-native';
import { aFavourite, openApp, press, stored } from '../support';

test('units apply at once and outlast a restart', async () => {
  const app = await openApp();
  expect(screen.getByText(/220 m/)).toBeOnTheScreen();
  await press('Settings');
  await press('Imperial', 'radio');
  await press('Back');
  expect(screen.getByText(/240 yd/)).toBeOnTheScreen();

  await app.restart('/settings');
  expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
});

test('a damaged setting falls back alone', async () => {
  await openApp({
    link: '/settings',
    saved: { settings: { units: 'furlongs', adsRemoved: true } },
  });
  expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
  await press('Imperial', 'radio');
  expect(await stored('settings')).toMatchObject({ units: 'imperial', adsRemoved: true });
});

test('favourites are cleared only after a confirmation', async () => {
  await openApp({ link: '/settings', saved: { favourites: { favourites: [aFavourite()] } } });
  await press(/Clear favourites/);
  await press('Cancel');
  expect((await stored('favourites')).favourites).toHaveLength(1);

  await press(/Clear favourites/);
  await press('Clear all');
  expect((await stored('favourites')).favourites).toEqual([]);
});

test('About has the privacy statement and the credits that the licences ask for', async () => {
  await openApp({ link: '/settings' });
  await press(/About/);
  for (const words of [
    /collects no personal data/,
    /Open Government Licence v3\.0/,
    /Powered by TfL Open Data/,
    /Rail Delivery Group/,
  ]) {
    expect(screen.getByText(words)).toBeVisible();
  }
});
