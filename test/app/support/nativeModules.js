import { Image, NativeModules } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
// Metro bundles these two from source. Jest would take compiled builds, which behave differently.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));

const MAP_MODULES = [
  'Camera',
  'GeoJSONSource',
  'Images',
  'Location',
  'Log',
  'MapView',
  'Network',
  'Offline',
  'StaticMap',
  'TransformRequest',
  'VectorSource',
];

for (const name of MAP_MODULES) {
  NativeModules[`MLRN${name}Module`] = new Proxy(
    {},
    { get: (methods, method) => (methods[method] ??= jest.fn(() => ({ remove() {} }))) },
  );
}

// The preset's version answers nothing, and the map needs an address for each picture.
Image.resolveAssetSource = () => ({ uri: 'picture', scale: 1 });

// Android's date and time dialogs, which are dismissed unless a test answers for the rider.
for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${name}Picker`] = {
    open: jest.fn(async () => ({ action: 'dismissedAction' })),
    dismiss: jest.fn(async () => true),
  };
}

// axios looks for this once, as it loads. Each test then puts its own fixture server here.
global.XMLHttpRequest = class {};

// The sheet asks for its list's native view, and a test has no native views.
const { warn } = console;
console.warn = (message, ...rest) => {
  if (message !== "Couldn't find the scrollable node handle id!") warn(message, ...rest);
};
