export async function findOppositeStop(timetable, stop) {
  return timetable.oppositeOf?.(stop.id);
}
