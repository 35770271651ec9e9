import { group, sort } from 'd3-array';
import { inBritain } from '../../geo/coverage.js';
import { metresBetween } from '../../geo/distance.js';
import {
  groupIdOf,
  isStationId,
  memberIdOf,
  stationIdOfPlatform,
  systemModeOf,
} from '../stationCodes.js';
import { isOnNetwork } from '../stopKinds.js';
import {
  headingName,
  plainStationName,
  singleSpaced,
  splitIndicator,
  standOf,
  stationName,
  tidyIndicator,
  unshouted,
} from '../stopNames.js';

const SAME_STATION_METRES = 500;
const NO_STREET = /^(?:\W*|n\/a|unknown|(?:minor|unclassified|unnamed) road)$/i;
const BEARING = /^(?:[NS][EW]?|[EW])$/;

// Every stop has every field from the start, which keeps 400,000 of them compact and quick.
const newStop = (id, { name, indicator }, mode, { lat, lon }) => ({
  id,
  name,
  indicator,
  mode,
  lat,
  lon,
  locality: '',
  parentLocality: undefined,
  code: undefined,
  street: undefined,
  bearing: undefined,
  changeSeconds: 0,
  isBay: false,
  registered: false,
  open: true,
  located: true,
  listed: false,
  routes: undefined,
  weeklyCalls: 0,
  opposite: undefined,
});

function addRegisterDetails(stop, row) {
  if (stop.registered) return;
  stop.registered = true;
  stop.open = row.open;
  stop.lat ??= row.lat;
  stop.lon ??= row.lon;
  stop.locality = row.locality;
  stop.parentLocality = row.parentLocality || undefined;
  stop.street = NO_STREET.test(row.street) ? undefined : unshouted(row.street);
}

/**
 * Makes one stop of all that the sources say about it, and one of a station's platforms. Add the
 * rail feed first, as its ids are the ones that Darwin knows, then the register, then the bus feed.
 */
