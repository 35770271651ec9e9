import { useNavigation } from '@react-navigation/native';

export function useOpenAlert() {
  const navigation = useNavigation();
  return (alert) => navigation.navigate('AlertDetail', { alertId: alert.id });
}
