const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.dirname(__dirname);

/** Returns the Metro configuration that the production and development entries share. */
function createMetroConfig(projectRoot) {
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(repositoryRoot, 'src/theme/global.css'),
    configPath: path.join(repositoryRoot, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig, repositoryRoot };
