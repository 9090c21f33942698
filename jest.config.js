const UNTRANSPILED_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'mobx[^/]*',
  'react-native[^/]*',
  'uuid',
];

const createProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  clearMocks: true,
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also pays for transforming React Native's lazily loaded modules.
  testTimeout: 180000,
};
