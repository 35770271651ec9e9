import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  aBoard,
  aDeparture,
  aFavourite,
  aLiveDeparture,
  aStop,
  openApp,
  openTab,
  pass,
  press,
  SERVER_ERROR,
  settle,
  stored,
} from '../support';

const saving = (favourites) => ({ favourites: { favourites } });
const numbered = (count) =>
  Array.from({ length: count }, (_, position) =>
    aFavourite({ stopId: `stop${position}`, position }),
  );
const storedIds = async () => (await stored('favourites')).favourites.map(({ stopId }) => stopId);
const rows = () => screen.queryAllByTestId('departure');

const cardsNamedById = ({ params }) => ({
  boards: params.stopIds
    .split(',')
    .map((id) => ({ stop: aStop({ id, name: id }), departures: [aDeparture()], feed: 'ok' })),
  missing: [],
});

async function spokenAction(name, actionName) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await settle();
}

test('the star saves a stop, with a format version, and a second tap removes it', async () => {
  await openApp({ link: '/stops/450010001' });
  await press('Add to favourites');
  expect(JSON.parse(await AsyncStorage.getItem('stopside.favourites'))).toEqual({
    version: 1,
    state: {
      favourites: [
        {
          id: expect.any(String),
          stopId: '450010001',
          stopName: 'Corn Exchange',
          position: 0,
          createdAt: expect.stringContaining('2027-06-09'),
        },
      ],
    },
  });

  await press('Remove from favourites');
  await press('Back');
  await openTab('Favourites');
  expect(screen.getByText('Tap the star on any stop to save it here.')).toBeVisible();
});

test('the 51st is refused', async () => {
  await openApp({ link: '/stops/450010001', saved: saving(numbered(50)) });
  await press('Add to favourites');
  expect(screen.getByText('Favourites full')).toBeOnTheScreen();
  expect(await storedIds()).toHaveLength(50);
});

test('a star that could not be saved says so', async () => {
  await openApp({ link: '/stops/450010001' });
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await press('Add to favourites');
  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
});

test('favourites that could not be read are never written over', async () => {
  const app = await openApp({ saved: saving(numbered(2)) });
  const read = AsyncStorage.getItem.getMockImplementation();
  const failing = (key) =>
    key === 'stopside.favourites' ? Promise.reject(new Error('busy')) : read(key);
  await AsyncStorage.getItem.withImplementation(failing, () => app.restart('/stops/450010001'));

  await press('Add to favourites');
  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(await storedIds()).toEqual(['stop0', 'stop1']);
});

test('fifty cards load in one call', async () => {
  const { server } = await openApp({ link: '/favourites', saved: saving(numbered(50)) });
  expect(
    server.callsTo('/departures').map(({ params }) => params.stopIds.split(',').length),
  ).toEqual([50]);
});

test('a screen reader can reorder and remove, and Undo puts the card back in its place', async () => {
  const { server } = await openApp({
    link: '/favourites',
    saved: saving(numbered(3)),
    answers: { '/departures': cardsNamedById },
  });
  await spokenAction(/^stop0/, 'moveDown');
  expect(await storedIds()).toEqual(['stop1', 'stop0', 'stop2']);
  expect(server.callsTo('/departures')).toHaveLength(1);

  await spokenAction(/^stop0/, 'remove');
  expect(await storedIds()).toEqual(['stop1', 'stop2']);
  await press('Undo');
  expect(await storedIds()).toEqual(['stop1', 'stop0', 'stop2']);
  expect(rows()).toHaveLength(3);
});

test('damaged and repeated entries cost no others', async () => {
  const [first, second] = numbered(2);
  await openApp({
    link: '/favourites',
    answers: { '/departures': cardsNamedById },
    saved: {
      ...saving([first, null, { stopId: 7 }, 'x', first, { stopId: 'bare' }, second]),
      lastBoards: { boards: [{ stop: { id: 'stop0' }, departures: 3 }] },
    },
  });
  expect(screen.getAllByText(/^(stop\d|bare)$/).map(({ props }) => props.children)).toEqual([
    'stop0',
    'bare',
    'stop1',
  ]);
});

test('a stop that no longer exists says so, and stays until it is removed', async () => {
  await openApp({
    link: '/favourites',
    saved: saving(numbered(1)),
    answers: { '/departures': { boards: [], missing: ['stop0'] } },
  });
  expect(screen.getByText('This stop no longer exists')).toBeVisible();
  expect(await storedIds()).toEqual(['stop0']);
  await press('Remove');
  expect(await storedIds()).toEqual([]);
});

test('a server error keeps the cards, under Retry', async () => {
  const { server } = await openApp({ link: '/favourites', saved: saving(numbered(1)) });
  server.answer('/departures', SERVER_ERROR);
  await pass(31);
  expect(screen.getByText("Couldn't load departures")).toBeVisible();
  expect(rows()).toHaveLength(1);
});

test('cards and whole boards survive a restart with no connection, and are not called live', async () => {
  const departures = [600, 900, 1200, 1500, 1800].map((due) => aLiveDeparture({ due }));
  const app = await openApp({
    link: '/stops/450010001',
    answers: {
      '/stops/:id/departures': aBoard({ departures }),
      '/departures': {
        boards: [{ stop: aStop(), departures, feed: 'ok' }],
        missing: [],
      },
    },
  });
  await press('Add to favourites');
  await app.restart('/favourites');

  await app.setOnline(false);
  jest.setSystemTime(Date.now() + 180_000);
  await app.restart('/favourites');
  expect(screen.getByText('Offline – last updated 09:00')).toBeVisible();
  expect(screen.getAllByText('Scheduled')).toHaveLength(3);

  await press(/^Corn Exchange/);
  expect(screen.getAllByText('Scheduled')).toHaveLength(5);
  expect(screen.getByRole('button', { name: /Couldn't check/ })).toBeVisible();
});

test('a busy stop’s card still has three rows after half an hour offline', async () => {
  const everyTwoMinutes = ({ params }) => ({
    boards: [
      {
        stop: aStop(),
        feed: 'ok',
        departures: Array.from({ length: params.rows }, (_, n) =>
          aDeparture({ due: 120 * (n + 1) }),
        ),
      },
    ],
  });
  const app = await openApp({
    link: '/favourites',
    saved: saving([aFavourite()]),
    answers: { '/departures': everyTwoMinutes },
  });
  expect(rows()).toHaveLength(3);
  await app.setOnline(false);
  jest.setSystemTime(Date.now() + 30 * 60_000);
  await app.restart('/favourites');
  expect(rows()).toHaveLength(3);
});
