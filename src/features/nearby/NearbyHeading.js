import Route from 'lucide-react-native/icons/route';
import { StyleSheet, View } from 'react-native';
import { Chip, Text } from '../../components';
import { colours, space, textScale } from '../../config/theme';
import { useFormatDistance } from '../settings/useFormatDistance';
import { NEARBY_METRES } from './nearbyModel';

// As when the rider has allowed only an approximate location, which can be kilometres out.
const ROUGH_FIX_METRES = 300;

export function NearbyHeading({ area, showsRoutes, onToggle }) {
  const reach = useFormatDistance()(NEARBY_METRES);
  const isMapList = !showsRoutes && Boolean(area.bounds);
  const where = area.isAtRider && !isMapList ? 'near you' : 'on the map';
  const from = area.isAtRider ? 'you' : 'its centre';
  const within = area.isAtRider ? `Within ${reach}` : `Within ${reach} of ${from}`;

  const isRough = area.origin.accuracy > ROUGH_FIX_METRES;
  const extent = isMapList ? `Distances from ${from}` : within;
  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={textScale.bar}>
          {`${showsRoutes ? 'Routes' : 'Stops'} ${where}`}
        </Text>
        <Text
          variant="detail"
          colour={isRough ? colours.warning : colours.muted}
          maxFontSizeMultiplier={textScale.bar}
        >
          {isRough ? 'Location is approximate' : extent}
        </Text>
      </View>
      <Chip
        role="switch"
        aria-checked={showsRoutes}
        filled={showsRoutes}
        icon={Route}
        label="Routes here"
        onPress={onToggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colours.hairline,
  },
  titles: { flexShrink: 1 },
});
