import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colours, radius, shadows, space, TOUCH_SIZE } from '../config/theme';
import { Text } from './Text';

const CLEAR_OF_TAB_BAR = 76;

function Message({ text, action }) {
  function act() {
    Toast.hide();
    action.onPress();
  }

  return (
    <View role="alert" style={styles.toast}>
      <Text weight="medium" colour={colours.surface} style={styles.text}>
        {text}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={act}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <Text variant="heading" colour={colours.star}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

// The library only slides a toast out of sight, where a screen reader would still find it.
const config = {
  message: ({ isVisible, text1, props }) =>
    isVisible && <Message text={text1} action={props.action} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={insets.bottom + CLEAR_OF_TAB_BAR}
      type="message"
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colours.ink,
    ...shadows.floating,
  },
  text: { flex: 1, paddingVertical: space.md },
  action: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
});
