import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import axios from 'axios';

/** Never carries the request, whose address and headers may hold a key. */
export class FeedError extends Error {
  constructor(message, { status, retryAfter } = {}) {
    super(message);
    this.name = 'FeedError';
    this.status = status;
    this.retryAfter = retryAfter;
  }
}

function explain(error, { name }, { signal, timeoutSeconds }) {
  const { status, headers, data } = error.response ?? {};
  if (status >= 300) {
    data?.destroy();
    const retryAfter = Number(headers['retry-after']) || undefined;
    return new FeedError(`${name} answered HTTP ${status}`, { status, retryAfter });
  }
  if (signal.aborted) return new FeedError(`${name} took longer than ${timeoutSeconds} s`);
  return new FeedError(`${name} could not be read: ${error.message}`);
}

async function* bodyOf(feed, { path = '', params, timeoutSeconds = 10, maxBytes = 64e6 } = {}) {
  // One deadline for the whole body, so that a feed which drips for ever is cut off too.
  const signal = AbortSignal.timeout(Math.round(timeoutSeconds * 1000));
  try {
    const response = await axios.get(feed.url + path, {
      params: { ...feed.params, ...params },
      headers: { 'User-Agent': 'Stopside/1.0', ...feed.headers },
      sensitiveHeaders: Object.keys(feed.headers ?? {}),
      responseType: 'stream',
      maxContentLength: maxBytes,
      maxRedirects: 5,
      signal,
    });
    yield* response.data;
  } catch (error) {
    throw explain(error, feed, { signal, timeoutSeconds });
  }
}

/** A stream of the body. A refusal, time-out or oversized body is its error. */
export const downloadStream = (feed, options) =>
  Readable.from(bodyOf(feed, options), { objectMode: false });

export const download = async (feed, options) =>
  Buffer.concat(await downloadStream(feed, options).toArray());

/** A zip's directory is at its end, so a large one is read from a temporary file. */
export async function withDownloadedFile(feed, options, read) {
  const folder = await mkdtemp(join(tmpdir(), 'stopside-'));
  try {
    const file = join(folder, feed.name);
    await pipeline(bodyOf(feed, options), createWriteStream(file));
    return await read(file);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
