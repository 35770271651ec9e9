// Elements that SIRI-SX and National Rail's incidents write alike.
import { readPeriod } from '../alerts/notice.js';
import { webLink } from './htmlText.js';
import { codeAt } from './siri.js';
import { elementsAt, textAt } from './xml.js';

export const isTrueAt = (element, ...names) => ['TRUE', '1'].includes(codeAt(element, ...names));

export const periodsOf = (element) =>
  elementsAt(element, 'ValidityPeriod').map((period) =>
    readPeriod(textAt(period, 'StartTime'), textAt(period, 'EndTime')),
  );

export const infoLinksOf = (element) =>
  elementsAt(element, 'InfoLinks', 'InfoLink').flatMap((link) =>
    webLink(textAt(link, 'Uri'), textAt(link, 'Label')),
  );
