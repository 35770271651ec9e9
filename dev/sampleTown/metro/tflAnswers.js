import {
  DAY,
  HOUR,
  londonDay,
  MINUTE,
  serviceDayStart,
  toIso,
} from '../../../functions/src/time/london.js';
import { runsBetween } from '../railway/trackRuns.js';
import { metroLines } from './lines.js';

const LOOKS_AHEAD = 30 * MINUTE;
const DWELL_SECONDS = 20;
const PLATFORMS = ['Southbound - Platform 1', 'Northbound - Platform 2'];

const fullName = ({ name }) => `${name} Underground Station`;

function whereIs(calls, now) {
  const next = calls.findIndex(({ arrival }) => now < arrival + DWELL_SECONDS);
  const { station, arrival } = calls.at(next);
  if (next <= 0 || now >= arrival) return `At ${station.name}`;
  return `Between ${calls[next - 1].station.name} and ${station.name}`;
}

function predictionsOf(line, { startsAt, direction, number, ...run }, now) {
  const late = (number % 4) * 15;
  const calls = run.calls.map((call) => ({ ...call, arrival: startsAt + call.offset + late }));
  const destination = calls.at(-1).station;
  return calls
    .filter(({ arrival }) => now < arrival + DWELL_SECONDS && arrival < now + LOOKS_AHEAD)
    .map(({ station, arrival }) => ({
      vehicleId: String(200 + direction * 50 + (number % 20)),
      naptanId: station.id,
      stationName: fullName(station),
      lineId: line.id,
      lineName: line.name,
      platformName: PLATFORMS[direction],
      direction: direction === 0 ? 'outbound' : 'inbound',
      destinationNaptanId: destination.id,
      destinationName: fullName(destination),
      timestamp: toIso(now),
      timeToStation: Math.max(0, arrival - now),
      currentLocation: whereIs(calls, now),
      towards: destination.name,
      expectedArrival: toIso(arrival),
      modeName: 'tube',
    }));
}

export const tflArrivals = ({ now }) =>
  metroLines
    .filter((line) => !line.suspension)
    .flatMap((line) =>
      runsBetween(line.runs, now - HOUR, now + LOOKS_AHEAD / 2).flatMap((run) =>
        predictionsOf(line, run, now),
      ),
    );

function statusOf({ name, suspension }, now) {
  if (!suspension) {
    return {
      id: 0,
      statusSeverity: 10,
      statusSeverityDescription: 'Good Service',
      validityPeriods: [],
    };
  }
  const reason = `${name} Line: ${suspension}`;
  const since = serviceDayStart(londonDay(now)) - HOUR;
  return {
    id: 0,
    statusSeverity: 2,
    statusSeverityDescription: 'Suspended',
    reason,
    validityPeriods: [
      { fromDate: toIso(since), toDate: toIso(since + DAY + 4 * HOUR), isNow: true },
    ],
    disruption: { category: 'RealTime', description: reason, affectedStops: [] },
  };
}

export const tflStatus = ({ now }) =>
  metroLines.map((line) => ({
    id: line.id,
    name: line.name,
    modeName: 'tube',
    lineStatuses: [statusOf(line, now)],
  }));
