import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import { eachCsvRecord } from '../../../functions/src/feeds/csv.js';
import { withZip } from '../../../functions/src/feeds/zip.js';
import { gtfsTables, STOPS, zipTables } from '../../support/gtfs.js';
import { imported } from './imported.js';

const stops = { ...STOPS, C: { ...STOPS.C, name: 'Tŷ Coch, "The Bell"' } };
const clean = () =>
  gtfsTables(
    [{ calls: 'A 09:00, B 09:04 no-pickup, C 09:08' }, { calls: 'A 10:00, B 10:04, C 10:09' }],
    { stops },
  );

const mapValues = (record, change) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, change(value, key)]));
const csv = (rows, options) => Papa.unparse(rows, { newline: '\n', ...options });
const eachField = (change) => (rows) =>
  csv(rows.map((row) => mapValues(row, (value, key) => change(String(value), key))));

const SAVED_AS = {
  'a byte-order mark and quotes': (rows) => `\uFEFF${csv(rows, { quotes: true })}`,
  CRLF: (rows) => `${csv(rows, { newline: '\r\n', quotes: true })}\r\n`,
  'CR alone': (rows) => csv(rows, { newline: '\r' }),
  'mixed line ends': (rows) => csv(rows).replace('\n', '\r\n'),
  semicolons: (rows) => csv(rows, { delimiter: ';' }),
  'blank rows': (rows) => `\n${csv(rows).replaceAll('\n', '\n\n,,,\n  \n')}\n\n`,
  'reordered and extra columns': (rows) =>
    csv(rows, { columns: ['note', ...Object.keys(rows[0]).reverse()] }),
  'headers in capitals': (rows) => csv(rows).replace(/.*/, (header) => header.toUpperCase()),
  'stray spaces': eachField((value) => ` ${value} `),
  'spaces outside quotes': (rows) => csv(rows, { quotes: true, delimiter: ' , ', newline: ' \n' }),
  'one-digit hours': eachField((value) => value.replace(/^0(\d:)/, '$1')),
  'dates with dashes': eachField((value) => value.replace(/^(2027)(\d\d)(\d\d)$/, '$1-$2-$3')),
  'stop ids in lower case': eachField((value, key) =>
    key === 'stop_id' ? value.toLowerCase() : value,
  ),
  'rows backwards': (rows) => csv(rows.toReversed()),
};

async function everything(t, busTimetable) {
  const { calls, timetable, report } = await imported(t, { busTimetable });
  const rows = [...(await calls('A')), ...(await calls('B'))].map(
    ({ cellPattern, ...call }) => call,
  );
  const trips = await Promise.all(rows.map((call) => timetable.trip(call.tripId)));
  return { rows, trips, skipped: report.sources.busTimetable.skipped };
}

describe('a feed gives the clean result', () => {
  for (const [name, save] of Object.entries(SAVED_AS)) {
    it(`with ${name}`, async (t) => {
      const expected = await everything(t, clean());
      assert.equal(expected.rows[2].headsign, stops.C.name);
      assert.deepEqual(
        await everything(
          t,
          mapValues(clean(), (rows) => save(rows)),
        ),
        expected,
      );
    });
  }

  it('with its tables in a folder', async (t) => {
    const nested = Object.fromEntries(
      Object.entries(clean()).map(([name, rows]) => [`gtfs/${name}`, rows]),
    );
    assert.deepEqual(await everything(t, zipTables(nested)), await everything(t, clean()));
  });
});

it('skips, counts and names bad rows, and loses no others', async (t) => {
  const tables = clean();
  const [header, ...rows] = csv(tables.stop_times).split('\n');
  const bad = [
    `VJ0,"09:09:00,09:09:00,${STOPS.D.id},3,0,0`,
    `VJ0,09:61:00,09:61:00,${STOPS.D.id},4,0,0`,
    'VJ0,09:12:00,09:12:00,NOWHERE,5,0,0',
    `VJ0,09:13:00,09:13:00,${STOPS.D.id},six,0,0`,
    `VJ0,09:14:00,09:14:00,${STOPS.D.id},7,0,0,8`,
    `VJ9,09:15:00,09:15:00,${STOPS.D.id},0,0,0`,
    rows[0],
  ];
  const result = await everything(t, {
    ...tables,
    stop_times: [header, ...bad, ...rows].join('\n'),
  });
  const named = [
    'stop_times.txt row 2: its quotes do not pair up',
    'stop_times.txt row 3: "09:61:00" is not a time',
    'stop_times.txt row 4: stop NOWHERE is not in stops.txt',
    'stop_times.txt row 5: stop_sequence "six" is not a whole number',
    'stop_times.txt row 6: it has too many fields',
    'stop_times.txt row 7: trip VJ9 is not in trips.txt',
    'stop_times.txt trip VJ0 call 0: it is listed twice',
  ];
  assert.deepEqual(result, { ...(await everything(t, clean())), skipped: { count: 7, named } });
});

describe('the CSV reader', () => {
  async function read(chunks, options) {
    const records = [];
    const table = { name: 'list.csv', required: ['a', 'b'], ...options };
    await eachCsvRecord(
      Readable.from(chunks, { objectMode: false, highWaterMark: 1 }),
      table,
      (values) => {
        records.push([...values]);
      },
    );
    return records;
  }

  it('reads the same wherever the bytes are cut', async () => {
    const field = fc.string({ unit: fc.constantFrom('x', ',', '"', 'ŷ', '🚌'), minLength: 1 });
    const rows = fc.array(fc.tuple(field, field));
    const property = fc.asyncProperty(
      rows,
      fc.constantFrom('\n', '\r\n'),
      fc.integer({ min: 1, max: 9 }),
      async (records, newline, size) => {
        const bytes = Buffer.from(csv([['a', 'b'], ...records], { newline }));
        const chunks = Array.from({ length: Math.ceil(bytes.length / size) }, (_, index) =>
          bytes.subarray(index * size, (index + 1) * size),
        );
        assert.deepEqual(await read(chunks), records);
      },
    );
    await fc.assert(property, { seed: 3 });
  });

  it('refuses a missing column, an endless line and endless rows', async () => {
    function* endless(text) {
      yield 'a,b\n';
      for (;;) yield text.repeat(1000);
    }
    await assert.rejects(read(['a,c\n1,2']), /list.csv has no column b/);
    await assert.rejects(read(endless('x')), /list.csv has a line of over 100000 characters/);
    await assert.rejects(read(endless('1,2\n'), { maxRows: 5000 }), /list.csv has over 5000 rows/);
  });
});

describe('the zip reader', () => {
  const readAll = (zip, maxBytes = 1e6) =>
    withZip(Buffer.from(zip), { maxBytes }, async ([file]) => (await file.open()).toArray());

  it('refuses an archive that unpacks past the limit, even if it claims to be small', async () => {
    const zip = Buffer.from(zipSync({ 'big.txt': new Uint8Array(2e6) }));
    await assert.rejects(readAll(zip), /unpacks to over 1000000 bytes/);
    const sizeInDirectory = zip.lastIndexOf('PK\x01\x02') + 24;
    zip.writeUInt32LE(100, sizeInDirectory);
    await assert.rejects(readAll(zip), /big.txt in the zip is damaged/);
  });

  it('notices one changed byte', async () => {
    const zip = Buffer.from(zipSync({ 'times.txt': strToU8('09:00') }, { level: 0 }));
    zip.write('19:00', zip.indexOf('09:00'));
    await assert.rejects(readAll(zip), /times.txt in the zip is damaged/);
  });
});
