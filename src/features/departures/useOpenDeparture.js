import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

// `how` is the navigation method: 'replace' leaves no way back to this screen.
export function useOpenDeparture(how = 'navigate') {
  const navigation = useNavigation();
  return useCallback(
    ({ status, departure: { tripId, stopId, seq } }) =>
      navigation[how](status === 'live' ? 'Tracking' : 'TripStops', { tripId, stopId, seq }),
    [navigation, how],
  );
}
