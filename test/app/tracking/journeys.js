import polyline from '@mapbox/polyline';
import { rulerAt, toPlace } from '../../../src/components/map/geometry';
import { at, aTrip, NOW } from '../support';

const NAMES = ['Middleton', 'Hunslet', 'Bridge End', 'Corn Exchange', 'Roundhay Park'];
const STOP_GAP_METRES = 500;

export const MY_SEQ = 3;
export const placeAlong = (metres) => toPlace(rulerAt(53.79).offset([-1.54, 53.78], 0, metres));
export const secondsPassed = () => Math.floor((Date.now() - NOW) / 1000);

// A bus going north, `along` metres from its first stop when it was last `seen`. It is timetabled
// to reach the rider's stop 4½ minutes after NOW, and is `late` by so many seconds.
export function aJourney({
  along = 100,
  seen = secondsPassed(),
  late = 0,
  trip,
  myCall,
  vehicle,
  ...answer
} = {}) {
  const stopTimes = NAMES.map((name, seq) => {
    const due = 90 * seq;
    const metres = STOP_GAP_METRES * seq;
    return {
      stopId: `stop-${seq}`,
      seq,
      name,
      ...placeAlong(metres),
      along: metres,
      schedDep: at(due),
      ...(metres < along
        ? { passed: true, actualTime: at(due + late) }
        : { expectedTime: at(due + late) }),
      ...(seq === MY_SEQ && myCall),
    };
  });
  return {
    trip: aTrip({
      id: 'trip-1',
      state: 'live',
      liveUntil: at(seen + 120),
      polyline: polyline.encode(stopTimes.map(({ lat, lon }) => [lat, lon])),
      stopTimes,
      ...trip,
    }),
    vehicle:
      vehicle === null
        ? undefined
        : {
            vehicleId: '3301',
            tripId: 'trip-1',
            ...placeAlong(along),
            along,
            timestamp: at(seen),
            ...vehicle,
          },
    feed: 'ok',
    alerts: [],
    ...answer,
  };
}
