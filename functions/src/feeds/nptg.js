import { gridToLatLon } from '../geo/nationalGrid.js';
import { eachCsvRecord } from './csv.js';

const COLUMNS = {
  name: 'NPTG',
  maxRows: 200_000,
  required: ['NptgLocalityCode', 'LocalityName', 'Easting', 'Northing'],
  optional: ['QualifierName', 'ParentLocalityName'],
};

/** The gazetteer's towns, villages and suburbs. The qualifier tells one Newport from another. */
export const readLocalities = (stream, onPlace, skipped) =>
  eachCsvRecord(stream, { ...COLUMNS, skipped }, ([id, name, east, north, qualifier, parent]) => {
    if (!id || !name || !(east > 0 && north > 0)) return 'it has no code, name or position';
    onPlace({
      id,
      name,
      kind: 'town',
      locality: qualifier || parent,
      alsoKnownBy: qualifier && parent,
      ...gridToLatLon(Number(east), Number(north)),
    });
    return undefined;
  });
