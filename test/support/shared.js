// Real feed files are too large, and not ours, to commit. They may lie beside the project.
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { readMaybeGzipped } from '../../dev/recording/stampedFiles.js';

export const sharedPath = (path) =>
  fileURLToPath(new URL(`../../../shared/${path}`, import.meta.url));

export const readShared = (path) => readMaybeGzipped(sharedPath(path));

/** Options for a test that reads them. */
export const needsShared = {
  skip: !existsSync(sharedPath('data')) && 'the real feed files in ../shared are absent',
};
