import { screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { createGoogleBaseMap } from '../../../src/services/googleBaseMap';
import { openApp, pass } from '../support';
import { moveMap, showMap } from './nativeMap';

const ORIGIN = 'https://tiles.test';
const HEADERS = { 'X-Ios-Bundle-Identifier': 'uk.stopside.app' };
const SESSION_SECONDS = 3600 + 120;

// Stands in for the Map Tiles API, as its documentation describes it, and passes other calls on.
function standInForGoogle() {
  const google = { isUp: true, sessions: [], viewports: [] };
  function answer({ pathname, searchParams }, body, headers) {
    const params = Object.fromEntries(searchParams);
    const isKnown =
      params.key === 'KEY' && headers['X-Ios-Bundle-Identifier'] === 'uk.stopside.app';
    if (!google.isUp || !isKnown)
      return { status: 403, body: { error: { errors: [{ reason: 'forbidden' }] } } };
    if (pathname === '/v1/createSession') {
      const session = `session-${google.sessions.push(JSON.parse(body))}`;
      return {
        status: 200,
        body: { session, expiry: `${Math.floor(Date.now() / 1000) + SESSION_SECONDS}` },
      };
    }
    if (pathname !== '/tile/v1/viewport') return { status: 404 };
    return {
      status: 200,
      body: { copyright: `Map data ©2027 Google, view ${google.viewports.push(params)}` },
    };
  }

  global.XMLHttpRequest = class extends global.XMLHttpRequest {
    headers = {};
    setRequestHeader(name, value) {
      this.headers[name] = value;
    }
    send(body) {
      if (!this.address.startsWith(ORIGIN)) return super.send(body);
      return setTimeout(() => this.finish(answer(new URL(this.address), body, this.headers)));
    }
  };
  return google;
}

async function openGoogleMap({ isUp }) {
  const baseMap = createGoogleBaseMap({ key: 'KEY', headers: HEADERS, baseUrl: ORIGIN });
  const app = await openApp({ link: '/favourites', services: { baseMap } });
  const google = Object.assign(standInForGoogle(), { isUp });
  await app.restart();
  await showMap();
  return google;
}

const mapStyle = () => JSON.parse(screen.getByTestId('map').props.mapStyle);
const tileAddress = () => mapStyle().sources.google?.tiles[0];

test('tiles carry the session, and the app’s identity goes to their host alone', async () => {
  const google = await openGoogleMap({ isUp: true });
  expect(google.sessions).toMatchObject([{ mapType: 'roadmap', language: 'en-GB', region: 'GB' }]);
  expect(tileAddress()).toBe(`${ORIGIN}/v1/2dtiles/{z}/{x}/{y}?session=session-1&key=KEY`);
  expect(
    mapStyle()
      .layers.slice(0, 2)
      .map(({ type }) => type),
  ).toEqual(['background', 'raster']);

  const [, pattern, name, value] = NativeModules.MLRNTransformRequestModule.addHeader.mock.lastCall;
  expect({ [name]: value }).toEqual(HEADERS);
  expect(tileAddress()).toMatch(new RegExp(pattern));
  expect(`${ORIGIN}.example/v1`).not.toMatch(new RegExp(pattern));
});

test('the session is renewed before it runs out', async () => {
  const google = await openGoogleMap({ isUp: true });
  await pass(100);
  expect(google.sessions).toHaveLength(1);
  await pass(70);
  expect(tileAddress()).toContain('session=session-2');
});

test('Google is named, with the copyright of the area in view', async () => {
  const google = await openGoogleMap({ isUp: true });
  await moveMap([-1.56, 53.78, -1.54, 53.8]);
  expect(screen.getByText('Google Maps')).toBeOnTheScreen();
  expect(screen.getByText(/^Map data ©2027 Google/)).toBeOnTheScreen();

  await moveMap([-1.55, 53.79, -1.53, 53.81]);
  expect(google.viewports.at(-1)).toMatchObject({
    session: 'session-1',
    west: '-1.55',
    north: '53.81',
    zoom: '16',
  });
  expect(
    screen.getByText(`Map data ©2027 Google, view ${google.viewports.length}`),
  ).toBeOnTheScreen();
});

test('while Google refuses, the pins stay on a plain ground, and the tiles come back by themselves', async () => {
  const google = await openGoogleMap({ isUp: false });
  expect(tileAddress()).toBeUndefined();
  expect(screen.queryByText('Google Maps')).toBeNull();
  expect(screen.getByLabelText('Map with 1 stop')).toBeOnTheScreen();

  google.isUp = true;
  await pass(65);
  expect(tileAddress()).toContain('session=session-1');
});
