import { Platform } from 'react-native';
import { aBoard, aDeparture, aRoute, aStop, aTrip, anAlert, at } from './fixtures';

const LATENCY_MS = 20;

class Reply {
  constructor(status, body) {
    Object.assign(this, { status, body });
  }
}

export const reply = (status, body) => new Reply(status, body);
export const refusal = (status, code, message = code) =>
  reply(status, { error: { code, message } });
export const SERVER_ERROR = refusal(500, 'internal');
export const NEVER = reply();

const standardAnswers = () => ({
  '/health': {},
  '/stops': { stops: [aStop({ distance: 220, departures: [aDeparture()], feed: 'ok' })] },
  '/stops/:id/departures': ({ id }) => aBoard({ stop: aStop({ id }) }),
  '/departures': ({ params }) => ({
    boards: params.stopIds
      .split(',')
      .map((id) => ({ stop: aStop({ id }), departures: [aDeparture()], feed: 'ok' })),
    missing: [],
  }),
  '/trips/:id': ({ id }) => ({ trip: aTrip({ id }), feed: 'ok', alerts: [] }),
  '/vehicles': { vehicles: [] },
  '/routes': { routes: [aRoute({ nearestStop: aStop() })] },
  '/routes/:id/schedule': ({ params }) => ({ route: aRoute(), date: params.date, directions: [] }),
  '/alerts': {
    alerts: [],
    feed: 'ok',
    checkedAt: at(0),
    coverage: [{ mode: 'bus', feed: 'ok', checkedAt: at(0) }],
  },
  '/alerts/:id': ({ id }) => ({ alert: anAlert({ id, stops: [aStop()] }) }),
  '/alert-subscriptions': reply(204),
  '/search': { results: [] },
  '/plan': { itineraries: [] },
});

// Stands in for the API behind XMLHttpRequest, so that the app's own client runs unchanged.
export function createFixtureServer(overrides) {
  const answers = { ...standardAnswers(), ...overrides };
  const calls = [];
  const server = {
    isReachable: true,
    answer: (route, answer) => (answers[route] = answer),
    callsTo: (route) => calls.filter((call) => call.route === route),
  };

  function receive(method, address, text) {
    const url = new URL(address);
    const [, functionName, collection, id, ...rest] = url.pathname.split('/');
    const call = {
      method,
      functionName,
      route: `/${[collection, id && ':id', ...rest].filter(Boolean).join('/')}`,
      id: id && decodeURIComponent(id),
      params: Object.fromEntries(url.searchParams),
      body: text ? JSON.parse(text) : undefined,
    };
    calls.push(call);
    const answer = answers[call.route] ?? refusal(404, 'not_found');
    const result = typeof answer === 'function' ? answer(call) : answer;
    return result instanceof Reply ? result : reply(200, result);
  }

  server.Request = class {
    onloadend = null;
    setRequestHeader() {}
    getAllResponseHeaders = () => `x-server-time: ${Date.now()}`;
    open = (method, address) => Object.assign(this, { method, address });
    abort = () => clearTimeout(this.timer);

    send(text) {
      const result = server.isReachable && receive(this.method, this.address, text);
      this.timer = setTimeout(
        () => this.finish(result),
        result === NEVER ? this.timeout : LATENCY_MS,
      );
    }

    finish(result) {
      if (!result) return this.onerror();
      if (result === NEVER) return Platform.OS === 'android' ? this.onerror() : this.ontimeout();
      this.status = result.status;
      this.responseText =
        typeof result.body === 'object' ? JSON.stringify(result.body) : (result.body ?? '');
      return this.onloadend();
    }
  };

  return server;
}
