import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { LoadingRows, SectionLabel } from '../../components';
import { SheetMessage } from '../../components/map/SheetMessage';
import { useRiderLocation } from '../location/LocationProvider';
import { locationTrouble } from '../location/locationTrouble';

const WITHOUT_FIX = "Check that your phone's location is on, or move the map to look for a stop.";
const WITHOUT_PERMISSION =
  'Allow location to see the stops near you. You can also search, or move the map.';

// Fills the sheet while there is no position.
export function LocationPrompt() {
  const rider = useRiderLocation();
  const trouble = locationTrouble(rider);
  return (
    <BottomSheetScrollView>
      {trouble ? (
        <SheetMessage
          icon={LocateOff}
          text={rider.failed ? WITHOUT_FIX : WITHOUT_PERMISSION}
          {...trouble}
        />
      ) : (
        <>
          <SectionLabel>Finding your location</SectionLabel>
          <LoadingRows label="Loading stops" />
        </>
      )}
    </BottomSheetScrollView>
  );
}
