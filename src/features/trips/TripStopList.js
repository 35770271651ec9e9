import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { TOUCH_SIZE } from '../../config/theme';
import { plural } from '../../format/words';
import { CallRows } from './CallRows';
import { CallTimesHeading } from './CallTimes';
import { columnsOf } from './tripProgress';

// Opens at the rider's stop, with the two before it in view.
export function TripStopList({ trip, myCall, timing }) {
  const list = useRef(null);
  const hasScrolled = useRef(false);

  function showMyStop({ nativeEvent: { layout } }) {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    list.current.scrollTo({ y: Math.max(0, layout.y - 2.5 * TOUCH_SIZE), animated: false });
  }

  return (
    <>
      <CallTimesHeading
        title={plural(trip.stopTimes.length, 'stop')}
        {...columnsOf(trip, timing)}
      />
      <ScrollView ref={list}>
        <CallRows trip={trip} myCall={myCall} timing={timing} onMyCallLayout={showMyStop} />
      </ScrollView>
    </>
  );
}
