import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '../config/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { IconTile } from './IconTile';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  chevron,
  style,
  ...props
}) {
  // With large text, the words need the icon's room.
  const hasIcon = !useHasLargeText() && icon;
  const Frame = props.onPress ? Tappable : View;
  return (
    <Frame style={[styles.row, style]} {...props}>
      {hasIcon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.words}>
        <Text
          variant="heading"
          weight="medium"
          colour={props.disabled ? colours.muted : colours.ink}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="detail" colour={colours.muted}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {chevron && <ChevronRight size={20} color={colours.outline} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: space.xxs },
});
