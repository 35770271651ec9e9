import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import pLimit from 'p-limit';
import { answerErrors, notFound, parseInput } from '../../functions/src/middleware/refusals.js';
import { britain } from '../baseMap/britain.js';
import { applyServerFault } from './createFaults.js';
import { generalControls } from './generalControls.js';
import { townControls } from './townControls.js';

/** One address for the app, the functions (under /server) and the dev controls (under /dev). */
export function createDevServer({ scene, serveApp, functionsUrl, ...parts }) {
  const { clock, faults, log, mapFeatures, pushInbox, riderPlaces } = parts;
  const controls = new Map(
    Object.entries({
      ...generalControls({ ...parts, town: scene.town }),
      ...(scene.town && townControls({ ...parts, town: scene.town })),
    }),
  );
  const inTurn = pLimit(1);
  const app = express();

  app.get('/dev/scene', (_request, response) =>
    response.json({
      label: scene.label,
      now: clock.now(),
      riderPlaces,
      controls: [...controls.keys()],
      feeds: Object.keys(faults.source),
      stoppedFeeds: [...faults.stoppedFeeds],
      server: faults.server,
    }),
  );

  app.get('/dev/map.geojson', (_request, response) =>
    response.json({ type: 'FeatureCollection', features: [britain, ...mapFeatures] }),
  );

  app.post('/dev/pushes/:token', (request, response) =>
    response.json(pushInbox.collect(request.params.token)),
  );

  app.post('/dev/controls/:name', express.json(), async (request, response) => {
    const control = controls.get(request.params.name);
    if (!control) throw notFound('control');
    const input = parseInput(control.input, request.body);
    await inTurn(async () => {
      const before = clock.now();
      const result = await control.run(input);
      response.json({ result, secondsPassed: clock.now() - before });
    });
  });

  app.use(
    '/server',
    // A call waits for any control, or the functions would cache a half-staged moment.
    (_request, _response, next) => inTurn(next),
    applyServerFault(faults),
    createProxyMiddleware({ target: functionsUrl, xfwd: true }),
  );

  if (serveApp) app.use(serveApp);
  return app.use(answerErrors(log));
}
