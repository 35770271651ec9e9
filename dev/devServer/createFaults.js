export const SERVER_STATES = ['working', 'failing', 'hanging', 'unreachable'];

/** Feeds that stand in for one another, and so must stop together for a rider to notice. */
export const FEED_GROUPS = {
  buses: ['busRealtime', 'busSiri'],
  trains: ['railBoards', 'railServices'],
  metro: ['tflArrivals'],
  alerts: ['busDisruptions', 'railIncidents', 'tflStatus', 'tflStopDisruptions'],
  cancellations: ['busCancellations'],
};

/** What has been broken on purpose. `source` is the feed source with its stopped feeds failing. */
export function createFaults(feedSource = {}) {
  const stoppedFeeds = new Set();
  const stoppable = ([name, serve]) => [
    name,
    (call) => (stoppedFeeds.has(name) ? 503 : serve(call)),
  ];
  return {
    stoppedFeeds,
    server: 'working',
    source: Object.fromEntries(Object.entries(feedSource).map(stoppable)),
  };
}

/** Middleware in front of the functions. A hanging server never answers. */
export const applyServerFault = (faults) => (request, response, next) => {
  if (faults.server === 'working') next();
  if (faults.server === 'failing') response.sendStatus(500);
  if (faults.server === 'unreachable') request.socket.destroy();
};
