import { Fragment, memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { LineBadge, Tappable, Text } from '../../components';
import { colours, space } from '../../config/theme';
import { lineColours, lineOf } from '../../format/lineColours';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AlertMark } from '../alerts/AlertMark';
import { DepartureTime } from './DepartureTime';
import { departureSentence, detailParts } from './departureWords';
import { rowLayout } from './rowLayout';

const TONE_COLOURS = { strong: colours.ink, warning: colours.warning, severe: colours.severe };

function Detail({ parts }) {
  if (parts.length === 0) return null;
  return (
    <Text variant="detail" colour={colours.muted} style={styles.shrinks}>
      {parts.map(({ text, tone }, index) => (
        <Fragment key={text}>
          {index > 0 && ' · '}
          <Text
            variant="detail"
            weight={tone && 'medium'}
            colour={TONE_COLOURS[tone] ?? colours.muted}
          >
            {text}
          </Text>
        </Fragment>
      ))}
    </Text>
  );
}

function Destination({ state: { departure, status }, small }) {
  const isCancelled = status === 'cancelled';
  return (
    <View style={styles.destination}>
      <Text
        variant={small ? 'body' : 'heading'}
        weight="medium"
        colour={isCancelled ? colours.muted : colours.ink}
        style={[styles.shrinks, isCancelled && styles.struck]}
      >
        {departure.headsign}
      </Text>
      {departure.alertSeverity && (
        <View>
          <AlertMark severity={departure.alertSeverity} />
        </View>
      )}
    </View>
  );
}

// `small` is for a row in a card.
function Row({ state, stopMode, badgeWidth, small, onPress }) {
  const { departure, status } = state;
  const isStacked = useHasLargeText();
  const rowWidth = useWindowDimensions().width - (small ? 2 * space.lg : 0);
  const line = lineOf(departure);
  const allParts = detailParts(state, stopMode);
  const { badge, parts } = isStacked
    ? { badge: 'above', parts: allParts }
    : rowLayout({ parts: allParts, line, badgeWidth, rowWidth });
  const time = <DepartureTime state={state} size={small ? 'small' : 'row'} inline={isStacked} />;
  const Frame = onPress ? Tappable : View;
  const asButton = onPress && {
    label: departureSentence(state, stopMode),
    onPress: () => onPress(state),
  };

  return (
    <Frame
      testID="departure"
      style={[styles.row, small && !isStacked && styles.small]}
      {...asButton}
    >
      <View testID={departure.tripId} style={!isStacked && styles.sideBySide}>
        {badge === 'above' && (
          <View style={styles.headline}>
            <LineBadge line={line} small={small} />
            {time}
          </View>
        )}
        {badge === 'beside' && <LineBadge line={line} small={small} width={badgeWidth} />}
        <View style={[styles.words, !isStacked && styles.fills]}>
          <Destination state={state} small={small} />
          <View style={styles.details}>
            {badge === 'below' && <LineBadge line={line} small />}
            {badge === 'icon' && (
              <LineBadge line={{ mode: line.mode, colour: lineColours(line).fill }} small />
            )}
            <Detail parts={parts} />
          </View>
        </View>
        {!isStacked && time}
      </View>
      {Boolean(departure.remark) && (
        <Text variant="detail" colour={status === 'cancelled' ? colours.muted : colours.warning}>
          {departure.remark}
        </Text>
      )}
    </Frame>
  );
}

// A state is worked out afresh every second, but seldom reads differently.
const whatShows = ({ state: { departure, status, note, reading }, ...props }) => ({
  ...props,
  departure,
  status,
  note,
  time: reading.text,
});

export const DepartureRow = memo(Row, (before, after) =>
  shallow(whatShows(before), whatShows(after)),
);

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: 10 },
  small: { paddingVertical: 6 },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { gap: space.xxs },
  headline: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  fills: { flex: 1 },
  shrinks: { flexShrink: 1 },
  destination: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: space.xxs,
  },
  struck: { textDecorationLine: 'line-through' },
});
