import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { BackHandler } from 'react-native';
import { anItinerary, aRide, dueAt, MUSEUM, offset, stopAt, theTrip } from '../planner/journeys';
import { at, NEVER, NOW, openApp, pass, press, SERVER_ERROR, settle, stored } from '../support';

jest.mock('expo-keep-awake');

const WAITING = { currentLegIndex: 1 };
const RIDING = { currentLegIndex: 1, currentStep: 1 };
const REMINDER = ['Get off at the next stop', 'Your stop is Market St.'];

const seconds = () => (Date.now() - NOW) / 1000;
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

// Opens the app with a journey under way, as it is after a restart.
async function resume(step, { itinerary = anItinerary(), trip = theTrip(), ...options } = {}) {
  const session = {
    itineraryId: itinerary.id,
    currentLegIndex: 0,
    currentStep: 0,
    state: 'active',
    startedAt: at(0),
    ...step,
  };
  const trips = { [trip.id]: trip };
  const answers = {
    '/trips/:id': ({ id }) => ({ trip: trips[id] ?? theTrip({ id }), feed: 'ok', alerts: [] }),
  };
  const app = await openApp({ answers, saved: { guidance: { itinerary, session } }, ...options });
  await settle();

  return {
    ...app,
    async move(place) {
      await app.location.moveTo(place);
      await settle();
    },
    async report(state) {
      const next = theTrip(state);
      trips[next.id] = next;
      await pass(16);
    },
    // Time passes with the phone locked, and whatever `meanwhile` does.
    async sleepUntil(second, meanwhile) {
      await app.setAppState('background');
      await act(() => jest.advanceTimersByTimeAsync((second - seconds()) * 1000));
      if (meanwhile) trips[trip.id] = theTrip(meanwhile);
      await app.setAppState('active');
      await settle();
    },
    // When each notification that was not cancelled shows, in seconds from NOW, or 'at once'.
    reminders() {
      const cancelled = app.push.cancelLocal.mock.calls.flat();
      return app.push.scheduleLocal.mock.calls
        .filter(([, , when], index) => !when || !cancelled.includes(`local-${index + 1}`))
        .map(([, , when]) => (when ? (when - NOW) / 1000 : 'at once'));
    },
  };
}

test('guidance follows the rider from the door to the destination', async () => {
  const app = await resume({}, { trip: theTrip({ nextSeq: 0, late: 150 }) });
  for (const text of [
    'Walk 390 m to Corn Exchange',
    'Stop B',
    '390 m to go',
    '12 min',
    'Live',
    'Arrive about 09:28',
  ]) {
    expectText(text);
  }
  await app.move(offset(255, 0));
  expectText('60 m to go');
  await app.move(offset(265, 0));
  expectText('Take the 12 bus towards Roundhay');

  await app.report({ nextSeq: 2 });
  expectText('Ride 6 stops, get off at Market St');
  await app.report({ nextSeq: 6 });
  expectText('Ride 2 stops, get off at Market St');
  await app.move(stopAt(7));
  expectText('Walk 260 m to Museum');
  await app.move(MUSEUM);
  expectText("You've arrived");
  await press('Done');
  expect(await stored('guidance')).toMatchObject({
    itinerary: null,
    session: { state: 'completed' },
    reminder: null,
  });
});

test('without location, Next takes each step', async () => {
  await resume({}, { location: { permission: 'denied' } });
  expectText('Tap Next as you finish each step.');
  for (const text of [/^Take the 12/, /^Ride 6 stops/, /^Walk 260 m/, "You've arrived"]) {
    await press('Next');
    expectText(text);
  }
});

test('the screen is kept awake, and End cancels the reminder', async () => {
  useKeepAwake.mockClear();
  const app = await resume(WAITING);
  expect(app.reminders()).toEqual([dueAt(6)]);
  expect(useKeepAwake).toHaveBeenCalled();

  await press('End');
  expect(app.reminders()).toEqual([]);
  expect((await stored('guidance')).session.state).toBe('abandoned');
  expect(screen.getByTestId('tab-Plan')).toBeOnTheScreen();
});

test('the back button asks before it ends guidance', async () => {
  const handlers = new Set();
  const listen = jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_event, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
  const pressBack = () => act(() => [...handlers].findLast((handler) => handler()) && undefined);
  await resume({});
  pressBack();
  await press('Keep going');
  expectText('Walk 390 m to Corn Exchange');
  pressBack();
  await press('End guidance');
  expect(screen.getByTestId('tab-Plan')).toBeOnTheScreen();
  listen.mockRestore();
});

test('the reminder moves with the prediction, and fires once at the stop before', async () => {
  const app = await resume(RIDING, { trip: theTrip({ nextSeq: 2 }) });
  expect(app.reminders()).toEqual([dueAt(6)]);
  await app.report({ nextSeq: 4, late: 200 });
  expect(app.reminders()).toEqual([dueAt(6) + 200]);

  await app.report({ nextSeq: 7 });
  expect(app.push.scheduleLocal).toHaveBeenLastCalledWith(...REMINDER, null);
  expectText(REMINDER[0]);
  await app.move(stopAt(6));
  await app.restart();
  await pass(20);
  expect(app.reminders()).toEqual(['at once']);
});

