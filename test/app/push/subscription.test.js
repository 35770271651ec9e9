import { screen } from '@testing-library/react-native';
import { aStop, openApp, pass, press, reply, SERVER_ERROR, settle, stored } from '../support';

const ROUTE = '/alert-subscriptions';
const token = 'token-0123456789abcdef';
const stopIds = [aStop().id];
const starred = { favourites: { favourites: [{ stopId: aStop().id }] } };
const sent = (app) => app.server.callsTo(ROUTE).map((call) => call.body);

async function flip(to) {
  expect(screen.getByRole('switch', { checked: !to })).toBeOnTheScreen();
  await press('Alert notifications for favourites', 'switch');
}

async function openSubscribed() {
  const app = await openApp({ link: '/settings', saved: starred });
  await flip(true);
  return app;
}

test('nothing is registered until the switch is on', async () => {
  const app = await openApp({ link: '/settings', saved: starred });
  expect([app.push.register.mock.calls, sent(app)]).toEqual([[], []]);
  await flip(true);
  await app.restart();
  expect(sent(app)).toEqual([{ token, stopIds }]);
});

test('a new star is sent, and retried after a server error', async () => {
  const app = await openSubscribed();
  await app.restart('/stops/450099999');
  app.server.answer(ROUTE, SERVER_ERROR);
  await press(/favourites/i);
  const failedTries = sent(app).length;
  app.server.answer(ROUTE, reply(204));
  await pass(60);
  expect(sent(app).slice(failedTries)).toEqual([{ token, stopIds: [...stopIds, '450099999'] }]);
});

test('a new token replaces the old subscription', async () => {
  const app = await openSubscribed();
  await app.push.changeToken('renewed');
  await settle();
  expect(sent(app).slice(1)).toEqual([
    { token, stopIds: [] },
    { token: 'renewed', stopIds },
  ]);
});

test('switching off while offline deletes the subscription later, even after a restart', async () => {
  const app = await openSubscribed();
  await app.setOnline(false);
  await flip(false);
  await app.restart();
  await app.setOnline(true);
  await pass(10);
  expect(sent(app).slice(1)).toEqual([{ token, stopIds: [] }]);
  expect((await stored('settings')).pushToken).toBeNull();
});

test('a refused permission is explained, and the switch stays off', async () => {
  const app = await openApp({ link: '/settings', saved: starred });
  app.push.register.mockResolvedValue(null);
  await flip(true);
  expect(screen.getByRole('switch')).not.toBeChecked();
  await press('Open settings');
  expect(app.location.openSettings).toHaveBeenCalled();
  expect(sent(app)).toEqual([]);
});

test('tapping a notification opens its alert; one that merely arrives does not', async () => {
  const app = await openApp();
  await app.push.deliver({ data: { alertId: 'alert-1' }, opened: false });
  await settle();
  expect(screen.queryByText('Vicar Lane closed')).toBeNull();
  await app.push.deliver({ data: { alertId: 'alert-1' }, opened: true });
  await settle();
  expect(screen.getByText('Vicar Lane closed')).toBeVisible();
});
