import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineBadge, Tappable, Text } from '../../components';
import { colours, space } from '../../config/theme';
import { lineOf } from '../../format/lineColours';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AlertMark } from '../alerts/AlertMark';
import { DepartureTime } from './DepartureTime';
import { departureSentence, detailParts } from './departureWords';

const TONE_COLOURS = { strong: colours.ink, warning: colours.warning, severe: colours.severe };

function Detail({ parts }) {
  if (parts.length === 0) return null;
  return (
    <Text variant="detail" colour={colours.muted}>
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

export function DepartureRow({ state, stopMode, badgeWidth, small, onPress }) {
  const { departure, status } = state;
  const isStacked = useHasLargeText();
  const isCancelled = status === 'cancelled';
  const Frame = onPress ? Tappable : View;
  const asButton = onPress && {
    label: departureSentence(state, stopMode),
    onPress: () => onPress(state),
  };

  return (
    <Frame
      testID="departure"
      style={[styles.row, small && styles.small, isStacked && styles.stacked]}
      {...asButton}
    >
      <LineBadge
        line={lineOf(departure)}
        small={small}
        width={isStacked ? undefined : badgeWidth}
      />
      <View style={isStacked ? styles.stackedWords : styles.words}>
        <View style={styles.destination}>
          <Text
            variant={small ? 'body' : 'heading'}
            weight="medium"
            colour={isCancelled ? colours.muted : colours.ink}
            style={[styles.headsign, isCancelled && styles.struck]}
          >
            {departure.headsign}
          </Text>
          {departure.alertSeverity && <AlertMark severity={departure.alertSeverity} />}
        </View>
        <Detail parts={detailParts(state, stopMode)} />
      </View>
      <DepartureTime state={state} size={small ? 'small' : 'row'} inline={isStacked} />
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  small: { paddingVertical: 6 },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: space.xs },
  words: { flex: 1, gap: space.xxs },
  stackedWords: { alignSelf: 'stretch' },
  destination: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  headsign: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});
