const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Dependencies are hoisted to the workspace root, and @niyam/core is consumed as source.
  watchFolders: [path.resolve(__dirname, '../..')],
  // Metro cannot serve a lazy bundle from outside the project root. Modules are still evaluated on first use.
  server: { rewriteRequestUrl: (url) => url.replace('lazy=true', 'lazy=false') },
});
