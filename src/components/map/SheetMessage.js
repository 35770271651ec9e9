import { StyleSheet, View } from 'react-native';
import { colours, space } from '../../config/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

// Short enough to be read whole in a half-open sheet, on the smallest phone.
export function SheetMessage({ icon, tone, title, text, action }) {
  const hasIcon = !useHasLargeText();
  return (
    <View style={styles.message}>
      <View style={styles.row}>
        {hasIcon && <IconTile icon={icon} tone={tone} size={48} round />}
        <View accessible aria-live="polite" style={styles.words}>
          <Text variant="title">{title}</Text>
          {Boolean(text) && <Text colour={colours.muted}>{text}</Text>}
        </View>
      </View>
      {action && <Button small {...action} onPress={() => action.onPress()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xxs },
});
