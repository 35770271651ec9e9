import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, radius, shadows, space } from '../../config/theme';
import { useLastDefined } from '../../hooks/useLastDefined';
import { Sheet } from '../Sheet';
import { TransitMap } from './TransitMap';
import { useMeasuredHeight } from './useMeasuredHeight';

const BAR_HEIGHT = 54;
const PEEK_HEIGHT = 112;
// The strip of map that stays in view under the bar, for the base map's credit.
const CREDIT_HEIGHT = 40;
const HALF_PERCENT = 58;
// The default spring counts frames, so it would crawl while a slow phone draws the map.
const SNAP = { duration: 250, easing: Easing.out(Easing.cubic) };
const HALF = 1;
const FULL = 2;

// A map with `bar` in a pill at its top, under a sheet that rests at a peek, at half height or open.
// `footInset` is the safe area under the sheet, on a screen with no tab bar.
export function MapWithSheet({ bar, control, footInset = 0, children, ...map }) {
  const barTop = useSafeAreaInsets().top + space.sm;
  const { height, isCollapsed, onLayout } = useMeasuredHeight();
  const [rest, setRest] = useState(HALF);
  const [firstRest, setFirstRest] = useState(rest);
  if (isCollapsed && firstRest !== rest) setFirstRest(rest);
  const sheetTop = useSharedValue(height / 2);

  const barFoot = barTop + BAR_HEIGHT;
  const topInset = barFoot + CREDIT_HEIGHT;
  const peek = PEEK_HEIGHT + footInset;
  // In percentages, so that the sheet is in place from its first frame.
  const snapPoints = useMemo(() => [peek, `${HALF_PERCENT}%`, '100%'], [peek]);
  // The open sheet is for reading: the map behind it stays as it was at half height.
  const covered = rest < HALF ? peek : ((height - topInset) * HALF_PERCENT) / 100;

  // A screen that lies under a linked one loads no tiles until the rider goes back to it.
  const hasBeenSeen = useLastDefined(useIsFocused() || undefined);
  if (!hasBeenSeen) return null;

  return (
    <View style={styles.frame} onLayout={onLayout}>
      <View style={[styles.bar, { top: barTop }]}>{bar}</View>
      <TransitMap
        {...map}
        padding={{ top: barFoot, bottom: covered }}
        sheetTop={sheetTop}
        control={rest !== FULL && control}
      />
      {/* With no height its resting places coincide, and it would come back at the wrong one. */}
      {!isCollapsed && (
        <Sheet
          index={firstRest}
          snapPoints={snapPoints}
          topInset={topInset}
          animationConfigs={SNAP}
          animatedPosition={sheetTop}
          onChange={(index) => index >= 0 && setRest(index)}
        >
          {children}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  bar: {
    position: 'absolute',
    zIndex: 1,
    left: space.md,
    right: space.md,
    height: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colours.surface,
    ...shadows.floating,
  },
});
