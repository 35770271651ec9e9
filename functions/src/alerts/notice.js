// A notice is an alert as one feed wrote it, before it is placed on the timetable. Besides its
// words, `severity`, `periods` and `scopes`, it may have:
//   key, subject      the feed's own id for it or, where there is none, what it is about
//   entry             the entry of the file that it came from, if that is not its key
//   gist              the words that tell a repeat, if not its title and description
//   undated           the feed gave no times, so it starts when it is first seen
//   page, aboutPage   an incident's web page, and the one that a station's message links to
import { FeedError } from '../feeds/download.js';
import { digestOf } from '../store/digest.js';
import { parseInstant } from '../time/london.js';
import { tidyPeriods } from './periods.js';
import { uniqueBy } from './unique.js';
import { firstSentence, oneLine, shorten } from './wording.js';

const MAX_TITLE_LENGTH = 240;
const MAX_TEXT_LENGTH = 10_000;
const MAX_LINKS = 6;
const NAMED_SKIPS = 5;
const MAX_ENTRIES = 10_000;

export const idOf = (notice) => digestOf(notice.key);

/** A period with a time that is not ISO 8601 is later dropped. TfL writes the year 1 for "none". */
export function readPeriod(start, end) {
  const to = end ? parseInstant(end) : undefined;
  return { from: Math.max(parseInstant(start ?? ''), 0), to: to < 0 ? undefined : to };
}

/** Checks and bounds what a parser read. Throws, naming the cause, if it could not be shown. */
export function makeNotice({ title, description = '', advice, links = [], periods, ...rest }) {
  const headline = oneLine(title ?? '') || firstSentence(description);
  if (!headline) throw new Error('it has no title or description');
  const validPeriods = tidyPeriods(periods);
  if (validPeriods.length === 0) throw new Error('it has no valid period');
  return {
    ...rest,
    title: shorten(headline, MAX_TITLE_LENGTH),
    description: shorten(description || headline, MAX_TEXT_LENGTH),
    advice: advice ? shorten(advice, MAX_TEXT_LENGTH) : undefined,
    links: uniqueBy(links, ({ url }) => url).slice(0, MAX_LINKS),
    periods: validPeriods,
  };
}

/** Gathers a file's notices, so that one bad entry costs only itself. */
export function createNoticeList() {
  const notices = [];
  const skipped = [];
  let entries = 0;
  return {
    /** `read` gives a notice, a list of them, or nothing for an entry that is no alert. */
    add(key, read) {
      if (++entries > MAX_ENTRIES) throw new FeedError(`The file has over ${MAX_ENTRIES} entries`);
      try {
        notices.push(...[read() ?? []].flat());
      } catch (error) {
        skipped.push({ key: key ?? `entry ${entries}`, cause: error.message });
      }
    },

    /** A file whose only alerts are bad is refused, as it would read as an all-clear. */
    finish() {
      if (skipped.length > 0 && notices.length === 0) {
        throw new FeedError(`No alert could be read: ${describeSkips(skipped)}`);
      }
      return { notices, skipped };
    },
  };
}

export const describeSkips = (skipped) =>
  skipped
    .slice(0, NAMED_SKIPS)
    .map(({ key, cause }) => `${shorten(key, 80)} (${cause})`)
    .join('; ');
