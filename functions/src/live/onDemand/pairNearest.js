/**
 * Pairs each item with one of `candidatesOf(item)` at most, the cheapest pairs first, and gives a
 * Map from item to candidate. `costOf` is Infinity for two that cannot be the same thing.
 */
export function pairNearest(items, candidatesOf, costOf) {
  const options = [];
  for (const item of items) {
    for (const candidate of candidatesOf(item)) {
      const cost = costOf(item, candidate);
      if (cost < Infinity) options.push({ item, candidate, cost });
    }
  }

  const pairs = new Map();
  const taken = new Set();
  for (const { item, candidate } of options.sort((a, b) => a.cost - b.cost)) {
    if (pairs.has(item) || taken.has(candidate)) continue;
    pairs.set(item, candidate);
    taken.add(candidate);
  }
  return pairs;
}
