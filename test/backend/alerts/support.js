import { XMLBuilder } from 'fast-xml-parser';
import { toIso } from '../../../functions/src/time/london.js';
import { gtfsTables, gtfsZip, pointAt, STOPS, zipTables } from '../../support/gtfs.js';
import { startWorld } from '../../support/world.js';

const toXml = (document) => new XMLBuilder().build(document);

/** A time on Monday 11 January 2027, or on a later `day` of that month. */
export const at = (time, day = 11) => `2027-01-${String(day).padStart(2, '0')}T${time}:00Z`;

export const titlesOf = ({ alerts }) => alerts.map(({ title }) => title);

const periodsOf = (periods) => periods.map(([StartTime, EndTime]) => ({ StartTime, EndTime }));

/** `stops` are letters or stops, `lines` read "OPERATOR name", and `places` are NPTG area codes. */
export function consequence({ severity = 'normal', mode = 'bus', advice, blocking, ...scope }) {
  const { stops, lines, operators, places } = scope;
  const named = operators && {
    AffectedOperator: operators.map((OperatorRef) => ({ OperatorRef })),
  };
  const affectedLines = lines
    ?.map((line) => line.split(' '))
    .map(([OperatorRef, LineRef]) => ({ AffectedOperator: { OperatorRef }, LineRef }));
  const affectedStops = [...(stops ?? [])].map((stop) => STOPS[stop] ?? stop);
  return {
    Condition: 'unknown',
    Severity: severity,
    Affects: {
      Operators: lines ? undefined : (named ?? { AllOperators: '' }),
      Networks: {
        AffectedNetwork: {
          VehicleMode: mode,
          ...(lines ? { AffectedLine: affectedLines } : { AllLines: '' }),
        },
      },
      StopPoints: stops && {
        AffectedStopPoint: affectedStops.map(({ id, name, lat, lon }) => ({
          StopPointRef: id,
          StopPointName: name,
          Location: { Latitude: lat, Longitude: lon },
        })),
      },
      Places: places && { AffectedPlace: places.map((PlaceRef) => ({ PlaceRef })) },
    },
    Advice: advice && { Details: advice },
    Blocking: { JourneyPlanner: Boolean(blocking) },
  };
}

/** A PtSituationElement with one consequence. `raw` overrides its elements. */
export const situation = (
  title,
  { id = title, periods = [[at('06:00')]], text, raw, ...effects } = {},
) => ({
  CreationTime: at('06:00'),
  ParticipantRef: 'LeicesterCityCouncil',
  SituationNumber: id,
  Progress: 'open',
  ValidityPeriod: periodsOf(periods),
  Summary: title,
  Description: text ?? `${title}.`,
  Consequences: { Consequence: consequence(effects) },
  ...raw,
});

export const situationsXml = (situations, producedAt = at('08:00')) =>
  toXml({
    Siri: {
      ServiceDelivery: {
        ResponseTimestamp: producedAt,
        SituationExchangeDelivery: { Situations: { PtSituationElement: situations } },
      },
    },
  });

export const incident = (
  title,
  routes,
  { operators = ['SE'], periods = [[at('06:00')]], raw } = {},
) => ({
  IncidentNumber: title,
  ValidityPeriod: periodsOf(periods),
  Planned: false,
  Summary: title,
  Description: `<p>${title}.</p>`,
  Affects: {
    Operators: {
      AffectedOperator: operators.map((code) => ({
        OperatorRef: code,
        OperatorName: `${code} Trains`,
      })),
    },
    RoutesAffected: `<p>${routes}</p>`,
  },
  IncidentPriority: 2,
  ...raw,
});

export const incidentsXml = (incidents) => toXml({ Incidents: { PtIncident: incidents } });

export const BUSES = [
  { calls: 'A 09:00, B 09:04, C 09:08' },
  { line: 'X1', calls: 'B 09:10, D 09:14, E 09:18' },
  { operator: 'RIVAL', calls: 'E 09:20, F 09:24' },
  { calls: 'X 09:00, Y 09:04' },
];

