import { daysBetween, recount } from '../daySets.js';
import { lineKey, patternKey } from '../ids.js';
import { railLineOf } from '../railLines.js';
import { systemModeOf } from '../stationCodes.js';
import { stationName, tidyHeadsign } from '../stopNames.js';
import { earliestDayRunning } from './editions.js';
import { endTimeOf } from './sources.js';

const ON_RAILS = new Set(['rail', 'metro', 'subway', 'tram']);

function busFeedLineOf(feedRoute, stops, directionId) {
  // The bus feed calls the DLR a railway, and the Glasgow Subway a metro.
  const mode = (ON_RAILS.has(feedRoute.mode) && systemModeOf(stops[0].id)) || feedRoute.mode;
  const shortName = feedRoute.shortName || feedRoute.longName || feedRoute.operatorName;
  const line = lineKey([feedRoute.operatorCode, shortName], mode === 'bus' ? undefined : mode);
  return { line, mode, shortName, directionId };
}

/** A stop of unknown position is drawn in its trips at the stop before. */
function placeUnlocated(stops) {
  stops.forEach((stop, seq) => {
    if (stop.lat !== undefined) return;
    const { lat, lon } = stops[seq - 1] ?? stops.find((other) => other.lat !== undefined);
    Object.assign(stop, { lat, lon, located: false });
  });
}

function draftPattern(pattern, places, { routes, offsets }, source) {
  const stops = places.map((place) => place.stop);
  if (stops.every((stop) => stop.lat === undefined)) return null;
  placeUnlocated(stops);
  const feedRoute = routes[pattern.route];
  const { directionId, ...line } =
    source === 'rail'
      ? railLineOf(feedRoute, stops)
      : busFeedLineOf(feedRoute, stops, pattern.direction);
  const service = { ...feedRoute, ...line, source };
  const tidy = ON_RAILS.has(service.mode) || source === 'rail' ? stationName : tidyHeadsign;
  return {
    key: patternKey(
      service.line,
      stops.map((stop) => stop.id),
    ),
    service,
    route: undefined,
    directionId,
    headsign: tidy(pattern.headsign) || stops.at(-1).name,
    headsigns: pattern.headsigns?.map(tidy),
    stops,
    platforms: places.some((place) => place.platform)
      ? places.map((place) => place.platform)
      : undefined,
    flags: pattern.flags,
    shape: pattern.shape,
    offsets,
    trips: [],
    weeklyRuns: 0,
  };
}

/** Gives `calendarOf(trip)`: the days of a trip for which its edition still speaks. */
function calendarsWithin(
  { content: schedule, fromDay },
  untilDay,
  { firstDay, today, calendarFor },
) {
  const byFirstDay = new Map();
  return (trip) => {
    const isLatest = untilDay === Infinity;
    const from = isLatest
      ? fromDay
      : Math.max(fromDay, earliestDayRunning(today, endTimeOf(schedule, trip)));
    if (!byFirstDay.has(from)) {
      const wanted = daysBetween(firstDay, from, untilDay - 1);
      const within = (days) => calendarFor(recount(days, schedule.firstDay, firstDay) & wanted);
      byFirstDay.set(from, schedule.services.map(within));
    }
    return byFirstDay.get(from)[schedule.trips.service[trip]];
  };
}

/** The patterns of a source's editions, on our stops and lines, with any `trips` still to run. */
export function draftPatterns(editions, source, context) {
  return editions.flatMap((edition, index) => {
    const schedule = edition.content;
    const { trips } = schedule;
    const calendarOf = calendarsWithin(edition, editions[index + 1]?.fromDay ?? Infinity, context);
    const places = new Array(schedule.stops.length);
    const placeOf = (stop) =>
      (places[stop] ??= context.merger.placeOf(schedule.stops[stop], source));
    const drafts = new Map();

    trips.pattern.forEach((number, trip) => {
      const calendar = calendarOf(trip);
      const hasRuns = calendar.days !== 0n;
      if (!hasRuns && edition !== editions.at(-1)) return;
      if (!drafts.has(number)) {
        const pattern = schedule.patterns[number];
        drafts.set(number, draftPattern(pattern, pattern.stops.map(placeOf), schedule, source));
      }
      if (!hasRuns) return;
      drafts.get(number)?.trips.push({
        start: trips.start[trip],
        arrivals: trips.arrivals[trip],
        departures: trips.departures[trip],
        calendar,
        // Each edition numbers its blocks from 1.
        block:
          source === 'bus' && trips.block[trip] ? trips.block[trip] * editions.length + index : 0,
        uid: schedule.uids[trips.uid[trip]],
        feedKey: trips.feedKey[trip],
        mergedFeedKeys: undefined,
        variant: 0,
      });
    });
    return [...drafts.values()].filter(Boolean);
  });
}
