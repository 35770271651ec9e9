import Coffee from 'lucide-react-native/icons/coffee';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../src/components';
import { colours, space } from '../../../src/config/theme';
import { useDevSettings } from '../devSettings';

export function SampleAdBanner({ onLoad, onError }) {
  const fails = useDevSettings((settings) => settings.adsFail);

  useEffect(() => {
    if (fails) onError(new Error('No ad to show'));
    else onLoad();
  }, [fails, onLoad, onError]);

  if (fails) return null;
  return (
    <View style={styles.banner}>
      <Coffee size={20} color={colours.muted} />
      <Text allowFontScaling={false} variant="detail" colour={colours.muted} style={styles.words}>
        Sample advert: coffee for the journey
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  words: { flexShrink: 1 },
});
