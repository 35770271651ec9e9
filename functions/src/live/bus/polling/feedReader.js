import { buffer } from 'node:stream/consumers';
import { backOffBy } from '../../../feeds/backOff.js';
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
const LONGEST_RETRY_AFTER_SECONDS = 5 * MINUTE;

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

// Waits stay short, so that a feed is soon seen to have recovered: a minute from the tenth failure.
const waitAfter = backOffBy(
  [1, ...Array(8).fill(2), 4].map((polls) => polls * POLL_SECONDS - SLACK_SECONDS),
  LONGEST_RETRY_AFTER_SECONDS,
);

/** A first fault may be a blip, unless it is a refusal. A file that is missing costs the feed nothing. */
function backOffAfter({ status, retryAfter }, failures) {
  if (status === 404) return 0;
  const isRefusal = status === 403 || status === 429;
  return waitAfter(isRefusal ? Math.max(2, failures) : failures, retryAfter);
}

const isDue = (record, everySeconds, now) =>
  !record || record.failures > 0 || now >= record.triedAt + everySeconds - SLACK_SECONDS;

const canLead = (realtime, now) =>
  realtime?.reports.length > 0 && now - realtime.producedAt < LIVE_SECONDS / 2;

/**
 * Gives `readFeeds(records, { isBusy })`, which reads the feeds that are due and notes how each did
 * in `records`, by name. A poll that `isBusy` leaves SIRI-VM, ten times heavier, to the next one,
 * unless it has to take over from GTFS-RT.
 */
export function createFeedReader({ feeds, clock, log, timeoutSeconds }) {
  async function read(records, name) {
    if (!feeds[name]) return undefined;
    const record = (records[name] ??= { failures: 0, retryAt: 0 });
    const now = clock.now();
    if (now < record.retryAt) return undefined;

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

  async function readPositions(records, isSiriDue) {
    const [realtime, siri] = await Promise.all([
      read(records, 'busRealtime'),
      isSiriDue && read(records, 'busSiri'),
    ]);
    const takesOver = !isSiriDue && !canLead(realtime, clock.now());
    return [realtime, takesOver ? await read(records, 'busSiri') : siri].filter(Boolean);
  }

  return async (records, { isBusy }) => {
    const now = clock.now();
    const [positions, cancellations] = await Promise.all([
      readPositions(records, !isBusy && isDue(records.busSiri, SIRI_EVERY_SECONDS, now)),
      isDue(records.busCancellations, CANCELLATIONS_EVERY_SECONDS, now) &&
        read(records, 'busCancellations'),
    ]);
    return { positions, cancellations };
  };
}
