// A zone ahead of UTC that is not Kosovo's, so that a date read in the wrong zone fails a test.
process.env.TZ = 'Asia/Tokyo';

const untranspiledPackages = [
  'react-native[^/]*',
  '@notifee',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  'geojson-vt',
  'immer',
  'kdbush',
  'osm-pbf-parser-node',
  'point-in-polygon-hao',
  'react-redux',
  'robust-predicates',
  'standard-navigation',
  'supercluster',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/(android|ios|server|build|.dev)/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.ts'],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
  // The first render of a file loads React Native's lazy modules.
  testTimeout: 60_000,
};
