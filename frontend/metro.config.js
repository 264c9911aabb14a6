const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Evaluates a module on first use, so launch does not pay for the backup and import libraries.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
