import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Text } from '../../src/components';
import { colours, space } from '../../src/config/theme';
import { refreshScene, reportFailure, useScene } from './devServerClient';
import { NotificationTray } from './NotificationTray';
import { DevPanel } from './panel/DevPanel';

/** Everything here takes room of its own above the app, so none of it covers a control. */
export function DevFrame({ children }) {
  const [isOpen, setIsOpen] = useState(false);
  const label = useScene((scene) => scene.label);
  const Chevron = isOpen ? ChevronUp : ChevronDown;

  useEffect(() => {
    refreshScene().catch(reportFailure);
  }, []);

  return (
    <SafeAreaProvider>
      <SafeAreaView edges={['top']} style={styles.frame}>
        <Pressable
          role="button"
          aria-expanded={isOpen}
          hitSlop={{ top: space.lg }}
          onPress={() => setIsOpen(!isOpen)}
          style={({ pressed }) => [styles.strip, pressed && styles.pressed]}
        >
          <Text variant="caption" numberOfLines={1} style={styles.fill}>
            {label}
          </Text>
          <Text variant="caption" weight="bold">
            Dev panel
          </Text>
          <Chevron size={16} color={colours.ink} />
        </Pressable>
        <NotificationTray />
        {isOpen && <DevPanel />}
        <View style={styles.app}>{children}</View>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colours.border },
  strip: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
  },
  pressed: { opacity: 0.7 },
  fill: { flex: 1 },
  app: { flex: 1, overflow: 'hidden', backgroundColor: colours.page },
});
