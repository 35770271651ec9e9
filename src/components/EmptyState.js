import { ScrollView, StyleSheet, View } from 'react-native';
import { colours, space } from '../config/theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

// It scrolls only when large text makes it taller than its room.
export function EmptyState({ icon, tone, title, text, action, children }) {
  return (
    <ScrollView
      contentContainerStyle={styles.state}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      {icon && <IconTile icon={icon} tone={tone} size={64} round />}
      <View aria-live="polite" style={styles.words}>
        {Boolean(title) && (
          <Text variant="title" centred>
            {title}
          </Text>
        )}
        {Boolean(text) && (
          <Text variant="prose" colour={colours.muted} centred>
            {text}
          </Text>
        )}
      </View>
      {action && <Button {...action} onPress={() => action.onPress()} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
  },
  words: { maxWidth: 320, width: '100%', gap: space.xs },
});
