import { StyleSheet, View } from 'react-native';
import { Tappable, Text } from '../../components';
import { colours, radius, space, TOUCH_SIZE } from '../../config/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';

// `above` and `below` say how the line runs on from this stop: 'solid', 'faded', or not at all.
function Track({ colour, above, below, children }) {
  const half = (kind) => [
    styles.half,
    kind && { backgroundColor: colour },
    kind === 'faded' && styles.faded,
  ];
  return (
    <View style={styles.track}>
      <View style={half(above)} />
      <View style={half(below)} />
      <View style={styles.onTrack}>{children}</View>
    </View>
  );
}

// One stop on a drawn line. `marker` takes the place of its dot, and `children` go beside its name.
export function LineStopRow({
  name,
  detail,
  colour,
  above,
  below,
  marker,
  isMine,
  isDim,
  isStruck,
  children,
  ...press
}) {
  const isStacked = useHasLargeText();
  const Frame = press.onPress ? Tappable : View;
  const ring = isMine ? colours.selectedStop : isDim ? colours.outline : colour;

  return (
    <Frame style={[styles.row, isMine && styles.mine]} {...press}>
      <Track colour={colour} above={above} below={below}>
        {marker ?? <View style={[styles.dot, isMine && styles.myDot, { borderColor: ring }]} />}
      </Track>
      <View style={[styles.content, isStacked && styles.stacked]}>
        <View style={!isStacked && styles.words}>
          <Text
            variant="heading"
            weight={isMine ? 'bold' : 'regular'}
            colour={isDim ? colours.muted : colours.ink}
            style={isStruck && styles.struck}
          >
            {name}
          </Text>
          {Boolean(detail) && (
            <Text
              variant="detail"
              weight={isMine ? 'semibold' : undefined}
              colour={isMine ? colours.selectedStop : colours.muted}
            >
              {detail}
            </Text>
          )}
        </View>
        {children}
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg },
  mine: { backgroundColor: '#F7F4FD' },
  track: { width: 26, alignItems: 'center' },
  half: { flex: 1, width: 4 },
  faded: { opacity: 0.28 },
  onTrack: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  dot: {
    width: 13,
    height: 13,
    borderWidth: 3,
    borderRadius: radius.pill,
    backgroundColor: colours.surface,
  },
  myDot: { width: 20, height: 20, borderWidth: 6 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 7,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  words: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
