import { hopSeconds } from './hops.js';
export function predictTimes(history, run, track) {
  const { leaveAlong } = run.path;
  const hops = history.hopsOf(run.path);
  const times = track.leftAt.slice();
  const start = times.length ? track.fixedAt : Math.max(track.fixedAt, run.originTime);
  if (!times.length) times.push(start);
  let ahead = 0;
  for (let seq = times.length; seq < hops.length; seq++) {
    const share = Math.min(
      1,
      (leaveAlong[seq] - track.along) / (leaveAlong[seq] - leaveAlong[seq - 1]),
    );
    ahead +=
      share * hopSeconds(hops[seq], run.departures[seq] - run.departures[seq - 1], track.fixedAt);
    times.push(Math.round(start + ahead * 0.88));
  }
  return times;
}
