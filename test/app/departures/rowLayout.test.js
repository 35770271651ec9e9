import { departureState } from '../../../src/features/departures/departureState';
import { detailParts } from '../../../src/features/departures/departureWords';
import { rowLayout } from '../../../src/features/departures/rowLayout';
import { lineOf } from '../../../src/format/lineColours';
import { aLiveDeparture, NOW } from '../support/fixtures';

const BUS = { late: 300, platform: 'A', stopsAway: 3 };
const TRAIN = { mode: 'rail', routeShortName: 'Southeastern', late: 300, platform: '3' };
const TUBE = {
  mode: 'metro',
  routeShortName: 'Hammersmith & City',
  platform: '1',
  direction: 'Westbound',
};

test.each([
  [430, 46, BUS, 'beside', ['Was 09:10', 'Stand A', '3 stops away']],
  [320, 46, BUS, 'beside', ['Was 09:10', 'Stand A']],
  [320, 46, { ...BUS, mayNotStop: true }, 'beside', ['May not stop here', 'Stand A']],
  [430, 80, TRAIN, 'beside', ['Was 09:10', 'Platform 3']],
  [320, 80, TRAIN, 'icon', ['Was 09:10', 'Platform 3']],
  [320, 80, TUBE, 'below', ['Platform 1']],
])(
  'a row %d wide keeps what matters on one line: %#',
  (rowWidth, badgeWidth, row, badge, words) => {
    const departure = aLiveDeparture(row);
    const parts = detailParts(departureState(departure, NOW), departure.mode);
    const layout = rowLayout({ parts, line: lineOf(departure), badgeWidth, rowWidth });
    expect([layout.badge, layout.parts.map(({ text }) => text)]).toEqual([badge, words]);
  },
);
