import { screen } from '@testing-library/react-native';
import { openApp, press } from '../support';

const install = (answer) =>
  openApp({
    saved: { settings: { firstLaunchDone: false } },
    location: { permission: 'undetermined', answer },
  });

test('it explains before it asks, and a yes leads to Nearby', async () => {
  const app = await install('granted');
  expect(screen.getByText(/needs your location to show the stops around you/)).toBeOnTheScreen();
  expect(app.location.requestPermission).not.toHaveBeenCalled();
  expect(app.location.watch).not.toHaveBeenCalled();

  await press('Continue');
  expect(screen.getByText('Corn Exchange')).toBeOnTheScreen();
});

test('a no leads to Search with its banner, and the page never returns', async () => {
  const app = await install('denied');
  await press('Continue');
  expect(screen.getByTestId('tab-Search')).toBeSelected();
  expect(screen.getByRole('button', { name: 'Enable location' })).toBeOnTheScreen();

  await app.restart();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  expect(app.location.watch).not.toHaveBeenCalled();
});
