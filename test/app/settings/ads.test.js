import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { openApp, press, stored } from '../support';

const AdBanner = (props) => <Text {...props}>Advert</Text>;
const HIDDEN_TOO = { includeHiddenElements: true };
const banners = () => screen.queryAllByText('Advert', HIDDEN_TOO);

function billingThat(answer) {
  return {
    getProduct: async () => ({ title: 'Remove ads', price: '£2.99' }),
    purchase: answer,
    restore: answer,
  };
}
const says = (status) => async () => ({ status });
const openSettings = (answer, settings) =>
  openApp({
    link: '/settings',
    saved: { settings },
    services: { AdBanner, billing: billingThat(answer) },
  });

test('a banner has no height until it loads, and none after it fails', async () => {
  await openApp({ services: { AdBanner } });
  expect(screen.getByTestId('ad-slot', HIDDEN_TOO)).toHaveStyle({ height: 0 });

  act(() => banners()[0].props.onLoad());
  expect(screen.getByTestId('ad-slot')).not.toHaveStyle({ height: 0 });

  act(() => banners()[0].props.onError());
  expect(screen.queryByTestId('ad-slot', HIDDEN_TOO)).toBeNull();
});

test.each([/Remove ads/, /Restore purchase/])(
  '%s removes banners for good once the store confirms',
  async (row) => {
    const app = await openSettings(says('confirmed'));
    expect(banners()).toHaveLength(1);
    await press(row);
    expect(banners()).toHaveLength(0);

    await app.restart('/stops/450010001');
    expect(banners()).toHaveLength(0);
  },
);

test.each([
  ['cancelled', says('cancelled'), '£2.99'],
  ['pending', says('pending'), /purchase is pending/],
  ['failed', () => Promise.reject(new Error('Declined')), /store couldn't finish/],
])('a %s purchase grants nothing', async (_outcome, answer, words) => {
  await openSettings(answer, { adsRemoved: false });
  await press(/Remove ads/);
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect((await stored('settings')).adsRemoved).toBe(false);
});

test.each([
  ['follows a refund', says('none'), false],
  [
    'takes nothing away when the store is out of reach',
    () => Promise.reject(new Error('Offline')),
    true,
  ],
])('Restore %s', async (_case, answer, adsRemoved) => {
  await openSettings(answer, { adsRemoved: true });
  await press(/Restore purchase/);
  expect((await stored('settings')).adsRemoved).toBe(adsRemoved);
});

test('with no Billing or AdBanner handed in, there is no offer and no slot', async () => {
  await openApp({ link: '/settings' });
  expect(screen.getByText('Units')).toBeVisible();
  expect(screen.queryByText('Remove ads')).toBeNull();
  expect(screen.queryByTestId('ad-slot', HIDDEN_TOO)).toBeNull();
});
