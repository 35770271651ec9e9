import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { deviceLocation } from './adapters/deviceLocation';
import { expoPushService } from './adapters/expoPushService';
import config from './app.json';
import { App } from './src/App';
import { createGoogleBaseMap } from './src/services/googleBaseMap';
import { plainBaseMap } from './src/services/plainBaseMap';

// Google ties a key to one app on one platform, and checks these headers against it.
const mapAccess = Platform.select({
  ios: {
    key: process.env.EXPO_PUBLIC_MAP_KEY_IOS,
    headers: { 'X-Ios-Bundle-Identifier': config.expo.ios.bundleIdentifier },
  },
  android: {
    key: process.env.EXPO_PUBLIC_MAP_KEY_ANDROID,
    headers: {
      'X-Android-Package': config.expo.android.package,
      'X-Android-Cert': process.env.EXPO_PUBLIC_ANDROID_CERT_SHA1?.replaceAll(':', ''),
    },
  },
});

// A publisher adds `billing` and `AdBanner` here: see src/services/interfaces.md.
const services = {
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL,
  clock: { now: Date.now },
  location: deviceLocation,
  baseMap: mapAccess?.key ? createGoogleBaseMap(mapAccess) : plainBaseMap,
  push: expoPushService,
};

registerRootComponent(() => <App services={services} />);
