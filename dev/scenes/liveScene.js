import { describeFeeds, PUBLISHERS } from '../../functions/src/config/feeds.js';
import { surveyTimetable } from './surveyTimetable.js';

export function liveScene({ region, mirror }) {
  const hosts = Object.fromEntries(
    Object.entries(PUBLISHERS).map(([publisher, origin]) => [publisher, mirror ?? origin]),
  );
  return {
    label: `Live feeds: ${region.replaceAll('_', ' ')}`,
    feeds: describeFeeds({ hosts, region }),
    openingPolls: [],
    survey: surveyTimetable,
  };
}
