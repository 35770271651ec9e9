import { buffer } from 'node:stream/consumers';
import { FeedError, download, downloadStream } from '../../../feeds/download.js';
import { parseGtfsRealtime } from '../../../feeds/gtfsRealtime.js';
import { parseSiriCancellations } from '../../../feeds/siriCancellations.js';
import { parseSiriVm } from '../../../feeds/siriVm.js';
import { withZip } from '../../../feeds/zip.js';
import { MINUTE } from '../../../time/london.js';
import { LIVE_SECONDS, POLL_SECONDS } from '../limits.js';

// The national files are 4 MB zipped and 32 MB unzipped.
const MAX_ZIP_BYTES = 32e6;
const MAX_PROTOBUF_BYTES = 16e6;
const MAX_XML_BYTES = 128e6;
const SIRI_EVERY_SECONDS = 30;
const CANCELLATIONS_EVERY_SECONDS = MINUTE;
// Polls start a second or two off the beat.
const SLACK_SECONDS = 3;
const LASTING_FAILURES = 10;
const LONGEST_RETRY_AFTER = 5 * MINUTE;

async function readZipped(feed, { timeoutSeconds, ending, maxBytes }, parse) {
  const archive = await download(feed, { timeoutSeconds, maxBytes: MAX_ZIP_BYTES });
  return withZip(archive, { maxBytes }, async (files) => {
    const file = files.find(({ name }) => name.toLowerCase().endsWith(ending));
    if (!file) throw new FeedError(`The zip has no ${ending} file`);
    return parse(await file.open());
  });
}

const READERS = {
  busRealtime: (feed, limits) =>
    readZipped(feed, { ...limits, ending: '.bin', maxBytes: MAX_PROTOBUF_BYTES }, async (stream) =>
      parseGtfsRealtime(await buffer(stream)),
    ),
  busSiri: (feed, limits) =>
    readZipped(feed, { ...limits, ending: '.xml', maxBytes: MAX_XML_BYTES }, parseSiriVm),
  busCancellations: (feed, limits) =>
    parseSiriCancellations(downloadStream(feed, { ...limits, maxBytes: MAX_XML_BYTES })),
};

/** A first fault may be a blip. Waits stay short, so that a feed is soon seen to have recovered. */
function backOffAfter({ status, retryAfter = 0 }, failures) {
  if (status === 404) return 0;
  const isRefusal = status === 403 || status === 429;
  let polls = failures === 1 && !isRefusal ? 1 : 2;
  if (failures >= LASTING_FAILURES) polls = 4;
  return Math.max(polls * POLL_SECONDS - SLACK_SECONDS, Math.min(retryAfter, LONGEST_RETRY_AFTER));
}

/**
 * Gives `readFeeds(records)`, which reads the feeds that are due and notes how each did in
 * `records`, by name. A feed that is not due, or fails, gives undefined.
 */
export function createFeedReader({ feeds, clock, log, timeoutSeconds }) {
  async function read(records, name, everySeconds = 0) {
    if (!feeds[name]) return undefined;
    const record = (records[name] ??= { failures: 0, triedAt: 0, retryAt: 0 });
    const now = clock.now();
    const isDue = record.failures > 0 || now >= record.triedAt + everySeconds - SLACK_SECONDS;
    if (!isDue || now < record.retryAt) return undefined;

    record.triedAt = now;
    try {
      const delivery = await READERS[name](feeds[name], { timeoutSeconds });
      // Going by the file's own time makes a feed that repeats an old file count as failed.
      const producedAt = Math.min(delivery.producedAt ?? Infinity, clock.now());
      if (producedAt < record.lastSuccess) return undefined;
      Object.assign(record, { lastSuccess: producedAt, failures: 0 });
      return { ...delivery, producedAt };
    } catch (error) {
      record.failures++;
      record.retryAt = now + backOffAfter(error, record.failures);
      log.warn('A bus feed could not be read', { feed: name, cause: error.message });
      return undefined;
    }
  }

  async function readPositions(records) {
    const triedAt = records.busSiri?.triedAt;
    const [realtime, siri] = await Promise.all([
      read(records, 'busRealtime'),
      read(records, 'busSiri', SIRI_EVERY_SECONDS),
    ]);
    const leads =
      realtime?.reports.length > 0 && clock.now() - realtime.producedAt < LIVE_SECONDS / 2;
    const takesOver = !leads && records.busSiri?.triedAt === triedAt;
    return [realtime, takesOver ? await read(records, 'busSiri') : siri].filter(Boolean);
  }

  return async (records) => {
    const [positions, cancellations] = await Promise.all([
      readPositions(records),
      read(records, 'busCancellations', CANCELLATIONS_EVERY_SECONDS),
    ]);
    return { positions, cancellations };
  };
}
