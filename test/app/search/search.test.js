import { fireEvent, screen } from '@testing-library/react-native';
import { aStop, NEVER, openApp, pass, press, refusal, SERVER_ERROR, settle } from '../support';

const OUTSIDE = refusal(422, 'outside_coverage', 'Outside coverage area');
const results = [
  { ...aStop(), type: 'stop' },
  {
    type: 'place',
    kind: 'street',
    id: 'os1',
    name: 'Cornhill',
    locality: 'Otley',
    lat: 53.9,
    lon: -1.69,
  },
];
const openSearch = (answer = { results }) =>
  openApp({ link: '/search', answers: { '/search': answer } });
const type = (text) => fireEvent.changeText(screen.getByLabelText('Search stops and places'), text);

async function search(text) {
  type(text);
  await pass(0.31);
  await settle();
}

test('it waits for two characters and a pause, and sends only a rounded position', async () => {
  const app = await openSearch();
  await search('c');
  type('co');
  await pass(0.2);
  await search('corn');
  expect(app.server.callsTo('/search').map((call) => call.params)).toEqual([
    { q: 'corn', lat: '53.797', lon: '-1.544' },
  ]);
});

test('a stop opens its board', async () => {
  const app = await openSearch();
  await search('corn');
  await press('Corn Exchange, Bus stop, Stop K, Leeds');
  expect(app.server.callsTo('/stops/:id/departures')[0].id).toBe(aStop().id);
});

test('a place offers directions, which fills To', async () => {
  await openSearch();
  await search('corn');
  await press('Cornhill, Street, Otley');
  await press('Directions to here');
  expect(screen.getByRole('button', { name: /^To.*Cornhill/ })).toBeVisible();
});

test('a place abroad replaces the earlier results with "Outside coverage area"', async () => {
  await openSearch(({ params }) => (params.q === 'Paris' ? OUTSIDE : { results }));
  await search('corn');
  await search('Paris');
  expect(screen.getByText('Outside coverage area')).toBeVisible();
  expect(screen.queryByText('Cornhill')).toBeNull();
});

test('a rider abroad can still find a British stop', async () => {
  await openSearch(({ params }) => (params.lat ? OUTSIDE : { results }));
  await search('corn');
  expect(screen.getByText('Corn Exchange')).toBeVisible();
});

test('a failure is not "Nothing found", and can be retried', async () => {
  const app = await openSearch(SERVER_ERROR);
  await search('zzz');
  app.server.answer('/search', { results: [] });
  await press('Retry');
  expect(screen.getByText('Nothing found')).toBeVisible();
});

test('results stay while the rider types on, but not for a different search', async () => {
  const app = await openSearch();
  await search('cor');
  app.server.answer('/search', NEVER);
  await search('corn');
  expect(screen.getByText('Cornhill')).toBeVisible();
  await search('otley');
  expect(screen.queryByText('Cornhill')).toBeNull();
});
