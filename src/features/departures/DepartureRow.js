import { Fragment } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineBadge, Tappable, Text } from '../../components';
import { colours, space } from '../../config/theme';
import { lineOf } from '../../format/lineColours';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AlertMark } from '../alerts/AlertMark';
import { DepartureTime } from './DepartureTime';
import { departureSentence, detailParts } from './departureWords';

// A wider badge, such as a train operator's on a small phone, would squeeze the destination.
const MAX_BADGE_SHARE = 0.225;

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
export function DepartureRow({ state, stopMode, badgeWidth, small, onPress }) {
  const { departure, status } = state;
  const isStacked = useHasLargeText();
  const width = useWindowDimensions().width - (small ? 2 * space.lg : 0);
  const isBadgeBelow = !isStacked && badgeWidth > width * MAX_BADGE_SHARE;
  const line = lineOf(departure);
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
      <View testID={departure.tripId} style={isStacked ? styles.stacked : styles.sideBySide}>
        {!isBadgeBelow && (
          <LineBadge line={line} small={small} width={isStacked ? undefined : badgeWidth} />
        )}
        <View style={[styles.words, isStacked ? styles.wide : styles.fills]}>
          <Destination state={state} small={small} />
          <View style={styles.details}>
            {isBadgeBelow && <LineBadge line={line} small />}
            <Detail parts={detailParts(state, stopMode)} />
          </View>
        </View>
        <DepartureTime state={state} size={small ? 'small' : 'row'} inline={isStacked} />
      </View>
      {Boolean(departure.remark) && (
        <Text variant="detail" colour={status === 'cancelled' ? colours.muted : colours.warning}>
          {departure.remark}
        </Text>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: 10 },
  small: { paddingVertical: 6 },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { gap: space.xxs },
  stacked: { alignItems: 'flex-start' },
  wide: { alignSelf: 'stretch' },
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
