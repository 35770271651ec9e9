import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { notFound } from '../../functions/src/middleware/refusals.js';
import { HOUR, MINUTE } from '../../functions/src/time/london.js';
import { lines, linesNamed } from '../sampleTown/buses/lines.js';
import { busStops } from '../sampleTown/layout/busStops.js';
import { homeStop } from '../sampleTown/riderPlaces.js';
import { createBusStaging } from './createBusStaging.js';
import { control } from './generalControls.js';
import { passTime } from './passTime.js';

const lineName = z.enum(lines.map(({ name }) => name));
const stopId = z.string().default(homeStop.id);
const tripId = z.string();
const seq = z.int().min(0);

function busStop(id) {
  const stop = busStops.find((candidate) => candidate.id === id);
  if (!stop) throw notFound('bus stop');
  return stop;
}

/** What can be made to happen in the sample town. It all reaches the app through the feeds. */
export function townControls(parts) {
  const { clock, jobs, town } = parts;
  const buses = createBusStaging(parts);

  // The functions keep alerts for part of a minute, which a held clock would never see out.
  const awaitAlertPoll = () => passTime(jobs, clock.isHeld() ? MINUTE : 0);

  async function publishAlert({ stopId, lines: names, startsIn, lasts, title, ...notice }) {
    const stop = busStop(stopId);
    const from = clock.now() + startsIn;
    const published = { id: notice.id, title: title ?? `Police incident at ${stop.name}` };
    town.extraNotices.set(notice.id, {
      ...notice,
      ...published,
      createdAt: clock.now(),
      periods: [{ from, to: from + lasts }],
      stops: [stop],
      lines: names && linesNamed(...names),
    });
    await awaitAlertPoll();
    return published;
  }

  return {
    stageBus: control(
      {
        stopId,
        line: lineName.optional(),
        dueIn: z.int().min(30).default(90),
        late: z.boolean().default(false),
      },
      buses.stage,
    ),
    loseSignal: control({ tripId }, buses.loseSignal),
    cancelBus: control({ tripId }, buses.cancel),
    reachStop: control({ tripId, seq }, buses.reachStop),
    passStop: control({ tripId, seq }, buses.passStop),
    finishTrip: control({ tripId }, buses.finish),

    publishAlert: control(
      {
        id: z.string().default(randomUUID),
        stopId,
        lines: z.array(lineName).optional(),
        severity: z.enum(['info', 'warning', 'severe']).default('severe'),
        title: z.string().optional(),
        description: z.string().default('Buses are being held while the road is cleared.'),
        advice: z.string().default('Allow 30 minutes more for your journey.'),
        startsIn: z.int().default(0),
        lasts: z
          .int()
          .positive()
          .default(2 * HOUR),
      },
      publishAlert,
    ),
    withdrawAlert: control({ id: z.string() }, ({ id }) => {
      town.extraNotices.delete(id);
      return awaitAlertPoll();
    }),
  };
}
