import { recordHop } from './hops.js';
export function learnFromMove(history, run, track, before) {
  const { leftAt } = track;
  for (let seq = Math.max(1, before.passed); seq < leftAt.length; seq++) {
    if (!leftAt[seq] || !leftAt[seq - 1] || track.fixedAt - before.at > 200) continue;
    recordHop(history.hopsOf(run.path)[seq], leftAt[seq] - leftAt[seq - 1], leftAt[seq]);
    history.noteChange(run.path, seq);
  }
}
