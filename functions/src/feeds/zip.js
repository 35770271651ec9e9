import { createReadStream } from 'node:fs';
import { pipeline, Transform } from 'node:stream';
import { crc32, createInflateRaw } from 'node:zlib';
import yauzl from 'yauzl';
import { FeedError } from './download.js';

const MAX_FILES = 5000;
const STORED = 0;
// Each chunk is a round trip to another thread, and the default of 16 KiB makes too many.
const CHUNK_BYTES = 512 * 1024;

/** Passes a file's bytes on, and fails unless they have the promised size and checksum. */
function verified(entry) {
  const damaged = () => new FeedError(`${entry.fileName} in the zip is damaged`);
  let size = 0;
  let checksum = 0;
  return new Transform({
    transform(chunk, _encoding, done) {
      size += chunk.length;
      checksum = crc32(chunk, checksum);
      done(size > entry.uncompressedSize ? damaged() : null, chunk);
    },
    flush: (done) => done(checksum === entry.crc32 ? null : damaged()),
  });
}

async function openPacked(source, archive, entry) {
  if (typeof source !== 'string' || entry.compressedSize === 0) {
    return archive.openReadStreamPromise(entry, { decodeFileData: false });
  }
  const { fileDataStart: start } = await archive.readLocalFileHeaderPromise(entry, {
    minimal: true,
  });
  return createReadStream(source, {
    start,
    end: start + entry.compressedSize - 1,
    highWaterMark: CHUNK_BYTES,
  });
}

async function openFile(source, archive, entry) {
  if (!entry.canDecodeFileData()) {
    throw new FeedError(`${entry.fileName} in the zip is encrypted or packed in an unknown way`);
  }
  const packed = await openPacked(source, archive, entry);
  const unpack =
    entry.compressionMethod === STORED ? [] : [createInflateRaw({ chunkSize: CHUNK_BYTES })];
  // A failure reaches the reader as the last stream's error.
  return pipeline(packed, ...unpack, verified(entry), () => {});
}

async function listFiles(source, archive) {
  const files = [];
  for await (const entry of archive.eachEntry()) {
    const open = () => openFile(source, archive, entry);
    files.push({ name: entry.fileName, size: entry.uncompressedSize, open });
  }
  return files;
}

function refuseArchive(error) {
  throw new FeedError(`Not a whole zip archive: ${error.message}`);
}

/** Calls `read` with the files of a zip (a path or a Buffer), each `{ name, size, open() }`. */
export async function withZip(source, { maxBytes }, read) {
  const open = typeof source === 'string' ? yauzl.openPromise : yauzl.fromBufferPromise;
  const archive = await open(source, { autoClose: false }).catch(refuseArchive);
  try {
    if (archive.entryCount > MAX_FILES) throw new FeedError(`The zip has over ${MAX_FILES} files`);
    const files = await listFiles(source, archive).catch(refuseArchive);
    const bytes = files.reduce((sum, file) => sum + file.size, 0);
    if (bytes > maxBytes) throw new FeedError(`The zip unpacks to over ${maxBytes} bytes`);
    return await read(files);
  } finally {
    archive.close();
  }
}
