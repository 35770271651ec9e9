import { HOUR, serviceDayStart } from '../../../functions/src/time/london.js';
import { busStops, stopsNamed } from '../layout/busStops.js';
import { linesNamed } from './lines.js';

/** Disruptions that are in force, or soon will be, whichever day the town starts on. */
export function standingNotices(today) {
  const at = (days, hours) => serviceDayStart(today + days) + hours * HOUR;
  return [
    {
      id: 'old-mill-gas-main',
      severity: 'warning',
      reason: 'roadworks',
      title: 'Old Mill stop R closed for gas main repairs',
      description:
        'The pavement outside the Old Mill is being dug up to replace a gas main. Stop R is closed until the work is finished.',
      advice: 'For buses towards the river, use Market Place or Central Library.',
      stops: stopsNamed('Old Mill').slice(0, 1),
      periods: [{ from: at(-2, 7), to: at(4, 18) }],
    },
    {
      id: 'queensway-bridge',
      severity: 'severe',
      title: 'Long delays on Queensway after a water main burst',
      description:
        'Queensway is down to one lane while the road is rebuilt. Buses may be up to 20 minutes late in both directions.',
      advice: 'For the Royal Infirmary, line 3 from the town centre is quicker.',
      lines: linesNamed('8', '12'),
      stops: busStops.filter(({ street }) => street === 'Queensway'),
      periods: [{ from: at(-1, 16) }],
    },
    {
      id: 'bridge-street-resurfacing',
      severity: 'warning',
      reason: 'roadworks',
      title: 'Overnight resurfacing on Bridge Street',
      description:
        'Bridge Street will be resurfaced over three nights, with temporary lights at the river.',
      advice: 'Allow 10 minutes more for your journey.',
      lines: linesNamed('3', '5'),
      stops: busStops.filter(({ street }) => street === 'Bridge Street'),
      periods: [2, 3, 4].map((days) => ({ from: at(days, 20), to: at(days + 1, 5) })),
    },
    {
      id: 'university-open-days',
      severity: 'info',
      reason: 'specialEvent',
      title: 'University open days: line U1 will be busy',
      description: 'Double-deckers will run all week, but you may have to stand at busy times.',
      lines: linesNamed('U1'),
      stops: [...stopsNamed('Central Station'), ...stopsNamed('University')],
      periods: [{ from: at(-1, 8), to: at(5, 17) }],
    },
  ].map((notice) => ({ ...notice, createdAt: at(-1, 16) }));
}
