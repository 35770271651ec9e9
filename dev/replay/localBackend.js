import { createBackend } from '../../functions/src/createBackend.js';
import { createFeedApp } from '../feedServer/createFeedApp.js';
import { listen } from '../feedServer/listen.js';
import { localFeeds } from '../feedServer/localFeeds.js';

const FUNCTION_BY_CALL = { search: 'finder', plan: 'planner' };

/** The whole backend in this process, reading a feed source over loopback. */
export async function startLocalBackend({ source, clock, ...parts }) {
  const feedServer = await listen(createFeedApp({ source, clock }));
  const feeds = localFeeds(feedServer.origin, Object.keys(source));
  const backend = createBackend({ ...parts, clock, feeds });
  const server = await listen((request, response) =>
    backend[FUNCTION_BY_CALL[request.url.split(/[/?]/)[1]] ?? 'api'](request, response),
  );

  return {
    ...backend,
    feeds,
    origin: server.origin,

    async ask({ method = 'GET', path, body }) {
      const response = await fetch(server.origin + path, {
        method,
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      });
      const text = await response.text();
      return { status: response.status, body: text ? JSON.parse(text) : null };
    },

    close() {
      server.close();
      feedServer.close();
    },
  };
}
