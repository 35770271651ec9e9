import { inLondon, MINUTE_MS, toMs } from '../../format/time';
import { sentence } from '../../format/words';

const MARKS = 'abcdefghijklmnopqrstuvwxyz';
const STILL_RUNNING_MS = 60 * MINUTE_MS;
const FEWEST_TO_FOLD = 12;

function commonest(values) {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0];
}

function partOfDay(time, date) {
  if (time.toISODate() > date) return 'After midnight';
  if (time.hour < 12) return 'Morning';
  return time.hour < 18 ? 'Afternoon' : 'Evening';
}

const markOf = (index) => MARKS[index % MARKS.length].repeat(1 + Math.floor(index / MARKS.length));

// A direction's trips on the service day `date`, as cells of a printed timetable: those that start
// or end somewhere unusual carry the letter of a note.
export function timetableOf({ headsign, trips }, date) {
  const origin = commonest(trips.map((trip) => trip.originName));
  const notes = new Map();
  const cells = trips.map((trip) => {
    const note = sentence(
      trip.originName !== origin && `from ${trip.originName}`,
      trip.headsign !== headsign && `to ${trip.headsign}`,
    );
    if (note && !notes.has(note)) notes.set(note, markOf(notes.size));
    const time = inLondon(trip.departureTime);
    return {
      trip,
      leavesAt: toMs(trip.departureTime),
      time: time.toFormat('HH:mm'),
      part: partOfDay(time, date),
      mark: notes.get(note),
    };
  });
  return {
    origin,
    notes: [...notes].map(([text, mark]) => ({ mark, text })),
    cells: cells.sort((a, b) => a.leavesAt - b.leavesAt),
  };
}

// Rows of `columns` cells, so that a list can draw only those in view. A part of the day starts a
// new row, which has its `heading`.
export function gridRows(cells, columns) {
  const rows = [];
  for (const cell of cells) {
    const last = rows.at(-1);
    if (last?.cells[0].part !== cell.part) rows.push({ heading: cell.part, cells: [cell] });
    else if (last.cells.length === columns) rows.push({ cells: [cell] });
    else last.cells.push(cell);
  }
  return rows;
}

// How many of today's first cells to fold away, so that the next trip is near the top. Those that
// left lately stay, as they may not have reached the rider yet.
export function longGoneCount(cells, now) {
  const count = cells.filter((cell) => cell.leavesAt < now - STILL_RUNNING_MS).length;
  return count >= FEWEST_TO_FOLD && count < cells.length ? count : 0;
}
