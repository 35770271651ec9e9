import { ascending, group, min } from 'd3-array';
import { compareLineNames } from '../../boards/rows.js';
import { toIso } from '../../time/london.js';
import { endOf, isListed, periodAt } from '../periods.js';
import { badgesOf, idsOf } from '../placing/reach.js';
import { rankOf } from '../severity.js';
import { unique } from '../unique.js';

const MAX_LISTED = 50;
const MAX_PERIODS = 60;

const isoPeriod = ({ from, to }) => ({ from: toIso(from), to: to && toIso(to) });

/** A title may not say where it is: "The lift is out of order". */
function stopNamesOf(alert) {
  const named = alert.drawnStops().filter(({ id, name }) => name !== id);
  const names = unique(named.map(({ name }) => name));
  const isLocal = alert.reaches.some((reach) => reach.namesStops) && [1, 2].includes(names.length);
  return isLocal ? names : undefined;
}

function describe(alert, period) {
  const { reaches } = alert;
  const periods = alert.periods
    .filter((other) => endOf(other) > period.from)
    .slice(0, MAX_PERIODS)
    .map(isoPeriod);
  const routeIds = unique(reaches.flatMap((reach) => reach.services?.routeIds ?? []));
  return {
    id: alert.ids[0],
    severity: alert.severity,
    title: alert.title,
    description: alert.description,
    advice: alert.advice,
    links: alert.links,
    routeIds: routeIds.slice(0, MAX_LISTED),
    stopIds: idsOf(alert.drawnStops()).slice(0, MAX_LISTED),
    stopNames: stopNamesOf(alert),
    lines: badgesOf(reaches).sort((a, b) => compareLineNames(a.name, b.name)),
    activeFrom: periods[0].from,
    activeTo: periods[0].to,
    periods,
    source: alert.source,
    updatedAt: toIso(alert.updatedAt),
    stopClosed: reaches.some((reach) => reach.closed) || undefined,
  };
}

const described = new WeakMap();

/** The ServiceAlert of an alert that is not over. It is shared: copy it before adding to it. */
export function alertAnswer(alert, now) {
  const period = periodAt(alert, now);
  if (described.get(alert)?.period !== period) {
    described.set(alert, { period, answer: describe(alert, period) });
  }
  return described.get(alert).answer;
}

/** Of two equally bad alerts, the one about this very place comes before one along its lines. */
const directnessOf = ({ reach }) => (reach.mayNotStop ? 0 : reach.namesStops ? 1 : 2);

/** The values that order a list, weightiest first. */
function standingOf([alert, hits], now) {
  const { from } = periodAt(alert, now);
  const directness = min(hits, directnessOf);
  const closest = hits.filter((hit) => directnessOf(hit) === directness);
  return [
    Number(from > now),
    -rankOf(alert.severity),
    Math.max(from, now),
    directness,
    min(closest, (hit) => hit.distance) ?? 0,
    -from,
    alert.ids[0],
  ];
}

const byStanding = (a, b) =>
  a.reduce((order, value, index) => order || ascending(value, b[index]), 0);

function answerFor([alert, hits], now) {
  const answer = alertAnswer(alert, now);
  const asked = hits.flatMap((hit) => hit.stopId ?? []);
  return {
    ...answer,
    stopIds: unique([...asked, ...answer.stopIds]),
    // Only where it was asked about: the closed stop may be miles along the line.
    stopClosed: hits.some(({ reach }) => reach.closed) || undefined,
  };
}

/** The ServiceAlerts among some hits: in force first, then worst, soonest and nearest. */
export function listAlerts(hits, now) {
  const listed = hits.filter(({ alert }) => isListed(alert, now));
  return [...group(listed, ({ alert }) => alert.ids[0]).values()]
    .map((same) => [same[0].alert, same])
    .map((entry) => ({ entry, standing: standingOf(entry, now) }))
    .sort((a, b) => byStanding(a.standing, b.standing))
    .map(({ entry }) => answerFor(entry, now));
}
