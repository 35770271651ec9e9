import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { parseGtfsRealtime } from '../../../functions/src/feeds/gtfsRealtime.js';
import { parseSiriVm } from '../../../functions/src/feeds/siriVm.js';
import { withZip } from '../../../functions/src/feeds/zip.js';
import { realtimeFile, siriFile } from '../../support/busFeeds.js';
import { bus, instant } from '../../support/buses.js';
import { needsShared, sharedPath } from '../../support/shared.js';

const NOW = instant('09:02');
const REPORT = bus(0, { seen: '09:01:40', lat: 52.5, lon: -1.25, bearing: 90, feedRouteId: '58' });
const XML = siriFile([REPORT], NOW);
const readSiri = (text) => parseSiriVm([Buffer.from(text)]);
const without = (...names) =>
  Object.fromEntries(Object.entries(REPORT).filter(([name]) => !names.includes(name)));

test('GTFS-RT gives each report and the time of the file', () => {
  assert.deepEqual(parseGtfsRealtime(realtimeFile([REPORT], NOW)), {
    producedAt: NOW,
    reports: [without('operator', 'line', 'originId', 'destinationId')],
  });
});

test('a GTFS-RT file that is cut within a report is refused', () => {
  const whole = realtimeFile([REPORT], NOW);
  for (let length = realtimeFile([], NOW).length + 1; length < whole.length; length++) {
    assert.throws(() => parseGtfsRealtime(whole.subarray(0, length)), /Not a GTFS-RT message/);
  }
});

test('random bytes are refused as GTFS-RT', () => {
  const refuses = (bytes) => assert.throws(() => parseGtfsRealtime(bytes), { name: 'FeedError' });
  fc.assert(fc.property(fc.uint8Array({ maxLength: 200 }), refuses), { seed: 3, numRuns: 2000 });
});

test('SIRI-VM gives each report, and nothing of its driver', async () => {
  assert.deepEqual(await readSiri(XML), {
    producedAt: NOW,
    reports: [without('feedTripId', 'feedRouteId')],
  });
});

for (const [name, untidy] of Object.entries({
  'a byte-order mark and a declaration': `\uFEFF<?xml version="1.0" encoding="UTF-8"?>${XML}`,
  'line ends and spaces around values': XML.replace(/>([^<]+)</g, '>\r\n  $1\r\n<'),
  'namespace prefixes': XML.replace(/<(\/?)(\w)/g, '<$1siri:$2'),
  'codes in lower case, in CDATA': XML.replace('TEST', '<![CDATA[test]]>'),
  'times with fractions and offsets': XML.replace('09:01:40Z', '10:01:40.256799+01:00'),
})) {
  test(`SIRI-VM with ${name} reads the same`, async () => {
    assert.deepEqual(await readSiri(untidy), await readSiri(XML));
  });
}

for (const [name, text, cause] of [
  ['a cut file', XML.slice(0, -30), /well-formed/],
  ['an empty file', '', /well-formed/],
  ['an error page', '<html><body>Sorry</body></html>', /Expected <Siri>/],
  ['a delivery that says it failed', '<Siri><Status>false</Status></Siri>', /error of its own/],
  ['endless nesting', `<Siri>${'<a>'.repeat(100)}`, /nested/],
  ['entities', '<!DOCTYPE Siri [<!ENTITY a "aaaa">]><Siri>&a;</Siri>', /well-formed/],
  ['a record without end', `<Siri><VehicleActivity>${'<a/>'.repeat(200_001)}`, /elements/],
]) {
  test(`SIRI-VM refuses ${name}`, () => assert.rejects(readSiri(text), cause));
}

test('the real national files give every report', needsShared, async () => {
  const count = (name, parse) =>
    withZip(sharedPath(`data/bus/${name}.zip`), { maxBytes: Infinity }, async ([file]) => {
      const { producedAt, reports } = await parse(await file.open());
      return [
        reports.length,
        Math.round(reports.filter(({ at }) => producedAt - at <= 120).length / 100),
      ];
    });
  const readRealtime = async (stream) => parseGtfsRealtime(await buffer(stream));
  assert.deepEqual(await count('gtfsrt-2024-05-17', readRealtime), [26_686, 201]);
  assert.deepEqual(await count('sirivm-2022-12-03', parseSiriVm), [29_921, 168]);
});
