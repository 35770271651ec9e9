import { z } from 'zod';
import { DAY } from '../../functions/src/time/london.js';
import { SERVER_STATES } from './createFaults.js';
import { passTime } from './passTime.js';

const SLOWEST_POLL_SECONDS = 300;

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

    /** Mends everything, and waits until the slowest feed has been read again. */
    reset: control({}, async () => {
      const feedsChanged = [faults.stoppedFeeds.size > 0, town?.reset()].some(Boolean);
      faults.stoppedFeeds.clear();
      faults.server = 'working';
      if (feedsChanged) await passTime(jobs, SLOWEST_POLL_SECONDS);
    }),
  };
}
