import { isDeepStrictEqual } from 'node:util';
import { group } from 'd3-array';
import { digestOf } from '../../store/digest.js';
import { MINUTE } from '../../time/london.js';
import { periodAt } from '../periods.js';

// Trouble that clears and comes back within this time is the same trouble.
const RELAPSE = 30 * MINUTE;

const contentOf = ({ severity, title, description, advice, periods, scopes }) =>
  JSON.stringify([severity, title, description, advice, periods, scopes]);

/**
 * TfL gives no ids and rewrites a notice as events unfold. One keeps the key of the notice before it
 * on the same subject: the one in the same words if there is one, else any that is not yet taken.
 */
function inheritKeys(notices, earlier, now) {
  const free = new Set(earlier.filter((old) => old.subject && periodAt(old, now - RELAPSE)));
  const bySubject = group(free, ({ subject }) => subject);
  const keys = new Map();
  const likenesses = [
    (a, b) => a.description === b.description && isDeepStrictEqual(a.periods, b.periods),
    (a, b) => a.description === b.description,
    () => true,
  ];
  for (const isAlike of likenesses) {
    for (const notice of notices.filter((fresh) => fresh.subject && !keys.has(fresh))) {
      const match = bySubject
        .get(notice.subject)
        ?.find((old) => free.has(old) && isAlike(old, notice));
      if (free.delete(match)) keys.set(notice, match.key);
    }
  }
  const newKey = ({ subject, periods, description }) =>
    `${subject}:${periods[0].from}:${digestOf(description)}`;
  return notices.map((notice) => ({
    ...notice,
    key: notice.key ?? keys.get(notice) ?? newKey(notice),
  }));
}

/** Adds `firstSeen` and `changedAt` by our clock. Authors do not always date their edits. */
export function withHistory(fresh, old, now) {
  const notice = fresh.undated && old?.undated ? { ...fresh, periods: old.periods } : fresh;
  const stamp = notice.updatedAt > 0 ? Math.min(notice.updatedAt, now) : now;
  if (!old) return { ...notice, firstSeen: now, changedAt: now, updatedAt: stamp };
  const { firstSeen, changedAt, updatedAt } = old;
  if (contentOf(notice) === contentOf(old)) return { ...notice, firstSeen, changedAt, updatedAt };
  return { ...notice, firstSeen, changedAt: now, updatedAt: stamp > updatedAt ? stamp : now };
}

/** Follows a feed's notices from its last reading to this one. */
export function carryOver({ notices, skipped }, previous, now) {
  const standing = previous?.notices ?? [];
  const earlier = [
    ...standing,
    ...(previous?.gone ?? []).filter((old) => old.goneAt > now - RELAPSE),
  ];
  const byKey = group(earlier, ({ key }) => key);
  const sameAs = (notice) => {
    const namesakes = byKey.get(notice.key) ?? [];
    return namesakes.find((old) => contentOf(old) === contentOf(notice)) ?? namesakes[0];
  };
  const current = [
    ...inheritKeys(notices, earlier, now).map((notice) => withHistory(notice, sameAs(notice), now)),
    // A bad edit is no withdrawal.
    ...standing.filter((old) => skipped.some(({ key }) => key === (old.entry ?? old.key))),
  ];
  const keys = new Set(current.map(({ key }) => key));
  const gone = earlier.filter((old) => old.subject && !keys.has(old.key));
  return { notices: current, gone: gone.map((old) => ({ goneAt: now, ...old })) };
}
