import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { LoadingRows, SectionLabel } from '../../components';
import { SheetMessage } from '../../components/map/SheetMessage';
import { useRiderLocation } from '../location/LocationProvider';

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
  return (
    <BottomSheetScrollView>
      {rider.permission === 'granted' && !rider.failed ? (
        <>
          <SectionLabel>Finding your location</SectionLabel>
          <LoadingRows label="Loading stops" />
        </>
      ) : (
        <SheetMessage icon={LocateOff} {...promptFor(rider)} />
      )}
    </BottomSheetScrollView>
  );
}
