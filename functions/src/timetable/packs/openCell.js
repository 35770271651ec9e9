import { bisectLeft } from 'd3-array';
import { decodePack } from '../../store/packs.js';
import { DAY, HOUR } from '../../time/london.js';
import { calendarHas } from '../daySets.js';
import { formatTripId } from '../ids.js';
import { fromColumns, fromSteps } from './columns.js';

const byTime = (a, b) => a.scheduledTime - b.scheduledTime;

function openOnward(bytes) {
  const { id, name, firstSeq, firstCall, place, setsDown } = decodePack(bytes);
  fromSteps(place);
  return ({ cellPattern, seq }) => {
    const stops = [];
    const next = firstCall[cellPattern] + seq + 1 - firstSeq[cellPattern];
    for (let call = next; call < firstCall[cellPattern + 1]; call++) {
      if (setsDown[call]) stops.push({ id: id[place[call]], name: name[place[call]] });
    }
    return stops;
  };
}

/** Answers for the stops of one cell, each known by its place in `stops`. */
export function openCell(pack, days) {
  const { calls, firstCall, patterns, routes, labels, calendars, opposite, onward } = pack;
  const { departures, calendar, variant, uid } = pack.trips;
  const starts = fromSteps(pack.trips.start);
  const offsets = fromSteps(pack.offsets);
  const routesById = new Map(routes.map((route) => [route.id, route]));
  const routeIds = pack.stopRoutes.map((numbers) => numbers.map((number) => routes[number].id));
  const stops = fromColumns({ ...pack.stops, routeIds });
  const lastTime = calls.pattern.reduce(
    (last, pattern, call) =>
      Math.max(last, starts[patterns.firstTrip[pattern + 1] - 1] + calls.latest[call]),
    0,
  );
  let onwardStops;

  function describe(stop, call, trip, day, scheduledTime) {
    const pattern = calls.pattern[call];
    const route = routes[patterns.route[pattern]];
    return {
      tripId: formatTripId(patterns.key[pattern], day.stamp, starts[trip], variant?.[trip] ?? 0),
      stopId: stop.id,
      seq: calls.seq[call],
      routeId: route.id,
      routeShortName: route.shortName,
      mode: route.mode,
      colour: route.colour,
      operatorName: route.operatorName,
      operatorCode: route.operatorCode,
      headsign: labels[calls.headsign[call]],
      directionId: patterns.direction[pattern],
      destinationId: labels[patterns.destination[pattern]],
      platform: labels[calls.platform[call]] || undefined,
      scheduledTime,
      originTime: day.start + starts[trip],
      serviceDay: day.day,
      uid: (uid && labels[uid[trip]]) || undefined,
      cellPattern: pattern,
    };
  }

  function addCallsOn(day, place, from, to, found) {
    for (let call = firstCall[place]; call < firstCall[place + 1]; call++) {
      const pattern = calls.pattern[call];
      const end = patterns.firstTrip[pattern + 1];
      const lastStart = to - calls.earliest[call];
      let trip = bisectLeft(starts, from - calls.latest[call], patterns.firstTrip[pattern], end);
      for (; trip < end && starts[trip] <= lastStart; trip++) {
        if (!calendarHas(calendars, calendar[trip], day.index)) continue;
        const time = starts[trip] + offsets[departures[trip] + calls.column[call]];
        if (time >= from && time <= to)
          found.push(describe(stops[place], call, trip, day, day.start + time));
      }
    }
  }

  return {
    stops,
    listedStops: stops.filter((_, place) => pack.listed[place]),
    oppositeOf: (place) => stops[opposite[place]],
    routesAt: (place) => stops[place].routeIds.map((id) => routesById.get(id)),
    onwardStops: (call) => (onwardStops ??= openOnward(onward))(call),

    callsAt(place, from, to) {
      const found = [];
      // In summer a service day starts an hour before midnight UTC.
      const lastDay = Math.floor((to + HOUR) / DAY);
      for (let number = Math.ceil((from - lastTime) / DAY); number <= lastDay; number++) {
        const day = days.of(number);
        addCallsOn(day, place, from - day.start, to - day.start, found);
      }
      return found.sort(byTime);
    },
  };
}
