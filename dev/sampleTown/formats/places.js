import { districtAt, districts } from '../layout/districts.js';
import { between, toGrid } from '../layout/lattice.js';
import { mainStreets } from '../layout/mainStreets.js';
import { sideStreets } from '../layout/sideStreets.js';
import { toCsv, toZip } from './files.js';

const OPEN_NAMES_COLUMNS = `ID NAMES_URI NAME1 NAME1_LANG NAME2 NAME2_LANG TYPE LOCAL_TYPE
  GEOMETRY_X GEOMETRY_Y MOST_DETAIL_VIEW_RES LEAST_DETAIL_VIEW_RES MBR_XMIN MBR_YMIN MBR_XMAX
  MBR_YMAX POSTCODE_DISTRICT POSTCODE_DISTRICT_URI POPULATED_PLACE POPULATED_PLACE_URI
  POPULATED_PLACE_TYPE DISTRICT_BOROUGH DISTRICT_BOROUGH_URI DISTRICT_BOROUGH_TYPE COUNTY_UNITARY
  COUNTY_UNITARY_URI COUNTY_UNITARY_TYPE REGION REGION_URI COUNTRY COUNTRY_URI
  RELATED_SPATIAL_OBJECT SAME_AS_DBPEDIA SAME_AS_GEONAMES`.split(/\s+/);
const POSTCODE_LETTERS = 'ABDEFGHJLNPQRSTUWXYZ';
const BYTE_ORDER_MARK = '\uFEFF';

export const localitiesCsv = () =>
  toCsv(
    districts.map(({ code, name, parent, centre }) => ({
      NptgLocalityCode: code,
      LocalityName: name,
      QualifierName: '',
      ParentLocalityName: parent,
      SourceLocalityType: parent ? 'US' : 'U',
      Easting: Math.round(toGrid(centre).easting),
      Northing: Math.round(toGrid(centre).northing),
    })),
  );

function namedPlace(name, type, localType, place) {
  const { easting, northing } = toGrid(place);
  const district = districtAt(place);
  return {
    NAME1: name,
    TYPE: type,
    LOCAL_TYPE: localType,
    GEOMETRY_X: Math.round(easting),
    GEOMETRY_Y: Math.round(northing),
    POSTCODE_DISTRICT: district.postcodeDistrict,
    POPULATED_PLACE: district.name,
    COUNTRY: 'England',
  };
}

function streetAndPostcode({ name, corners }, index) {
  const middle = between(corners[0], corners.at(-1), 0.5);
  const base = POSTCODE_LETTERS.length;
  const letter = (number) => POSTCODE_LETTERS[Math.floor(number) % base];
  const inward = `${1 + Math.floor(index / base ** 2)}${letter(index / base)}${letter(index)}`;
  const postcode = `${districtAt(middle).postcodeDistrict} ${inward}`;
  return [
    { ID: `osgb${9e12 + index}`, ...namedPlace(name, 'transportNetwork', 'Named Road', middle) },
    { ID: postcode.replace(' ', ''), ...namedPlace(postcode, 'other', 'Postcode', middle) },
  ];
}

export function openNamesZip() {
  const rows = [...mainStreets, ...sideStreets].flatMap(streetAndPostcode);
  return toZip({
    'Doc/OS_Open_Names_Header.csv': `${BYTE_ORDER_MARK}${OPEN_NAMES_COLUMNS}\r\n`,
    'Data/SP66.csv': BYTE_ORDER_MARK + toCsv(rows, { columns: OPEN_NAMES_COLUMNS, header: false }),
  });
}
