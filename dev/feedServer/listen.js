import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves an Express app on loopback, on a free port unless one is given. */
export async function listen(app, port = 0) {
  // A long import may block this process, and an idle socket that lapsed meanwhile would reset.
  const server = createServer({ keepAliveTimeout: 0 }, app).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
