import Building from 'lucide-react-native/icons/building';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import { MODE_ICONS } from '../../components';
import { MODES } from '../../format/modes';

const PLACE_KINDS = {
  town: { what: 'Place', icon: Building },
  street: { what: 'Street', icon: Signpost },
  postcode: { what: 'Postcode', icon: MapPin },
};

export function describeResult({ name, locality, kind, mode }) {
  return {
    ...(PLACE_KINDS[kind] ?? { what: MODES[mode].place, icon: MODE_ICONS[mode] }),
    where: kind && locality === name ? undefined : locality,
  };
}
