import { busStops } from '../layout/busStops.js';
import { districtAt } from '../layout/districts.js';
import { locate, toGrid } from '../layout/lattice.js';
import { metroStations, railStations } from '../layout/railLines.js';
import { toCsv } from './files.js';

function row(id, name, type, place, rest) {
  const { easting, northing } = toGrid(place);
  const { lat, lon } = locate(place);
  const district = districtAt(place);
  return {
    ATCOCode: id,
    CommonName: name,
    NptgLocalityCode: district.code,
    LocalityName: district.name,
    ParentLocalityName: district.parent,
    GridType: 'UKOS',
    Easting: Math.round(easting),
    Northing: Math.round(northing),
    Longitude: lon,
    Latitude: lat,
    StopType: type,
    Status: 'active',
    ...rest,
  };
}

const busStopRow = ({ id, name, place, code, street, indicator, bearing }) =>
  row(id, name, 'BCT', place, {
    NaptanCode: code,
    Street: street,
    Indicator: indicator,
    Bearing: bearing,
    BusStopType: 'MKD',
  });

const railStationRow = ({ tiploc, name, place }) =>
  row(`9100${tiploc}`, `${name} Rail Station`, 'RLY', place);

function metroStationRows({ id, platformIds, name, place }) {
  const fullName = `${name} Underground Station`;
  return [
    row(id.replace('940G', '9400'), fullName, 'MET', place),
    ...platformIds.map((platformId) => row(platformId, fullName, 'PLT', place)),
  ];
}

export const naptanCsv = () =>
  toCsv([
    ...busStops.map(busStopRow),
    ...railStations.map(railStationRow),
    ...metroStations.flatMap(metroStationRows),
  ]);
