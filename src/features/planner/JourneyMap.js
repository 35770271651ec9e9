import { memo, useMemo } from 'react';
import { toPlace } from '../../components/map/geometry';
import { decodeLine } from '../../components/map/routePath';
import { TransitMap } from '../../components/map/TransitMap';
import { lineColours, lineOf } from '../../format/lineColours';
import { isRide } from './legs';

function drawing(legs, focus) {
  const colourOf = (ride) => lineColours(lineOf(ride)).fill;
  const rideKind = (ride) => (!focus || ride === focus ? 'solid' : 'faded');
  const stops = legs
    .filter(isRide)
    .flatMap((ride) =>
      [ride.from, ride.to].map((place) => ({ ...place, colour: colourOf(ride), small: true })),
    );
  const places = [
    { ...legs[0].from, small: true },
    ...stops,
    { ...legs.at(-1).to, selected: true },
  ];
  return {
    lines: legs.map((leg) =>
      isRide(leg)
        ? { polyline: leg.polyline, colour: colourOf(leg), kind: rideKind(leg) }
        : { polyline: leg.polyline, kind: 'dotted' },
    ),
    pins: places.map((place, index) => ({ ...place, id: `${index}` })),
    fit: focus && decodeLine(focus.polyline).map(toPlace),
  };
}

// Every leg of a journey. With a `focus`, it shows that leg and fades the other rides, and
// `findsRider` widens that view to take in the rider.
export const JourneyMap = memo(function JourneyMap({ legs, focus, findsRider, ...map }) {
  const drawn = useMemo(() => drawing(legs, focus), [legs, focus]);
  const fit = findsRider ? [...drawn.fit, map.rider] : drawn.fit;
  return <TransitMap label="Map of the journey" {...drawn} fit={fit} {...map} />;
});
