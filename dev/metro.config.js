const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

/** The preview's only module mapping is react-native to react-native-web. */
function resolveBrowserModule(context, moduleName, platform) {
  return context.resolveRequest(
    {
      ...context,
      preferNativePlatform: false,
      mainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: [],
    },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(phoneConfig, {
  resolver: { platforms: ['web'], resolveRequest: resolveBrowserModule },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
});
