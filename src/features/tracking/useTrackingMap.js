import { useMemo } from 'react';
import { lineColours, lineOf } from '../../format/lineColours';
import { MODES } from '../../format/modes';
import { sentence } from '../../format/words';
import { callsAhead } from '../trips/tripProgress';

const STOPS_IN_VIEW_AHEAD = 2;

// The vehicle, the rider's stop and the way between them; failing that, whichever of them is known.
function placesToShow({ trip, call, report }) {
  const ahead = callsAhead(trip);
  const toMyStop = ahead.slice(0, ahead.indexOf(call) + 1);
  if (report)
    return [report, ...(toMyStop.length > 0 ? toMyStop : ahead.slice(0, STOPS_IN_VIEW_AHEAD))];
  return toMyStop.length > 0 ? toMyStop : trip.stopTimes;
}

// The props that draw a tracked trip on the map.
export function useTrackingMap({ trip, call, sighting, isOver }) {
  const line = lineOf(trip);
  const colour = lineColours(line).fill;
  const report = sighting?.report;
  // The vehicle draws the line ahead of it in full colour, over this.
  const kind = report || isOver ? 'faded' : 'solid';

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
    fit: useMemo(() => placesToShow({ trip, call, report }), [trip, call, report]),
    vehicle: sighting && {
      ...sighting,
      line,
      polyline: trip.polyline,
      travelled: trip.stopTimes.findLast((stop) => stop.passed)?.along,
      label: sentence(`${MODES[trip.mode].name} ${trip.routeShortName} on the map`, sighting.tag),
    },
  };
}
