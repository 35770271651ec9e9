import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from '../../components';
import { colours, radius, space } from '../../config/theme';
import { clockTime } from '../../format/time';
import { useHasLargeText } from '../../hooks/useHasLargeText';

const TIME_WIDTH = 42;
const TRACK_WIDTH = 16;

const Solid = ({ colour }) => <View style={[styles.solid, { backgroundColor: colour }]} />;

function Dotted() {
  return (
    <View style={styles.dotted}>
      <Svg width={TRACK_WIDTH} height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1="50%"
          x2="50%"
          y1={4}
          y2="100%"
          stroke={colours.outline}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="0.1 7.9"
        />
      </Svg>
    </View>
  );
}

function Row({ time, track, children }) {
  const { fontScale } = useWindowDimensions();
  const isStacked = useHasLargeText();
  const clock = time && <Text weight="bold">{clockTime(time)}</Text>;
  return (
    <View accessible style={styles.row}>
      {!isStacked && <View style={[styles.time, { width: TIME_WIDTH * fontScale }]}>{clock}</View>}
      <View aria-hidden style={styles.track}>
        {track}
      </View>
      <View style={[styles.content, !time && styles.stretch]}>
        {isStacked && clock}
        {children}
      </View>
    </View>
  );
}

// `above` and `below` are the colours of the rides that end and start here.
export function TimelinePlace({ time, name, detail, above, below }) {
  const track = (
    <>
      <Solid colour={above} />
      <View style={[styles.dot, { borderColor: above ?? below ?? colours.ink }]} />
      <Solid colour={below} />
    </>
  );
  return (
    <Row time={time} track={track}>
      <Text variant="heading">{name}</Text>
      {Boolean(detail) && (
        <Text variant="detail" colour={colours.muted}>
          {detail}
        </Text>
      )}
    </Row>
  );
}

export function TimelineStretch({ colour, children }) {
  return <Row track={colour ? <Solid colour={colour} /> : <Dotted />}>{children}</Row>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  time: { justifyContent: 'center' },
  track: { width: TRACK_WIDTH, alignItems: 'center' },
  solid: { flex: 1, width: 5 },
  dotted: { flex: 1, width: TRACK_WIDTH },
  dot: {
    width: TRACK_WIDTH,
    height: TRACK_WIDTH,
    marginVertical: -1,
    borderWidth: 4,
    borderRadius: radius.pill,
  },
  content: { flex: 1, paddingLeft: space.xs },
  stretch: { gap: space.xs, paddingVertical: 14 },
});
