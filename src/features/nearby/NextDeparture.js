import { StyleSheet, View } from 'react-native';
import { LineBadge, Text } from '../../components';
import { colours, space } from '../../config/theme';
import { lineOf } from '../../format/lineColours';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Countdown, StatusMark } from '../departures/DepartureTime';

const DOUBTS = {
  signal_lost: 'Late, signal lost',
  no_signal: 'No signal',
  last_known: 'Last known',
  may_have_left: 'May have left',
};

function Standing({ state: { status, note, departure } }) {
  const doubt = departure.mayNotStop && status !== 'cancelled' ? 'May not stop' : DOUBTS[note];
  if (!doubt) return status !== 'scheduled' && <StatusMark status={status} />;
  return (
    <Text variant="caption" colour={colours.warning}>
      {doubt}
    </Text>
  );
}

// A departure on one line, for a list of many stops.
export function NextDeparture({ state, badgeWidth }) {
  const isStacked = useHasLargeText();
  return (
    <View style={isStacked ? styles.stacked : styles.line}>
      <View style={[styles.line, !isStacked && styles.filling]}>
        <LineBadge
          line={lineOf(state.departure)}
          small
          width={isStacked ? undefined : badgeWidth}
        />
        <Text numberOfLines={isStacked ? 2 : 1} style={styles.filling}>
          {state.departure.headsign}
        </Text>
      </View>
      <View style={styles.line}>
        <Standing state={state} />
        <View style={styles.time}>
          <Countdown state={state} size="small" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stacked: { paddingTop: space.md },
  filling: { flex: 1 },
  time: { minWidth: 46, alignItems: 'flex-end' },
});
