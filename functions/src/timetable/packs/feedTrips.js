// Live reports name trips by the feed's ids, which outweigh the timetable: only hashes are kept.
import { hashToNumber } from '../ids.js';
import { fromSteps, IntegerList, toSteps } from './columns.js';

/** Trips are numbered as in the network packed from the same patterns. */
export function packFeedTrips(patterns) {
  const keys = [];
  const trips = new IntegerList();
  let number = 0;
  for (const pattern of patterns) {
    for (const { feedKey, mergedFeedKeys } of pattern.trips) {
      for (const key of mergedFeedKeys ? new Set([feedKey, ...mergedFeedKeys]) : [feedKey]) {
        keys.push(key);
        trips.push(number);
      }
      number++;
    }
  }
  return { keys: new Float64Array(keys), trips: toSteps(trips.values()) };
}

/** Chains the keys by bucket in two typed arrays, a tenth of the memory that a Map would take. */
export function openFeedTrips({ keys, trips }) {
  fromSteps(trips);
  const firstInBucket = new Int32Array(keys.length + 1).fill(-1);
  const nextInBucket = new Int32Array(keys.length);
  const bucketOf = (key) => (key >>> 1) % firstInBucket.length;
  for (let entry = keys.length - 1; entry >= 0; entry--) {
    const bucket = bucketOf(keys[entry]);
    nextInBucket[entry] = firstInBucket[bucket];
    firstInBucket[bucket] = entry;
  }

  return {
    find(feedTripId) {
      const key = hashToNumber(feedTripId);
      const found = [];
      for (let entry = firstInBucket[bucketOf(key)]; entry >= 0; entry = nextInBucket[entry]) {
        if (keys[entry] === key) found.push(trips[entry]);
      }
      return found;
    },
  };
}
