import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet, View } from 'react-native';
import { ConnectionBar, Notice, Text } from '../../components';
import { colours, space, textScale, TOUCH_SIZE } from '../../config/theme';
import { clockTimeAndDay, MINUTE_MS } from '../../format/time';
import { useNow } from '../../hooks/useNow';
import { FEED_WORDS } from './boardWords';

const FEED_LOOKS = {
  failed: { tone: 'warning', icon: CloudOff },
  none: { tone: 'info', icon: CalendarClock },
};

// Always there, and as tall as a notice, so that trouble coming or going never moves the rows below.
export function FreshnessStrip({ query, feed, label }) {
  const now = useNow(MINUTE_MS);
  if (query.problem && query.data) return <ConnectionBar query={query} />;
  if (FEED_WORDS[feed]) return <Notice text={FEED_WORDS[feed]} {...FEED_LOOKS[feed]} />;
  return (
    <View style={styles.strip}>
      <Text variant="label" maxFontSizeMultiplier={textScale.bar} colour={colours.muted}>
        {label}
      </Text>
      {Boolean(query.updatedAt) && (
        <Text
          variant="caption"
          weight="regular"
          maxFontSizeMultiplier={textScale.bar}
          colour={colours.muted}
        >
          {`Updated ${clockTimeAndDay(query.updatedAt, now)}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    backgroundColor: colours.page,
  },
});
