import {
  DAY,
  HOUR,
  londonDay,
  serviceDayStart,
  toIso,
} from '../../../functions/src/time/london.js';
import { toXml } from '../formats/files.js';
import { OPERATOR } from './trains.js';

const INCIDENTS = [
  {
    id: '5A3C0E1B7D2F4A69B8C4E6D0F1A2B3C4',
    summary: 'Disruption between Wendbury Central and Kingsmere',
    description:
      'A fault with the signalling system near Thorpe Lacey means that trains may be delayed by up to 10 minutes, or end at Eastwell Parkway.',
    between: 'Wendbury Central and Kingsmere',
    startsIn: 0,
  },
  {
    id: '9F8E7D6C5B4A40318273645546372819',
    summary: 'No trains between Market Averley and Westmoor',
    description: 'Engineers are renewing the track at Stoke Hallow, which closes both lines.',
    between: 'Market Averley and Westmoor',
    startsIn: 21 * DAY,
    lasts: DAY,
  },
];

/** The Knowledgebase file: trouble today, and planned work too far off to be worth showing. */
export function railIncidents({ now }) {
  const since = serviceDayStart(londonDay(now)) - HOUR;
  const toElement = ({ id, summary, description, between, startsIn, lasts }) => ({
    CreationTime: toIso(since),
    ChangeHistory: { 'com:LastChangedDate': toIso(since) },
    IncidentNumber: id,
    Version: toIso(since).replace(/\D/g, ''),
    ValidityPeriod: {
      'com:StartTime': toIso(since + startsIn),
      'com:EndTime': lasts && toIso(since + startsIn + lasts),
    },
    Planned: startsIn > 0,
    Summary: summary,
    Description: `<p>${description}</p>`,
    Affects: {
      Operators: { AffectedOperator: { OperatorRef: OPERATOR.code, OperatorName: OPERATOR.name } },
      RoutesAffected: `<p>${OPERATOR.name} between ${between}</p>`,
    },
    ClearedIncident: false,
    IncidentPriority: 2,
  });
  return toXml({
    Incidents: {
      '@_xmlns': 'http://nationalrail.co.uk/xml/incident',
      '@_xmlns:com': 'http://nationalrail.co.uk/xml/common',
      PtIncident: INCIDENTS.map(toElement),
    },
  });
}
