import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { centreOf, rulerAt, toLngLat, toPlace } from '../../../src/components/map/geometry';
import { cameraMoves, moveMap, pinIds, shapesOn, showMap } from '../map/nativeMap';
import {
  aDeparture,
  aLiveDeparture,
  aRoute,
  aStop,
  NEVER,
  openApp,
  pass,
  press,
  refusal,
  RIDER,
  SERVER_ERROR,
  settle,
} from '../support';

const YORK = [-1.1, 53.94, -1.06, 53.97];
const MINSTER = aStop({ id: 'Minster', name: 'Minster', lat: 53.962, lon: -1.08, departures: [] });

const northOfRider = (metres) => toPlace(rulerAt(RIDER.lat).offset(toLngLat(RIDER), 0, metres));
const stopAt = (metres, name, more) =>
  aStop({ id: name, name, ...northOfRider(metres), distance: 0, departures: [], ...more });
const rowLabels = () =>
  screen.queryAllByTestId('nearby-stop').map((row) => row.props.accessibilityLabel);
const rowNames = () => rowLabels().map((label) => label.split(',')[0]);

async function openNearby(stops, answers) {
  const app = await openApp({
    answers: { '/stops': ({ params }) => ({ stops: params.bbox ? [MINSTER] : stops }), ...answers },
  });
  await showMap();
  return app;
}

test('stops are cut at 800 m and sorted by the exact position, which never leaves the phone', async () => {
  const app = await openNearby([
    stopAt(420, 'Middle'),
    stopAt(805, 'Beyond'),
    stopAt(795, 'Edge'),
    stopAt(40, 'Close'),
  ]);
  expect(app.server.callsTo('/stops')[0].params).toEqual({
    lat: '53.797',
    lon: '-1.544',
    radius: '870',
  });
  expect(rowNames()).toEqual(['Close', 'Middle', 'Edge']);
  expect(pinIds()).toEqual(['Close', 'Middle', 'Edge']);
  expect(centreOf(cameraMoves().at(-1).bounds)).toEqual({
    lat: expect.closeTo(RIDER.lat, 6),
    lon: expect.closeTo(RIDER.lon, 6),
  });
});

test('a row gives the stop, its distance and each route’s next departure, which ticks', async () => {
  const departures = [
    aLiveDeparture({ due: 80 }),
    aDeparture({ due: 570, routeShortName: 'X84', headsign: 'Otley' }),
  ];
  await openNearby([stopAt(120, 'Corn Exchange', { departures })]);
  expect(rowLabels()).toEqual([
    'Corn Exchange, Stop K, Bus stop, 120 m. Bus 12 to Roundhay Park, in 2 minutes, live. Bus X84 to Otley, in 9 minutes, scheduled',
  ]);
  await pass(25);
  expect(within(screen.getByTestId('nearby-stop')).getByText('Due')).toBeOnTheScreen();
});

test('a stop with an alert is marked on its row and its pin', async () => {
  await openNearby([stopAt(50, 'Clear'), stopAt(90, 'Closed', { alertSeverity: 'severe' })]);
  expect(rowLabels().map((label) => label.includes('has a service alert'))).toEqual([false, true]);
  expect(shapesOn('pins').features.map(({ properties }) => properties.fill)).toEqual([
    '#FFFFFF',
    '#BF2600',
  ]);
});

test('a press that covers two pins opens the nearer', async () => {
  const app = await openNearby([stopAt(100, 'South'), stopAt(130, 'North')]);
  const nativeEvent = { features: shapesOn('pins').features, lngLat: toLngLat(northOfRider(125)) };
  fireEvent.press(screen.getByTestId('map-pins'), { nativeEvent });
  await settle();
  expect(app.server.callsTo('/stops/:id/departures')[0].id).toBe('North');
});

test('200 stops are one source of pins, and only the first rows are drawn', async () => {
  await openNearby(Array.from({ length: 200 }, (_, index) => stopAt(index * 3, `Stop ${index}`)));
  expect(pinIds()).toHaveLength(200);
  expect(rowNames().length).toBeLessThan(30);
});

test('panning loads the visible area, and a button returns to the rider', async () => {
  const app = await openNearby([stopAt(40, 'Close')]);
  await moveMap(YORK);
  const [west, south, east] = app.server
    .callsTo('/stops')
    .at(-1)
    .params.bbox.split(',')
    .map(Number);
  expect([west, east]).toEqual([-1.1, -1.06]);
  // The lower half of the map is under the sheet.
  expect(south).toBeCloseTo(53.955, 2);
  expect(rowNames()).toEqual(['Minster']);
  expect(screen.getByText('Distances from its centre')).toBeOnTheScreen();

  const movesWhileFree = cameraMoves().length;
  await press('Back to my location');
  expect(rowNames()).toEqual(['Close']);
  expect(cameraMoves().length).toBeGreaterThan(movesWhileFree);
});

test('the camera jumps from the whole country to a first fix, and then follows smoothly', async () => {
  const app = await openApp({ location: { position: undefined } });
  await showMap();
  await app.location.moveTo(RIDER);
  expect(cameraMoves().at(-1).duration).toBe(0);
  await app.location.moveTo(northOfRider(30));
  expect(cameraMoves().at(-1).duration).toBeGreaterThan(0);
});

test('the app’s own camera move is not taken for a pan', async () => {
  await openNearby([stopAt(40, 'Close')]);
  await moveMap(YORK, { userInteraction: Platform.OS === 'android', animated: true });
  expect(rowNames()).toEqual(['Close']);
});

test('an area that is still loading is not called empty', async () => {
  const app = await openNearby([stopAt(40, 'Close')]);
  app.server.answer('/stops', NEVER);
  await moveMap(YORK);
  expect(screen.getByLabelText('Loading departures')).toBeOnTheScreen();
});

test('a failed refresh keeps the rows under Retry', async () => {
  const app = await openNearby([stopAt(40, 'Close')]);
  app.server.answer('/stops', SERVER_ERROR);
  await pass(35);
  expect(screen.getByText("Couldn't load departures")).toBeOnTheScreen();
  expect(rowNames()).toEqual(['Close']);
});

test.each([
  ['No stops within 800 m', { stops: [] }],
  ['Outside coverage area', refusal(422, 'outside_coverage')],
])('it says "%s"', async (words, answer) => {
  await openNearby([], { '/stops': answer });
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test('"Routes here" lists the routes within 800 m, each with both destinations', async () => {
  const routeAt = (metres, shortName) =>
    aRoute({ id: shortName, shortName, nearestStop: stopAt(metres, 'Stop') });
  const app = await openNearby([], {
    '/routes': { routes: [routeAt(50, '12'), routeAt(700, '2'), routeAt(850, '99')] },
  });
  await press('Routes here', 'switch');
  expect(screen.getAllByTestId('nearby-route').map((row) => row.props.accessibilityLabel)).toEqual([
    'Bus 2, Roundhay Park – Middleton, First Leeds',
    'Bus 12, Roundhay Park – Middleton, First Leeds',
  ]);
  await press(/^Bus 12/);
  expect(app.server.callsTo('/routes/:id/schedule')[0].id).toBe('12');
});

test('the search pill leads to the Search tab', async () => {
  await openNearby([]);
  await press('Search stops and places');
  expect(screen.getByTestId('tab-Search')).toBeSelected();
});
