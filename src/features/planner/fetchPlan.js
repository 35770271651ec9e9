import polyline from '@mapbox/polyline';
import { metresBetween } from '../../components/map/geometry';
import { isWalk } from './legs';

function movedWalk(leg, end, { lat, lon }) {
  const { from, to } = { ...leg, [end]: { lat, lon } };
  return {
    ...leg,
    from,
    to,
    distance: Math.round(
      (leg.distance * metresBetween(from, to)) / metresBetween(leg.from, leg.to),
    ),
    polyline: polyline.encode([from, to].map((place) => [place.lat, place.lon])),
  };
}

// The server is told each end only to about 100 m, which is too rough to guide by, so the exact
// ends are put back on the first and last walks.
export async function fetchPlan(api, request) {
  const { itineraries } = await api.post('/plan', request);
  return itineraries.map((itinerary) => {
    const legs = [...itinerary.legs];
    for (const [end, index] of Object.entries({ from: 0, to: legs.length - 1 })) {
      if (isWalk(legs[index])) legs[index] = movedWalk(legs[index], end, request[end]);
    }
    return { ...itinerary, legs };
  });
}
