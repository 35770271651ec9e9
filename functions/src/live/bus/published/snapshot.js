// The packed form of one shard's journeys: what the poller writes and boards read.
import { summariseLines } from './lineSummaries.js';

const MICRODEGREES = 1e6;
const NONE = -1;
// Times are 16-bit seconds from the last fix, so a call over nine hours away has none.
const NO_TIME = -(2 ** 15);

/** Columns hold whole numbers, so what is unknown becomes 0, or NONE where 0 has a meaning. */
function toRow({ forecast }) {
  const position = forecast?.position;
  return {
    fixedAt: forecast?.fixedAt,
    passed: forecast?.passed,
    liveCalls: forecast?.liveCalls,
    seenAt: position?.at,
    lat: Math.round(position?.lat * MICRODEGREES),
    lon: Math.round(position?.lon * MICRODEGREES),
    bearing: Math.round(position?.heading ?? NONE) % 360,
    along: Math.round(forecast?.along ?? NONE),
    previousAt: forecast?.droveFrom?.at,
    previousAlong: Math.round(forecast?.droveFrom?.along),
  };
}

const COLUMNS = Object.keys(toRow({}));

// Steps from one time to the next compress to half the size of the times themselves.
function packTimes(journeys) {
  const firstTime = new Int32Array(journeys.length + 1);
  journeys.forEach(({ forecast }, row) => {
    firstTime[row + 1] = firstTime[row] + (forecast?.times.length ?? 0);
  });
  const steps = new Int16Array(firstTime.at(-1));
  let index = 0;
  let previous = 0;
  for (const { forecast } of journeys) {
    for (const time of forecast?.times ?? []) {
      const offset = time - forecast.fixedAt;
      const value = Math.abs(offset) < -NO_TIME ? offset : NO_TIME;
      steps[index++] = value - previous;
      previous = value;
    }
  }
  return { firstTime, steps };
}

export function packSnapshot(journeys, now) {
  const rows = journeys.map(toRow);
  return {
    tripIds: journeys.map(({ id }) => id),
    vehicleIds: journeys.map(({ forecast }) => forecast?.vehicle),
    cancellations: journeys.map(({ cancellation }) => cancellation && { seqs: cancellation.seqs }),
    columns: Object.fromEntries(
      COLUMNS.map((name) => [name, new Int32Array(rows.map((row) => row[name]))]),
    ),
    ...packTimes(journeys),
    lines: summariseLines(journeys, now),
  };
}

/** One journey of a snapshot. Calls before `passed` are done; those before `liveCalls` tracked. */
class Sighting {
  constructor(pack, row) {
    this.pack = pack;
    this.row = row;
    this.vehicleId = pack.vehicleIds[row];
    this.cancellation = pack.cancellations[row];
    this.fixedAt = pack.columns.fixedAt[row];
    this.passed = pack.columns.passed[row];
    this.liveCalls = pack.columns.liveCalls[row];
  }

  isCancelledAt(seq) {
    return Boolean(this.cancellation) && (this.cancellation.seqs?.includes(seq) ?? true);
  }

  /** When it left a passed call, or is expected to leave a later one. */
  timeAt(seq) {
    const { firstTime, offsets } = this.pack;
    const index = firstTime[this.row] + seq;
    const isKnown = index < firstTime[this.row + 1] && offsets[index] !== NO_TIME;
    return isKnown ? this.fixedAt + offsets[index] : undefined;
  }

  /** Unknown while the bus is still on its journey before. A bus at its first stop has reached it. */
  stopsAwayFrom(seq) {
    const isOnRoute = this.pack.columns.along[this.row] !== NONE;
    return isOnRoute ? seq + 1 - Math.max(1, this.passed) : undefined;
  }

  position() {
    const read = (name) => this.pack.columns[name][this.row];
    const optional = (name) => (read(name) === NONE ? undefined : read(name));
    if (!read('seenAt')) return undefined;
    return {
      lat: read('lat') / MICRODEGREES,
      lon: read('lon') / MICRODEGREES,
      bearing: optional('bearing'),
      timestamp: read('seenAt'),
      along: optional('along'),
      previous: read('previousAt')
        ? { along: read('previousAlong'), timestamp: read('previousAt') }
        : undefined,
    };
  }
}

export function openSnapshot({ steps, tripIds, lines, ...rest }) {
  const offsets = new Int16Array(steps);
  for (let index = 1; index < offsets.length; index++) offsets[index] += offsets[index - 1];
  const pack = { ...rest, offsets };
  const rows = new Map(tripIds.map((tripId, row) => [tripId, row]));
  return {
    lines: new Map(lines),
    find(tripId) {
      const row = rows.get(tripId);
      return row === undefined ? undefined : new Sighting(pack, row);
    },
  };
}
