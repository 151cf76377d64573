const { buildPdfViewer } = require('@thirty-west/mobile/pdf-viewer/buildPdfViewer');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

buildPdfViewer();

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
  input: '../mobile/src/app/global.css',
  configPath: require.resolve('./tailwind.config.cjs'),
  disableTypeScriptGeneration: true,
});
