import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Card, LineBadge, ModeIcon, Tappable, Text } from '../../components';
import { colours, space } from '../../config/theme';
import { lineOf } from '../../format/lineColours';
import { clockTime, formatDuration, MINUTE_MS, toMs } from '../../format/time';
import { dotted, sentence } from '../../format/words';
import { isRide, minutesBetween, serviceName, timeSource } from './legs';
import { dayNote, effort, journeyFacts, latenessNote, timeSpan } from './planWords';
import { RideTiming } from './RideTiming';

function ModeChips({ legs }) {
  return (
    <View testID="mode-chips" style={styles.chips}>
      {legs.map((leg, index) => (
        <View key={index} style={styles.chip}>
          {isRide(leg) ? (
            <LineBadge line={lineOf(leg)} small withIcon />
          ) : (
            <>
              <ModeIcon mode="walk" size={16} colour={colours.muted} />
              <Text variant="caption" colour={colours.muted}>
                {minutesBetween(leg.startTime, leg.endTime)}
              </Text>
            </>
          )}
          {index < legs.length - 1 && <ChevronRight size={14} color={colours.outline} />}
        </View>
      ))}
    </View>
  );
}

function boardingWords({ startTime, fromName }, now) {
  const words = `${clockTime(startTime)} from ${fromName}`;
  return now > toMs(startTime) + MINUTE_MS ? `Was due at ${words}` : words;
}

export function ItineraryCard({ itinerary, now, onPress }) {
  const rides = itinerary.legs.filter(isRide);
  const [first] = rides;
  const duration = formatDuration(itinerary.durationMin);
  const day = dayNote(itinerary, now);
  const label = sentence(
    duration,
    `${clockTime(itinerary.departAt)} to ${clockTime(itinerary.arriveAt)}`,
    rides.map(serviceName).join(' then '),
    ...journeyFacts(itinerary, now),
    ...(first ? [boardingWords(first, now), timeSource(first, now), latenessNote(first)] : []),
  );

  return (
    <Card>
      <Tappable testID="itinerary" label={label} onPress={onPress} style={styles.card}>
        <View style={styles.headline}>
          <Text variant="title" weight="semibold">
            {timeSpan(itinerary)}
          </Text>
          <Text variant="title">{duration}</Text>
        </View>
        {Boolean(day) && (
          <Text weight="semibold" colour={colours.warning} style={styles.day}>
            {day}
          </Text>
        )}
        <ModeChips legs={itinerary.legs} />
        <View style={styles.details}>
          {first && (
            <View style={styles.boarding}>
              <Text variant="detail" style={styles.shrinking}>
                {boardingWords(first, now)}
              </Text>
              <RideTiming ride={first} now={now} />
            </View>
          )}
          <Text variant="detail" colour={colours.muted}>
            {dotted(...effort(itinerary))}
          </Text>
        </View>
      </Tappable>
    </Card>
  );
}

const wrapping = { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' };

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  headline: { ...wrapping, justifyContent: 'space-between', columnGap: space.md },
  day: { marginTop: -space.sm },
  chips: { ...wrapping, columnGap: space.xxs, rowGap: space.xs },
  chip: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xxs },
  details: { gap: space.xxs },
  boarding: { ...wrapping, columnGap: space.sm },
  shrinking: { flexShrink: 1 },
});
