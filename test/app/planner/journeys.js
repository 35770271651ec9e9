// A bus line running north with a stop every 500 m and 2 minutes, 300 m east of the rider.
import polyline from '@mapbox/polyline';
import { aTrip, at, RIDER } from '../support/fixtures';

const NAMES = [
  'Bridge End',
  'Corn Exchange',
  'Vicar Lane',
  'Sheepscar',
  'Harehills',
  'Oakwood',
  'Park Gates',
  'Market St',
];

export const offset = (east, north) => ({
  lat: RIDER.lat + north / 111_300,
  lon: RIDER.lon + east / 65_900,
});
export const stopAt = (seq) => offset(300, (seq - 1) * 500);
export const dueAt = (seq) => 480 + seq * 120;
export const MUSEUM = { name: 'Museum', ...offset(300, 3200) };

export const lineThrough = (...places) => polyline.encode(places.map(({ lat, lon }) => [lat, lon]));

export function aRide({ on = 1, off = 7, later = 0, ...overrides } = {}) {
  return {
    mode: 'bus',
    tripId: 'trip-12',
    routeShortName: '12',
    operatorName: 'First Leeds',
    headsign: 'Roundhay',
    fromName: NAMES[on],
    fromIndicator: 'Stop B',
    fromStopId: `stop-${on}`,
    fromSeq: on,
    from: stopAt(on),
    toName: NAMES[off],
    toStopId: `stop-${off}`,
    toSeq: off,
    to: stopAt(off),
    stopCount: off - on,
    startTime: at(dueAt(on) + later),
    scheduledStartTime: at(dueAt(on) + later),
    endTime: at(dueAt(off) + later),
    scheduledEndTime: at(dueAt(off) + later),
    isRealtime: false,
    polyline: lineThrough(stopAt(on), stopAt(off)),
    stopBefore: {
      ...stopAt(off - 1),
      along: (off - 1 - on) * 500,
      scheduledTime: at(dueAt(off - 1) + later),
    },
    ...overrides,
  };
}

function aWalk({ name: fromName, ...from }, { name: toName, ...to }, { start, minutes, distance }) {
  const times = { startTime: at(start), endTime: at(start + minutes * 60) };
  return {
    mode: 'walk',
    fromName,
    toName,
    from,
    to,
    ...times,
    distance,
    polyline: lineThrough(from, to),
  };
}

// 09:05 to 09:26: a walk, the 09:10 bus for six stops, and a walk.
export function anItinerary({ later = 0, rides = [aRide({ later })], ...overrides } = {}) {
  const legs = [
    aWalk(
      { name: 'Current location', ...offset(0, 0) },
      { name: NAMES[1], ...stopAt(1) },
      { start: 300 + later, minutes: 5, distance: 390 },
    ),
    ...rides,
    aWalk({ name: NAMES[7], ...stopAt(7) }, MUSEUM, {
      start: dueAt(7) + later,
      minutes: 4,
      distance: 260,
    }),
  ];
  return {
    id: `itinerary-${later}`,
    departAt: legs[0].startTime,
    arriveAt: legs.at(-1).endTime,
    durationMin: 21,
    walkMin: 9,
    legs,
    ...overrides,
  };
}

// The line's Trip. With `nextSeq`, the first stop not yet left, it is live and `late` by some seconds.
export function theTrip({ nextSeq, late = 0, ...overrides } = {}) {
  const isLive = nextSeq !== undefined;
  return aTrip({
    id: 'trip-12',
    ...(isLive && { state: 'live', liveUntil: at(86_400) }),
    stopTimes: NAMES.map((name, seq) => ({
      stopId: `stop-${seq}`,
      seq,
      name,
      ...stopAt(seq),
      along: seq * 500,
      schedDep: at(dueAt(seq)),
      ...(isLive && (seq < nextSeq ? { passed: true } : { expectedTime: at(dueAt(seq) + late) })),
    })),
    ...overrides,
  });
}
