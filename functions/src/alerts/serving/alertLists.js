import { group, least } from 'd3-array';
import { isRailStation, isTflStop, localAreaOf } from '../../timetable/stopKinds.js';
import { coverageOf } from '../coverage.js';
import { periodAt } from '../periods.js';
import { MESSAGES_DUE_AFTER } from '../stationMessages.js';
import { alertAnswer, listAlerts } from './alertAnswer.js';
import { hitsFromRows } from './stopHits.js';

// Each may cost a call to Darwin or TfL.
const MAX_BOARDS_READ = 8;
// Enough bus stops, from far enough around, to tell which council's area a rider is in.
const AREA_SAMPLE = { limit: 200, leastRadius: 5000 };

const isBusStop = ({ id }) => !id.startsWith('9');

/** The Alerts tab's lists, with what is known of their feeds, and one alert in full. */
export function createAlertLists({ alerts: { reader }, boards, feeds }) {
  /** Station messages come only with a board, as do the lines of a stop that has no timetable. */
  async function lookWithBoards(stops, { timetable, now }) {
    const { set } = await reader.current();
    const needsBoard = (stop, { messagesCheckedAt = 0 }) =>
      isRailStation(stop.id)
        ? feeds.railBoards && now - messagesCheckedAt >= MESSAGES_DUE_AFTER
        : set.untimetabledHits.length > 0 && isTflStop(stop) && stop.routeIds.length === 0;
    let boardsLeft = MAX_BOARDS_READ;

    return Promise.all(
      stops.map(async (stop) => {
        const look = await reader.lookAt({ stop, now });
        const hasBoard = stop.routeIds !== undefined;
        if (!hasBoard || !needsBoard(stop, look) || boardsLeft-- <= 0) return { ...look, stop };
        const { departures } = await boards.departuresAt({ timetable, stop, now });
        return { ...(await reader.lookAt({ stop, now })), stop, departures };
      }),
    );
  }

  const answer = (hits, looks, now) => ({
    alerts: listAlerts(hits, now),
    ...coverageOf(
      looks.map(({ stop, checks }) => ({ mode: isBusStop(stop) ? 'bus' : stop.mode, checks })),
      now,
    ),
  });

  async function atStops({ timetable, stopIds, now }) {
    // The feed may speak of a stop that the timetable has dropped, as it does of a closed one.
    const stopOf = async (id) =>
      (await timetable?.stop(id)) ?? { id, mode: isRailStation(id) ? 'rail' : 'metro' };
    const looks = await lookWithBoards(await Promise.all(stopIds.map(stopOf)), { timetable, now });
    const hits = looks.flatMap(({ stop, hits: placed, hitsFrom, departures = [] }) =>
      [...placed, ...hitsFrom(departures)].map((hit) => ({ ...hit, stopId: stop.id })),
    );
    return answer(hits, looks, now);
  }

  async function around({ timetable, circle, now }) {
    const { set } = await reader.current();
    const near = set.within(circle);
    const radius = Math.max(circle.radius, AREA_SAMPLE.leastRadius);
    const sample = await timetable?.stopsNear({ ...circle, radius, limit: AREA_SAMPLE.limit });
    const busStops = [...(sample ?? []), ...near.stops].filter(isBusStop);
    const nearest = (stops) => least(stops, (stop) => stop.distance) ?? [];
    const timetabled = async (stop) => (await timetable?.stop(stop.id)) ?? stop;

    // The nearest stop of each mode stands for the mode.
    const stations = near.stops.filter((stop) => !isBusStop(stop));
    const standIns = [busStops, ...group(stations, ({ mode }) => mode).values()].flatMap(nearest);
    const looks = await lookWithBoards(await Promise.all(standIns.map(timetabled)), {
      timetable,
      now,
    });

    const inCircle = busStops.filter(({ distance }) => distance <= circle.radius);
    const outdated = looks.flatMap((look) => look.outdated.map(({ reach }) => reach));
    const hits = [
      ...near.hits.filter(({ reach }) => !reach.remote && !outdated.includes(reach)),
      ...[...new Set(inCircle.map(({ id }) => localAreaOf(id)))].flatMap(set.hitsInArea),
      ...looks.flatMap((look) => look.messages),
      ...stations.flatMap((station) => hitsFromRows(set, station, [])),
    ];
    // Where no stop is known, a bus feed that has never been read still counts as failed.
    const nowhere = looks.length > 0 ? [] : await lookWithBoards([{ id: '' }], { timetable, now });
    return answer(hits, [...looks, ...nowhere], now);
  }

  async function inFull({ id, now }) {
    const alert = await reader.find(id, now);
    if (!alert || !periodAt(alert, now)) return undefined;
    return { ...alertAnswer(alert, now), stops: alert.drawnStops().filter(({ lat }) => lat) };
  }

  return { atStops, around, inFull };
}
