// A slow, plain search straight over GTFS rows, by the rules in docs/planner.md. It shares nothing
// with the importer or the planner.
import assert from 'node:assert/strict';
import { group, sort } from 'd3-array';
import { DateTime } from 'luxon';
import { metresBetween } from '../../../functions/src/geo/distance.js';

const MOST_RIDES = 10;

const seconds = (iso) => Date.parse(iso) / 1000;
const walkTime = (metres) => (metres < 15 ? 0 : Math.ceil(Math.round(metres * 1.3) / 80) * 60);

function runsOn(tables, date) {
  const noon = DateTime.fromISO(`${date}T12:00`, { zone: 'Europe/London', locale: 'en' });
  const compact = noon.toFormat('yyyyMMdd');
  const services = tables.calendar
    .filter((row) => row.start_date <= compact && compact <= row.end_date)
    .filter((row) => Number(row[noon.weekdayLong.toLowerCase()]))
    .map((row) => row.service_id);
  const instant = (time) =>
    noon.toSeconds() -
    12 * 3600 +
    time.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);
  const rowsByTrip = group(tables.stop_times, (row) => row.trip_id);

  return tables.trips
    .filter((trip) => services.includes(trip.service_id))
    .map((trip) =>
      sort(rowsByTrip.get(trip.trip_id), (row) => Number(row.stop_sequence)).map((row) => ({
        stop: row.stop_id,
        arrival: instant(row.arrival_time),
        departure: instant(row.departure_time),
        picksUp: Number(row.pickup_type) !== 1,
        setsDown: Number(row.drop_off_type) !== 1,
      })),
    );
}

/** `changeTime(stopId)` is the seconds that a change needs at a stop. */
export function createBruteForce(tables, dates, changeTime = () => 120) {
  const runs = dates.flatMap((date) => runsOn(tables, date));
  const served = new Set(runs.flat().map((call) => call.stop));
  const stops = new Map(
    tables.stops
      .filter((row) => served.has(row.stop_id))
      .map((row) => [row.stop_id, { lat: Number(row.stop_lat), lon: Number(row.stop_lon) }]),
  );
  const near = (place, radius) =>
    [...stops]
      .map(([id, stop]) => ({ id, metres: metresBetween(place, stop) }))
      .filter(({ metres }) => metres <= radius);
  const neighbours = new Map([...stops].map(([id, stop]) => [id, near(stop, 400)]));
  const timeToChange = (from, to) =>
    walkTime(metresBetween(stops.get(from), stops.get(to))) +
    (changeTime(from) + changeTime(to)) / 2;

  /** The earliest arrival with no more than 0, 1, 2… rides. */
  function earliestArrivals({ from, to }, start) {
    const ready = new Map(near(from, 800).map(({ id, metres }) => [id, start + walkTime(metres)]));
    const exits = near(to, 800);
    const reached = new Map();
    const usable = runs.filter(
      (run) => run.at(-1).arrival >= start && run[0].departure <= start + 86_400,
    );
    const arrivals = [Infinity];
    let improved = new Set(ready.keys());

    while (arrivals.length <= MOST_RIDES && improved.size > 0) {
      improved = new Set();
      for (const run of usable) {
        let isAboard = false;
        for (const { stop, arrival, departure, picksUp, setsDown } of run) {
          if (isAboard && setsDown && !(reached.get(stop) <= arrival)) {
            reached.set(stop, arrival);
            improved.add(stop);
          }
          isAboard ||= picksUp && ready.get(stop) <= departure;
        }
      }
      for (const stop of improved) {
        for (const { id } of neighbours.get(stop)) {
          ready.set(
            id,
            Math.min(ready.get(id) ?? Infinity, reached.get(stop) + timeToChange(stop, id)),
          );
        }
      }
      const atEnd = exits.map(({ id, metres }) => (reached.get(id) ?? Infinity) + walkTime(metres));
      arrivals.push(Math.min(...atEnd));
    }
    return Array.from({ length: MOST_RIDES + 1 }, (_, rides) => arrivals[rides] ?? arrivals.at(-1));
  }

  function isTimetabled(leg) {
    const [start, end] = [leg.startTime, leg.endTime].map(seconds);
    const isOn = (call) => call.departure === start && call.stop === leg.fromStopId && call.picksUp;
    const isOff = (call) => call.arrival === end && call.stop === leg.toStopId && call.setsDown;
    return runs.some(
      (run) =>
        run[0].departure <= start &&
        run.some(isOn) &&
        run.findLastIndex(isOff) > run.findIndex(isOn),
    );
  }

  function assertRideable({ from, to }, { departAt, arriveAt, legs }) {
    assert.deepEqual([legs[0].startTime, legs.at(-1).endTime], [departAt, arriveAt]);
    let [place, time, lastRide] = [from, departAt, undefined];
    for (const leg of legs) {
      assert.ok(metresBetween(place, leg.from) < 15 && leg.startTime >= time, 'legs join up');
      if (leg.mode === 'walk') {
        const needed = walkTime(metresBetween(leg.from, leg.to));
        assert.equal(seconds(leg.endTime) - seconds(leg.startTime), needed);
      } else {
        assert.ok(isTimetabled(leg), `no such ride: ${JSON.stringify(leg)}`);
        const gap = lastRide && seconds(leg.startTime) - seconds(lastRide.endTime);
        assert.ok(
          !lastRide || gap >= timeToChange(lastRide.toStopId, leg.fromStopId),
          'time to change',
        );
        lastRide = leg;
      }
      [place, time] = [leg.to, leg.endTime];
    }
    assert.ok(metresBetween(place, to) < 15, 'it reaches the destination');
  }

  /** Every itinerary can be ridden, none beats another, and nothing better than the first exists. */
  function assertBest(request, itineraries) {
    const scores = itineraries.map(({ departAt, arriveAt, legs }) => [
      -seconds(departAt),
      seconds(arriveAt),
      Math.max(1, legs.filter((leg) => leg.tripId).length),
    ]);
    for (const [index, itinerary] of itineraries.entries()) {
      assertRideable(request, itinerary);
      assert.ok(!(itinerary.departAt < request.departAt || itinerary.arriveAt > request.arriveBy));
      const asGood = scores.filter((other) =>
        other.every((value, axis) => value <= scores[index][axis]),
      );
      assert.equal(asGood.length, 1, 'one itinerary beats another');
    }
    assert.ok(itineraries.length <= 5);

    const [best] = itineraries;
    if (request.departAt) {
      const start = seconds(request.departAt);
      const offered = best ? seconds(best.arriveAt) : start + 86_401;
      assert.ok(
        earliestArrivals(request, start).at(-1) >= offered,
        'an earlier arrival was missed',
      );
    } else {
      const deadline = seconds(request.arriveBy);
      const later = best ? seconds(best.departAt) + 1 : deadline - 86_400;
      assert.ok(earliestArrivals(request, later).at(-1) > deadline, 'a later departure was missed');
    }
  }

  return { stops, earliestArrivals, assertBest };
}