export function createStopMerger() {
  const stops = [];
  const byId = new Map();
  const platforms = new Map();
  const indicators = new Map();

  const alias = (id, stop) => byId.has(id) || byId.set(id, stop);

  function add(stop) {
    stops.push(stop);
    byId.set(stop.id, stop);
    return stop;
  }

  function stationFor(id, row, mode) {
    if (byId.has(id)) return byId.get(id);
    // Bank, Stratford and others are each two stations of one name.
    const indicator = isOnNetwork(id, 'dlr') ? 'DLR' : undefined;
    const names = { name: stationName(row.name), indicator };
    const station = add(newStop(id, names, systemModeOf(id) ?? mode, row));
    alias(memberIdOf(id), station);
    return station;
  }

  function railStationFor(row) {
    const station = stationFor(groupIdOf(row.parentId || row.id), row, 'rail');
    station.code ??= row.code.toUpperCase() || undefined;
    station.changeSeconds = Math.max(station.changeSeconds, row.changeSeconds);
    // The feed also lists long-gone bus and tram links, which it names in capitals.
    if (!row.parentId && !station.registered) station.open = /[a-z]/.test(row.name);
    const tiploc =
      row.platform && row.id.endsWith(row.platform)
        ? row.id.slice(0, -row.platform.length)
        : row.id;
    for (const id of [row.id, tiploc, groupIdOf(tiploc)]) alias(id, station);
    return station;
  }

  function busFeedStopFor(row) {
    if (/^9[14]0[0G]/.test(row.id)) {
      const isRail = row.id.startsWith('910');
      const ownId = isRail || !row.boardable ? groupIdOf(row.id) : stationIdOfPlatform(row.id);
      const id = isStationId(row.parentId) ? row.parentId : ownId;
      return stationFor(id, { ...row, ...splitIndicator(row.name) }, isRail ? 'rail' : 'metro');
    }
    const stop = add(newStop(row.id, splitIndicator(singleSpaced(row.name || row.id)), 'bus', row));
    stop.code = row.code || undefined;
    return stop;
  }

  function addRegisteredRailStations(rows) {
    const namesakes = group(stops, (stop) => plainStationName(stop.name));
    const mainFirst = sort(
      rows,
      (row) => !row.name.startsWith('London '),
      (row) => stationName(row.name).length,
      (row) => row.id,
    );
    for (const row of mainFirst) {
      const id = groupIdOf(row.id);
      const name = plainStationName(row.name);
      const others = namesakes.get(name) ?? [];
      const twin = others.find(
        (other) => other.lat && metresBetween(other, row) < SAME_STATION_METRES,
      );
      const station = byId.get(id) ?? twin ?? stationFor(id, row, 'rail');
      namesakes.set(name, [...others, station]);
      alias(id, station);
      alias(row.id, station);
      addRegisterDetails(station, row);
    }
  }

  function addRegisteredStationPart(row) {
    const isPlatform = row.kind === 'platform';
    const station = stationFor(
      isPlatform ? stationIdOfPlatform(row.id) : groupIdOf(row.id),
      row,
      row.mode,
    );
    alias(row.id, station);
    addRegisterDetails(station, row);
    station.open ||= row.open;
    if (isPlatform) platforms.set(row.id, standOf(tidyIndicator(row.indicator)));
  }

  function addRegisteredStop(row) {
    if (byId.has(row.id)) return addRegisterDetails(byId.get(row.id), row);
    if (!indicators.has(row.indicator)) indicators.set(row.indicator, tidyIndicator(row.indicator));
    const names = {
      name: unshouted(singleSpaced(row.name)),
      indicator: indicators.get(row.indicator),
    };
    const stop = add(newStop(row.id, names, row.mode, row));
    stop.code = row.code || undefined;
    stop.bearing = BEARING.exec(row.bearing.toUpperCase())?.[0];
    stop.isBay = row.kind === 'bay';
    if (stop.bearing && !stop.isBay) stop.indicator ??= headingName(stop.bearing);
    return addRegisterDetails(stop, row);
  }

  function feedStopFor(row, source) {
    if (source === 'rail') return railStationFor(row);
    const stop = byId.get(row.id) ?? busFeedStopFor(row);
    alias(row.id, stop);
    return stop;
  }

  return {
    addRailFeed: (rows) => sort(rows, (row) => Boolean(row.parentId)).forEach(railStationFor),

    addRegister(rows) {
      addRegisteredRailStations(rows.filter((row) => row.mode === 'rail' && row.open));
      // A few councils list a station again under their own code, in place of its entrances.
      const parts = rows.filter((row) => row.mode !== 'bus' && /^9[34]00/.test(row.id));
      sort(parts, (row) => row.kind === 'platform').forEach(addRegisteredStationPart);
      for (const row of rows) if (row.mode === 'bus') addRegisteredStop(row);
    },

    addBusFeed(rows) {
      for (const row of rows) if (row.boardable) feedStopFor(row, 'bus');
    },

    /** Our `stop` and the `platform` there, for a feed's stop at which a trip calls. */
    placeOf(row, source) {
      const stop = feedStopFor(row, source);
      const platform = row.platform || platforms.get(row.id) || standOf(stop.indicator) || '';
      return { stop, platform: /^bus$/i.test(platform) ? '' : platform };
    },

    /**
     * The stops in use, and the other ids that lead to them. One abroad or of unknown position has a
     * board, but is not `listed` on the map or in search.
     */
    finish() {
      for (const stop of stops) {
        stop.listed = Boolean(stop.open || stop.routes) && stop.located && inBritain(stop);
      }
      const inUse = (stop) => stop.listed || stop.routes;
      const aliases = [...byId].filter(([id, stop]) => id !== stop.id && inUse(stop));
      return { stops: stops.filter(inUse), aliases };
    },
  };
}
