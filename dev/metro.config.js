const { createMetroConfig, repositoryRoot } = require('../scripts/create-metro-config');

const config = createMetroConfig(__dirname);
// Fast Refresh ignores src/ unless the repository root is watched.
config.watchFolders = [repositoryRoot];
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
