// The journeys being followed, as a new instance or a new timetable needs them.
import { decodePack, encodePack, readParts, writeParts } from '../../../store/packs.js';
import { isListed } from '../matching/runs.js';
import { newJourney } from '../tracking/journeys.js';

const FORMAT = 1;
// The encoder keeps the largest buffer that it ever needed, so it is given a little at a time.
const BATCH = 1000;
const HEAD_PATH = 'busState/head';
// Saves alternate between two places, so one that is cut off spoils nothing.
const slotPath = (revision) => `busState/journeys-${revision % 2}`;

const lengthOf = (run) => run.path.stopAlong.at(-1);

export const detachJourneys = ({ journeys, schedule }) =>
  [...journeys.values()]
    .filter(({ run }) => isListed(run))
    .map(({ id, run, tracks, forecast, cancellation, passedBefore }) => ({
      id,
      // A match holds for one version of the timetable, and is far quicker to follow than an id.
      match: { trip: run.trip, day: run.day, version: schedule.version },
      length: lengthOf(run),
      known: { tracks, forecast, cancellation, passedBefore },
    }));

/** When a new timetable redraws the line, a bus stays between the same two stops. */
function rescale(track, { leaveAlong }, scale) {
  if (scale === 1 || !track.along) return;
  const passed = track.leftAt.length;
  const latest = (leaveAlong[passed] ?? Infinity) - 1;
  track.along = Math.max(leaveAlong[passed - 1] ?? 0, Math.min(latest, track.along * scale));
  track.firstAlong *= scale;
}

export function attachJourneys(detached, schedule) {
  const journeys = new Map();
  for (const { id, match: before, length, known } of detached) {
    const match = before?.version === schedule.version ? before : schedule.byTripId(id);
    if (!match) continue;
    const run = schedule.runOf(match);
    for (const track of known.tracks) rescale(track, run.path, lengthOf(run) / length);
    journeys.set(id, Object.assign(newJourney(id, run), known));
  }
  return journeys;
}

export const readHead = async (store) => (await store.get(HEAD_PATH)) ?? { revision: 0 };

export async function loadJourneys(store, { format, revision, parts }) {
  if (format !== FORMAT) return [];
  return decodePack(await readParts(store, slotPath(revision), parts)).flatMap(decodePack);
}

export async function saveJourneys(store, fleet, revision) {
  const detached = detachJourneys(fleet);
  const batches = [];
  while (detached.length > 0) batches.push(encodePack(detached.splice(0, BATCH), { level: 1 }));
  const parts = await writeParts(store, slotPath(revision), encodePack(batches, { level: 0 }));
  await store.set(HEAD_PATH, { format: FORMAT, revision, parts });
}
