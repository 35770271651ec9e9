import {
  Accuracy,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import { Linking } from 'react-native';

// Telling a stop from the one across the road takes GPS even when browsing; guidance asks more often.
const BROWSING = { accuracy: Accuracy.High, distanceInterval: 15, timeInterval: 5000 };
const GUIDING = { accuracy: Accuracy.BestForNavigation, distanceInterval: 3, timeInterval: 1000 };

const permissionOf = ({ status, canAskAgain }) => ({ status, canAskAgain });

export const deviceLocation = {
  getPermission: () => getForegroundPermissionsAsync().then(permissionOf),
  requestPermission: () => requestForegroundPermissionsAsync().then(permissionOf),
  openSettings: () => Linking.openSettings(),

  watch({ precise, mayPrompt }, onPosition, onError) {
    const report = ({ coords }) =>
      onPosition({ lat: coords.latitude, lon: coords.longitude, accuracy: coords.accuracy });
    const options = { ...(precise ? GUIDING : BROWSING), mayShowUserSettingsDialog: mayPrompt };
    const started = watchPositionAsync(options, report, onError).catch((error) => {
      onError(error);
    });
    return () => {
      started.then((subscription) => subscription?.remove());
    };
  },
};
