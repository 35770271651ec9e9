import X from 'lucide-react-native/icons/x';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, radius, space, textScale } from '../config/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

// A question or a picker over the screen, open while it is mounted. `tall` suits one that holds a list.
export function Dialog({ title, onClose, tall, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.xxl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.panel, tall && styles.fill, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Text
              role="heading"
              variant="title"
              maxFontSizeMultiplier={textScale.bar}
              style={styles.fill}
            >
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colours.scrim },
  panel: {
    flexShrink: 1,
    backgroundColor: colours.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  fill: { flex: 1 },
});
