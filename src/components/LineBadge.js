import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, space, textScale } from '../config/theme';
import { lineColours } from '../format/lineColours';
import { ModeIcon } from './ModeIcon';
import { Text } from './Text';

const NUMBER_WIDTH = 46;
const NAME_WIDTH = 80;

const isWordy = (name = '') => name.length > 4;

// One width for a list's badges, so that the text beside them lines up.
export function badgeWidthFor(names) {
  return names.some(isWordy) ? NAME_WIDTH : NUMBER_WIDTH;
}

export function LineBadge({
  line,
  small,
  width,
  withIcon,
  maxFontSizeMultiplier = textScale.content,
}) {
  const { fill, text } = lineColours(line);
  const growth = Math.min(useWindowDimensions().fontScale, maxFontSizeMultiplier);
  const isSqueezed = Boolean(width) && line.name?.length > 9;
  return (
    <View
      style={[
        styles.badge,
        small && styles.small,
        width && { width: width * growth, paddingHorizontal: space.xxs },
        { backgroundColor: fill },
      ]}
    >
      {(withIcon || !line.name) && (
        <ModeIcon mode={line.mode} size={small ? 14 : 16} colour={text} />
      )}
      {Boolean(line.name) && (
        <Text
          variant={small || line.name.length > 3 ? 'detail' : 'heading'}
          weight="bold"
          colour={text}
          centred
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          numberOfLines={width ? 3 : 2}
          style={[styles.name, isSqueezed && styles.squeezed]}
        >
          {line.name}
        </Text>
      )}
    </View>
  );
}

export function HeaderBadge({ line }) {
  return <LineBadge line={line} width={badgeWidthFor([line.name])} maxFontSizeMultiplier={1} />;
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 40,
    maxWidth: '100%',
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.badge,
    // Gives a white or very pale line an edge.
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: 'rgba(0, 0, 0, 0.12)',
  },
  small: { minWidth: 30, minHeight: 22, paddingHorizontal: 6, paddingVertical: 1 },
  name: { flexShrink: 1 },
  squeezed: { fontSize: 11, lineHeight: 13, letterSpacing: -0.2 },
});
