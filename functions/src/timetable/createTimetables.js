import { cachedRead } from '../store/cachedRead.js';
import { openTimetable } from './openTimetable.js';
import { readPointer } from './storage.js';

const RECHECK_SECONDS = 60;

/** `current()` gives the timetable in service, which never changes, or null before any import. */
export function createTimetables({ store, clock }) {
  const watchPointer = () =>
    cachedRead({
      clock,
      seconds: RECHECK_SECONDS,
      async load(_key, known) {
        const pointer = await readPointer(store);
        return !pointer || pointer.version === known?.version
          ? known
          : openTimetable(store, pointer);
      },
    });
  let read = watchPointer();

  return {
    async current() {
      const timetable = await read();
      // Having no timetable is not remembered, so that the first import shows at once.
      if (!timetable) read = watchPointer();
      return timetable ?? null;
    },
  };
}
