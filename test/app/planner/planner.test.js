import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  at,
  NEVER,
  openApp,
  openTab,
  pass,
  press,
  refusal,
  SERVER_ERROR,
  settle,
} from '../support';
import { anItinerary, aRide, MUSEUM, offset } from './journeys';

const PLACES = [
  { type: 'place', kind: 'street', id: 'museum', locality: 'Leeds', ...MUSEUM },
  {
    type: 'stop',
    mode: 'rail',
    id: '910GLEEDS',
    name: 'Leeds',
    locality: 'Leeds',
    ...offset(-900, 0),
  },
  {
    type: 'place',
    kind: 'street',
    id: 'briggate',
    name: 'Briggate',
    locality: 'Leeds',
    ...offset(95, 0),
  },
];

async function search(name) {
  fireEvent.changeText(screen.getByLabelText('Search stops and places'), name);
  await pass(0.4);
  await settle();
  await press(new RegExp(`^${name},`));
}

async function choose(end, name) {
  await press(new RegExp(`^${end}:`));
  await search(name);
}

async function openPlanner({ itineraries = [anItinerary()], to = 'Museum', ...options } = {}) {
  const answers = { '/search': { results: PLACES }, '/plan': { itineraries } };
  const app = await openApp({ link: '/plan', answers, ...options });
  if (to) await choose('To', to);
  return { ...app, asked: () => app.server.callsTo('/plan').map(({ body }) => body) };
}

// Picks a time in the phone's own picker, and gives the last moment that it allows.
async function pickTime(iso) {
  if (Platform.OS === 'ios') {
    const picker = screen.getByLabelText('Date and time');
    fireEvent(picker, 'change', { nativeEvent: { timestamp: Date.parse(iso) } });
    return { zone: picker.props.timeZoneName, last: new Date(picker.props.maximumDate) };
  }
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  await press(/^Date:/);
  const [options] = open.mock.lastCall;
  act(() => options.onValueChange({}, new Date(iso)));
  return { zone: options.timeZoneName, last: options.maximumDate };
}

test('a plan lists each itinerary with its times, duration, lines and walking', async () => {
  const late = aRide({ isRealtime: true, liveUntil: at(120), scheduledStartTime: at(360) });
  const app = await openPlanner({
    itineraries: [anItinerary({ rides: [late] }), anItinerary({ later: 86_400 })],
  });
  await press('Plan journey');

  expect(app.asked()).toEqual([
    {
      from: { name: 'Current location', lat: 53.797, lon: -1.544 },
      to: { name: 'Museum', lat: 53.826, lon: -1.539 },
    },
  ]);
  const [first, second] = screen.getAllByTestId('itinerary').map((card) => within(card));
  for (const text of [
    '09:05 – 09:26',
    '21 min',
    '12',
    'Direct · 9 min walk',
    'Live',
    'Was 09:06',
  ]) {
    expect(first.getByText(text)).toBeOnTheScreen();
  }
  expect(second.getByText('Leaves tomorrow')).toBeOnTheScreen();
  expect(second.getByText('Scheduled')).toBeOnTheScreen();

  await pass(125);
  expect(screen.queryByText('Live')).toBeNull();
});

test('the detail lists walks, rides and the change between them', async () => {
  const rides = [
    aRide({ off: 3 }),
    aRide({
      on: 3,
      later: 300,
      mode: 'rail',
      routeShortName: 'Northern',
      fromIndicator: undefined,
      platform: '2',
    }),
  ];
  await openPlanner({
    itineraries: [anItinerary({ rides })],
    saved: { settings: { units: 'imperial' } },
  });
  await press('Plan journey');
  await press(/^21 min/);

  for (const text of [
    'Walk about 430 yd · 5 min',
    'Stop B',
    '2 stops · 4 min · First Leeds',
    'Change · 5 min to spare',
    'Platform 2',
    'Museum',
    /^Walks are approximate/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  fireEvent(screen.getByTestId('map-view'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 300 } },
  });
  expect(JSON.parse(screen.getByTestId('map-route-lines').props.data).features).toHaveLength(4);

  await press('Start guidance');
  expect(screen.getByText('Walk 430 yd to Corn Exchange')).toBeOnTheScreen();
  await press('End');
  expect(screen.getByText('Plan a journey')).toBeOnTheScreen();
});

