import LocateOff from 'lucide-react-native/icons/locate-off';
import { EmptyState, LoadingRows, Notice } from '../../components';
import { useRiderLocation } from '../location/LocationProvider';
import { locationTrouble } from '../location/locationTrouble';

// The Alerts tab with neither a position nor a favourite.
export function NowhereToCheck() {
  const trouble = locationTrouble(useRiderLocation());
  if (!trouble) return <LoadingRows label="Finding your location" />;
  return (
    <EmptyState
      icon={LocateOff}
      text="We show alerts near you, and at the stops that you star."
      {...trouble}
    />
  );
}

// Without this, no alerts at the favourites would read as none nearby.
export function FavouritesOnlyNotice() {
  const rider = useRiderLocation();
  if (rider.position) return null;
  const { title = 'Finding your location', action } = locationTrouble(rider) ?? {};
  return (
    <Notice
      icon={LocateOff}
      text={title}
      detail="Only your favourites are checked."
      action={action}
    />
  );
}
