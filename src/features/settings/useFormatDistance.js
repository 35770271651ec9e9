import { useCallback } from 'react';
import { formatDistance } from '../../format/distance';
import { useSettings } from './settingsStore';

export function useFormatDistance() {
  const units = useSettings((settings) => settings.units);
  return useCallback((metres) => formatDistance(metres, units), [units]);
}
