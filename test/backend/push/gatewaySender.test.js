import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import express from 'express';
import { listen } from '../../../dev/feedServer/listen.js';
import { createGatewaySender } from '../../../functions/src/push/gatewaySender.js';
import { situation, startAlertWorld } from '../alerts/support.js';

async function senderTo(t, answer, options) {
  const gateway = await listen(express().post('/push', express.json(), answer));
  t.after(gateway.close);
  return createGatewaySender({ url: `${gateway.origin}/push`, key: 'secret-key', ...options });
}

test('an alert travels from the feed to the gateway, whose verdicts are acted on', async (t) => {
  const requests = [];
  const pushSender = await senderTo(t, (request, response) => {
    requests.push(request);
    response.json({ results: request.body.messages.map(({ token }) => token) });
  });
  const world = await startAlertWorld(t, [], { pushSender });
  await world.subscribe('sent', 'B');
  await world.subscribe('dead', 'B');
  await world.publish([situation('Works', { stops: 'B' })]);
  await world.poll();

  assert.deepEqual(
    requests.map((request) => request.get('Authorization')),
    ['Bearer secret-key'],
  );
  assert.deepEqual(Object.keys(requests[0].body.messages[0]), [
    'id',
    'token',
    'title',
    'body',
    'data',
  ]);
  assert.deepEqual(
    (await world.store.query('subscriptions')).map(({ data }) => data.token),
    ['sent'],
  );
});

test('a gateway that does not answer for each message is an error that holds no secret', async (t) => {
  const faults = [
    [(response) => response.sendStatus(410), /HTTP 410/],
    [(response) => response.redirect(307, '/elsewhere'), /HTTP 307/],
    [(response) => response.send('<html>OK</html>'), /no result for each/],
    [(response) => response.json({ results: [] }), /no result for each/],
    [(response) => response.json({ results: ['gone'] }), /no result for each/],
    [(response) => response.destroy(), /ECONNRESET/],
    [() => {}, /no answer in time/, { timeoutSeconds: 0.2 }],
  ];
  for (const [fault, cause, options] of faults) {
    const sender = await senderTo(t, (_request, response) => void fault(response), options);
    await assert.rejects(sender.send([{ token: 'secret-token' }]), (error) => {
      assert.match(error.message, cause);
      return !inspect(error, { depth: 10 }).includes('secret-');
    });
  }
});
