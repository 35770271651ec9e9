// What a stop's code says of it. National codes (stations, piers) begin with 9.

// Battersea Power Station's and Nine Elms's codes follow no pattern.
const TUBE_STATION = /^940GZZ(LU|BPSUST|NEUGST)/;

/** By TfL's name for the mode: how the codes begin on each network that it counts as one line. */
export const ONE_LINE_NETWORKS = { dlr: '940GZZDL', tram: '940GZZCR', 'cable-car': '940GZZAL' };

export const isRailStation = (stopId) => stopId.startsWith('910G');
export const isTubeStation = (stopId) => TUBE_STATION.test(stopId);
export const isLondonBusStop = (stopId) => stopId.startsWith('490');
export const isOnNetwork = (stopId, modeName) => stopId.startsWith(ONE_LINE_NETWORKS[modeName]);

export const isTflStation = (stopId) =>
  isTubeStation(stopId) || isOnNetwork(stopId, 'dlr') || isOnNetwork(stopId, 'tram');

const isThamesPier = ({ id, lat, lon }) =>
  id.startsWith('930') && lat > 51.38 && lat < 51.55 && lon > -0.35 && lon < 0.15;

/** Whether TfL publishes alerts for a stop, railway stations aside. */
export const isTflStop = (stop) =>
  isLondonBusStop(stop.id) ||
  isTflStation(stop.id) ||
  isOnNetwork(stop.id, 'cable-car') ||
  isThamesPier(stop);

/** A bus stop's ATCO area, such as 450 for West Yorkshire. Stations have none. */
export const localAreaOf = (stopId) => (/^[0-8]\d\d/.test(stopId) ? stopId.slice(0, 3) : undefined);
