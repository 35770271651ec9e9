import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useWindowDimensions } from 'react-native';
import { EmptyState, LoadingRows, SectionLabel } from '../../components';
import { useRiderLocation } from '../location/LocationProvider';

// On a shorter phone the icon would push the button out of the half-open sheet.
const ROOMY_HEIGHT = 700;

function promptFor({ permission, canAskAgain, enable, retry }) {
  if (permission === 'granted') {
    return {
      title: "We can't find you",
      text: "Check that your phone's location is on, or move the map to look for a stop.",
      action: { label: 'Try again', onPress: retry },
    };
  }
  return {
    title: 'Location is off',
    text: 'Allow location to see the stops near you. You can also search, or move the map.',
    action: { label: canAskAgain ? 'Enable location' : 'Open settings', onPress: enable },
  };
}

// Fills the sheet while there is no position.
export function LocationPrompt() {
  const rider = useRiderLocation();
  const { height } = useWindowDimensions();
  return (
    <BottomSheetScrollView>
      {rider.permission === 'granted' && !rider.failed ? (
        <>
          <SectionLabel>Finding your location</SectionLabel>
          <LoadingRows label="Loading stops" />
        </>
      ) : (
        <EmptyState icon={height >= ROOMY_HEIGHT ? LocateOff : undefined} {...promptFor(rider)} />
      )}
    </BottomSheetScrollView>
  );
}
