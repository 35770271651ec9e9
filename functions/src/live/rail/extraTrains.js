// Trains and buses that Darwin lists and the timetable lacks.
import { railBrand } from '../../timetable/railLines.js';

// The id names a board that lists the train, so that it opens without the service details feed.
const TRIP_ID = /^nr~([A-Za-z0-9]{1,20})~(rail|bus|ferry)~(910G[A-Z0-9]{1,12})~(\d{10})$/;

export const extraTripId = ({ rid, mode, call }, station) =>
  ['nr', rid, mode, station.id, call.booked].join('~');

export function parseExtraTripId(tripId) {
  const [, rid, mode, stopId, booked] = TRIP_ID.exec(tripId) ?? [];
  return rid && { rid, mode, stopId, booked: Number(booked) };
}

export const headsignOf = (places) => places.map(({ name }) => name).join(' & ');

export const extraRoute = ({ mode, operatorCode, operatorName }, ends) => ({
  routeId: ['nr', operatorCode, ends[0]?.crs, mode].join('-'),
  routeShortName: railBrand(operatorCode, operatorName),
  mode,
  operatorCode,
  operatorName,
  headsign: headsignOf(ends) || 'Destination unknown',
  directionId: 0,
});