/** Stops by the initial of their name, from rows of `[name, kilometres east, kilometres north]`. */
const stationsNamed = (idOf, rows) =>
  Object.fromEntries(
    rows.map(([name, ...offset]) => [name[0], { id: idOf(name[0]), name, ...pointAt(...offset) }]),
  );

// A main line from Ayton to Everly, and a branch from Coldwell to Fenby.
// prettier-ignore
const STATIONS = stationsNamed((letter) => `9100STN${letter}`, [
  ['Ayton', 0, 0.2], ["Bishop's Cross", 10], ['Coldwell', 20], ['Denby & Marsh', 30],
  ['Everly (Kent)', 40], ['Fenby', 20, 15],
]);
export const station = (letter) => `910GSTN${letter}`;

export function railZip() {
  const trains = [
    { operator: 'SE', calls: 'A 09:00, B 09:10, C 09:20' },
    { operator: 'SE', calls: 'A 09:05, C 09:18, E 09:35' },
    { operator: 'SE', calls: 'C 09:30, D 09:40, E 09:50' },
    { operator: 'LM', calls: 'C 09:25, F 09:40' },
  ].map((train, index) => ({ ...train, type: 2, id: `P1000${index}_20270101_20271231` }));
  const tables = gtfsTables(trains, { stops: STATIONS });
  const withRailAgency = ({ agency_noc: _noc, ...row }) => ({
    ...row,
    agency_id: row.agency_id.replace('OP', '='),
  });
  return zipTables({
    ...tables,
    agency: tables.agency.map(withRailAgency),
    routes: tables.routes.map(withRailAgency),
    stops: tables.stops.map((row) => ({ ...row, stop_code: row.stop_id.slice(-3) })),
  });
}

/**
 * An imported world at 08:00 whose alert feeds have been read once. Its bus feed serves
 * `feed.situations`, unless `feed.fault` is set; `source` adds to or replaces its feeds.
 */
export async function startAlertWorld(t, situations = [], { source, ...options } = {}) {
  const feed = { situations };
  const feeds = {
    busTimetable: () => gtfsZip(BUSES),
    busDisruptions: ({ now }) => feed.fault ?? situationsXml(feed.situations, toIso(now)),
    ...source,
  };
  const configured = Object.fromEntries(Object.entries(feeds).filter(([, serve]) => serve));
  const world = await startWorld(t, { at: at('08:00'), source: configured, ...options });
  const read = async (path) => (await world.get(path)).body;
  const idOf = (stop) => STOPS[stop]?.id ?? stop;

  /** Runs the job at `time`, else a minute on. */
  async function poll(time) {
    if (time) world.setTime(time);
    else world.clock.set(world.clock.now() + 60);
    await world.jobs.pollAlerts();
  }

  await world.jobs.importTimetable();
  await world.jobs.pollAlerts();
  return {
    ...world,
    feed,
    poll,
    read,
    publish(next, time) {
      feed.situations = next;
      return poll(time);
    },
    alertsAt: (...stops) => read(`/alerts?stopIds=${stops.map(idOf)}`),
    alertsNear: ({ lat, lon }, radius = 5000) =>
      read(`/alerts?lat=${lat}&lon=${lon}&radius=${radius}`),
    board: (stop) => read(`/stops/${idOf(stop)}/departures`),
    subscribe: (token, stops) =>
      world.put('/alert-subscriptions', { token, stopIds: [...stops].map(idOf) }),

    /** Which of some stops have an alert. */
    async stopsWithAlerts(stops = 'ABCDEFXY', toId = idOf) {
      const answers = await Promise.all(
        [...stops].map((stop) => read(`/alerts?stopIds=${toId(stop)}`)),
      );
      return [...stops].filter((_stop, index) => answers[index].alerts.length > 0).join('');
    },
  };
}
