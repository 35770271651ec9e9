import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSubscriptionSync } from './useSubscriptionSync';

// Connects the PushService to the app. It sits inside the navigation container, and draws nothing.
export function PushBridge() {
  const { push } = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [canNavigate, setCanNavigate] = useState(() => navigation.isReady());
  useSubscriptionSync();

  useEffect(() => navigation.addListener('ready', () => setCanNavigate(true)), [navigation]);

  useEffect(() => {
    if (!canNavigate) return undefined;
    return push.onNotification(({ data, opened }) => {
      if (typeof data?.alertId !== 'string') return;
      queryClient.invalidateQueries({ queryKey: ['server'] });
      if (opened) navigation.navigate('AlertDetail', { alertId: data.alertId });
    });
  }, [push, navigation, queryClient, canNavigate]);

  return null;
}
