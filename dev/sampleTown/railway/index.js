import { railBoards, railReasons, railServices } from './darwinAnswers.js';
import { railIncidents } from './incidents.js';

export { railwayTables } from './timetable.js';

export const railwayFeeds = { railBoards, railServices, railReasons, railIncidents };
