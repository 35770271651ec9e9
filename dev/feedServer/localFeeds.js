import { describeFeeds, PUBLISHERS } from '../../functions/src/config/feeds.js';
import { LOCAL_KEYS } from './createFeedApp.js';

/** The backend's `feeds`, pointed at a local feed server. Those not named are not configured. */
export function localFeeds(origin, names) {
  const hosts = Object.fromEntries(Object.keys(PUBLISHERS).map((name) => [name, origin]));
  const feeds = describeFeeds({ hosts, keys: LOCAL_KEYS });
  return Object.fromEntries(names.map((name) => [name, feeds[name]]));
}
