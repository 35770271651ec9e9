import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const fromDevFolder = (_key, value) =>
  typeof value === 'string' && value.startsWith('./') ? `.${value}` : value;

export default ({ projectRoot }) =>
  JSON.parse(readFileSync(join(projectRoot, '../app.json'), 'utf8'), fromDevFolder);
