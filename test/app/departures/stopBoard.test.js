import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  aBoard,
  aDeparture,
  aLiveDeparture,
  anAlert,
  aStop,
  at,
  NEVER,
  openApp,
  pass,
  press,
  refusal,
  SERVER_ERROR,
  settle,
} from '../support';

const BOARD = '/stops/:id/departures';

const openBoard = (board, options) =>
  openApp({ link: `/stops/${aStop().id}`, answers: { [BOARD]: board }, ...options });
const boardOf = (...departures) => aBoard({ departures });
const rows = () => screen.queryAllByTestId('departure');
const sentences = () => rows().map((row) => row.props.accessibilityLabel);

describe('a row', () => {
  test('is read as one sentence, under the name of its stop', async () => {
    await openBoard(
      boardOf(
        aLiveDeparture({ due: 120, late: 200, stopsAway: 3, platform: 'B' }),
        aDeparture({ due: 3700 }),
      ),
    );

    expect(screen.getByRole('heading', { name: 'Corn Exchange' })).toBeVisible();
    expect(sentences()).toEqual([
      'Bus 12 to Roundhay Park, in 5 minutes, live, timetabled for 09:02, Stand B, 3 stops away',
      'Bus 12 to Roundhay Park, at 10:01, scheduled',
    ]);
  });

  test('counts down between fetches', async () => {
    const { server } = await openBoard(boardOf(aLiveDeparture({ due: 75 })));
    expect(screen.getByText('2 min')).toBeVisible();

    await pass(16);
    expect(screen.getByText('Due')).toBeVisible();
    expect(server.callsTo(BOARD)).toHaveLength(1);
  });

  test.each([-3, 3])("follows the server when the phone's clock is %i hours out", async (hours) => {
    const clock = { now: () => Date.now() + hours * 3_600_000 };
    await openBoard(boardOf(aLiveDeparture({ due: 330 })), { services: { clock } });
    expect(sentences()).toEqual(['Bus 12 to Roundhay Park, in 5 minutes, live']);
  });

  test('is struck through when cancelled, and names the next bus', async () => {
    await openBoard(boardOf(aDeparture({ status: 'cancelled', nextOfLine: at(1800) })));
    expect(sentences()).toEqual(['Cancelled, Bus 12 to Roundhay Park, at 09:10, Next 12 at 09:30']);
    expect(screen.getByText('Roundhay Park')).toHaveStyle({ textDecorationLine: 'line-through' });
  });

  test('warns when an alert closes the stop to it', async () => {
    await openBoard(
      boardOf(aDeparture({ mayNotStop: true, alertSeverity: 'warning' }), aDeparture({ due: 900 })),
    );
    expect(within(rows()[0]).getByText('May not stop here')).toBeVisible();
    expect(sentences().map((words) => words.includes('service alert'))).toEqual([true, false]);
  });

  test.each([
    ['live', aLiveDeparture(), 1],
    ['scheduled', aDeparture(), 0],
  ])('that is %s opens its trip, with a map only when live', async (_status, departure, maps) => {
    const { server } = await openBoard(boardOf(departure));
    await press(/Bus 12/);
    expect(server.callsTo('/trips/:id')[0].id).toBe(departure.tripId);
    expect(screen.queryAllByTestId('map-view')).toHaveLength(maps);
  });

  test('stacks when text is at 200%', async () => {
    await openBoard(boardOf(aDeparture()), { fontScale: 2 });
    expect(screen.getByTestId(aDeparture().tripId)).not.toHaveStyle({ flexDirection: 'row' });
  });
});

