import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { Dialog, ListRow } from '../../components';
import { LocationOffNotice } from '../location/LocationOffNotice';
import { useRiderLocation } from '../location/LocationProvider';
import { PlaceSearch } from '../search/PlaceSearch';
import { ENDS } from './EndsCard';
import { HERE } from './planForm';

export function EndPicker({ end, onPick, onClose }) {
  const { permission } = useRiderLocation();
  const pickResult = ({ type, id, name, lat, lon }) =>
    onPick({ name, lat, lon, stopId: type === 'stop' ? id : undefined });
  const here =
    permission === 'granted' ? (
      <ListRow
        icon={LocateFixed}
        title={HERE.name}
        label={HERE.name}
        onPress={() => onPick(HERE)}
      />
    ) : (
      <LocationOffNotice gain="Turn it on to plan from where you are." />
    );

  return (
    <Dialog title={ENDS[end].prompt} onClose={onClose} tall>
      <PlaceSearch onPick={pickResult} banner={here} autoFocus />
    </Dialog>
  );
}
