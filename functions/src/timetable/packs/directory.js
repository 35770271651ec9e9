// The directory leads from a stop's id, or a platform's, to its address: a cell and a place in it.
// It is sorted by id and cut into pages, so that one town's stops mostly share a page.
import { bisectRight, range } from 'd3-array';
import { LRUCache } from 'lru-cache';

export const MAX_CELL_STOPS = 512;
const IDS_PER_PAGE = 4000;

export const cellOfAddress = (address) => Math.floor(address / MAX_CELL_STOPS);
export const placeOfAddress = (address) => address % MAX_CELL_STOPS;

export function packDirectories(cells, aliases) {
  const addresses = new Map();
  cells.forEach(({ stops }, cell) => {
    stops.forEach((stop, place) => addresses.set(stop.id, cell * MAX_CELL_STOPS + place));
  });
  for (const [id, stop] of aliases) addresses.set(id, addresses.get(stop.id));

  const sorted = [...addresses.keys()].sort();
  return range(0, sorted.length, IDS_PER_PAGE).map((first) => {
    const ids = sorted.slice(first, first + IDS_PER_PAGE);
    return { ids, addresses: Int32Array.from(ids, (id) => addresses.get(id)) };
  });
}

/** Gives `addressOf(id)`, to be awaited. `starts` holds the first id of each page. */
export function openDirectory(starts, readPage) {
  const known = new Map();
  const pages = new LRUCache({
    max: starts.length,
    async fetchMethod(page) {
      const { ids, addresses } = await readPage(page);
      ids.forEach((id, index) => known.set(id, addresses[index]));
      return true;
    },
  });

  async function lookUp(id) {
    await pages.fetch(Math.max(0, bisectRight(starts, id) - 1));
    return known.get(id);
  }
  return (id) => known.get(id) ?? lookUp(id.toUpperCase());
}
