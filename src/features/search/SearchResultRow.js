import Building from 'lucide-react-native/icons/building';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import { ListRow, MODE_ICONS } from '../../components';
import { MODES } from '../../format/modes';
import { dotted, sentence } from '../../format/words';

const PLACE_KINDS = {
  town: { word: 'Place', icon: Building },
  street: { word: 'Street', icon: Signpost },
  postcode: { word: 'Postcode', icon: MapPin },
};

export function SearchResultRow({ result, onPress }) {
  const place = PLACE_KINDS[result.kind];
  const what = place?.word ?? MODES[result.mode].place;
  return (
    <ListRow
      icon={place?.icon ?? MODE_ICONS[result.mode]}
      tone={place ? 'neutral' : 'info'}
      title={result.name}
      subtitle={dotted(result.indicator ?? what, result.locality)}
      label={sentence(result.name, what, result.indicator, result.locality)}
      onPress={onPress}
    />
  );
}
