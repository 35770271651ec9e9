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
    const position = gridToLatLon(east, north);
    if (!id || !name || !position) return 'it has no code, name or position in Britain';
    onPlace({
      id,
      name,
      kind: 'town',
      locality: qualifier || parent,
      alsoKnownBy: qualifier && parent,
      ...position,
    });
    return undefined;
  });
