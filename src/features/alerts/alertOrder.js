import { currentPeriod, isInForce } from './alertPeriods';
import { rankOf } from './severities';

// In force before upcoming, then worst first. Ties keep the server's order.
export function inOrder(alerts, now) {
  return alerts
    .filter((alert) => currentPeriod(alert, now))
    .sort((a, b) => isInForce(b, now) - isInForce(a, now) || rankOf(b) - rankOf(a));
}

export function byTiming(alerts, now, titles) {
  const ordered = inOrder(alerts, now);
  return [
    { title: titles.inForce, data: ordered.filter((alert) => isInForce(alert, now)) },
    { title: titles.upcoming, data: ordered.filter((alert) => !isInForce(alert, now)) },
  ].filter(({ data }) => data.length > 0);
}

export function tabSections({ favourites, nearby }, now) {
  const others = nearby.filter(({ id }) => !favourites.some((alert) => alert.id === id));
  return [
    ...byTiming(favourites, now, {
      inForce: 'At your favourites',
      upcoming: 'Coming up at your favourites',
    }),
    ...byTiming(others, now, { inForce: 'Near you', upcoming: 'Coming up near you' }),
  ];
}
