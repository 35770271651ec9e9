import { screen } from '@testing-library/react-native';
import { openApp, pass, press, RIDER, settle } from '../support';

test('Nearby offers to enable location, and then lists stops', async () => {
  const app = await openApp({ location: { permission: 'denied' } });
  expect(app.server.callsTo('/stops')).toEqual([]);
  await press('Enable location');
  expect(screen.getByText('Corn Exchange')).toBeOnTheScreen();
});

test('once the phone will not ask, it leads to system settings and notices the change', async () => {
  const app = await openApp({ location: { permission: 'denied', canAskAgain: false } });
  await press('Enable location');
  expect(app.location.openSettings).toHaveBeenCalledTimes(1);

  await app.setAppState('background');
  app.location.setPermission('granted');
  await app.setAppState('active');
  expect(screen.getByText('Corn Exchange')).toBeOnTheScreen();
});

test('a fix that never comes is admitted, and a late one is still used', async () => {
  const app = await openApp({ location: { position: undefined } });
  expect(screen.getByText('Finding your location')).toBeOnTheScreen();
  await pass(15);
  await press('Try again');
  expect(app.location.watch).toHaveBeenCalledTimes(2);

  await app.location.moveTo(RIDER);
  await settle();
  expect(screen.getByText('Corn Exchange')).toBeOnTheScreen();
});

test('after a long time away, the old position is not passed off as the rider’s', async () => {
  const app = await openApp();
  await app.setAppState('background');
  app.location.watch.mockImplementation(() => () => {});
  await pass(6 * 60);
  await app.setAppState('active');
  expect(screen.queryByText('Corn Exchange')).toBeNull();
  expect(screen.getByText('Finding your location')).toBeOnTheScreen();
});

test('the phone may ask for location to be switched on once, and again only on Try again', async () => {
  const app = await openApp({ location: { position: undefined } });
  await app.setAppState('background');
  await app.setAppState('active');
  await app.location.fail();
  await press('Try again');
  expect(app.location.watch.mock.calls.map(([{ mayPrompt }]) => mayPrompt)).toEqual([
    true,
    false,
    true,
  ]);
});

test('an approximate location is called that', async () => {
  await openApp({ location: { position: { ...RIDER, accuracy: 3000 } } });
  expect(screen.getByText('Location is approximate')).toBeOnTheScreen();
});
