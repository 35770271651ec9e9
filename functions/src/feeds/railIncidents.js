import { range } from 'd3-array';
import { createNoticeList, makeNotice } from '../alerts/notice.js';
import { dayToDate, londonDay, parseInstant } from '../time/london.js';
import { readHtml } from './htmlText.js';
import { codeAt, instantAt } from './siri.js';
import { infoLinksOf, isTrueAt, periodsOf } from './siriSxFields.js';
import { eachXmlRecord, elementsAt, textAt } from './xml.js';

// Brands that the timetable files under their owner.
const OWNERS = new Map([
  ['LN', 'LM'],
  ['WM', 'LM'],
  ['SX', 'LE'],
]);
const NATIONAL_RAIL_ITSELF = 'ZN';
const LOWEST_MAJOR_PRIORITY = 1;

/** An incident and the station messages about it link to the same page. */
export const incidentPageOf = (links) =>
  links
    .map(({ url }) => url.match(/nationalrail\.co\.uk\/[\w-]*(?:disruptions|works)\/([\w-]+)/)?.[1])
    .find(Boolean);

const operatorsOf = (incident) =>
  elementsAt(incident, 'Affects', 'Operators', 'AffectedOperator').flatMap((operator) => {
    const code = codeAt(operator, 'OperatorRef');
    if (!code || code === NATIONAL_RAIL_ITSELF) return [];
    return { code: OWNERS.get(code) ?? code, name: textAt(operator, 'OperatorName') ?? code };
  });

/** Real works have ends in the wrong month, before their start. Their day of the month is right. */
function withPlausibleEnd({ from, to }) {
  if (!(to <= from)) return { from, to };
  const dayOfMonth = (day) => dayToDate(day).slice(-2);
  const first = londonDay(from);
  const last = range(first, first + 14).find(
    (day) => dayOfMonth(day) === dayOfMonth(londonDay(to)),
  );
  return { from, to: parseInstant(dayToDate((last ?? first) + 1)) };
}

function readIncident(element, key) {
  if (isTrueAt(element, 'ClearedIncident')) return undefined;
  if (!key) throw new Error('it has no IncidentNumber');
  const planned = isTrueAt(element, 'Planned');
  const isMajor = Number(textAt(element, 'IncidentPriority')) <= LOWEST_MAJOR_PRIORITY;
  const headline = readHtml(textAt(element, 'Summary')).text;
  const description = readHtml(textAt(element, 'Description'));
  const ownLinks = infoLinksOf(element);
  const routes = readHtml(textAt(element, 'Affects', 'RoutesAffected')).text;

  return makeNotice({
    key,
    source: 'National Rail',
    severity: planned ? 'info' : isMajor ? 'severe' : 'warning',
    title: headline,
    description: description.text,
    links: [...ownLinks, ...description.links],
    page: incidentPageOf(ownLinks),
    periods: periodsOf(element).map(withPlausibleEnd),
    updatedAt:
      instantAt(element, 'ChangeHistory', 'LastChangedDate') ?? instantAt(element, 'CreationTime'),
    scopes: [{ kind: 'railway', operators: operatorsOf(element), headline, routes, planned }],
  });
}

/** Reads National Rail's incidents from chunks of bytes, as `{ notices, skipped }`. */
export async function readIncidents(chunks) {
  const list = createNoticeList();
  await eachXmlRecord(chunks, { root: 'Incidents', record: 'PtIncident' }, (element) => {
    const number = codeAt(element, 'IncidentNumber');
    const key = number && `incident:${number}`;
    list.add(key, () => readIncident(element, key));
  });
  return list.finish();
}