test('a wrong phone clock neither mistimes the reminder nor, once put right, repeats it', async () => {
  let fastBy = 600;
  const clock = { now: () => Date.now() + fastBy * 1000 };
  const app = await resume(RIDING, { trip: theTrip({ nextSeq: 2 }), services: { clock } });
  expect(app.reminders().map(Math.round)).toEqual([dueAt(6) + fastBy]);

  await app.report({ nextSeq: 7 });
  fastBy = 0;
  await pass(40);
  expect(app.reminders()).toEqual(['at once']);
});

test('on an untracked bus, the rider reaching the stop before fires it', async () => {
  const app = await resume(RIDING);
  await app.move(stopAt(5));
  expect(app.reminders()).toEqual([dueAt(6)]);
  await app.move(stopAt(6));
  expect(app.reminders()).toEqual(['at once']);
});

test('a reminder that showed while the phone was locked is not repeated', async () => {
  const app = await resume(WAITING, {
    trip: theTrip({ nextSeq: 0 }),
    location: { position: stopAt(1) },
  });
  await app.sleepUntil(dueAt(6) + 20, { nextSeq: 7 });
  expectText('Ride 1 stop, get off at Market St');
  expect(app.reminders()).toEqual([dueAt(6)]);
});

test('on waking, old times do not move guidance on while the bus is still to come', async () => {
  const trip = theTrip({ nextSeq: 0, liveUntil: at(120) });
  const app = await resume(WAITING, { trip, location: { permission: 'denied' } });
  await app.sleepUntil(dueAt(1) + 300, { nextSeq: 0, late: 600 });
  expectText('Take the 12 bus towards Roundhay');
  expect(app.reminders()).toEqual([dueAt(6) + 600]);
});

test('a restart resumes at the same step with one reminder, but not the next day', async () => {
  const app = await resume(WAITING);
  await press('Next');
  await app.restart();
  await settle();
  expectText('Ride 6 stops, get off at Market St');
  expect(app.reminders()).toEqual([dueAt(6)]);

  jest.setSystemTime(NOW + 86_400_000);
  await app.restart();
  expect(screen.getByTestId('tab-Plan')).toBeOnTheScreen();
  expect((await stored('guidance')).itinerary).toBeNull();
});

test('Re-plan is offered after 30 s more than 150 m off the walk', async () => {
  const app = await resume({});
  const isOffered = () => screen.queryByRole('button', { name: 'Re-plan' }) !== null;
  for (const [north, wait] of [
    [145, 40],
    [155, 25],
    [100, 1],
    [155, 28],
  ]) {
    await app.move(offset(100, north));
    await pass(wait);
    expect(isOffered()).toBe(false);
  }
  await pass(3);
  app.server.answer('/plan', { itineraries: [anItinerary({ later: 600 })] });
  await press('Re-plan');
  expect(app.server.callsTo('/plan')[0].body).toMatchObject({
    from: { lat: 53.799, lon: -1.542 },
    to: { name: 'Museum' },
  });
  expectText('Walk 330 m to Corn Exchange');
  expect(isOffered()).toBe(false);
});

const REPLACEMENT = anItinerary({
  later: 600,
  rides: [aRide({ later: 600, tripId: 'trip-13', routeShortName: '13' })],
});

test('a cancelled ride brings a banner and a new plan from where the rider is', async () => {
  const app = await resume(WAITING, { location: { position: stopAt(1) } });
  app.server.answer('/plan', { itineraries: [anItinerary(), REPLACEMENT] });
  await app.report({ state: 'cancelled' });
  await settle();

  expectText('The 09:10 bus to Market St is cancelled');
  expectText('Take the 13 bus towards Roundhay');
  expect(app.server.callsTo('/plan')).toMatchObject([
    { body: { from: { lat: 53.797, lon: -1.539 } } },
  ]);
  expect(app.reminders()).toEqual([dueAt(6) + 600]);
  await press('OK');
  expect(screen.queryByText(/is cancelled/)).toBeNull();
});

test('when the new plan fails, the banner says so and can try again', async () => {
  const app = await resume(WAITING);
  app.server.answer('/plan', SERVER_ERROR);
  await app.report({ state: 'cancelled' });
  await settle();
  expectText("Couldn't plan your journey");
  expectText('Cancelled');
  expect(app.reminders()).toEqual([]);

  app.server.answer('/plan', { itineraries: [] });
  await press('Re-plan');
  expectText('No public transport route found. Try a different time');
  app.server.answer('/plan', NEVER);
  await press('Re-plan');
  expectText('Finding another way…');
});

test('a rider on a bus stays on it when the connection is cancelled', async () => {
  const itinerary = anItinerary({
    rides: [aRide({ off: 3 }), aRide({ on: 3, later: 300, tripId: 'onward' })],
  });
  const app = await resume(RIDING, { itinerary });
  app.server.answer('/plan', { itineraries: [REPLACEMENT] });
  await app.report({ id: 'onward', state: 'cancelled' });
  await pass(50);

  expectText('The 09:19 bus to Market St is cancelled');
  expectText('Ride 2 stops, get off at Sheepscar');
  expect(app.server.callsTo('/plan')).toMatchObject([
    { body: { from: { stopId: 'stop-3' }, departAt: at(dueAt(3) + 120) } },
  ]);
});

test('offline, guidance carries on and live times lapse', async () => {
  const app = await resume(WAITING, { trip: theTrip({ nextSeq: 0, liveUntil: at(120) }) });
  await app.setOnline(false);
  await pass(125);
  expectText('Offline – last updated 09:00');
  expectText('Scheduled');
  expect(app.reminders()).toEqual([dueAt(6)]);
});
