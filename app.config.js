const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// These settings are baked into the bundle, so a missing one must stop the build, not reach a rider.
function checkSettings() {
  if (!/^https:\/\/[^\s/]\S*$/.test(process.env.EXPO_PUBLIC_SERVER_URL ?? '')) {
    throw new Error(
      'Set EXPO_PUBLIC_SERVER_URL to the https address of the deployed functions, such as ' +
        'https://europe-west2-PROJECT.cloudfunctions.net. To work without one, use "npm run dev".',
    );
  }
  if (process.env.EXPO_PUBLIC_MAP_KEY_ANDROID && !process.env.EXPO_PUBLIC_ANDROID_CERT_SHA1) {
    throw new Error(
      "Set EXPO_PUBLIC_ANDROID_CERT_SHA1 to the signing certificate's SHA-1: Google checks it against the Android map key.",
    );
  }
}

// Android would otherwise make a push token at first launch, before the rider has asked for alerts.
function withPushTokenOnRequest(config) {
  return withAndroidManifest(config, (mod) => {
    const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(mod.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return mod;
  });
}

module.exports = ({ config }) => {
  checkSettings();
  const android = { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE };
  return withPushTokenOnRequest({ ...config, android });
};
