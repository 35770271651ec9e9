// These settings are baked into the bundle, so a missing one must stop the build, not reach a rider.
module.exports = ({ config }) => {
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
  return config;
};
