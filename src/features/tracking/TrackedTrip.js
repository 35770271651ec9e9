import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import Scan from 'lucide-react-native/icons/scan';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components';
import { MapWithSheet } from '../../components/map/MapWithSheet';
import { shadows } from '../../config/theme';
import { MODES } from '../../format/modes';
import { AlertLine } from '../alerts/AlertLine';
import { useRiderLocation } from '../location/LocationProvider';
import { ApproachSummary } from './ApproachSummary';
import { EndingSummary } from './EndingSummary';
import { NextVehicleOffer } from './NextVehicleOffer';
import { RemainingStops } from './RemainingStops';
import { TrackingBar } from './TrackingBar';
import { TrackingNotice } from './TrackingNotice';
import { useTrackingMap } from './useTrackingMap';

export function TrackedTrip({ tracking, stopId }) {
  const { trip, call, timing, ending, alerts, now } = tracking;
  const { position } = useRiderLocation();
  const footInset = useSafeAreaInsets().bottom;
  const map = useTrackingMap(tracking);
  const [isFree, setFree] = useState(false);

  const returnLabel = map.vehicle ? `Follow the ${MODES[trip.mode].vehicle}` : 'Show the route';
  return (
    <MapWithSheet
      {...map}
      fit={isFree ? null : map.fit}
      rider={position}
      footInset={footInset}
      bar={<TrackingBar trip={trip} />}
      control={
        isFree && (
          <Button
            small
            icon={Scan}
            label={returnLabel}
            style={shadows.floating}
            onPress={() => setFree(false)}
          />
        )
      }
      onPan={() => setFree(true)}
    >
      <BottomSheetScrollView contentContainerStyle={{ paddingBottom: footInset }}>
        {ending ? <EndingSummary ending={ending} /> : <ApproachSummary tracking={tracking} />}
        {ending && Boolean(stopId) && <NextVehicleOffer trip={trip} stopId={stopId} now={now} />}
        <TrackingNotice tracking={tracking} />
        <AlertLine alerts={alerts} />
        <RemainingStops trip={trip} myCall={call} timing={timing} />
      </BottomSheetScrollView>
    </MapWithSheet>
  );
}
