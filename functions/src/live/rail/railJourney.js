import { min } from 'd3-array';
import { settleTimes } from '../../feeds/darwinTimes.js';
import { LATE_SECONDS, LIVE_SECONDS, SIGNAL_LOST_SECONDS } from '../bus/limits.js';
import { estimatePosition } from '../onDemand/estimatedPosition.js';
import { isFresh } from '../onDemand/forecasts.js';
import { pairNearest } from '../onDemand/pairNearest.js';
import { changesIn, remarkOn } from './remarks.js';
import { bookedAt, delayAt, timelineOf, timeOf } from './trainTimeline.js';

/** Each of the trip's stops with Darwin's `call` there, which is empty where it has said nothing. */
function pairCalls(trip, reports, stations) {
  const points = trip.stopTimes.map((stop) => ({ stop, call: {} }));
  for (const { calls, seenAt } of reports) {
    const distance = (call, { stop }) =>
      stations.byDarwinPlace(call)?.id === stop.stopId
        ? Math.abs(call.booked - bookedAt(stop))
        : Infinity;
    const pairs = pairNearest(calls, () => points, distance);
    const paired = new Set(pairs.values());
    for (const [call, point] of pairs) {
      point.call = settleTimes(call, { anchor: bookedAt(point.stop), seenAt });
    }
    // A stop that Darwin leaves out, between two that it lists, has been taken out of the run.
    const isPaired = (point) => paired.has(point);
    for (const point of points.slice(points.findIndex(isPaired), points.findLastIndex(isPaired))) {
      if (!point.call.booked) point.call = { isCancelled: true };
    }
  }
  return points;
}

function describeStop({ stop, call }, { isLive, isLast, currentSeq }) {
  const isDone = call.hasLeft || (isLast && call.hasArrived);
  const passed = isDone || stop.seq < currentSeq;
  return {
    ...stop,
    schedArr: call.bookedArrival ?? stop.schedArr,
    schedDep: call.bookedDeparture ?? stop.schedDep,
    expectedTime: isLive && !passed && !call.isDelayUnknown ? timeOf(call) : undefined,
    actualTime: isDone && call.isReported ? timeOf(call) : undefined,
    passed: passed || undefined,
    cancelled: call.isCancelled || undefined,
    note: isLive && !passed && call.isDelayUnknown ? 'delay_unknown' : undefined,
    platform: call.isCancelled ? undefined : call.platform,
  };
}

function stateOf({ known, running, timeline, isLive, now }) {
  if (known.every(({ call }) => call.isCancelled)) return 'cancelled';
  const end = running.at(-1).call;
  if (end.hasArrived || (!isLive && now > timeOf(end) + SIGNAL_LOST_SECONDS)) return 'finished';
  if (isLive) return 'live';
  return timeline.length > 0 ? 'signal_lost' : 'scheduled';
}

/** A trip with Darwin's `reports` of its portions laid over it, and its estimated vehicle. */
export function railJourney({ trip, reports, stations, now }) {
  const points = pairCalls(trip, reports, stations);
  const known = points.filter(({ call }) => call.booked);
  if (known.length === 0) {
    return { trip: { ...trip, stopTimes: points.map((point) => describeStop(point, {})) } };
  }

  const [report] = reports;
  const seenAt = min(reports, (one) => one.seenAt);
  const isLive = isFresh({ seenAt }, now);
  const running = points.filter(({ call }) => !call.isCancelled);
  const timeline = timelineOf(running, Math.min(now, seenAt + LIVE_SECONDS));
  const state = stateOf({ known, running, timeline, isLive, now });
  const vehicle = ['live', 'signal_lost'].includes(state)
    ? estimatePosition({ trip, timeline, vehicleId: report.rid, seenAt, now })
    : undefined;

  const reached = points.findLast(({ call }) => call.hasArrived);
  const currentSeq = vehicle?.currentStopSeq ?? reached?.stop.seq ?? 0;
  const ahead = points.filter(({ stop }) => stop.seq >= currentSeq);
  const changes = changesIn(ahead.map(({ stop, call }) => ({ ...call, name: stop.name })));
  const isLate = ahead.some((point) => point.call.isDelayUnknown || delayAt(point) >= LATE_SECONDS);

  return {
    vehicle,
    trip: {
      ...trip,
      mode: report.mode,
      headsign: (state !== 'cancelled' && changes.endsAt?.name) || trip.headsign,
      state,
      liveUntil: state === 'live' ? seenAt + LIVE_SECONDS : undefined,
      remark: remarkOn(report, changes, { isLate, isCancelled: state === 'cancelled' }),
      stopTimes: points
        .filter(({ call }) => !call.isSuppressed)
        .map((point) =>
          describeStop(point, { isLive, currentSeq, isLast: point === running.at(-1) }),
        ),
    },
  };
}
