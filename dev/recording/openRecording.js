import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync } from 'fflate';
import { asJson, railBoard, tflArrivals } from './onDemandAnswers.js';
import { namesIn, readMaybeGzipped, servedAt, stampedFiles } from './stampedFiles.js';

const WHOLE_FILES = {
  busTimetable: 'bus-gtfs.zip',
  railTimetable: 'rail-gtfs.zip',
  stops: 'naptan.csv',
  localities: 'localities.csv',
  openNames: 'open-names.zip',
};

const STAMPED_FOLDERS = {
  busDisruptions: 'bus-disruptions',
  busCancellations: 'bus-cancellations',
  railIncidents: 'rail-incidents',
  railReasons: 'rail-reasons',
  tflStatus: 'tfl-status',
  tflStopDisruptions: 'tfl-stop-disruptions',
};

const formatOf = ({ path, ending }) =>
  ending === 'zip' ? Object.keys(unzipSync(readMaybeGzipped(path)))[0].slice(-3) : ending;

/** A recording as a feed source (see feedServer/), with the instants at which its feeds changed. */
export function openRecording(root) {
  if (!existsSync(root)) throw new Error(`There is no recording at ${root}`);
  const source = {};
  const stamps = new Set();

  function filesIn(...path) {
    const files = stampedFiles(join(root, ...path));
    files.forEach(({ at }) => stamps.add(at));
    return files;
  }

  function addStamped(name, files) {
    const convert = name.startsWith('tfl') ? asJson : (served) => served;
    if (files.length > 0) source[name] = ({ now }) => convert(servedAt(files, now));
  }

  function addKeyed(name, folder, answer) {
    const entries = namesIn(join(root, folder)).map((key) => [key, filesIn(folder, key)]);
    if (entries.length > 0) source[name] = (call) => answer(Object.fromEntries(entries), call);
  }

  for (const [name, file] of Object.entries(WHOLE_FILES)) {
    const path = [file, `${file}.gz`].map((spelling) => join(root, spelling)).find(existsSync);
    if (path) source[name] = () => readMaybeGzipped(path);
  }
  for (const [name, folder] of Object.entries(STAMPED_FOLDERS)) addStamped(name, filesIn(folder));

  // The two position feeds share a folder, and a recorded HTTP status stands for both.
  const positions = filesIn('bus-vehicles').map((file) => ({ ...file, format: formatOf(file) }));
  const has = (format) => positions.some((file) => file.format === format);
  const without = (format) => positions.filter((file) => file.format !== format);
  if (has('xml')) addStamped('busSiri', without('bin'));
  if (has('bin') || !has('xml')) addStamped('busRealtime', without('xml'));

  addKeyed('railBoards', 'rail-boards', (by, call) => railBoard(by, call, source.stops));
  addKeyed('railServices', 'rail-services', (by, { rid, now }) => servedAt(by[rid] ?? [], now));
  addKeyed('tflArrivals', 'tfl-arrivals', tflArrivals);

  return { source, stamps: [...stamps].sort((a, b) => a - b) };
}
