import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { colours, radius, shadows, tones } from '../../config/theme';
import { lineColours } from '../../format/lineColours';
import { ModeIcon } from '../ModeIcon';
import { Text } from '../Text';
import { MapTag } from './MapTag';

const DISC = 40;
const ARROW_BOX = 66;
const LONGEST_NAME = 4;
const STALE_LOOK = { fill: colours.muted, text: colours.surface };

export function VehicleDisc({ pose, line, tag, isStale }) {
  const { fill, text } = isStale ? STALE_LOOK : lineColours(line);
  const hasShortName = Boolean(line.name) && line.name.length <= LONGEST_NAME;
  const turn = useAnimatedStyle(() => {
    const { heading } = pose.get();
    return {
      opacity: heading === undefined ? 0 : 1,
      transform: [{ rotate: `${heading ?? 0}deg` }],
    };
  });

  return (
    <View style={styles.frame}>
      {!isStale && <View style={[styles.halo, { backgroundColor: fill }]} />}
      <Animated.View testID="heading-arrow" style={[styles.arrow, turn]}>
        <Svg width={ARROW_BOX} height={ARROW_BOX}>
          <Path
            d="M33 1.5 L44 17 L22 17 Z"
            fill={isStale ? fill : colours.ink}
            stroke={colours.surface}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
      <View style={[styles.disc, { backgroundColor: fill }]}>
        {hasShortName ? (
          <Text
            variant={line.name.length > 2 ? 'caption' : 'heading'}
            weight="bold"
            colour={text}
            allowFontScaling={false}
          >
            {line.name}
          </Text>
        ) : (
          <ModeIcon mode={line.mode} colour={text} />
        )}
      </View>
      {Boolean(tag) && (
        <View style={styles.tag}>
          <MapTag text={tag} {...(isStale && tones.warning)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Android clips a marker to its frame, so the frame has room for the tag and stays centred on the disc.
  frame: { width: 156, height: 120, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', width: 56, height: 56, borderRadius: radius.pill, opacity: 0.18 },
  arrow: { position: 'absolute', width: ARROW_BOX, height: ARROW_BOX },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2.5,
    borderColor: colours.surface,
    ...shadows.floating,
  },
  tag: { position: 'absolute', bottom: 5 },
});
