import { z } from 'zod';
import { DAY, MINUTE } from '../../functions/src/time/london.js';
import { SERVER_STATES } from './createFaults.js';
import { passTime } from './passTime.js';

const LONGEST_BACK_OFF = 5 * MINUTE;

export const control = (fields, run) => ({ input: z.object(fields), run });

/** The controls that every scene has. */
export function generalControls({ clock, faults, jobs, town }) {
  const feedNames = z.array(z.enum(Object.keys(faults.source)));
  return {
    holdClock: control({ held: z.boolean() }, ({ held }) => clock.hold(held)),

    wait: control(
      {
        seconds: z
          .int()
          .min(0)
          .max(7 * DAY),
      },
      ({ seconds }) => passTime(jobs, seconds),
    ),

    stopFeeds: control({ feeds: feedNames }, ({ feeds }) => {
      for (const feed of feeds) faults.stoppedFeeds.add(feed);
    }),

    startFeeds: control({ feeds: feedNames }, ({ feeds }) => {
      for (const feed of feeds) faults.stoppedFeeds.delete(feed);
    }),

    setServer: control({ state: z.enum(SERVER_STATES) }, ({ state }) => {
      faults.server = state;
    }),

    /** Mends everything, and skips to when the feeds have been read again. */
    reset: control({}, async () => {
      const wasStopped = faults.stoppedFeeds.size > 0;
      const wasStaged = town?.reset();
      faults.stoppedFeeds.clear();
      faults.server = 'working';
      if (wasStopped) await jobs.pollAfter(LONGEST_BACK_OFF);
      if (wasStaged) await jobs.pollAfter(MINUTE);
    }),
  };
}
