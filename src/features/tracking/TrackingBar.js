import { StyleSheet, View } from 'react-native';
import { BackButton, HeaderBadge, Text } from '../../components';
import { colours, space } from '../../config/theme';
import { lineOf } from '../../format/lineColours';

export function TrackingBar({ trip }) {
  return (
    <View style={styles.bar}>
      <BackButton />
      <HeaderBadge line={lineOf(trip)} />
      <View style={styles.titles}>
        <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {`To ${trip.headsign}`}
        </Text>
        <Text
          variant="caption"
          weight="regular"
          colour={colours.muted}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {/* A train's badge already names its operator. */}
          {trip.operatorName === trip.routeShortName
            ? `From ${trip.stopTimes[0].name}`
            : trip.operatorName}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
    paddingRight: space.lg,
  },
  titles: { flex: 1, paddingLeft: 10 },
});
