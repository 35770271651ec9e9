import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, Text } from '../components';
import { colours, space, textScale } from '../config/theme';
import { useRiderLocation } from '../features/location/LocationProvider';
import { WelcomeScene } from '../features/location/WelcomeScene';
import { updateSettings } from '../features/settings/settingsStore';
import { useHasLargeText } from '../hooks/useHasLargeText';

const SCENE_SHARE = 0.37;

export function FirstLaunchScreen({ navigation }) {
  const { request } = useRiderLocation();
  const sceneHeight =
    useWindowDimensions().height * (useHasLargeText() ? SCENE_SHARE / 2 : SCENE_SHARE);
  const [isAsking, setAsking] = useState(false);

  async function ask() {
    setAsking(true);
    const permission = await request();
    updateSettings({ firstLaunchDone: true });
    navigation.reset({
      routes: [
        { name: 'Tabs', params: { screen: permission === 'granted' ? 'Nearby' : 'Search' } },
      ],
    });
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.page}>
        <View aria-hidden style={[styles.scene, { height: sceneHeight }]}>
          <WelcomeScene />
        </View>
        <View style={styles.words}>
          <Text role="heading" variant="pageTitle" centred maxFontSizeMultiplier={textScale.bar}>
            {"Know when it's\nreally coming"}
          </Text>
          <Text variant="prose" colour={colours.muted} centred>
            Stopside needs your location to show the stops around you.
          </Text>
        </View>
      </ScrollView>
      <View style={styles.foot}>
        {/* Apple allows one neutral button before its own prompt, where the rider can refuse. */}
        <Button label="Continue" busy={isAsking} onPress={ask} />
        <Text variant="detail" colour={colours.muted} centred maxFontSizeMultiplier={textScale.bar}>
          No account. We never store where you are.
        </Text>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.surface },
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.xl,
  },
  scene: { alignSelf: 'stretch' },
  words: { maxWidth: 320, width: '100%', gap: space.md },
  foot: { gap: space.md, paddingHorizontal: space.xl, paddingBottom: space.lg },
});
