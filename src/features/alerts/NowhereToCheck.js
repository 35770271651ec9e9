import LocateOff from 'lucide-react-native/icons/locate-off';
import { EmptyState, LoadingRows } from '../../components';
import { useRiderLocation } from '../location/LocationProvider';

// The Alerts tab with neither a position nor a favourite.
export function NowhereToCheck() {
  const { permission, failed, enable, retry } = useRiderLocation();
  const isGranted = permission === 'granted';
  if (isGranted && !failed) return <LoadingRows label="Finding your position" />;
  return (
    <EmptyState
      icon={LocateOff}
      title={isGranted ? "Couldn't find your position" : 'Location is off'}
      text="We show alerts near you, and at the stops that you star."
      action={
        isGranted
          ? { label: 'Retry', onPress: retry }
          : { label: 'Enable location', onPress: enable }
      }
    />
  );
}
