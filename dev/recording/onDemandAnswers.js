// The feeds that are asked about one station, train or line at a time.
import Papa from 'papaparse';
import { stationName } from '../../functions/src/timetable/stopNames.js';
import { servedAt } from './stampedFiles.js';

/** TfL's answers are filtered, so they are parsed. One that is not JSON stays as it was recorded. */
export function asJson(served) {
  try {
    return Buffer.isBuffer(served) ? JSON.parse(new TextDecoder().decode(served)) : served;
  } catch {
    return served;
  }
}

/** A folder may have any name, so its refusal stands for whatever the others say nothing of. */
export function tflArrivals(folders, { now, ids }) {
  const answers = Object.values(folders).map((files) => asJson(servedAt(files, now)));
  const lists = answers.filter(Array.isArray);
  const refusal = answers.find((answer) => answer !== undefined && !Array.isArray(answer));
  const isAskedFor = (row) => [row?.naptanId, row?.lineId, row?.vehicleId].includes(ids);
  if (lists.length === 0) return refusal;
  return refusal && !lists.flat().some(isAskedFor) ? refusal : lists.flat();
}

/** Boards are filed by CRS code, which NaPTAN lacks, so one asked for by TIPLOC is found by name. */
export function railBoard(folders, { now, operation, crs }, readNaptan) {
  if (!operation.endsWith('TIPLOC')) return servedAt(folders[crs] ?? [], now);
  const lines = String(readNaptan?.() ?? '').split('\n');
  const row = lines.find((line) => line.replaceAll('"', '').startsWith(`9100${crs},`)) ?? '';
  const names = Papa.parse(row).data.flat().map(stationName);
  return Object.values(folders)
    .map((files) => servedAt(files, now))
    .find((served) => names.includes(asJson(served)?.locationName));
}
