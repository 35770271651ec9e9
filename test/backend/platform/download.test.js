import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { listen } from '../../../dev/feedServer/listen.js';
import { parseKeys } from '../../../functions/src/config/keys.js';
import { download } from '../../../functions/src/feeds/download.js';

async function feedFrom(t, handler) {
  const server = await listen(handler);
  t.after(server.close);
  return {
    name: 'sample',
    url: server.origin,
    headers: { 'x-apikey': 'SECRET' },
    params: { api_key: 'SECRET' },
  };
}

test('a redirect is followed, and the key does not go to the other host', async (t) => {
  const archive = await feedFrom(t, (request, response) =>
    response.end(request.headers['x-apikey'] ?? 'no key'),
  );
  const feed = await feedFrom(t, (_request, response) =>
    response.writeHead(302, { Location: archive.url }).end(),
  );
  assert.equal(String(await download(feed)), 'no key');
});

test('a refusal carries its status and wait, and never the key', async (t) => {
  const feed = await feedFrom(t, (_request, response) =>
    response.writeHead(429, { 'Retry-After': '30' }).end(),
  );
  const error = await download(feed).catch((refusal) => refusal);
  assert.deepEqual([error.status, error.retryAfter], [429, 30]);
  assert.doesNotMatch(inspect(error, { depth: 9 }), /SECRET/);
});

test('a feed that hangs, before or during its body, is cut off', async (t) => {
  for (const handler of [() => {}, (_request, response) => response.write('half')]) {
    await assert.rejects(
      download(await feedFrom(t, handler), { timeoutSeconds: 0.2 }),
      /sample took longer than 0.2 s/,
    );
  }
});

test('a body past its limit, or cut short, is refused', async (t) => {
  const endless = await feedFrom(t, (_request, response) => response.write(Buffer.alloc(5000)));
  await assert.rejects(download(endless, { maxBytes: 1000 }), /1000 exceeded/);
  const cut = await feedFrom(t, (request, response) =>
    response.writeHead(200, { 'Content-Length': 99 }).write('half', () => request.socket.end()),
  );
  await assert.rejects(download(cut), /sample could not be read/);
});

test('a misspelt key is an error, not a feed switched off', () => {
  assert.deepEqual(parseKeys({ tfl: ' abc\n' }), { tfl: 'abc' });
  assert.throws(() => parseKeys({ railBoard: 'abc' }), /railBoard/);
});
