const { getDefaultConfig } = require('expo/metro-config');

module.exports = function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // A module then runs at its first use, and not at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
