import KDBush from 'kdbush';
import { metresBetween, rulerAt } from '../geo/distance.js';
import { MINUTE } from '../time/london.js';
import { walkSeconds } from './walking.js';

const CHANGE_METRES = 400;
// Far enough to join Euston to King's Cross, or Glasgow Central to Queen Street.
const STATION_CHANGE_METRES = 800;
const FURTHEST_STOP_METRES = 5000;
const NEARBY_METRES = 400;

// The time to change where the timetable gives none.
const CHANGE_SECONDS = {
  rail: 5 * MINUTE,
  ferry: 10 * MINUTE,
  metro: 4 * MINUTE,
  subway: 4 * MINUTE,
  coach: 5 * MINUTE,
};
const STREET_CHANGE_SECONDS = 2 * MINUTE;
const DOOR_TO_PLATFORM_SECONDS = 2 * MINUTE;
const STATION_MODES = new Set(['rail', 'metro', 'subway', 'ferry']);

/** The walks between stops, and between a place and the stops around it. */
export function createFootpaths(stops) {
  const index = new KDBush(stops.count, 16);
  for (let stop = 0; stop < stops.count; stop++) index.add(stops.lon[stop], stops.lat[stop]);
  index.finish();

  const isStation = Uint8Array.from(stops.mode, (mode) => STATION_MODES.has(mode));
  const changeSeconds = stops.changeSeconds.map(
    (given, stop) => given || (CHANGE_SECONDS[stops.mode[stop]] ?? STREET_CHANGE_SECONDS),
  );
  const placeOf = (stop) => ({ lat: stops.lat[stop], lon: stops.lon[stop] });

  function within(place, radius) {
    // A little wider, since the box is measured at the place's latitude and a distance midway.
    const box = rulerAt(place.lat).bufferPoint([place.lon, place.lat], radius * 1.01);
    const found = [];
    for (const stop of index.range(...box)) {
      const metres = metresBetween(place, placeOf(stop));
      if (metres <= radius) found.push({ stop, metres });
    }
    return found;
  }

  /** Each stop's changes, itself included. A change takes the same time both ways. */
  function listChanges() {
    const farStations = new Map();
    const around = (stop) =>
      within(placeOf(stop), isStation[stop] ? STATION_CHANGE_METRES : CHANGE_METRES);
    for (let station = 0; station < stops.count; station++) {
      if (!isStation[station]) continue;
      for (const { stop, metres } of around(station)) {
        if (isStation[stop] || metres <= CHANGE_METRES) continue;
        farStations.set(stop, [...(farStations.get(stop) ?? []), { stop: station, metres }]);
      }
    }

    const first = new Int32Array(stops.count + 1);
    const to = [];
    const seconds = [];
    for (let from = 0; from < stops.count; from++) {
      for (const { stop, metres } of around(from).concat(farStations.get(from) ?? [])) {
        to.push(stop);
        seconds.push(walkSeconds(metres) + ((changeSeconds[from] + changeSeconds[stop]) >> 1));
      }
      first[from + 1] = to.length;
    }
    return { first, to: new Int32Array(to), seconds: new Int32Array(seconds) };
  }

  return {
    placeOf,
    changes: listChanges(),

    /** The stops up to `reach` metres further from a place than its nearest, nearest first. */
    walksFrom(place, reach) {
      const byDistance = (radius) => within(place, radius).sort((a, b) => a.metres - b.metres);
      let walks = byDistance(reach + NEARBY_METRES);
      if (!(walks[0]?.metres <= NEARBY_METRES)) walks = byDistance(FURTHEST_STOP_METRES);
      return walks
        .filter(({ metres }) => metres <= walks[0].metres + reach)
        .map(({ stop, metres }) => {
          const outside = walkSeconds(metres);
          const inside = outside > 0 && isStation[stop] ? DOOR_TO_PLATFORM_SECONDS : 0;
          return { stop, metres, seconds: outside + inside };
        });
    },
  };
}
