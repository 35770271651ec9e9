import { group, mode as commonest } from 'd3-array';
import { describeAuthor } from '../../feeds/siriSxAreas.js';
import { localAreaOf } from '../../timetable/stopKinds.js';

// Authors now and then write about a neighbour's stops.
const LEAST_HOME_SHARE = 0.15;

const areaWrittenAbout = ({ scopes }) =>
  commonest(scopes.flatMap(({ stops }) => stops.map(({ id }) => localAreaOf(id))));

function homeAreas(notices) {
  const areas = notices.map(areaWrittenAbout).filter(Boolean);
  return [...group(areas, (area) => area)]
    .filter(([, uses]) => uses.length >= LEAST_HOME_SHARE * areas.length)
    .map(([area]) => area);
}

/** `[author, areas]` pairs. An author who names no stop today keeps the areas known before. */
export function learnAuthorAreas(notices, known = []) {
  const areasByAuthor = new Map(known);
  for (const [author, written] of group(notices, (notice) => notice.author)) {
    const listed = describeAuthor(author).areas;
    const areas = listed.length > 0 ? listed : homeAreas(written);
    if (areas.length > 0) areasByAuthor.set(author, areas);
  }
  return [...areasByAuthor];
}
