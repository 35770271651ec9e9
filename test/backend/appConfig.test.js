import assert from 'node:assert/strict';
import { test } from 'node:test';
import appConfig from '../../app.config.js';

function buildWith(serverUrl) {
  process.env.EXPO_PUBLIC_SERVER_URL = serverUrl;
  return appConfig({ config: { name: 'Stopside' } });
}

test('a release build without an https server address stops, and names the setting', () => {
  for (const address of ['', 'http://example.test', 'example.test', 'https://']) {
    assert.throws(() => buildWith(address), /Set EXPO_PUBLIC_SERVER_URL/);
  }
  assert.equal(buildWith('https://example.test').name, 'Stopside');
});
