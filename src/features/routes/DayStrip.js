import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { colours, radius, space, TOUCH_SIZE } from '../../config/theme';

// Seven days share one line on the narrowest phone, which leaves their words little room to grow.
const TEXT_SCALE = 1.2;

export function DayStrip({ days, value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Day" style={styles.strip}>
      {days.map(({ date, weekday, number, spoken }) => {
        const isChosen = date === value;
        return (
          <Pressable
            key={date}
            role="radio"
            aria-label={spoken}
            aria-checked={isChosen}
            onPress={() => onChange(date)}
            style={({ pressed }) => [
              styles.day,
              pressed && styles.pressed,
              isChosen && styles.chosen,
            ]}
          >
            <Text
              variant="caption"
              colour={isChosen ? colours.surface : colours.muted}
              maxFontSizeMultiplier={TEXT_SCALE}
            >
              {weekday}
            </Text>
            <Text
              variant="heading"
              colour={isChosen ? colours.surface : colours.ink}
              maxFontSizeMultiplier={TEXT_SCALE}
            >
              {number}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  day: {
    flex: 1,
    minWidth: TOUCH_SIZE,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  pressed: { backgroundColor: colours.page },
  chosen: { backgroundColor: colours.action },
});
