// What a stop's code says of where it is. National codes (stations, piers) begin with 9.
import { isLondonBusStop, isRailStation, isTflStation } from '../live/london/tflNetwork.js';

export { isRailStation };

export const CABLE_CAR = '940GZZAL';
const TUBE_STATION = /^940GZZ(LU|BP|NE)/;

/** A bus stop's ATCO area, such as 450 for West Yorkshire. Stations have none. */
export const localAreaOf = (stopId) => (/^[0-8]\d\d/.test(stopId) ? stopId.slice(0, 3) : undefined);

export const isTubeStation = (stopId) => TUBE_STATION.test(stopId);

const isThamesPier = ({ id, lat, lon }) =>
  id.startsWith('930') && lat > 51.38 && lat < 51.55 && lon > -0.35 && lon < 0.15;

export const isTflStop = (stop) =>
  isLondonBusStop(stop.id) ||
  isTflStation(stop.id) ||
  stop.id.startsWith(CABLE_CAR) ||
  isThamesPier(stop);

/**
 * The unit in which the bus feed's coverage is counted. Every tram and metro shares the area 940,
 * and news of Manchester's trams is none of Edinburgh's, so each system counts apart.
 */
export function coverageAreaOf(stopId) {
  if (isRailStation(stopId)) return undefined;
  return localAreaOf(stopId) ?? stopId.slice(0, 8);
}
