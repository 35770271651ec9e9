import { useMemo, useState } from 'react';
import { decodePath } from '../../components/map/routePath';
import { runUpOf } from '../../components/map/vehicleMotion';
import { lineColours, lineOf } from '../../format/lineColours';
import { MODES } from '../../format/modes';
import { sentence } from '../../format/words';
import { callsAhead } from '../trips/tripProgress';
import { isAt } from './approach';

const STOPS_IN_VIEW_AHEAD = 2;

// The vehicle, the rider's stop and the way between them; failing that, whichever of them is known.
function placesToShow({ trip, call, reports }) {
  const ahead = callsAhead(trip);
  const toMyStop = ahead.slice(0, ahead.indexOf(call) + 1);
  if (toMyStop.length > 0) return [...reports, ...toMyStop];
  return reports.length > 0 ? [...reports, ...ahead.slice(0, STOPS_IN_VIEW_AHEAD)] : trip.stopTimes;
}

// The marker glides from one report to the next, so the camera must hold both.
function useLastTwo(report, runUp) {
  const [reports, setReports] = useState([]);
  if (reports[0] !== report) setReports(report ? [report, reports[0] ?? runUp ?? report] : []);
  return reports;
}

// The props that draw a tracked trip on the map.
export function useTrackingMap({ trip, call, sighting, isOver }) {
  const line = lineOf(trip);
  const colour = lineColours(line).fill;
  const path = useMemo(() => decodePath(trip.polyline), [trip.polyline]);
  // A vehicle that has gone quiet must not be seen to move.
  const runUp = sighting && !sighting.isStale ? runUpOf(path, sighting.report) : undefined;
  const reports = useLastTwo(sighting?.report, runUp);
  // The vehicle draws the line ahead of it in full colour, over this.
  const kind = sighting || isOver ? 'faded' : 'solid';

  const pins = useMemo(
    () =>
      trip.stopTimes.map((stop) => ({
        id: stop.stopId,
        lat: stop.lat,
        lon: stop.lon,
        ...(stop === call
          ? { selected: true, label: 'Your stop' }
          : { small: true, colour, passed: stop.passed || stop.cancelled }),
      })),
    [trip, call, colour],
  );

  return {
    label: `Map of the route to ${trip.headsign}`,
    pins,
    lines: useMemo(
      () => [{ polyline: trip.polyline, colour, kind }],
      [trip.polyline, colour, kind],
    ),
    fit: useMemo(() => placesToShow({ trip, call, reports }), [trip, call, reports]),
    vehicle: sighting && {
      ...sighting,
      line,
      path,
      runUp,
      // The marker must not lag behind "At your stop".
      hurry: Boolean(call) && isAt(call, sighting.report),
      travelled: trip.stopTimes.findLast((stop) => stop.passed)?.along,
      label: sentence(`${MODES[trip.mode].name} ${trip.routeShortName} on the map`, sighting.tag),
    },
  };
}
