import { screen } from '@testing-library/react-native';
import { findCall } from '../../../src/features/trips/tripProgress';
import { openApp, pass, press } from '../support';
import { aJourney } from './journeys';
import { approach, stopLabels } from './track';

const openTrip = (journey) =>
  openApp({
    link: '/trips/trip-1?stopId=stop-3',
    answers: { '/trips/:id': () => aJourney(journey) },
  });

test('a timetabled trip lists its stops in order, in London time', async () => {
  await openApp({ link: '/trips/trip-600' });
  expect(screen.getByText('First Leeds · Wed 9 Jun')).toBeOnTheScreen();
  expect(stopLabels()).toEqual([
    'Bridge End, scheduled 09:05',
    'Corn Exchange, scheduled 09:10',
    'Roundhay Park, scheduled 09:15',
  ]);
  expect(screen.queryByText('Expected')).toBeNull();
});

test('a live trip has both times, and leads to the map', async () => {
  await openTrip({ late: 120 });
  expect(stopLabels()[3]).toBe('Corn Exchange, your stop, expected 09:06, scheduled 09:04');
  await press('Track this bus');
  expect(approach()).toHaveTextContent(/3 stops away/);
});

test('expected times go when they are 2 minutes old', async () => {
  await openTrip({ seen: -110 });
  await pass(15);
  expect(stopLabels().join()).not.toContain('expected');
});

test('a cancelled trip says so on every stop', async () => {
  await openTrip({ trip: { state: 'cancelled' } });
  expect(screen.getByText('This journey is cancelled')).toBeOnTheScreen();
  expect(stopLabels()[3]).toBe('Cancelled, Corn Exchange, your stop, scheduled 09:04');
});

test('a stop opens its board', async () => {
  const app = await openTrip();
  await press(/^Bridge End/);
  expect(app.server.callsTo('/stops/:id/departures')[0].id).toBe('stop-2');
});

test('on a loop, the rider’s call is the one named, or else the one still to come', () => {
  const stopTimes = [
    { stopId: 'A', seq: 0, passed: true },
    { stopId: 'B', seq: 1 },
    { stopId: 'A', seq: 3 },
  ];
  expect(findCall({ stopTimes }, { stopId: 'A', seq: 0 }).seq).toBe(0);
  expect(findCall({ stopTimes }, { stopId: 'a' }).seq).toBe(3);
});
