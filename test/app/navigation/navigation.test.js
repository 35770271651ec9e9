import { screen } from '@testing-library/react-native';
import { aBoard, openApp, press } from '../support';

test.each([
  ['/welcome', 'Continue'],
  ['/nearby', 'Corn Exchange'],
  ['/search', 'Search'],
  ['/plan?to=anything', 'Leave now'],
  ['/favourites', 'No favourites yet'],
  ['/alerts', 'Alerts'],
  ['/stops/450010001', 'Stop K'],
  ['/stops/450010001/alerts', 'alerts'],
  ['/track/trip-600?stopId=450010001&seq=1', 'Roundhay Park'],
  ['/trips/trip-600', 'Bridge End'],
  ['/routes/route-12', 'First Leeds'],
  ['/alerts/alert-1', 'Vicar Lane closed'],
  ['/settings', 'Units'],
  ['/about', 'Data credits'],
  ['/no/such/page', 'Corn Exchange'],
])('the link %s opens a screen with "%s"', async (link, words) => {
  await openApp({ link });
  expect(screen.getAllByText(words, { exact: false })).not.toHaveLength(0);
  expect(screen.queryByText('Something went wrong')).toBeNull();
});

test('a screen that throws offers a way back', async () => {
  const reported = jest.spyOn(console, 'error').mockImplementation(() => {});
  await openApp({
    link: '/stops/450010001',
    answers: { '/stops/:id/departures': { ...aBoard(), departures: [null] } },
  });
  expect(screen.getByText('Something went wrong')).toBeVisible();

  await press('Go back');
  expect(screen.getByTestId('tab-Nearby')).toBeSelected();
  reported.mockRestore();
});
