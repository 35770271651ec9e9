import { skipToken, useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { colours, radius, space } from '../../config/theme';
import { useServices } from '../../context/ServicesContext';
import { useLastDefined } from '../../hooks/useLastDefined';
import { Text } from '../Text';

const SETTLE_MS = 500;

// Google asks for its name, and the whole copyright line for the area in view, with nothing over them.
export function MapCredit({ brand, viewport }) {
  const { baseMap } = useServices();
  const [settled] = useDebounce(viewport, SETTLE_MS);
  const { data } = useQuery({
    queryKey: ['mapCopyright', settled],
    queryFn: settled && baseMap.getCopyright ? () => baseMap.getCopyright(settled) : skipToken,
    gcTime: 0,
  });
  const copyright = useLastDefined(data);

  return (
    <View style={styles.credit}>
      <Text
        variant="caption"
        weight="semibold"
        colour={colours.muted}
        maxFontSizeMultiplier={1.3}
        style={styles.words}
      >
        {brand}
      </Text>
      {Boolean(copyright) && (
        <Text
          colour={colours.muted}
          maxFontSizeMultiplier={1.3}
          style={[styles.words, styles.copyright]}
        >
          {copyright}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  credit: {
    pointerEvents: 'none',
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.md,
  },
  words: {
    flexShrink: 0,
    paddingHorizontal: space.xs,
    borderRadius: radius.xs,
    backgroundColor: 'rgba(255, 255, 255, 0.85)',
  },
  copyright: { flexShrink: 1, paddingVertical: space.xxs, fontSize: 10, lineHeight: 12 },
});
