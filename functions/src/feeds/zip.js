import { promisify } from 'node:util';
import yauzl from 'yauzl';
import { FeedError } from './download.js';

const listEntries = (archive) =>
  new Promise((resolve, reject) => {
    const entries = [];
    archive.on('entry', (entry) => entries.push(entry));
    archive.on('end', () => resolve(entries));
    archive.on('error', reject);
  });

/** Calls `read` with the files of a zip (a path or a Buffer), each `{ name, size, open() }`. */
export async function withZip(source, { maxBytes }, read) {
  const open = promisify(typeof source === 'string' ? yauzl.open : yauzl.fromBuffer);
  const archive = await open(source, { autoClose: false }).catch((error) => {
    throw new FeedError(`Not a whole zip archive: ${error.message}`);
  });
  try {
    const files = (await listEntries(archive)).map((entry) => ({
      name: entry.fileName,
      size: entry.uncompressedSize,
      open: () => promisify(archive.openReadStream).call(archive, entry),
    }));
    const bytes = files.reduce((sum, file) => sum + file.size, 0);
    if (bytes > maxBytes) throw new FeedError(`The zip unpacks to over ${maxBytes} bytes`);
    return await read(files);
  } finally {
    archive.close();
  }
}
