const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.resolve(__dirname, '..');

/** The Metro configuration of the Expo project at `projectRoot`: the release project or dev/. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];
  // The web scanner's QR decoder.
  config.resolver.assetExts.push('wasm');
  return withNativeWind(config, {
    input: path.join(repositoryRoot, 'src/global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
