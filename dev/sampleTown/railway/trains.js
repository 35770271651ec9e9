import { MINUTE } from '../../../functions/src/time/london.js';
import { railStations } from '../layout/railLines.js';
import { dailyRuns } from './trackRuns.js';

export const OPERATOR = { code: 'WV', name: 'Wend Valley' };

export const REASONS = {
  101: 'a fault with the signalling system',
  102: 'a shortage of train crew',
  103: 'a fault on this train',
};

// By direction, what befalls each of eight trains in turn, so that any two hours hold them all.
const MISHAPS = [
  {
    1: { late: 7 * MINUTE, delayCode: 101 },
    3: { endsAt: 'EWP', cancelCode: 101 },
    5: { late: 3 * MINUTE, delayCode: 101 },
  },
  {
    0: { movedAt: 'WBX' },
    2: { isCancelled: true, cancelCode: 102 },
    4: { late: 12 * MINUTE, isHeld: true, delayCode: 103 },
    6: { isCancelled: true, cancelCode: 102 },
  },
];

export const trains = dailyRuns({
  stations: railStations,
  everyMinutes: 15,
  metresPerMinute: 1500,
}).map((run) => ({
  ...run,
  uid: `W${10000 + run.direction * 1000 + run.number}`,
  platform: String(run.direction + 1),
  late: 0,
  ...MISHAPS[run.direction][run.number % 8],
}));
