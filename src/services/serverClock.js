import { z } from 'zod';
import { createDeviceStore } from './deviceStore';

// Kept on the device so that saved boards still count down correctly after a restart with no signal.
const correction = createDeviceStore('clock', { offsetMs: z.number().catch(0) });

export function createServerClock(deviceClock) {
  return {
    now: () => deviceClock.now() + correction.getState().offsetMs,
    onCorrection: correction.subscribe,

    // The server read its clock at some moment during the call. Moving the offset only as far as that
    // proves it wrong keeps a slow answer from making countdowns jump.
    startTiming() {
      const sentAt = deviceClock.now();
      return (serverTime) => {
        const current = correction.getState().offsetMs;
        const offsetMs = Math.max(
          Math.min(current, serverTime - sentAt),
          serverTime - deviceClock.now(),
        );
        if (offsetMs !== current) correction.setState({ offsetMs });
      };
    },
  };
}
