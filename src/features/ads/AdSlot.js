import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { colours } from '../../config/theme';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../settings/settingsStore';

export function AdSlot() {
  const { AdBanner } = useServices();
  const adsRemoved = useSettings((settings) => settings.adsRemoved);
  const [stage, setStage] = useState('waiting');
  const [handlers] = useState({
    onLoad: () => setStage('shown'),
    onError: () => setStage('failed'),
  });

  // The screen is drawn before any ad is asked for.
  useEffect(() => {
    const frame = requestAnimationFrame(() => setStage('loading'));
    return () => cancelAnimationFrame(frame);
  }, []);

  if (!AdBanner || adsRemoved || stage === 'waiting' || stage === 'failed') return null;
  return (
    <View testID="ad-slot" aria-hidden={stage !== 'shown'} style={styles[stage]}>
      <ErrorBoundary fallback={null} onError={handlers.onError}>
        <AdBanner {...handlers} />
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { height: 0, overflow: 'hidden' },
  shown: { backgroundColor: colours.page, borderTopWidth: 1, borderTopColor: colours.hairline },
});
