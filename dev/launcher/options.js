import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { REGIONS } from '../../functions/src/config/feeds.js';
import { parseInstant } from '../../functions/src/time/london.js';

export const USAGE = `npm run dev -- [options]

  --recording DIR   play a recording in place of the sample town
  --live REGION     read the real national feeds, with this region's timetable
  --mirror ORIGIN   with --live, ask this server in place of the feeds' publishers
  --at TIME         start the clock here, such as 2022-12-03T16:20:00Z
  --port NUMBER     serve on this port (default 8081; 0 takes a free one)
  --app MODE        metro (default, with fast refresh), export (a web build) or none`;

const APP_MODES = ['metro', 'export', 'none'];

function oneOf(option, choices, text) {
  const choice = text
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
  if (!choices.includes(choice)) throw new Error(`${option} takes one of: ${choices.join(', ')}.`);
  return choice;
}

function instantOf(text) {
  const instant = parseInstant(text.trim().toUpperCase().replace(' ', 'T'));
  if (Number.isNaN(instant)) throw new Error('--at takes a time such as 2022-12-03T16:20:00Z.');
  return instant;
}

function portOf(text) {
  if (!/^\d+$/.test(text) || Number(text) > 65535) throw new Error('--port takes 0 to 65535.');
  return Number(text);
}

function originOf(text) {
  if (!/^https?:\/\//i.test(text) || !URL.canParse(text)) {
    throw new Error('--mirror takes an address such as http://127.0.0.1:9000.');
  }
  return new URL(text).origin;
}

export function parseOptions(args) {
  const text = { type: 'string' };
  const { values } = parseArgs({
    args,
    options: {
      recording: text,
      live: text,
      mirror: text,
      at: text,
      port: { ...text, default: '8081' },
      app: { ...text, default: 'metro' },
      help: { type: 'boolean' },
    },
  });
  const given = (name) => name in values;
  const read = (name, parse) => (given(name) ? parse(values[name]) : undefined);

  if (given('live') && (given('recording') || given('at'))) {
    throw new Error('--live shows the present, so it goes with neither --recording nor --at.');
  }
  if (given('mirror') && !given('live')) throw new Error('--mirror goes with --live.');
  return {
    help: values.help,
    // npm runs scripts from the project's root, and notes where it was called from.
    recording: read('recording', (folder) => resolve(process.env.INIT_CWD ?? '', folder)),
    region: read('live', (region) => oneOf('--live', REGIONS, region)),
    mirror: read('mirror', originOf),
    at: read('at', instantOf),
    port: portOf(values.port),
    app: oneOf('--app', APP_MODES, values.app),
  };
}
