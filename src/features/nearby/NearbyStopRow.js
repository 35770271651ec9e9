import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { badgeWidthFor, IconTile, MODE_ICONS, Tappable, Text } from '../../components';
import { colours, radius, space } from '../../config/theme';
import { MODES } from '../../format/modes';
import { sentence } from '../../format/words';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AlertMark } from '../alerts/AlertMark';
import { emptyBoardWords } from '../departures/boardWords';
import { currentDepartures } from '../departures/departureState';
import { departureSentence } from '../departures/departureWords';
import { NextDeparture } from './NextDeparture';

export const NearbyStopRow = memo(function NearbyStopRow({
  stop,
  distance,
  now,
  updatedAt,
  onOpen,
}) {
  const isStacked = useHasLargeText();
  const states = currentDepartures(stop.departures, now);
  const badgeWidth = badgeWidthFor(states.map(({ departure }) => departure.routeShortName));
  const empty = states.length === 0 && emptyBoardWords({ ...stop, stop, updatedAt }, now);
  const quiet = !empty.isOutOfDate && empty.title;
  const label = [
    sentence(
      stop.name,
      stop.indicator,
      MODES[stop.mode].place,
      distance,
      stop.alertSeverity && 'has a service alert',
      quiet,
    ),
    ...states.map((state) => departureSentence(state, stop.mode)),
  ].join('. ');

  return (
    <Tappable testID="nearby-stop" label={label} style={styles.row} onPress={() => onOpen(stop.id)}>
      <View style={!isStacked && styles.head}>
        {!isStacked && <IconTile icon={MODE_ICONS[stop.mode]} size={32} />}
        <View style={[styles.names, !isStacked && styles.filling]}>
          <Text variant="heading" style={styles.name}>
            {stop.name}
          </Text>
          {Boolean(stop.indicator) && (
            <Text
              variant="caption"
              weight="semibold"
              colour={colours.muted}
              style={styles.indicator}
            >
              {stop.indicator}
            </Text>
          )}
          {stop.alertSeverity && <AlertMark severity={stop.alertSeverity} />}
        </View>
        <Text variant="detail" weight="medium" colour={colours.muted}>
          {distance}
        </Text>
      </View>
      {states.map((state) => (
        <NextDeparture key={state.key} state={state} badgeWidth={badgeWidth} />
      ))}
      {quiet && (
        <Text variant="detail" colour={colours.muted}>
          {quiet}
        </Text>
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: { gap: 5, paddingHorizontal: space.lg, paddingVertical: space.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingBottom: space.xxs },
  filling: { flex: 1 },
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: space.xxs,
  },
  name: { maxWidth: '100%' },
  indicator: {
    flexShrink: 1,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.xs,
    backgroundColor: colours.hairline,
  },
});
