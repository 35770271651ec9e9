import { londonDay } from '../../time/london.js';
import { createPlacer } from '../placing/createPlacer.js';
import { assembleAlertSet } from './assembleAlertSet.js';

/**
 * Gives a function that stores the set made from the feeds' `states`, and describes it. If nothing
 * has changed, that is the one `published` before.
 */
export function createPublisher(shelf) {
  let placing;

  async function placerFor(timetable) {
    if (!placing || placing.version !== timetable?.version) {
      placing = { version: timetable?.version, placer: createPlacer(await timetable?.catalogue()) };
    }
    return placing.placer;
  }

  return async function publish({ states, timetable, published, now }) {
    const read = Object.keys(states).filter((name) => states[name].pack);
    const basis = [
      timetable?.version,
      londonDay(now),
      ...read.map((name) => states[name].pack.path),
    ].join();
    if (basis === published?.basis) return published;
    const readings = await Promise.all(
      read.map(async (feed) => ({ feed, ...(await shelf.load(states[feed].pack)) })),
    );
    const { set, ...facts } = assembleAlertSet(readings, await placerFor(timetable), now);
    return { ...facts, basis, pack: await shelf.save('published', set, published?.pack) };
  };
}
