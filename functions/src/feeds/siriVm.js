import { codeAt, eachSiriRecord, instantAt, lineOf } from './siri.js';
import { elementAt, textAt } from './xml.js';

// Extensions are never read: they name the driver.
function toReport(activity) {
  const journey = elementAt(activity, 'MonitoredVehicleJourney');
  const bearing = Number(textAt(journey, 'Bearing'));
  return {
    vehicle: textAt(journey, 'VehicleRef'),
    at: instantAt(activity, 'RecordedAtTime'),
    lat: Number(textAt(journey, 'VehicleLocation', 'Latitude')),
    lon: Number(textAt(journey, 'VehicleLocation', 'Longitude')),
    // Operators send 0 or -1 when they have none.
    bearing: bearing > 0 ? bearing % 360 : undefined,
    originTime: instantAt(journey, 'OriginAimedDepartureTime'),
    operator: codeAt(journey, 'OperatorRef'),
    line: lineOf(journey),
    originId: codeAt(journey, 'OriginRef'),
    destinationId: codeAt(journey, 'DestinationRef'),
  };
}

/** The vehicle positions of a SIRI-VM delivery, as `{ producedAt, reports }`. */
export async function parseSiriVm(chunks) {
  const reports = [];
  const producedAt = await eachSiriRecord(chunks, 'VehicleActivity', (activity) =>
    reports.push(toReport(activity)),
  );
  return { producedAt, reports };
}
