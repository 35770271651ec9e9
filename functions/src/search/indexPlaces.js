import { group, least } from 'd3-array';
import { downloadStream, withDownloadedFile } from '../feeds/download.js';
import { readLocalities } from '../feeds/nptg.js';
import { readOpenNames } from '../feeds/openNames.js';
import { metresBetween } from '../geo/distance.js';
import { createIndexBuilder } from './buildIndex.js';
import { postcodeArea, postcodeLine } from './postcodes.js';
import { POINTS, stopProminence, STREET_PROMINENCE, townProminence } from './ranking.js';

const TOWN_RADIUS_METRES = 20_000;
const LANDMARK_STOPS = 100;

const MODE_WORDS = {
  rail: 'rail station',
  metro: 'underground tube metro dlr station',
  subway: 'subway underground station',
  tram: 'tram stop',
  ferry: 'ferry terminal',
};

/** Gives the number of stops in the town of some name around a point, as a measure of its size. */
export function createStopCounter(stops) {
  const byLocality = group(stops, (stop) => stop.locality);
  const byParent = group(stops, (stop) => stop.parentLocality);
  return (name, point) =>
    [byLocality, byParent]
      .flatMap((groups) => (name && groups.get(name)) || [])
      .filter((stop) => metresBetween(stop, point) < TOWN_RADIUS_METRES).length;
}

/** What a station is called in its own town: Kings Cross, Piccadilly, High Street. */
const localName = ({ name, locality, parentLocality }) =>
  name.replace(/ \(.*\)/, '').replace(`${parentLocality || locality} `, '');

export function indexStops(stops, countStops) {
  const builder = createIndexBuilder();
  for (const stop of stops) {
    const modeWords = MODE_WORDS[stop.mode];
    const townStops = modeWords ? countStops(stop.parentLocality || stop.locality, stop) : 0;
    const point = {
      ...stop,
      code: stop.code?.toUpperCase(),
      alsoKnownBy: [stop.parentLocality, stop.indicator, modeWords].join(' '),
      prominence: stopProminence(stop, townStops),
    };
    builder.add(point);
    const alias = modeWords && localName(stop);
    if (alias && alias !== stop.name) {
      builder.add({ ...point, alias, prominence: point.prominence + POINTS.alias });
    }
  }
  return { index: builder.finish() };
}

export async function indexTowns(feed, countStops, skipped) {
  const towns = [];
  const add = (town) => towns.push({ ...town, stopCount: countStops(town.name, town) });
  await readLocalities(downloadStream(feed, { timeoutSeconds: 120 }), add, skipped);

  // The gazetteer gives most villages no county, so they are placed by the nearest sizeable town.
  const landmarks = towns.filter((town) => town.stopCount >= LANDMARK_STOPS);
  function whereabouts(town) {
    const landmark = least(landmarks, (other) => metresBetween(town, other)) ?? town;
    return landmark === town ? town.name : `near ${landmark.name}`;
  }
  const builder = createIndexBuilder();
  for (const town of towns) {
    const locality = town.locality || whereabouts(town);
    builder.add({ ...town, locality, prominence: townProminence(town.stopCount) });
  }
  return { index: builder.finish() };
}

export async function indexStreets(feed, countStops, skipped) {
  const builder = createIndexBuilder();
  const postcodes = {};
  function add(place) {
    if (place.kind === 'postcode') {
      (postcodes[postcodeArea(place.name)] ??= []).push(postcodeLine(place));
    } else if (place.kind === 'town') {
      // Just under its twin from the localities file, which has the better description.
      builder.add({ ...place, prominence: townProminence(countStops(place.name, place)) - 1 });
    } else {
      builder.add({ ...place, prominence: STREET_PROMINENCE });
    }
  }
  await withDownloadedFile(feed, { timeoutSeconds: 600, maxBytes: 400e6 }, (file) =>
    readOpenNames(file, add, skipped),
  );
  Object.values(postcodes).forEach((lines) => lines.sort());
  return { index: builder.finish(), ...postcodes };
}
