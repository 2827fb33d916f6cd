const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  // Dependencies are hoisted to the workspace root, and `common` is a sibling.
  watchFolders: [path.resolve(__dirname, '../..')],
  // Debug builds would fetch each `import()` by a URL, which can't reach above the app's folder.
  server: { rewriteRequestUrl: (url) => url.replace('lazy=true', 'lazy=false') },
  resolver: { assetExts: [...defaults.resolver.assetExts, 'onnx'] },
});
