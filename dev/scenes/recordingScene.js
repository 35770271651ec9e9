import { basename } from 'node:path';
import { systemClock } from '../../functions/src/time/systemClock.js';
import { openRecording } from '../recording/openRecording.js';
import { surveyTimetable } from './surveyTimetable.js';

export function recordingScene({ recording, at }) {
  const { source, stamps } = openRecording(recording);
  if (!source.busTimetable && !source.railTimetable && !source.stops) {
    throw new Error(`${recording} has no bus-gtfs.zip, rail-gtfs.zip or naptan.csv`);
  }
  const startAt = at ?? stamps[0] ?? systemClock.now();
  return {
    label: `Recording: ${basename(recording)}`,
    source,
    startAt,
    openingPolls: [...stamps.filter((stamp) => stamp < startAt), startAt],
    survey: surveyTimetable,
  };
}
