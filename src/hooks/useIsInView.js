import { useIsFocused } from '@react-navigation/native';
import { useIsForeground } from './useIsForeground';

export function useIsInView() {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}
