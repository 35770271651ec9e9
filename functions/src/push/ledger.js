// The ledger is what the job has already seen in force, so that it can tell what has just started.
// An entry has the alert's `ids`, the day it was `lastListed`, and for the period that ends at
// `until`, the `topics` that it has reached at severity `rank`.
import { group, max } from 'd3-array';
import { endOf, isInForce, periodAt } from '../alerts/periods.js';
import { rankOf } from '../alerts/severity.js';
import { uniqueBy } from '../alerts/unique.js';
import { DAY, HOUR, londonDay } from '../time/london.js';
import { areaTopic } from './subscriptions.js';

// Longer than the gap between the periods of a monthly closure.
const DAYS_REMEMBERED = 60;

export const isWorthPushing = (alert, now) =>
  rankOf(alert?.severity) >= rankOf('warning') && isInForce(alert, now);

export const topicsOf = (reaches, set) =>
  new Set(
    reaches.flatMap((reach) => [...set.stopIdsOf(reach), ...(reach.areas ?? []).map(areaTopic)]),
  );

/** A feed that renumbers its alerts, or a timetable that joins one to more stops, brings no news. */
function isNews(alert, entries, now) {
  if (entries.length === 0) return Math.max(periodAt(alert, now).from, alert.updatedAt) > now - DAY;
  return rankOf(alert.severity) > max(entries, ({ rank }) => rank) || alert.changedAt > now - HOUR;
}

/** One alert's entries after this run, and the `start` to announce, if there is one. */
function follow(alert, known, { set, now }) {
  const ids = [...new Set([...alert.ids, ...known.flatMap((entry) => entry.ids)])].sort();
  const seen = { ids, lastListed: londonDay(now) };
  if (!isWorthPushing(alert, now)) {
    return { entries: known.map((entry) => ({ ...entry, ...seen })) };
  }

  const period = periodAt(alert, now);
  const rank = rankOf(alert.severity);
  const standing = { ...seen, until: endOf(period) };
  const entries = known
    .filter(({ until }) => until > period.from)
    .map((entry) => ({ ...entry, ...standing }));
  const reached = new Set(entries.flatMap((entry) => (entry.rank >= rank ? entry.topics : [])));
  const topics = [...topicsOf(alert.reaches, set)].filter((topic) => !reached.has(topic));
  if (topics.length === 0) return { entries };

  const loud = topicsOf(
    alert.reaches.filter((reach) => !reach.quiet),
    set,
  );
  const news = isNews(alert, entries, now) ? topics.filter((topic) => loud.has(topic)) : [];
  return {
    entries: [...entries, { ...standing, rank, topics }],
    start:
      news.length > 0 ? { alertId: alert.ids[0], alertIds: ids, rank, topics: news } : undefined,
  };
}

/** An alert that has been gone for days would start afresh, so only its ids are still of use. */
const thinned = (entry, today) =>
  today - entry.lastListed > 2 ? { ...entry, topics: [], until: 0 } : entry;

/** Gives the next `ledger`, the `starts` to announce, and the alert ids now `forgotten`. */
export function updateLedger({ feeds = [], entries = [] } = {}, { set, feedsRead, now }) {
  const today = londonDay(now);
  const pairs = entries.flatMap((entry) => entry.ids.map((id) => ({ id, entry })));
  const byId = group(pairs, ({ id }) => id);
  const followed = set.alerts.map((alert) => {
    const known = new Set(alert.ids.flatMap((id) => byId.get(id) ?? []).map(({ entry }) => entry));
    return { alert, ...follow(alert, [...known], { set, now }) };
  });
  const unlisted = entries.filter(({ ids }) => !ids.some(set.find));
  const isRemembered = ({ lastListed }) => today - lastListed <= DAYS_REMEMBERED;

  return {
    ledger: {
      feeds: feedsRead,
      entries: uniqueBy(
        [
          ...followed.flatMap((one) => one.entries),
          ...unlisted.filter(isRemembered).map((entry) => thinned(entry, today)),
        ],
        (entry) => JSON.stringify(entry),
      ),
    },
    // Whatever a feed holds when it is first read had started before we were listening.
    starts: followed.flatMap(({ alert, start }) =>
      start && feeds.includes(alert.feed) ? start : [],
    ),
    forgotten: unlisted.filter((entry) => !isRemembered(entry)).flatMap(({ ids }) => ids),
  };
}
