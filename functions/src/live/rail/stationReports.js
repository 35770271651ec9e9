import { max } from 'd3-array';
import { HOUR, MINUTE } from '../../time/london.js';
import { MOST_ROWS } from './darwinClient.js';

const STATION_SECONDS = 30;
export const WINDOW_MINUTES = 120;
// A late train near the end of the window may lie beyond it.
const EDGE_MINUTES = 15;

const keyOf = (station) => `station-${station.id}`;
const identity = ({ rid, call }) => `${rid} ${call.booked}`;
const distinct = (services) => [...new Map(services.map((one) => [identity(one), one])).values()];

/**
 * What an earlier answer said of the services that this one leaves out, so that the timetable cannot
 * bring back a train that has left, been cancelled or been suppressed. One that was due has left.
 */
function remembered(previous, services, now) {
  const listed = new Set(services.flatMap((service) => [identity(service), service.uid]));
  // A train that is retimed or issued anew keeps its UID, and so does one that loops back here.
  const isListed = (service) => listed.has(service.call.hasLeft ? identity(service) : service.uid);
  const dueAt = ({ call }) => call.departure ?? call.booked;
  const isRecent = (service) => Math.max(dueAt(service), service.seenAt) > now - HOUR / 2;
  return (previous?.services ?? [])
    .filter((service) => !isListed(service) && isRecent(service))
    .map((service) => {
      const { hasLeft, isCancelled, isDelayUnknown } = service.call;
      const wasDue = !isCancelled && !isDelayUnknown && dueAt(service) <= now + MINUTE;
      return { ...service, call: { ...service.call, hasLeft: hasLeft || wasDue } };
    });
}

/** The booked time up to which a board lists every train. */
function completeUntil({ services, isTruncated, generatedAt }) {
  const isCutOff = isTruncated || services.length >= MOST_ROWS;
  return isCutOff
    ? max(services, ({ call }) => call.booked)
    : generatedAt + (WINDOW_MINUTES - EDGE_MINUTES) * MINUTE;
}

/** What Darwin says of each station, as a cache entry: its board, and how far that is complete. */
export function createStationReports({ darwin, clock, log, onStationMessages }) {
  async function askDarwin(station, deadline) {
    const query = { station, from: clock.now(), minutes: WINDOW_MINUTES };
    const ask = (more) => darwin.board({ ...query, ...more }, { deadline });
    // The board is worth showing without these.
    const withCalls = (services) =>
      ask({ services, withCalls: true }).then(
        (answer) => answer.services,
        () => [],
      );

    const [board, buses] = await Promise.all([
      ask({ services: station.mode === 'ferry' ? 'S' : 'P' }),
      withCalls('B'),
    ]);
    // Only a board with details, which holds nine trains, says which stops a train will miss.
    const missesStops = ({ hasLaterCancellation, later }) => hasLaterCancellation && !later;
    const detailed = board.services.some(missesStops) ? await withCalls('P') : [];
    const services = distinct([...board.services, ...buses, ...detailed]);
    return { ...board, services, completeUntil: completeUntil(board) };
  }

  async function refresh(station, { previous, deadline }) {
    const [{ messages, ...board }, inWords] = await Promise.all([
      askDarwin(station, deadline),
      darwin.reasonWording(),
    ]);
    if (board.generatedAt < previous?.generatedAt) return previous;
    await onStationMessages(station, messages).catch((error) =>
      log.warn("A station's messages could not be stored", { reason: error.message }),
    );
    const services = board.services.map(inWords);
    return { ...board, services: [...services, ...remembered(previous, services, board.seenAt)] };
  }

  return {
    read: (station, { cachedOnly }) =>
      darwin.cached({
        key: keyOf(station),
        seconds: STATION_SECONDS,
        cachedOnly,
        refresh: (context) => refresh(station, context),
      }),

    held: (station) => darwin.held(keyOf(station)),
  };
}
