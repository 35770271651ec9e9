import { group } from 'd3-array';
import { hashToNumber } from '../ids.js';
import { packCatalogue, packStations, packStopDetails } from '../packs/catalogue.js';
import { packDirectories } from '../packs/directory.js';
import { packFeedTrips } from '../packs/feedTrips.js';
import { packNetwork } from '../packs/network.js';
import { packCell } from '../packs/packCell.js';
import { packShapes } from '../packs/shapes.js';
import { packId, writePack } from '../storage.js';
import { splitIntoCells } from './splitIntoCells.js';

const LINES_PER_PACK = 12;
const PARALLEL_WRITES = 24;

/** Each is `[name, make]`, so that only a few packs are in memory at once. */
async function writePacks(store, version, packs) {
  const parts = {};
  for (let first = 0; first < packs.length; first += PARALLEL_WRITES) {
    const writes = packs.slice(first, first + PARALLEL_WRITES).map(async ([name, make]) => {
      parts[name] = await writePack(store, packId(version, name), make());
    });
    await Promise.all(writes);
  }
  return parts;
}

/** Writes every pack of a version, and gives the layout by which a reader finds them. */
export async function writeVersion(store, version, timetable) {
  const { patterns } = timetable;
  const cells = splitIntoCells(timetable);
  const directories = packDirectories(cells, timetable.aliases);

  const lines = group(patterns, (pattern) => pattern.service.line);
  const linePacks = Array.from({ length: Math.ceil(lines.size / LINES_PER_PACK) }, () => []);
  for (const [line, ofLine] of lines) linePacks[hashToNumber(line) % linePacks.length].push(ofLine);
  const packLines = (chosen) => ({
    network: packNetwork(chosen, ['locality']),
    shapes: packShapes(chosen),
  });

  const parts = await writePacks(store, version, [
    ['network', () => packNetwork(patterns)],
    ['shapes', () => packShapes(patterns)],
    ['feedTrips', () => packFeedTrips(patterns)],
    ['catalogue', () => packCatalogue(timetable)],
    ['stations', () => packStations(timetable)],
    ['stopDetails', () => packStopDetails(timetable)],
    ...directories.map((directory, index) => [`directory${index}`, () => directory]),
    ...cells.map((cell, index) => [`cell${index}`, () => packCell(cell)]),
    ...linePacks.map((chosen, index) => [`lines${index}`, () => packLines(chosen.flat())]),
  ]);

  return {
    parts,
    cellBounds: cells.map((cell) => cell.bounds),
    directoryStarts: directories.map((directory) => directory.ids[0]),
    linePackCount: linePacks.length,
  };
}
