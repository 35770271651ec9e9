import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { listen } from '../../../dev/feedServer/listen.js';
import { parseOptions } from '../../../dev/launcher/options.js';
import { runLauncher } from '../../support/launcher.js';

/** A PATH that holds only these programs, each of which fails at once. */
function pathWith(t, ...programs) {
  const folder = mkdtempSync(join(tmpdir(), 'programs-'));
  t.after(() => rmSync(folder, { recursive: true }));
  for (const name of programs) {
    writeFileSync(join(folder, name), `#!/bin/sh\necho ${name} is broken\nexit 1\n`, {
      mode: 0o755,
    });
  }
  return { PATH: folder };
}

async function refusal(args, env) {
  const { exitCode, stderr } = await runLauncher(args, env);
  assert.equal(exitCode, 1);
  return stderr;
}

test('a missing prerequisite gets one clear line', async (t) => {
  assert.match(await refusal([], pathWith(t, 'firebase')), /^Java is missing: .*$/);
  assert.match(await refusal([], pathWith(t, 'java')), /^The Firebase CLI is missing: .*$/);
});

test('a busy port gets one clear line', async (t) => {
  const other = await listen(() => {});
  t.after(other.close);
  const { port } = new URL(other.origin);
  const line = await refusal(['--port', port], pathWith(t, 'java', 'firebase'));
  assert.match(line, new RegExp(`^Port ${port} is busy: .*--port.*$`));
});

test('an emulator that cannot start is quoted', async (t) => {
  const message = await refusal([], pathWith(t, 'java', 'firebase'));
  assert.equal(message, 'The Firebase emulators stopped:\nfirebase is broken');
});

test('a folder that is no recording is refused before anything starts', async (t) => {
  const env = pathWith(t, 'java', 'firebase');
  assert.match(await refusal(['--recording', env.PATH], env), /^.* has no bus-gtfs.zip.*$/);
  assert.match(await refusal(['--recording', 'nowhere'], env), /^There is no recording at .*$/);
});

test('a bad option names itself', () => {
  const cases = [
    [['--live', 'narnia'], /--live takes one of: .*yorkshire/],
    [['--live', 'wales', '--at', '2027-01-08T12:00Z'], /neither --recording nor --at/],
    [['--mirror', 'http://127.0.0.1:9000'], /--mirror goes with --live/],
    [['--live', 'wales', '--mirror', ''], /--mirror takes an address/],
    [['--at', '3/12/22'], /--at takes a time/],
    [['--port', '80a'], /--port takes/],
    [['--recordings', 'x'], /Unknown option '--recordings'/],
  ];
  for (const [args, message] of cases) assert.throws(() => parseOptions(args), message);
});

test('options may be typed loosely, and a time with no zone is London’s', () => {
  assert.equal(parseOptions(['--live', 'North West']).region, 'north_west');
  assert.equal(parseOptions(['--at', '2027-07-01 09:30']).at, Date.UTC(2027, 6, 1, 8, 30) / 1000);
});
