import { screen, within } from '@testing-library/react-native';
import { windowWords } from '../../../src/features/alerts/alertPeriods';
import {
  aBoard,
  anAlert,
  aStop,
  at,
  NOW,
  openApp,
  openTab,
  pass,
  press,
  refusal,
  SERVER_ERROR,
} from '../support';

const HOUR = 3600;
const starred = { favourites: { favourites: [{ stopId: aStop().id }] } };
const checked = (mode) => ({ mode, feed: 'ok', checkedAt: at(0) });
const listOf = (alerts, feed = 'ok', coverage = [{ ...checked('bus'), feed }]) => ({
  alerts,
  feed,
  coverage,
});
const titled = (title, more) => anAlert({ id: title, title, ...more });
const cardTitles = () =>
  screen
    .getAllByRole('button', { name: /(Severe|Warning|Notice): / })
    .map((card) => card.props.accessibilityLabel.match(/: ([^,]+)/)[1]);
const badge = () =>
  within(screen.getByTestId('tab-Alerts')).queryByText(/^\d+$/, { includeHiddenElements: true });

test.each([
  [[{ from: at(-HOUR), to: at(9 * HOUR) }], 'Until 18:00 today'],
  [[{ from: at(-HOUR) }], 'Until further notice'],
  [[{ from: at(-9 * HOUR), to: at(-HOUR) }, { from: at(131 * HOUR) }], 'From Mon 20:00'],
  [[{ from: at(-HOUR), to: at(24 * 30 * HOUR) }], 'Until Fri 9 Jul'],
  [[{ from: at(-HOUR), to: at(24 * 365 * HOUR) }], 'Until 8 Jun 2028'],
])('a window reads in plain words: %#', (periods, words) => {
  expect(windowWords({ periods }, NOW)).toBe(words);
});

test('favourites come first, then in force before upcoming, then worst first, each once', async () => {
  const mine = titled('mine', { severity: 'info' });
  const around = [
    titled('later', { severity: 'severe', periods: [{ from: at(HOUR) }] }),
    mine,
    titled('warning'),
    titled('severe', { severity: 'severe' }),
  ];
  await openApp({
    link: '/alerts',
    saved: starred,
    answers: { '/alerts': ({ params }) => listOf(params.stopIds ? [mine] : around) },
  });
  expect(cardTitles()).toEqual(['mine', 'severe', 'warning', 'later']);
  expect(badge()).toHaveTextContent('2');
});

test('reading an alert clears its count for good, until it gets worse', async () => {
  const app = await openApp({ link: '/alerts', answers: { '/alerts': listOf([anAlert()]) } });
  await press(/Vicar Lane closed/);
  expect(screen.getByText('Buses are diverted along Eastgate.')).toBeVisible();
  await app.restart('/alerts');
  expect(badge()).toBeNull();
  app.server.answer('/alerts', listOf([anAlert({ severity: 'severe' })]));
  await pass(65);
  expect(badge()).toHaveTextContent('1');
});

test('the detail has advice, every period and the source, and its stops lead to their boards', async () => {
  const periods = [
    { from: at(-HOUR), to: at(HOUR) },
    { from: at(23 * HOUR), to: at(48 * HOUR) },
  ];
  const alert = anAlert({ advice: 'Use stop J.', periods, stops: [aStop()] });
  const app = await openApp({ link: '/alerts/alert-1', answers: { '/alerts/:id': { alert } } });
  for (const text of [
    'Use stop J.',
    'Wed 9 Jun, 08:00 to 10:00',
    'Thu 10 Jun, 08:00 to Fri 11 Jun, 09:00',
    /West Yorkshire Updated Wed 9 Jun, 08:00/,
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
  await press(/Corn Exchange/);
  expect(app.server.callsTo('/stops/:id/departures')[0].id).toBe(aStop().id);
});

test('a withdrawn alert says so', async () => {
  await openApp({ link: '/alerts/gone', answers: { '/alerts/:id': refusal(404, 'not_found') } });
  expect(screen.getByText('This alert is over')).toBeVisible();
});

test.each([
  ['No alerts reported', /Checked at 09:00/, listOf([])],
  [
    'No alerts reported',
    /No alert feed covers trams here/,
    listOf([], 'ok', [checked('bus'), { mode: 'tram', feed: 'none' }]),
  ],
  ["Couldn't check for alerts", 'Retry', listOf([], 'failed')],
  ["Couldn't check for alerts", 'Retry', SERVER_ERROR],
  [
    'No alert feed for this area',
    /covers buses here.*for trains/,
    listOf([], 'none', [checked('rail'), { mode: 'bus', feed: 'none' }]),
  ],
])('an empty list says "%s" with %s', async (title, detail, answer) => {
  await openApp({ link: '/alerts', answers: { '/alerts': answer } });
  expect(screen.getByText(title)).toBeVisible();
  expect(screen.getByText(detail)).toBeVisible();
});

test('an all-clear does not outlive the connection', async () => {
  const app = await openApp({ link: '/alerts' });
  await app.setOnline(false);
  await pass(65);
  expect(screen.queryByText('No alerts reported')).toBeNull();
  expect(screen.getByText("Couldn't check for alerts")).toBeVisible();
});

test('old alerts stay, and still open, when they cannot be checked', async () => {
  const app = await openApp({ link: '/alerts', answers: { '/alerts': listOf([anAlert()]) } });
  app.server.answer('/alerts', SERVER_ERROR);
  await pass(65);
  expect(screen.getByText("Couldn't check for alerts")).toBeVisible();
  await app.setOnline(false);
  await app.restart('/alerts');
  await press(/Vicar Lane closed/);
  expect(screen.getByText('Buses are diverted along Eastgate.')).toBeVisible();
});

test("with location denied, favourites' alerts still show", async () => {
  const app = await openApp({
    saved: starred,
    location: { permission: 'denied' },
    answers: { '/alerts': listOf([anAlert()]) },
  });
  await openTab('Alerts');
  expect(cardTitles()).toEqual(['Vicar Lane closed']);
  expect(app.server.callsTo('/alerts').every(({ params }) => !params.lat)).toBe(true);
});

test("a board's badge opens that stop's alerts", async () => {
  const answers = {
    '/stops/:id/departures': aBoard({ alerts: [anAlert()] }),
    '/alerts': listOf([anAlert()]),
  };
  await openApp({ link: `/stops/${aStop().id}`, answers });
  await press('1 alert at this stop');
  expect(cardTitles()).toEqual(['Vicar Lane closed']);
});

test('with no fix, a quiet favourite is not passed off as a quiet area', async () => {
  const app = await openApp({ link: '/alerts', saved: starred, location: { position: undefined } });
  await app.location.fail();
  expect(screen.getByText("We can't find you")).toBeVisible();
  expect(screen.getByText('Only your favourites are checked.')).toBeVisible();
});

test('a card whose title is only a place says what has happened there', async () => {
  const alert = titled('Leeds, Elland Road', { description: 'Closed for\nresurfacing.' });
  await openApp({ link: '/alerts', answers: { '/alerts': listOf([alert]) } });
  expect(screen.getByText('Closed for resurfacing.')).toBeVisible();
});
