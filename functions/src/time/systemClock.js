import { setTimeout } from 'node:timers/promises';

export const systemClock = {
  now: () => Math.floor(Date.now() / 1000),
  sleep: (seconds) => setTimeout(seconds * 1000),
};
