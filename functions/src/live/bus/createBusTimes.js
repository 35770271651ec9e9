import { feedStateAt } from './coverage.js';
import { BUS_FEEDS, POSITION_FEEDS } from './feedNames.js';
import { MARKER_SECONDS } from './limits.js';
import { lookBackAt, toDepartures } from './overlay/departures.js';
import { markTrip, vehicleOf } from './overlay/trip.js';
import { tidyPlate } from './published/plates.js';
import { createLiveReader } from './published/reader.js';
import { PLATES_SHARD, shardAt } from './published/shards.js';

const NOTHING = {};

/** The live source for buses: lays what the poller publishes over boards and trips. */
export function createBusTimes({ store, clock, feeds, log }) {
  const configured = BUS_FEEDS.filter((name) => feeds[name]);
  const hasPositions = POSITION_FEEDS.some((name) => feeds[name]);
  const reader = createLiveReader({ store, clock, log });
  const read = (shard, mode) =>
    configured.length === 0 || mode === 'rail' ? NOTHING : reader.shard(shard);

  // A few trams and ferries report too, but their stop codes are national and name no area.
  function feedAt({ id, mode, routeIds }, { status, content }, now) {
    const isCovered =
      mode === 'bus' ||
      mode === 'coach' ||
      routeIds.some((routeId) => content?.lines.get(routeId)?.trackedAt);
    return hasPositions && isCovered ? feedStateAt(status, id, now) : 'none';
  }

  return {
    coversStop: () => true,
    coversTrip: () => true,

    async board({ timetable, stop, now, until }) {
      const live = await read(shardAt(stop), stop.mode);
      const feed = feedAt(stop, live, now);
      const calls = await timetable.callsAt(stop.id, now - lookBackAt(stop, live.content), until);
      return { departures: toDepartures(calls, live.content, feed, now), feed };
    },

    async journey({ trip, now }) {
      if (!trip) return null;
      const [origin] = trip.stopTimes;
      const live = await read(shardAt(origin), trip.mode);
      const feed = feedAt(
        { id: origin.stopId, mode: trip.mode, routeIds: [trip.routeId] },
        live,
        now,
      );
      const sighting = live.content?.find(trip.id);
      if (!sighting) return { trip, feed };
      markTrip(trip, sighting, now);
      return { trip, vehicle: vehicleOf(trip, sighting, now), feed };
    },

    async vehicleByPlate({ plate, now }) {
      const vehicleId = tidyPlate(plate);
      const position = (await read(PLATES_SHARD)).content?.get(vehicleId);
      return now - position?.timestamp <= MARKER_SECONDS ? { vehicleId, ...position } : undefined;
    },

    async health() {
      const { status } = configured.length > 0 ? await reader.status() : NOTHING;
      const lastSuccessOf = (name) => [name, { lastSuccess: status?.feeds[name]?.lastSuccess }];
      return { feeds: Object.fromEntries(configured.map(lastSuccessOf)), buses: status?.buses };
    },
  };
}
