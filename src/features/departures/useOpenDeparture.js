import { useNavigation } from '@react-navigation/native';

export function useOpenDeparture() {
  const navigation = useNavigation();
  return ({ status, departure: { tripId, stopId, seq } }) =>
    navigation.navigate(status === 'live' ? 'Tracking' : 'TripStops', { tripId, stopId, seq });
}
