// The public form of each record. Naming every field keeps internal ones from leaking.
import { toIso } from '../time/london.js';

const iso = (instant) => (instant ? toIso(instant) : undefined);

const departureAnswer = (row) => ({
  tripId: row.tripId,
  timetabledTripId: row.timetabledTripId,
  stopId: row.stopId,
  seq: row.seq,
  routeId: row.routeId,
  routeShortName: row.routeShortName,
  mode: row.mode,
  colour: row.colour,
  operatorName: row.operatorName,
  headsign: row.headsign,
  platform: row.platform,
  platformChanged: row.platformChanged,
  direction: row.direction,
  scheduledTime: iso(row.scheduledTime),
  expectedTime: iso(row.expectedTime),
  isRealtime: row.isRealtime,
  liveUntil: iso(row.liveUntil),
  status: row.status,
  keepUntil: iso(row.keepUntil),
  stopsAway: row.stopsAway,
  note: row.note,
  remark: row.remark,
  nextOfLine: iso(row.nextOfLine),
  alertSeverity: row.alertSeverity,
  mayNotStop: row.mayNotStop,
});

export const boardAnswer = (board) => ({
  ...board,
  departures: board.departures.map(departureAnswer),
  next: board.next && departureAnswer(board.next),
});

const stopTimeAnswer = (call) => ({
  stopId: call.stopId,
  seq: call.seq,
  name: call.name,
  indicator: call.indicator,
  lat: call.lat,
  lon: call.lon,
  along: call.along,
  schedArr: iso(call.schedArr),
  schedDep: iso(call.schedDep),
  expectedTime: iso(call.expectedTime),
  actualTime: iso(call.actualTime),
  passed: call.passed,
  cancelled: call.cancelled,
  platform: call.platform,
  note: call.note,
});

export const tripAnswer = (trip) => ({
  id: trip.id,
  routeId: trip.routeId,
  routeShortName: trip.routeShortName,
  mode: trip.mode,
  colour: trip.colour,
  operatorName: trip.operatorName,
  headsign: trip.headsign,
  directionId: trip.directionId,
  serviceDate: trip.serviceDate,
  polyline: trip.polyline,
  state: trip.state,
  liveUntil: iso(trip.liveUntil),
  remark: trip.remark,
  stopTimes: trip.stopTimes.map(stopTimeAnswer),
});

export const vehicleAnswer = (vehicle) => ({
  vehicleId: vehicle.vehicleId,
  tripId: vehicle.tripId,
  lat: vehicle.lat,
  lon: vehicle.lon,
  bearing: vehicle.bearing,
  timestamp: iso(vehicle.timestamp),
  currentStopSeq: vehicle.currentStopSeq,
  along: vehicle.along,
  previous: vehicle.previous && {
    along: vehicle.previous.along,
    timestamp: iso(vehicle.previous.timestamp),
  },
  estimated: vehicle.estimated,
});
