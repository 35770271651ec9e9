import { screen } from '@testing-library/react-native';
import { shapesOn, showMap } from '../map/nativeMap';
import { aRoute, aTrip, NEVER, openApp, press } from '../support';

const STOPS = Array.from({ length: 8 }, (_, index) => ({
  id: `stop-${index}`,
  name: `Street ${index}`,
  lat: 53.79 + index / 1000,
  lon: -1.54,
}));

// Outward trips leave from 08:30 in London, and homeward ones from 08:45.
function aSchedule(date, count = 4) {
  const direction = ({ id, headsign }) => {
    const stops = id === 0 ? STOPS : STOPS.toReversed();
    const trips = Array.from({ length: count }, (_, index) => ({
      id: `${date}-${id}-${index}`,
      departureTime: new Date(
        Date.parse(`${date}T07:30:00Z`) + (15 * id + (count > 4 ? 3 : 20) * index) * 60_000,
      ).toISOString(),
      originName: stops[0].name,
      headsign: index === 3 ? 'Depot' : headsign,
    }));
    return { id, headsign, polyline: aTrip().polyline, stops, trips };
  };
  return { route: aRoute(), date, directions: aRoute().directions.map(direction) };
}

const LINK = '/routes/route-12';
const SCHEDULE = '/routes/:id/schedule';
const openRoute = (count) =>
  openApp({ link: LINK, answers: { [SCHEDULE]: ({ params }) => aSchedule(params.date, count) } });
const tripLabels = () =>
  screen.queryAllByTestId('timetable-trip').map((cell) => cell.props.accessibilityLabel);

test('the days are today and the next six, in London', async () => {
  const app = await openRoute();
  const days = screen
    .getAllByRole('radio', { name: /June/ })
    .map((day) => day.props.accessibilityLabel);
  expect([days.length, days[0], days.at(-1)]).toEqual([7, 'Today, 9 June', 'Tuesday 15 June']);
  await press('Tuesday 15 June', 'radio');
  expect(app.server.callsTo(SCHEDULE).at(-1).params).toEqual({ date: '2027-06-15' });
});

test('the grid has each trip’s first departure, marks the next, and opens its stops', async () => {
  const app = await openRoute();
  expect(tripLabels()).toEqual([
    '08:30 from Street 0 to Roundhay Park',
    '08:50 from Street 0 to Roundhay Park',
    '09:10 from Street 0 to Roundhay Park, next to leave',
    '09:30 from Street 0 to Depot',
  ]);
  await press(/^09:10/);
  expect(app.server.callsTo('/trips/:id')[0].id).toBe('2027-06-09-0-2');
});

test('the direction switch changes the stops and the times', async () => {
  await openRoute();
  await showMap();
  expect(shapesOn('route-lines').features).toHaveLength(1);
  await press('To Middleton', 'radio');
  await press('Show all 8 stops');
  const stops = screen.getAllByTestId('route-stop');
  expect(stops).toHaveLength(8);
  expect(stops[0]).toHaveTextContent('Street 7');
  expect(tripLabels()[0]).toBe('08:45 from Street 7 to Middleton');
});

test('one day’s times are never shown under another day', async () => {
  const app = await openRoute();
  app.server.answer(SCHEDULE, NEVER);
  await press('Sunday 13 June', 'radio');
  expect(tripLabels()).toEqual([]);
  expect(screen.getByText('First Leeds')).toBeOnTheScreen();
});

test('a day without service says so', async () => {
  await openRoute(0);
  expect(screen.getByText('No journeys on this day')).toBeOnTheScreen();
});

test('of 300 trips, only the first rows are drawn', async () => {
  await openRoute(300);
  expect(screen.getByText(/300 journeys/)).toBeOnTheScreen();
  expect(tripLabels().length).toBeLessThanOrEqual(100);
});

test('a day that was viewed survives a restart offline', async () => {
  const app = await openRoute();
  await app.setOnline(false);
  await app.restart(LINK);
  expect(screen.getByText('Offline – last updated 09:00')).toBeOnTheScreen();
  expect(tripLabels()).toHaveLength(4);
  await press('Thursday 10 June', 'radio');
  expect(tripLabels()).toEqual([]);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('late in the day, journeys that left over an hour ago are folded away', async () => {
  const app = await openRoute(300);
  jest.setSystemTime(Date.parse('2027-06-09T17:00:00Z'));
  await app.restart(LINK);
  expect(tripLabels()[0]).toMatch(/^17:00/);
  await press('Show 170 earlier journeys');
  expect(tripLabels()[0]).toMatch(/^08:30/);
});
