import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { gridToLatLon } from '../geo/nationalGrid.js';
import { eachCsvRecord } from './csv.js';
import { FeedError } from './download.js';
import { withZip } from './zip.js';

const MAX_UNZIPPED_BYTES = 4e9;
const HEADER_FILE = /_headers?\.csv$/i;

const COLUMNS = {
  required: ['ID', 'NAME1', 'TYPE', 'LOCAL_TYPE', 'GEOMETRY_X', 'GEOMETRY_Y'],
  optional: ['NAME2', 'POSTCODE_DISTRICT', 'POPULATED_PLACE', 'DISTRICT_BOROUGH', 'COUNTY_UNITARY'],
};

// "Section Of Named Road" and the like repeat a road, and are left out with hills and woods.
const KINDS = new Map([
  ['populatedplace', 'town'],
  ['named road', 'street'],
  ['postcode', 'postcode'],
]);

// A tile has no header row of its own.
async function* underHeader(header, tile) {
  yield `${header.trim()}\n`;
  for await (const piece of (await tile.open()).setEncoding('utf8'))
    yield piece.replace('\ufeff', '');
}

/** Settlements, streets and postcodes. A place with two names, as in Wales, comes once for each. */
export function readOpenNames(zip, onPlace, skipped) {
  function readRow([id, name, type, localType, east, north, otherName, district, ...areas]) {
    const kind = KINDS.get(type.toLowerCase()) ?? KINDS.get(localType.toLowerCase());
    if (!kind) return undefined;
    const position = gridToLatLon(east, north);
    if (!id || !name || !position) return 'it has no id, name or position in Britain';
    const locality = areas.find((area) => area && area !== name) ?? '';
    const place = { id, kind, locality, alsoKnownBy: district, ...position };
    onPlace({ ...place, name });
    if (otherName) onPlace({ ...place, name: otherName });
    return undefined;
  }

  return withZip(zip, { maxBytes: MAX_UNZIPPED_BYTES }, async (files) => {
    const headerFile = files.find((file) => HEADER_FILE.test(file.name));
    if (!headerFile) throw new FeedError('Open Names has no OS_Open_Names_Header.csv');
    const header = await text(await headerFile.open());
    for (const tile of files.filter((file) => /\.csv$/i.test(file.name) && file !== headerFile)) {
      const stream = Readable.from(underHeader(header, tile), { objectMode: false });
      await eachCsvRecord(stream, { ...COLUMNS, name: tile.name, skipped }, readRow);
    }
  });
}