describe('refreshing', () => {
  test('happens every 30 s and on a pull', async () => {
    const { server } = await openBoard(aBoard());
    await pass(61);
    expect(server.callsTo(BOARD)).toHaveLength(3);
    expect(screen.getByTestId('departures').props.refreshing).toBe(false);

    act(() => void screen.getByTestId('departures').props.onRefresh());
    await settle();
    expect(server.callsTo(BOARD)).toHaveLength(4);
  });

  test('stops in the background and under another screen, and starts again at once', async () => {
    const app = await openBoard(aBoard());
    await app.setAppState('background');
    await pass(70);
    expect(app.server.callsTo(BOARD)).toHaveLength(1);
    await app.setAppState('active');
    expect(app.server.callsTo(BOARD)).toHaveLength(2);

    await press(/Bus 12/);
    await pass(70);
    expect(app.server.callsTo(BOARD)).toHaveLength(2);
    await press('Back');
    expect(app.server.callsTo(BOARD)).toHaveLength(3);
  });

  test('keeps the rows through a server error, and Retry clears it', async () => {
    const { server } = await openBoard(aBoard());
    server.answer(BOARD, SERVER_ERROR);
    await pass(31);
    expect(screen.getByText("Couldn't load departures")).toBeVisible();
    expect(rows()).toHaveLength(1);

    server.answer(BOARD, aBoard());
    await press('Retry');
    expect(screen.queryByText("Couldn't load departures")).toBeNull();
  });

  test('gives up on a slow call after 10 s', async () => {
    await openBoard(NEVER);
    await pass(9);
    expect(screen.getByLabelText('Loading departures')).toBeVisible();
    await pass(2);
    expect(screen.getByText("Couldn't load departures")).toBeVisible();
  });

  test('offline, old rows stop being live, departed ones go, and it recovers by itself', async () => {
    const app = await openBoard(boardOf(aDeparture({ due: 100 }), aLiveDeparture({ due: 900 })));
    await app.setOnline(false);
    await pass(125);
    expect(screen.getByText('Offline – last updated 09:00')).toBeVisible();
    expect(sentences()).toEqual(['Bus 12 to Roundhay Park, in 12 minutes, scheduled']);

    app.server.isReachable = true;
    await pass(6);
    expect(screen.getByText('Updated 09:02')).toBeVisible();
  });

  test('never says that nothing is coming when it has only run out of saved rows', async () => {
    const app = await openBoard(boardOf(aDeparture({ due: 20 })));
    await app.setOnline(false);
    await pass(25);
    expect(screen.getByText('Saved times have run out')).toBeVisible();
  });
});

describe('the board', () => {
  test.each([
    ['failed', 'Live times are down'],
    ['none', 'No live times in this area'],
  ])('with feed %s says "%s"', async (feed, words) => {
    await openBoard(aBoard({ feed }));
    expect(screen.getByText(words)).toBeVisible();
  });

  test('names the next departure when empty', async () => {
    await openBoard(
      aBoard({ departures: [], next: aDeparture({ scheduledTime: '2027-06-10T05:12:00Z' }) }),
    );
    expect(screen.getByText('Next: 06:12 tomorrow')).toBeVisible();
  });

  test.each([
    [
      'a suspension',
      { alerts: [anAlert({ severity: 'severe', title: 'Line suspended' })] },
      /Line suspended/,
    ],
    ['a failed feed', { feed: 'failed' }, "Can't confirm departures just now"],
  ])('of a station emptied by %s promises no next train', async (_cause, trouble, words) => {
    const next = aDeparture({ due: 7500 });
    await openBoard(aBoard({ stop: aStop({ mode: 'metro' }), departures: [], next, ...trouble }));
    expect(screen.getByText(words)).toBeVisible();
    expect(screen.queryByText(/^Next/)).toBeNull();
  });

  test('has its name from Nearby before it loads', async () => {
    await openApp({ answers: { [BOARD]: NEVER } });
    await press(/^Corn Exchange/);
    expect(screen.getByRole('heading', { name: 'Corn Exchange' })).toBeVisible();
  });

  test('says so when the stop is gone', async () => {
    await openBoard(refusal(404, 'not_found'));
    expect(screen.getByText('This stop no longer exists')).toBeVisible();
  });
});

describe('filters', () => {
  const busy = [1, 2, 3, 4, 5, 6].map((n) =>
    aDeparture({ due: n * 300, routeShortName: n % 2 ? '12' : 'X84' }),
  );

  test('a line is filtered by the server, and forgotten across the road', async () => {
    const opposite = aStop({ id: '450010009', indicator: 'Stop L' });
    const { server } = await openBoard(({ id, params }) => ({
      ...aBoard({ departures: busy, opposite, stop: id === opposite.id ? opposite : aStop() }),
      departures: busy.filter((row) => !params.line || row.routeShortName === params.line),
    }));

    await press('X84', 'radio');
    expect(server.callsTo(BOARD).at(-1).params).toEqual({ line: 'X84' });
    expect(rows()).toHaveLength(3);
    expect(screen.getByRole('radio', { name: 'X84' })).toBeChecked();

    await press(/Stop opposite/);
    expect(screen.getByText(/Stop L/)).toBeVisible();
    expect(rows()).toHaveLength(6);
  });

  test('a quiet stop has none', async () => {
    await openBoard(boardOf(...busy.slice(0, 3)));
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('"Calling at" shows no train until the server has said that it calls there', async () => {
    const callingPoints = [
      { id: '910GKNGX', name: "London King's Cross" },
      { id: '910GYORK', name: 'York' },
    ];
    const station = aBoard({ stop: aStop({ mode: 'rail' }), departures: busy, callingPoints });
    const { server } = await openBoard(({ params }) => (params.callingAt ? NEVER : station));

    await press('Calling at…');
    fireEvent.changeText(screen.getByLabelText('Station name'), 'kings');
    expect(screen.queryByText('York')).toBeNull();
    await press("London King's Cross");

    expect(server.callsTo(BOARD).at(-1).params).toEqual({ callingAt: '910GKNGX' });
    expect(rows()).toHaveLength(0);
  });
});
