import { useWindowDimensions } from 'react-native';

// From this scale, what sits side by side no longer fits a phone and is stacked.
const LARGE_TEXT_SCALE = 1.4;

export function useHasLargeText() {
  return useWindowDimensions().fontScale >= LARGE_TEXT_SCALE;
}
