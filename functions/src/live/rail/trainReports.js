import { greatest, sort } from 'd3-array';
import { isFresh } from '../onDemand/forecasts.js';

const TRAIN_SECONDS = 30;

const SERVICE_LETTERS = { rail: 'P', bus: 'B', ferry: 'S' };
const MOST_BOARDS_WITHOUT_IT = 2;
const NOT_FOUND = 404;

const isTrain =
  ({ rid, uid }) =>
  (service) =>
    uid ? service.uid === uid : service.rid === rid;

function sightingOn(board, train) {
  const { earlier, call, later = [], ...facts } = board?.services.find(isTrain(train)) ?? {};
  return call && { ...facts, calls: [...earlier, call, ...later] };
}

const newest = (reports) => greatest(reports.filter(Boolean), (report) => report.seenAt);

/**
 * What Darwin says of one train, as a cache entry whose value has its `calls`. A `train` is
 * `{ rid, uid?, mode, departures: [{ station, booked }] }`.
 */
export function createTrainReports({ darwin, stationReports, feeds, clock }) {
  /** A board asked for at a train's booked time lists it, with its later calls, even after it has left. */
  async function findOnBoards(train, options) {
    const isKnownThere = ({ station }) => sightingOn(stationReports.held(station).value, train);
    const query = { minutes: 2, services: SERVICE_LETTERS[train.mode], withCalls: true };
    // The first station's board has the whole run. Next best is one that is known to list it.
    const [first, ...others] = train.departures;
    let boardsWithoutIt = 0;
    let refusal;
    for (const { station, booked } of [first, ...sort(others, (one) => !isKnownThere(one))]) {
      try {
        const board = await darwin.board({ ...query, station, from: booked }, options);
        const sighting = sightingOn(board, train);
        if (sighting || ++boardsWithoutIt === MOST_BOARDS_WITHOUT_IT) return sighting;
      } catch (error) {
        if (error.status !== NOT_FOUND) throw error;
        refusal = error;
      }
    }
    if (boardsWithoutIt === 0) throw refusal;
    return undefined;
  }

  // Details need a key of their own, and have been seen to fail for one late train alone.
  async function detailsOf(rid, train, options) {
    const details = feeds.railServices && (await darwin.details(rid, options).catch(() => {}));
    return details && isTrain(train)(details) ? details : undefined;
  }

  async function askDarwin(train, { previous, deadline }) {
    const options = { deadline, isMinor: true };
    const rid = previous?.rid ?? train.rid;
    const details = await detailsOf(rid, train, options);
    if (isFresh(details, clock.now()) || (details && !feeds.railBoards)) return details;
    if (!feeds.railBoards) throw new Error('railServices has no details of the train');

    const sighting = await findOnBoards(train, options).catch((error) => {
      if (!details) throw error;
    });
    const hasOtherRid = sighting && sighting.rid !== rid;
    const corrected = hasOtherRid && (await detailsOf(sighting.rid, train, options));
    return isFresh(corrected, clock.now()) ? corrected : newest([details, corrected, sighting]);
  }

  const cachedBoards = (train) =>
    Promise.all(
      train.departures.map(async ({ station }) => {
        const { value } = await stationReports.read(station, { cachedOnly: true });
        return { station, board: value };
      }),
    );

  async function refresh(train, context) {
    const [report, inWords, boards] = await Promise.all([
      askDarwin(train, context),
      darwin.reasonWording(),
      cachedBoards(train),
    ]);
    if (!report) return context.previous ?? null;
    // Only a station's own board says that all of its platforms are hidden.
    const hiding = boards.filter(({ board }) => board?.hidesPlatforms);
    for (const call of report.calls) {
      if (hiding.some(({ station }) => station.code === call.crs)) call.platform = undefined;
    }
    return newest([inWords(report), context.previous]);
  }

  return async function read(train) {
    const entry = await darwin.cached({
      key: `train-${encodeURIComponent(train.rid)}-${train.departures[0].station.id}`,
      seconds: TRAIN_SECONDS,
      isMinor: true,
      refresh: (context) => refresh(train, context),
    });
    if (isFresh(entry.value, clock.now())) return entry;

    // The rider may have come from a board that remembers more, such as a cancellation.
    const sightings = (await cachedBoards(train)).map(({ board }) => sightingOn(board, train));
    return { ...entry, value: newest([entry.value, ...sightings]) };
  };
}
