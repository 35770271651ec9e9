import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { mergeRepeats } from '../../../functions/src/alerts/publishing/mergeRepeats.js';
import { isInForce, tidyPeriods } from '../../../functions/src/alerts/periods.js';
import { readHtml } from '../../../functions/src/feeds/htmlText.js';
import { readSituations } from '../../../functions/src/feeds/siriSx.js';
import { saysStopIsClosed } from '../../../functions/src/feeds/siriSxClosures.js';
import { readLineStatuses } from '../../../functions/src/feeds/tflStatus.js';
import { situation, situationsXml } from './support.js';

const SEEDED = { seed: 7, numRuns: 200 };

test('the words tell a closed stop from a closed road', () => {
  const closed = [
    'Stop closed for works',
    'BUS STOP CLOSURE: Mill Lane',
    'Stand 4 at the bus station is out of use.',
    'The stops outside St. Mary’s on Mill Lane will be temporarily suspended.',
    'Closure of the bus stop on Mill Lane',
    'Buses are unable to serve this stop.',
    'The 7 won’t be calling at Mill Lane.',
    'The 7 runs by Park Road, omitting Mill Lane.',
  ];
  const open = [
    'Mill Lane is closed. Use the stops on Park Road.',
    'Use the stop on Park Road while Mill Lane is closed.',
    'Buses will stop on Park Road, and Mill Lane is closed.',
    'Road closed, all stops will be served',
    'No stops are closed',
    'The stop is no longer closed.',
    'The stop that was closed has reopened.',
  ];
  assert.deepEqual([...closed, ...open].filter(saysStopIsClosed), closed);
});

test('a file as other producers write it reads as the clean one', async () => {
  const clean = situationsXml([
    situation('Café Road', {
      stops: 'B',
      severity: 'severe',
      text: 'One.\nTwo.',
      periods: [['2027-07-01T08:00:00Z']],
    }),
  ]);
  const read = (...chunks) => readSituations(chunks.map((chunk) => Buffer.from(chunk)));
  const variants = [
    `\uFEFF<?xml version="1.0" encoding="UTF-8"?>${clean.replaceAll('\n', '\r\n')}`,
    clean.replaceAll('>', '>\r\n  '),
    clean.replace(/<(\/?)/g, '<$1siri:'),
    clean.replace('Café Road</Summary>', '<![CDATA[<b>Caf&eacute;</b>  Road]]></Summary>'),
    clean.replace('severe', 'Severe').replace('open', 'OPEN').replace('>bus<', '>Bus<'),
    ...['09:00:00+01:00', '09:00:00', '08:00:00.000Z'].map((time) =>
      clean.replace('01T08:00:00Z', `01T${time}`),
    ),
    clean.replace('</StartTime>', '$&<EndTime/><Extra>1</Extra>'),
  ];
  const expected = await read(clean);
  for (const variant of variants) assert.deepEqual(await read(variant), expected, variant);
  assert.deepEqual(await read(...[...Buffer.from(clean)].map((byte) => [byte])), expected);
});

test('HTML becomes readable text, and plain text keeps its signs', () => {
  assert.equal(
    readHtml('<h4>Advice</h4><ul><li>Walk</li><li>Wait</li></ul>').text,
    'Advice\n\n• Walk\n• Wait',
  );
  assert.equal(readHtml('Delays of < 10 min on 4 & 4F').text, 'Delays of < 10 min on 4 & 4F');
  const table = '<table><tr><td colspan=99999 rowspan=99999>7<td>Stand A<tr><td>X1</table>';
  assert.equal(readHtml(table).text, '7 Stand A\nX1');
  assert.ok(readHtml(`${'<div>'.repeat(9000)}deep`).text.length < 10);
});

test('whatever a link holds, only http(s) is kept', () => {
  const scheme = fc.constantFrom(
    '',
    'javascript:',
    ' JaVaScRiPt:',
    'data:',
    'intent://',
    '//',
    'https://',
    'www.',
  );
  fc.assert(
    fc.property(scheme, fc.string(), (start, rest) =>
      readHtml(`<a href="${start}${rest}">x</a>`).links.every(({ url }) =>
        /^https?:\/\//.test(url),
      ),
    ),
    SEEDED,
  );
});

test('one bad TfL entry costs only itself', () => {
  const good = { id: 'dlr', name: 'DLR', modeName: 'dlr', lineStatuses: [{ statusSeverity: 2 }] };
  fc.assert(
    fc.property(fc.jsonValue(), (rubbish) => {
      const { notices, skipped } = readLineStatuses(
        Buffer.from(JSON.stringify([rubbish, good])),
        1,
      );
      assert.deepEqual([notices.map(({ severity }) => severity), skipped.length], [['severe'], 1]);
    }),
    SEEDED,
  );
});

test('a line whose trouble cannot be read is not taken for a good service', () => {
  const line = (id, status) => ({ id, name: id, modeName: 'tube', lineStatuses: [status] });
  const read = (fromDate) => {
    const troubled = line('b', {
      statusSeverity: '6',
      validityPeriods: [{ fromDate, toDate: '0001-01-01T00:00:00' }],
    });
    return readLineStatuses(
      Buffer.from(JSON.stringify([line('a', { statusSeverity: 10 }), troubled])),
      1,
    );
  };
  const [{ severity, periods }] = read('1970-01-01T00:01:00Z').notices;
  assert.deepEqual([severity, periods], ['severe', [{ from: 60, to: undefined }]]);
  assert.throws(() => read('1970/01/01'), /b \(it has no valid period\)/);
});

test('merging never changes what is in force at any stop and time', () => {
  const period = fc
    .tuple(fc.nat(4), fc.option(fc.integer({ min: 1, max: 3 })))
    .map(([from, length]) => ({ from, to: length ? from + length : undefined }));
  const notice = fc.record({
    title: fc.constantFrom('Works', 'Snow'),
    periods: fc.array(period, { minLength: 1, maxLength: 2 }),
    stopIds: fc.subarray(['A', 'B'], { minLength: 1 }),
  });
  fc.assert(
    fc.property(fc.array(notice), fc.nat(8), (drafts, time) => {
      const merged = mergeRepeats(
        drafts.map(({ title, periods, stopIds }, index) => ({
          key: `${index}`,
          title,
          periods: tidyPeriods(periods),
          reaches: [{ stopIds }],
          severity: 'info',
        })),
      );
      const given = drafts.filter(
        ({ periods, stopIds }) =>
          stopIds.includes('A') &&
          periods.some(({ from, to = Infinity }) => from <= time && time < to),
      );
      const shown = merged.filter(
        (alert) =>
          isInForce(alert, time) && alert.reaches.some(({ stopIds }) => stopIds.includes('A')),
      );
      const titles = (alerts) => new Set(alerts.map(({ title }) => title));
      assert.deepEqual(titles(shown), titles(given));
    }),
    SEEDED,
  );
});
