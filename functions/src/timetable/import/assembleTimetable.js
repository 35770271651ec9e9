import { PICKS_UP } from '../callFlags.js';
import { createCalendars } from '../daySets.js';
import { assembleRoutes } from './assembleRoutes.js';
import { draftPatterns } from './draftPatterns.js';
import { mergeJourneys } from './mergeJourneys.js';
import { createStopMerger } from './mergeStops.js';
import { pairOppositeStops } from './oppositeStops.js';

/** Sets each stop's `routes` and `weeklyCalls`. */
function noteService(routes) {
  for (const { route, patterns } of routes) {
    for (const { stops, flags, weeklyRuns } of patterns) {
      stops.forEach((stop, seq) => {
        stop.routes ??= [route];
        if (stop.routes.at(-1) !== route) stop.routes.push(route);
        if (flags[seq] & PICKS_UP) stop.weeklyCalls += weeklyRuns;
      });
    }
  }
}

/** A stop takes the mode of what calls there, unless that is buses in place of trains. */
function modeOf({ mode, routes, registered }) {
  const isStation = mode !== 'bus' && (registered || routes?.some((route) => route.replacement));
  return !routes || isStation || routes.some((route) => route.mode === mode)
    ? mode
    : routes[0].mode;
}

/**
 * Lines whose published dates have all passed. Often the operator is only late with the next
 * timetable, so alerts about them must still find their stops.
 */
function lapsedRoutesAmong(drafts, running) {
  const lines = new Set(running.map((pattern) => pattern.service.line));
  const lapsed = drafts.filter(
    ({ service }) => service.source === 'bus' && !lines.has(service.line),
  );
  return assembleRoutes(lapsed, []).map(({ route, patterns }) => ({
    route: { ...route, lapsed: true },
    patterns,
  }));
}

/** Joins the sources' editions into the stops, routes and patterns to be packed. */
export function assembleTimetable(sources, { firstDay, today, earlierRoutes }) {
  const editionsOf = (name) => sources[name]?.editions ?? [];
  const latestStops = (name) => editionsOf(name).at(-1)?.content.stops ?? [];

  const merger = createStopMerger();
  merger.addRailFeed(latestStops('railTimetable'));
  merger.addRegister(latestStops('stops'));
  merger.addBusFeed(latestStops('busTimetable'));

  const calendarFor = createCalendars({ firstDay, today });
  const context = { firstDay, today, merger, calendarFor };
  const drafts = [
    ...draftPatterns(editionsOf('busTimetable'), 'bus', context),
    ...draftPatterns(editionsOf('railTimetable'), 'rail', context),
  ];
  const routes = assembleRoutes(mergeJourneys(drafts, calendarFor), earlierRoutes);
  const patterns = routes.flatMap((route) => route.patterns);

  noteService(routes);
  const { stops, aliases } = merger.finish();
  for (const stop of stops) stop.mode = modeOf(stop);
  const listedStops = stops.filter((stop) => stop.listed);
  pairOppositeStops(listedStops, patterns);
  const lapsedRoutes = lapsedRoutesAmong(drafts, patterns);
  return { stops, listedStops, aliases, routes, lapsedRoutes, patterns };
}
