import { StyleSheet, View } from 'react-native';
import { badgeWidthFor, LoadingRows, Text } from '../../components';
import { colours, space } from '../../config/theme';
import { useNow } from '../../hooks/useNow';
import { emptyBoardWords, FEED_WORDS } from '../departures/boardWords';
import { DepartureRow } from '../departures/DepartureRow';
import { currentDepartures } from '../departures/departureState';

const CARD_DEPARTURES = 3;
// Slower than a board's tick, as fifty cards may be counting.
const TICK_MS = 5000;

function Remark({ colour = colours.muted, children }) {
  return (
    <Text colour={colour} style={styles.remark}>
      {children}
    </Text>
  );
}

export function CardDepartures({ board, problem, onOpen }) {
  const now = useNow(TICK_MS);
  const rows = currentDepartures(board?.departures ?? [], now).slice(0, CARD_DEPARTURES);

  if (rows.length === 0) {
    const words = board
      ? emptyBoardWords(board, now)
      : { title: 'No saved times yet', isOutOfDate: true };
    if (words.isOutOfDate && !problem)
      return <LoadingRows label="Loading departures" count={CARD_DEPARTURES} small />;
    return <Remark>{words.nextText ?? words.title}</Remark>;
  }

  const badgeWidth = badgeWidthFor(rows.map(({ departure }) => departure.routeShortName));
  return (
    <View>
      {rows.map((state) => (
        <DepartureRow
          key={state.key}
          state={state}
          stopMode={board.stop.mode}
          badgeWidth={badgeWidth}
          small
          onPress={onOpen}
        />
      ))}
      {board.feed === 'failed' && !problem && (
        <Remark colour={colours.warning}>{FEED_WORDS.failed}</Remark>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  remark: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
