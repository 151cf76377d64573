const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { buildPdfViewer } = require('./pdf-viewer/buildPdfViewer');

buildPdfViewer();

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/app/global.css',
  configPath: require.resolve('./tailwind.config.js'),
  disableTypeScriptGeneration: true,
});
