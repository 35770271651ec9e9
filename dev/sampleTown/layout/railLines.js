import { locate, trace } from './lattice.js';

export const RAILWAY_ROW = 5.5;

const railStation = (name, crs, tiploc, u) => {
  const place = [u, RAILWAY_ROW];
  return { id: `910G${tiploc}`, name, crs, tiploc, place, ...locate(place) };
};

/** West to east. Two at each end are in other towns. */
export const railStations = [
  railStation('Market Averley', 'MAV', 'MKTAVLY', -150),
  railStation('Stoke Hallow', 'SHX', 'STKHALW', -75),
  railStation('Westmoor', 'WMX', 'WSTMOOR', -23),
  railStation('Wendbury Central', 'WBX', 'WNDBRYC', 3.5),
  railStation('Eastwell Parkway', 'EWP', 'ESTWLPW', 40.5),
  railStation('Thorpe Lacey', 'TLX', 'THRPLCY', 100),
  railStation('Kingsmere', 'KMX', 'KNGSMER', 175),
];

const metroStation = (name, code, place) => ({
  id: `940GZZLU${code}`,
  platformIds: [`9400ZZLU${code}1`, `9400ZZLU${code}2`],
  name,
  place,
  ...locate(place),
});

/** North-west to south-east. */
export const metroStations = [
  metroStation('University', 'XUN', [-20, 14.6]),
  metroStation('College Green', 'XCG', [-12.4, 7.4]),
  metroStation('Northgate', 'XNG', [-2.4, 4.4]),
  metroStation('Guildhall', 'XGH', [2.5, 0.5]),
  metroStation('Wend Bridge', 'XWB', [3.4, -7.4]),
  metroStation('Foundry End', 'XFE', [10.4, -15.6]),
  metroStation('Retail Park', 'XRP', [16.6, -21.8]),
];

export const railwayPath = trace(
  railStations.map(({ place }) => place),
  1,
);
export const metroPath = trace(
  metroStations.map(({ place }) => place),
  1,
);
