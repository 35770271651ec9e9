import polyline from '@mapbox/polyline';

// A Wednesday in summer time: 09:00 in London.
export const NOW = Date.parse('2027-06-09T08:00:00Z');

export const at = (secondsFromStart) => new Date(NOW + secondsFromStart * 1000).toISOString();

export const RIDER = { lat: 53.79712, lon: -1.54381, accuracy: 5 };

export function aStop(overrides) {
  return {
    id: '450010001',
    name: 'Corn Exchange',
    indicator: 'Stop K',
    mode: 'bus',
    lat: 53.7962,
    lon: -1.5408,
    locality: 'Leeds',
    routeIds: ['route-12'],
    ...overrides,
  };
}

export function aRoute(overrides) {
  return {
    id: 'route-12',
    shortName: '12',
    longName: 'Middleton – Roundhay Park',
    mode: 'bus',
    operatorName: 'First Leeds',
    operatorCode: 'FLDS',
    directions: [
      { id: 0, headsign: 'Roundhay Park' },
      { id: 1, headsign: 'Middleton' },
    ],
    ...overrides,
  };
}

const RUN = {
  routeId: 'route-12',
  routeShortName: '12',
  mode: 'bus',
  operatorName: 'First Leeds',
  headsign: 'Roundhay Park',
};

// `due` is its timetabled time, in seconds from NOW.
export function aDeparture({ due = 600, ...overrides } = {}) {
  return {
    ...RUN,
    tripId: `trip-${due}`,
    stopId: aStop().id,
    seq: 1,
    scheduledTime: at(due),
    isRealtime: false,
    status: 'on_time',
    keepUntil: at(due),
    ...overrides,
  };
}

// `late` is in seconds. Its data is new at NOW.
export function aLiveDeparture({ due = 600, late = 0, ...overrides } = {}) {
  return aDeparture({
    due,
    isRealtime: true,
    expectedTime: at(due + late),
    liveUntil: at(120),
    status: late >= 120 ? 'delayed' : 'on_time',
    keepUntil: at(due + late + 300),
    ...overrides,
  });
}

export function aBoard({ departures = [aDeparture()], ...overrides } = {}) {
  const lines = new Map(departures.map(({ routeShortName: name, mode }) => [name, { name, mode }]));
  return {
    stop: aStop(),
    departures,
    feed: 'ok',
    alerts: [],
    alertFeed: 'ok',
    lines: [...lines.values()],
    ...overrides,
  };
}

export function aTrip(overrides) {
  const calls = [
    { stopId: '450010000', name: 'Bridge End', lat: 53.7912, along: 0 },
    { stopId: '450010001', name: 'Corn Exchange', lat: 53.7962, along: 556 },
    { stopId: '450010002', name: 'Roundhay Park', lat: 53.8012, along: 1113 },
  ];
  return {
    ...RUN,
    id: 'trip-600',
    directionId: 0,
    serviceDate: '2027-06-09',
    polyline: polyline.encode(calls.map(({ lat }) => [lat, -1.5408])),
    state: 'scheduled',
    stopTimes: calls.map((call, seq) => ({
      ...call,
      seq,
      lon: -1.5408,
      schedArr: at(300 * (seq + 1)),
      schedDep: at(300 * (seq + 1)),
    })),
    ...overrides,
  };
}

export function anAlert(overrides) {
  return {
    id: 'alert-1',
    severity: 'warning',
    title: 'Vicar Lane closed',
    description: 'Buses are diverted along Eastgate.',
    links: [],
    routeIds: ['route-12'],
    stopIds: [aStop().id],
    lines: [{ name: '12', mode: 'bus' }],
    activeFrom: at(-3600),
    activeTo: at(9 * 3600),
    periods: [{ from: at(-3600), to: at(9 * 3600) }],
    source: 'West Yorkshire',
    updatedAt: at(-3600),
    ...overrides,
  };
}

export function aFavourite(overrides) {
  const { id: stopId, name: stopName } = aStop();
  return {
    id: `favourite-${overrides?.stopId ?? stopId}`,
    stopId,
    stopName,
    position: 0,
    createdAt: at(-86_400),
    ...overrides,
  };
}
