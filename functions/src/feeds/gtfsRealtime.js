import { PbfReader } from 'pbf';
import { FeedError } from './download.js';

// Field numbers are those of gtfs-realtime.proto. Fields that are not read are skipped.

function readTrip(field, report, pbf) {
  if (field === 1) report.feedTripId = pbf.readString() || undefined;
  else if (field === 2) report.startTime = pbf.readString();
  else if (field === 3) report.startDate = pbf.readString();
  else if (field === 5) report.feedRouteId = pbf.readString() || undefined;
}

function readPosition(field, report, pbf) {
  if (field === 1) report.lat = pbf.readFloat();
  else if (field === 2) report.lon = pbf.readFloat();
  else if (field === 3) report.bearing = pbf.readFloat();
}

function readVehicle(field, report, pbf) {
  if (field === 1) report.vehicle = pbf.readString() || undefined;
}

function readReport(field, report, pbf) {
  if (field === 1) readNested(pbf, readTrip, report);
  else if (field === 2) readNested(pbf, readPosition, report);
  else if (field === 5) report.at = pbf.readVarint();
  else if (field === 8) readNested(pbf, readVehicle, report);
}

function readEntity(field, reports, pbf) {
  if (field === 4) reports.push(toReport(readNested(pbf, readReport, {})));
}

function readHeader(field, message, pbf) {
  if (field === 1) message.version = pbf.readString();
  else if (field === 3) message.producedAt = pbf.readVarint() || undefined;
}

function readFeed(field, message, pbf) {
  if (field === 1) readNested(pbf, readHeader, message);
  else if (field === 2) readNested(pbf, readEntity, message.reports);
}

// The reader takes the end of the bytes for the end of a message, which would hide a cut file.
function readUpTo(end, pbf, readField, result) {
  pbf.readFields(readField, result, end);
  if (pbf.pos !== end) throw new Error('it is cut short or damaged');
  return result;
}

const readNested = (pbf, readField, result) =>
  readUpTo(pbf.readVarint() + pbf.pos, pbf, readField, result);

/** Against the standard, the national feed gives a journey's start in UTC, by its calendar date. */
function startOf({ startDate = '', startTime = '' }) {
  const date = `${startDate.slice(0, 4)}-${startDate.slice(4, 6)}-${startDate.slice(6)}`;
  return Date.parse(`${date}T${startTime.padStart(8, '0')}Z`) / 1000 || undefined;
}

const toReport = (fields) => ({
  vehicle: fields.vehicle,
  at: fields.at,
  lat: fields.lat,
  lon: fields.lon,
  // The feed always sends a bearing, so 0 may mean that none is known.
  bearing: fields.bearing > 0 ? fields.bearing % 360 : undefined,
  originTime: startOf(fields),
  feedTripId: fields.feedTripId,
  feedRouteId: fields.feedRouteId,
});

/** The vehicle positions of a GTFS-RT message, as `{ producedAt, reports }`. */
export function parseGtfsRealtime(bytes) {
  try {
    const message = readUpTo(bytes.length, new PbfReader(bytes), readFeed, { reports: [] });
    if (!message.version) throw new Error('it has no header');
    return { producedAt: message.producedAt, reports: message.reports };
  } catch (error) {
    throw new FeedError(`Not a GTFS-RT message: ${error.message}`);
  }
}
