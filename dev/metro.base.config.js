const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** Returns the Metro configuration of an entry in `entryDirectory` that imports the app above it. */
function createMetroConfig(entryDirectory) {
  return withNativeWind(
    { ...getDefaultConfig(entryDirectory), watchFolders: [PROJECT_DIRECTORY] },
    {
      input: path.join(PROJECT_DIRECTORY, 'global.css'),
      inlineRem: 16,
      disableTypeScriptGeneration: true,
    }
  );
}

module.exports = { createMetroConfig };
