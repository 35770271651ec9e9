import { createNoticeList, makeNotice } from '../alerts/notice.js';
import { worseOf } from '../alerts/severity.js';
import { FeedError } from './download.js';
import { readHtml } from './htmlText.js';
import { codeAt, eachSiriRecord, instantAt } from './siri.js';
import { describeAuthor } from './siriSxAreas.js';
import { saysRouteIsCut, saysStopIsClosed } from './siriSxClosures.js';
import { infoLinksOf, isTrueAt, periodsOf } from './siriSxFields.js';
import { readScopes } from './siriSxScopes.js';
import { elementsAt, textAt } from './xml.js';

const SEVERITIES = new Map([
  ['VERYSEVERE', 'severe'],
  ['SEVERE', 'severe'],
  ['NORMAL', 'warning'],
]);
const UNPUBLISHED = ['CLOSED', 'DRAFT', 'PENDINGAPPROVAL', 'APPROVEDDRAFT', 'REJECTED'];

// Authors also list whole routes, to tell everyone along them. Such lists are longer than these.
const MAX_BLOCKED_STOPS = 60;
const MAX_CLOSED_STOPS = 12;

const severityOf = (element) => SEVERITIES.get(codeAt(element, 'Severity')) ?? 'info';

function readConsequence(element) {
  const advice = readHtml(textAt(element, 'Advice', 'Details'));
  return {
    advice,
    severity: severityOf(element),
    isBlocking: isTrueAt(element, 'Blocking', 'JourneyPlanner'),
    scopes: elementsAt(element, 'Affects').flatMap(readScopes),
  };
}

/**
 * A stop is `closed` when the words say so. Diverted buses `mayNotStop` at one that the author
 * takes out of journey planners, and where a situation does that, its other lists are only context.
 */
function scopesWithClosures(consequences, text) {
  const blocksStops = consequences.some(({ isBlocking }) => isBlocking);
  const saysClosed = saysStopIsClosed(text);
  return consequences.flatMap(({ scopes, isBlocking, advice }) =>
    scopes.map((scope) => {
      const limit = isBlocking ? MAX_BLOCKED_STOPS : blocksStops ? 0 : MAX_CLOSED_STOPS;
      const isPrecise = scope.stops.length > 0 && scope.stops.length <= limit;
      const closed = isPrecise && (saysClosed || saysStopIsClosed(advice.text));
      const isBypassed = isPrecise && isBlocking && [text, advice.text].some(saysRouteIsCut);
      return { ...scope, closed, mayNotStop: closed || isBypassed };
    }),
  );
}

function readSituation(element, { key, author }) {
  if (!key) throw new Error('it has no SituationNumber');
  const title = readHtml(textAt(element, 'Summary')).text;
  const description = readHtml(textAt(element, 'Description'));
  // The standard lets a situation carry a severity, advice and scope of its own, too.
  const consequences = [element, ...elementsAt(element, 'Consequences', 'Consequence')].map(
    readConsequence,
  );
  const scopes = scopesWithClosures(consequences, `${title}\n${description.text}`);
  const least = scopes.some((scope) => scope.mayNotStop) ? 'warning' : 'info';
  const advice = new Set(consequences.map((consequence) => consequence.advice.text));
  const identity = { key, author, edition: Number(textAt(element, 'Version')) || 0, scopes };
  // A withdrawal need have no words or dates, and still shows where its author is active.
  if (UNPUBLISHED.includes(codeAt(element, 'Progress'))) return { ...identity, periods: [] };

  return makeNotice({
    ...identity,
    source: describeAuthor(author).name || 'Bus Open Data Service',
    severity: consequences.map(({ severity }) => severity).reduce(worseOf, least),
    title,
    description: description.text,
    advice: [...advice].filter((text) => !description.text.includes(text)).join('\n\n'),
    links: [
      ...infoLinksOf(element),
      ...description.links,
      ...consequences.flatMap((consequence) => consequence.advice.links),
    ],
    periods: periodsOf(element),
    announceFrom: instantAt(element, 'PublicationWindow', 'StartTime'),
    updatedAt: instantAt(element, 'VersionedAtTime') ?? instantAt(element, 'CreationTime'),
  });
}

/** A file may hold several versions of one situation. */
function latestEditions(notices) {
  const latest = new Map();
  for (const { key, edition } of notices) latest.set(key, Math.max(edition, latest.get(key) ?? 0));
  return notices.filter(({ key, edition }) => edition >= latest.get(key));
}

/** Reads SIRI-SX disruptions from chunks of bytes, as `{ notices, skipped, producedAt }`. */
export async function readSituations(chunks) {
  const list = createNoticeList();
  const producedAt = await eachSiriRecord(chunks, 'PtSituationElement', (element) => {
    const author = textAt(element, 'ParticipantRef') ?? '';
    const number = textAt(element, 'SituationNumber');
    const key = number && `situation:${author}:${number}`;
    list.add(key, () => readSituation(element, { key, author }));
  });
  const { notices, skipped } = list.finish();
  if (!producedAt && notices.length === 0) throw new FeedError('The SIRI file has no delivery');
  return { notices: latestEditions(notices), skipped, producedAt };
}
