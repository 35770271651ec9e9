import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { fontFiles } from '../config/fontFiles';
import { openDeviceStores } from '../services/deviceStore';

preventAutoHideAsync();

// The splash screen stays until fonts and saved data are in, so no screen is drawn with defaults first.
export function useIsStarted() {
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    if (isStarted) hide();
    else
      Promise.allSettled([loadAsync(fontFiles), openDeviceStores()]).then(() => setIsStarted(true));
  }, [isStarted]);

  return isStarted;
}
