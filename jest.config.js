const expoPreset = require('jest-expo/jest-preset');

// Far from London, so that a time shown in the phone's own zone fails a test.
process.env.TZ = 'America/Los_Angeles';

const UNCOMPILED_PACKAGES = '@maplibre|@gorhom|lucide-react-native|cheap-ruler';
const SCRIPTS = '\\.[jt]sx?$';

function project(platform) {
  const [, babelOptions] = expoPreset.transform[SCRIPTS];
  const babel = ['babel-jest', { ...babelOptions, caller: { ...babelOptions.caller, platform } }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/adapters', '<rootDir>/test/app'],
    testMatch: ['<rootDir>/test/app/**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { [SCRIPTS]: babel, '\\.mjs$': babel },
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNCOMPILED_PACKAGES}|`),
    ),
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/app/support/nativeModules.js',
    ],
  };
}

// The first test of a run waits for the whole app to be compiled.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000 };
