import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

const LEEDS = { lat: 53.7956, lon: -1.548 };
export const NELSON = { lat: 53.838, lon: -2.212 };

// prettier-ignore
const STOPS = [
  ['9100LEEDS', 'Leeds Rail Station', 'RLY', 'Leeds', LEEDS],
  ['2500A1', 'Leeds Road', 'BCT', 'Nelson', NELSON, 'lanadgjm'],
  ['2500A2', 'Post Office', 'BCT', 'Nelson', { lat: 53.839, lon: -2.213 }],
  ['4500A1', 'Post Office', 'BCT', 'Otley', { lat: 53.905, lon: -1.69 }],
  ['4500A2', 'Post Office', 'BCT', 'Morley', { lat: 53.745, lon: -1.6 }],
  ['4500A3', "St James's Hospital", 'BCT', 'Leeds', { lat: 53.807, lon: -1.52 }],
  ['4500A4', 'Otley Road', 'BCT', 'Leeds', { lat: 53.82, lon: -1.577 }],
  ['4500A5', 'Otley Road', 'BCT', 'Otley', { lat: 53.9, lon: -1.68 }],
  ['4500A6', 'Wellington St', 'BCT', 'Leeds', { lat: 53.796, lon: -1.553 }],
  ['4500A7', 'Hare & Hounds', 'BCT', 'Morley', { lat: 53.74, lon: -1.61 }],
  ['4500A8', 'Belfast Road', 'BCT', 'Morley', { lat: 53.741, lon: -1.611 }],
];

const naptan = Papa.unparse(
  STOPS.map(([ATCOCode, CommonName, StopType, LocalityName, { lat, lon }, NaptanCode = '']) => ({
    ...{ ATCOCode, NaptanCode, CommonName, StopType, LocalityName },
    ...{ Latitude: lat, Longitude: lon, Status: 'active' },
  })),
);

export const LOCALITIES = `NptgLocalityCode,LocalityName,QualifierName,ParentLocalityName,Easting,Northing
E1,Leeds,W Yorks,,430163,433593
E2,Leeds,Kent,,582355,153190
E3,Perth,,,311740,723470
`;

const OPEN_NAMES_HEADER =
  'ID,NAME1,NAME2,TYPE,LOCAL_TYPE,GEOMETRY_X,GEOMETRY_Y,POSTCODE_DISTRICT,POPULATED_PLACE,COUNTY_UNITARY';
const OPEN_NAMES_TILE = [
  'os1,Briggate,,transportNetwork,Named Road,430250,433600,LS1,Leeds,',
  'os2,Briggate,,transportNetwork,Section Of Named Road,430250,433700,LS1,Leeds,',
  'os3,Leeds,,populatedPlace,City,430000,433500,LS1,,West Yorkshire',
  'os4,Tŷ Croes,Cross House,populatedPlace,Hamlet,234800,372300,LL63,,Ynys Môn',
  'LS14DY,LS1 4DY,,other,Postcode,429900,433300,,Leeds,',
  'LS141AB,LS14 1AB,,other,Postcode,435000,437000,,Leeds,',
];

const openNames = zipSync({
  'Doc/OS_Open_Names_Header.csv': strToU8(`\ufeff${OPEN_NAMES_HEADER}\r\n`),
  'Data/SE22.csv': strToU8(`\ufeff${OPEN_NAMES_TILE.join('\r\n')}\r\n`),
});

export const placeFeeds = () => ({
  stops: () => naptan,
  localities: () => LOCALITIES,
  openNames: () => openNames,
});
