import { download, FeedError } from '../../feeds/download.js';
import { readIncidents } from '../../feeds/railIncidents.js';
import { readSituations } from '../../feeds/siriSx.js';
import { TFL_MODES } from '../../feeds/tflModes.js';
import { readLineStatuses } from '../../feeds/tflStatus.js';
import { readStopDisruptions } from '../../feeds/tflStopDisruptions.js';
import { withZip } from '../../feeds/zip.js';
import { MINUTE } from '../../time/london.js';

// Ten times today's largest file. The feeds are read side by side, well within the job's minute.
const LIMITS = { maxBytes: 60e6, timeoutSeconds: 20 };

function readZippedSituations(bytes) {
  return withZip(bytes, LIMITS, async (files) => {
    const file = files.find(({ name }) => /^[^/]*\.xml$/i.test(name));
    if (!file) throw new FeedError('The disruptions archive holds no XML file');
    return readSituations(await file.open());
  });
}

const MODE_NAMES = [...TFL_MODES.keys()];
// With detail, every bus notice would bring each of its routes' stops, twice.
const STATUS_CALLS = [
  { modes: MODE_NAMES.filter((mode) => mode !== 'bus'), detail: true },
  { modes: ['bus'], detail: false },
];

/** By feed name: the downloads that make one reading, their parser, and the least gap between. */
export const SOURCES = {
  busDisruptions: { calls: [{}], read: readZippedSituations },
  railIncidents: { calls: [{}], read: (bytes) => readIncidents([bytes]), interval: 5 * MINUTE },
  tflStatus: {
    calls: STATUS_CALLS.map(({ modes, detail }) => ({
      path: `/Line/Mode/${modes.join()}/Status`,
      params: { detail },
    })),
    read: readLineStatuses,
  },
  tflStopDisruptions: {
    calls: [
      {
        path: `/StopPoint/Mode/${MODE_NAMES.join()}/Disruption`,
        params: { includeRouteBlockedStops: true },
      },
    ],
    read: readStopDisruptions,
  },
};

export const configuredSources = (feeds) => Object.keys(SOURCES).filter((name) => feeds[name]);

export const downloadBodies = (feed) =>
  Promise.all(SOURCES[feed.name].calls.map((call) => download(feed, { ...LIMITS, ...call })));

export async function readBodies(feed, bodies, now) {
  const parts = await Promise.all(bodies.map((bytes) => SOURCES[feed.name].read(bytes, now)));
  return {
    notices: parts.flatMap((part) => part.notices),
    skipped: parts.flatMap((part) => part.skipped),
    producedAt: parts[0].producedAt,
  };
}
