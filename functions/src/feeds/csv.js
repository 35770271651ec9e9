import Papa from 'papaparse';
import { FeedError } from './download.js';

const MAX_LINE_LENGTH = 100_000;
const DEFAULT_MAX_ROWS = 5_000_000;
// The rows of a larger piece outlive the young heap, and collecting them doubles the time.
const PIECE_LENGTH = 24_000;
const SPACED_QUOTES = /(?<=^|,) *("[^"\n]*(?:""[^"\n]*)*") *(?=,|$)/gm;

/** A field is a slice of a large piece of the file, and would keep all of it in memory. */
export const detach = (field) => Buffer.from(field).toString();

async function* inPieces(stream) {
  for await (const text of stream.setEncoding('utf8')) {
    for (let start = 0; start < text.length; start += PIECE_LENGTH) {
      yield text.slice(start, start + PIECE_LENGTH);
    }
  }
}

/** Pieces of text that hold whole lines, joined by line feeds. */
async function* wholeLines(stream, name) {
  let rest = '';
  for await (const piece of inPieces(stream)) {
    const raw = rest + piece;
    // A return at the very end may be half of a CRLF.
    const text = raw.includes('\r') ? raw.replace(/\r(\n|(?!$))/g, '\n') : raw;
    const end = text.lastIndexOf('\n');
    rest = text.slice(end + 1);
    if (rest.length > MAX_LINE_LENGTH) {
      throw new FeedError(`${name} has a line of over ${MAX_LINE_LENGTH} characters`);
    }
    if (end >= 0) yield text.slice(0, end);
  }
  yield rest.trimEnd();
}

/** A row whose quotes do not pair up is null, and does not swallow the rows after it. */
function parseLines(text, delimiter) {
  const tidy =
    text.includes(' "') || text.includes('" ') ? text.replace(SPACED_QUOTES, '$1') : text;
  let parsed;
  Papa.parse(tidy, { delimiter, newline: '\n', chunk: (results) => (parsed = results) });
  const { data, errors } = parsed;
  if (errors.length === 0) return data.length > 0 ? data : [['']];
  const lines = tidy.split('\n');
  return lines.length === 1 ? [null] : lines.flatMap((line) => parseLines(line, delimiter));
}

const isBlank = (fields) => fields.every((field) => field.trim() === '');

function readHeader(text, { name, required, optional = [] }) {
  const [line] = text.match(/^.*\w.*$/m) ?? [];
  if (!line) return null;
  const { data, meta } = Papa.parse(line.replaceAll('"', ''));
  const names = data[0].map((column) => column.trim().toLowerCase());
  const placeOf = (column) => names.indexOf(column.toLowerCase());
  const missing = required.filter((column) => placeOf(column) < 0);
  if (missing.length > 0) throw new FeedError(`${name} has no column ${missing.join(' or ')}`);
  return {
    delimiter: meta.delimiter,
    width: names.length,
    places: [...required, ...optional].map(placeOf),
    linesAbove: text.slice(0, text.indexOf(line)).split('\n').length - 1,
  };
}

/**
 * Streams a CSV file that has a header. `onRecord` is given the trimmed values of the `required`
 * and then the `optional` columns, in an array that is reused. It refuses a row by giving back the
 * reason, which goes to `skipped.add(place, reason)`.
 */
export async function eachCsvRecord(stream, table, onRecord) {
  const { name, skipped, maxRows = DEFAULT_MAX_ROWS } = table;
  const values = [];
  let header = null;
  let rowsBefore = 0;

  function take(row) {
    const { width, places } = header;
    if (!row) return 'its quotes do not pair up';
    if (isBlank(row)) return undefined;
    if (row.length > width && !isBlank(row.slice(width))) return 'it has too many fields';
    for (let column = 0; column < places.length; column++) {
      const place = places[column];
      values[column] = place >= 0 && place < row.length ? row[place].trim() : '';
    }
    return onRecord(values);
  }

  for await (const text of wholeLines(stream, name)) {
    const holdsHeader = !header;
    header ??= readHeader(text, table);
    const rows = parseLines(text, header?.delimiter ?? ',');
    if (rowsBefore + rows.length > maxRows) throw new FeedError(`${name} has over ${maxRows} rows`);
    const first = holdsHeader ? (header?.linesAbove ?? rows.length) + 1 : 0;
    for (let index = first; index < rows.length; index++) {
      const reason = take(rows[index]);
      if (reason) skipped?.add(`${name} row ${rowsBefore + index + 1}`, reason);
    }
    rowsBefore += rows.length;
    // Otherwise the spent parser keeps its rows alive until a full garbage collection.
    rows.length = 0;
  }
}
