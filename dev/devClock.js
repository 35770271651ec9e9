// The emulator's workers are separate processes, so the dev clock's setting is kept in a file:
// an offset from real time while it runs, or the instant at which it is held.
import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { systemClock } from '../functions/src/time/systemClock.js';

const readSetting = (file) => JSON.parse(readFileSync(file, 'utf8'));

export const followDevClock = (file) => ({
  ...systemClock,
  now() {
    const { heldAt, offset } = readSetting(file);
    return heldAt ?? systemClock.now() + offset;
  },
});

/** It begins held at `start`, or running in real time without one. */
export function createDevClock(file, start) {
  const clock = followDevClock(file);
  const isHeld = () => 'heldAt' in readSetting(file);

  function set(instant, held) {
    const setting = held ? { heldAt: instant } : { offset: instant - systemClock.now() };
    // Renamed into place, so that no reader sees half a file.
    writeFileSync(`${file}.next`, JSON.stringify(setting));
    renameSync(`${file}.next`, file);
  }

  set(start ?? systemClock.now(), start !== undefined);
  return {
    ...clock,
    isHeld,
    hold: (held) => set(clock.now(), held),
    runFrom: (instant = systemClock.now()) => set(instant, false),
    advance: (seconds) => set(clock.now() + seconds, isHeld()),
  };
}