test('swapping the ends clears the answer that belonged to the old ones', async () => {
  const app = await openPlanner({ to: 'Leeds' });
  await press('Plan journey');
  await press('Swap From and To');
  expect(screen.queryByTestId('itinerary')).toBeNull();
  await press('Plan journey');
  expect(app.asked()[1]).toMatchObject({
    from: { stopId: '910GLEEDS' },
    to: { name: 'Current location' },
  });
});

test('"Directions to here" fills To', async () => {
  await openPlanner({ to: 'Leeds' });
  await openTab('Search');
  await search('Museum');
  await press('Directions to here');
  expect(screen.getByRole('button', { name: 'To: Museum' })).toBeOnTheScreen();
});

test('with location denied, a typed origin still plans', async () => {
  const app = await openPlanner({ location: { permission: 'denied' } });
  await press('Plan journey');
  await search('Leeds');
  await press('Plan journey');
  expect(app.asked()).toMatchObject([{ from: { name: 'Leeds' } }]);
  expect(screen.getByTestId('itinerary')).toBeOnTheScreen();
});

test('a time is British, and within today and the next six days', async () => {
  const app = await openPlanner();
  await press('Arrive by', 'radio');
  expect(await pickTime('2027-06-15T23:00:00Z')).toEqual({
    zone: 'Europe/London',
    last: new Date('2027-06-15T22:59:59.999Z'),
  });
  await press('Plan journey');
  expect(screen.getByText('Choose a date up to Tuesday 15 June')).toBeOnTheScreen();

  await pickTime(at(-600));
  await press('Plan journey');
  expect(screen.getByText('That time has passed. Choose a later one')).toBeOnTheScreen();
  expect(app.asked()).toEqual([]);

  await pickTime('2027-06-15T22:30:00Z');
  await press('Plan journey');
  await press('Depart at', 'radio');
  await press('Plan journey');
  expect(app.asked().map(({ from, to, ...when }) => when)).toEqual([
    { arriveBy: '2027-06-15T22:30:00.000Z' },
    { departAt: '2027-06-15T22:30:00.000Z' },
  ]);
});

test('ends within 100 m need no plan', async () => {
  const app = await openPlanner({ to: 'Briggate' });
  await press('Plan journey');
  expect(screen.getByText("You're already there")).toBeOnTheScreen();
  expect(app.asked()).toEqual([]);
});

test('no route, a refusal, a failure and a time-out each say so', async () => {
  const app = await openPlanner({ itineraries: [] });
  await press('Plan journey');
  expect(
    screen.getByText('No public transport route found. Try a different time'),
  ).toBeOnTheScreen();

  app.server.answer('/plan', refusal(422, 'outside_coverage', 'Outside coverage area'));
  await press('Plan journey');
  expect(screen.getByText('Outside coverage area')).toBeOnTheScreen();

  app.server.answer('/plan', SERVER_ERROR);
  await press('Plan journey');
  app.server.answer('/plan', NEVER);
  await press('Retry');
  expect(screen.getByLabelText('Planning your journey')).toBeOnTheScreen();
  await pass(10);
  expect(screen.getByText("Couldn't plan your journey")).toBeOnTheScreen();

  app.server.answer('/plan', { itineraries: [anItinerary()] });
  await press('Retry');
  expect(screen.getByTestId('itinerary')).toBeOnTheScreen();
});

test('offline, planning is disabled with a message and the last plan stays', async () => {
  const app = await openPlanner();
  await press('Plan journey');
  await app.setOnline(false);
  expect(screen.getByText(/^Offline – you can't plan/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Plan journey' })).toBeDisabled();
  expect(screen.getByTestId('itinerary')).toBeOnTheScreen();

  await app.setOnline(true);
  await pass(5);
  expect(screen.getByRole('button', { name: 'Plan journey' })).toBeEnabled();
});

test('a link to a plan that is no longer held says so', async () => {
  await openApp({ link: '/itinerary/gone' });
  expect(screen.getByText('This plan has expired')).toBeOnTheScreen();
});
