import { XMLBuilder } from 'fast-xml-parser';
import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

const xmlBuilder = new XMLBuilder({ ignoreAttributes: false });

/** Keys that begin with `@_` become attributes. */
export const toXml = (document) => xmlBuilder.build(document);

/** Rows are objects. Unless given, the columns are all their keys. */
export function toCsv(rows, { columns = [...new Set(rows.flatMap(Object.keys))], header } = {}) {
  return `${Papa.unparse(rows, { columns, header })}\r\n`;
}

export function toZip(textsByName) {
  const entries = Object.entries(textsByName).map(([name, text]) => [name, strToU8(text)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1 }));
}

/** One archive from sets of tables, each `{ agency: rows, stops: rows, … }`. */
export function toGtfsZip(...tableSets) {
  const names = [...new Set(tableSets.flatMap(Object.keys))];
  const rowsOf = (name) => tableSets.flatMap((tables) => tables[name] ?? []);
  return toZip(Object.fromEntries(names.map((name) => [`${name}.txt`, toCsv(rowsOf(name))])));
}
