// Timetables count in minutes, so the 09:04 is not gone until 09:05.
export const SCHEDULED_GRACE_SECONDS = 59;

/** Turns a timetabled call, in place, into a row that nothing live is known of. */
export function asScheduled(call) {
  call.isRealtime = false;
  call.status = 'on_time';
  call.keepUntil = call.scheduledTime + SCHEDULED_GRACE_SECONDS;
  return call;
}
