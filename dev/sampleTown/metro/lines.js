import { metroStations } from '../layout/railLines.js';
import { dailyRuns } from '../railway/trackRuns.js';

const line = ({ stations, everyMinutes, ...facts }) => ({
  ...facts,
  id: facts.name.toLowerCase(),
  runs: dailyRuns({ stations, everyMinutes, metresPerMinute: 800 }),
});

export const metroLines = [
  line({ name: 'Cross', colour: '7b2d8e', stations: metroStations, everyMinutes: 6 }),
  line({
    name: 'Foundry',
    colour: 'b35c00',
    stations: metroStations.slice(3, 6),
    everyMinutes: 20,
    suspension: 'No service while we repair a faulty train. Please use the Cross line.',
  }),
];
