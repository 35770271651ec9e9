import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import {
  aBoard,
  aLiveDeparture,
  anAlert,
  at,
  openApp,
  pass,
  press,
  refusal,
  SERVER_ERROR,
} from '../support';
import { approach, stopLabels, track } from './track';

describe('while it approaches', () => {
  test('the sheet leads with the countdown and the stops away, and keeps up', async () => {
    const app = await track({ along: 100, late: 180 });
    expect(approach()).toHaveTextContent('7 minLive3 stops awayCorn Exchange3 min late');
    expect(stopLabels()).toContain('Corn Exchange, your stop, expected 09:07, scheduled 09:04');

    await app.nextPoll({ along: 1100 });
    expect(approach()).toHaveTextContent(/1 stop away/);
    expect(stopLabels().map((label) => label.split(',')[0])).toEqual([
      'Bridge End',
      'Corn Exchange',
      'Roundhay Park',
    ]);
    await press('Show 2 earlier stops');
    expect(stopLabels()[1]).toBe('Hunslet, called at 09:01, scheduled 09:01');

    await app.nextPoll({ along: 1490 });
    expect(approach()).toHaveTextContent(/At your stop/);
  });

  test('positions are asked for every 15 s, and not in the background', async () => {
    const app = await track();
    await pass(46);
    expect(app.server.callsTo('/trips/:id')).toHaveLength(4);
    await app.setAppState('background');
    await pass(60);
    expect(app.server.callsTo('/trips/:id')).toHaveLength(4);
  });

  test('from a link without a stop, it follows the next stop', async () => {
    await track({ along: 600 }, { link: '/track/trip-1' });
    expect(approach()).toHaveTextContent(/Next stopBridge End/);
  });

  test('a train gives its platform, and no countdown when its delay is unknown', async () => {
    await track({
      trip: { mode: 'rail' },
      myCall: { platform: '3', expectedTime: undefined, note: 'delay_unknown' },
    });
    expect(approach()).toHaveTextContent(/^Delayed.*Corn Exchange · Platform 3$/);
  });

  test('a vehicle that cannot be placed still has live times', async () => {
    await track({ vehicle: null });
    expect(screen.getByText('Live position unavailable')).toBeOnTheScreen();
    expect(approach()).toHaveTextContent(/^4 minLive/);
  });

  test('there is one line for alerts, and no advert', async () => {
    const AdBanner = () => <Text>Advert</Text>;
    await track(
      { alerts: [anAlert(), anAlert({ id: 'worse', severity: 'severe', title: 'Bridge shut' })] },
      { services: { AdBanner } },
    );
    expect(screen.getByText('Bridge shut')).toBeOnTheScreen();
    expect(screen.queryByText('Vicar Lane closed')).toBeNull();
    // The one banner is Nearby's, underneath.
    expect(screen.getAllByText('Advert', { includeHiddenElements: true })).toHaveLength(1);
  });
});

describe('when it can no longer be trusted', () => {
  test('a prediction that lapses gives way to the timetable’s clock time', async () => {
    await track({ seen: -100, late: 180 });
    await pass(25);
    expect(approach()).toHaveTextContent('09:04ScheduledSignal lostCorn Exchange');
    expect(stopLabels()).toContain('Corn Exchange, your stop, scheduled 09:04');
  });

  test('a bus that is still seen, but has left its route, says so', async () => {
    await track({ trip: { state: 'signal_lost' }, vehicle: { along: undefined } });
    expect(approach()).toHaveTextContent(/^09:04ScheduledOff its route/);
  });

  test('offline, tracking says that it is off, nothing is Live, and it recovers', async () => {
    const app = await track({ late: 180 });
    await app.setOnline(false);
    expect(screen.getByText('Offline – last updated 09:00')).toBeOnTheScreen();
    expect(screen.getByText('Live tracking is off until you reconnect.')).toBeOnTheScreen();
    expect(approach()).toHaveTextContent(/^09:07Last knownTracking paused/);

    await app.setOnline(true);
    expect(approach()).toHaveTextContent(/^7 minLive/);
  });

  test('a server error keeps the stops under Retry', async () => {
    const app = await track();
    app.server.answer('/trips/:id', SERVER_ERROR);
    await pass(20);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(stopLabels()).toHaveLength(5);
  });

  test('a link to an unknown trip says so', async () => {
    await openApp({
      link: '/track/none',
      answers: { '/trips/:id': refusal(404, 'not_found', 'No such trip') },
    });
    expect(screen.getByText('No such trip')).toBeOnTheScreen();
  });
});

describe('endings', () => {
  test('a bus that has passed offers the next one going the same way', async () => {
    const departures = [
      aLiveDeparture({ due: 300, tripId: 'trip-1' }),
      aLiveDeparture({ due: 400, headsign: 'Middleton' }),
      aLiveDeparture({ due: 500, status: 'cancelled' }),
      aLiveDeparture({ due: 750 }),
    ];
    const app = await track({}, { answers: { '/stops/:id/departures': aBoard({ departures }) } });
    await app.nextPoll({ along: 1600, myCall: { actualTime: at(10) } });
    expect(screen.getByText('Passed your stop')).toBeOnTheScreen();
    expect(screen.getByText('This bus left Corn Exchange at 09:00.')).toBeOnTheScreen();

    await press(/in 12 minutes, live/);
    expect(app.server.callsTo('/trips/:id').at(-1).id).toBe('trip-750');
  });

  test.each([
    ['another line to the same place, when that is sooner', 'Roundhay Park', /12A .* in 5 minutes/],
    ['its own line, when a busy board has no such bus', 'Middleton', /12 .* in 50 minutes/],
  ])('the offer is %s', async (_case, headsign, offer) => {
    const soon = aLiveDeparture({ due: 330, routeShortName: '12A', headsign });
    const board = ({ params }) =>
      aBoard({ departures: [params.line ? aLiveDeparture({ due: 3030 }) : soon] });
    const app = await track({}, { answers: { '/stops/:id/departures': board } });
    await app.nextPoll({ along: 1600, myCall: { actualTime: at(10) } });
    expect(screen.getByRole('button', { name: offer })).toBeOnTheScreen();
  });

  test.each([
    ['A shortage of drivers', { trip: { state: 'cancelled', remark: 'A shortage of drivers' } }],
    ['Cancelled at your stop', { myCall: { cancelled: true } }],
    ['Journey finished', { along: 2100, trip: { state: 'finished' } }],
  ])('"%s" takes the place of the countdown', async (words, journey) => {
    const app = await track(
      {},
      { answers: { '/stops/:id/departures': aBoard({ departures: [] }) } },
    );
    await app.nextPoll(journey);
    expect(screen.getByText(words)).toBeOnTheScreen();
    expect(screen.queryByTestId('approach')).toBeNull();
    expect(screen.getByRole('button', { name: 'See other departures' })).toBeOnTheScreen();
  });

  test('a trip that the server lets go of is no longer tracked', async () => {
    const app = await track();
    app.server.answer('/trips/:id', refusal(404, 'not_found'));
    await pass(20);
    expect(screen.getByText('No longer tracked')).toBeOnTheScreen();
  });
});
