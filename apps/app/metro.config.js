const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module is evaluated when it is first used, so start-up does not pay for screens that are not open.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The default leaves one core free, which on two cores doubles the time of a cold build.
config.maxWorkers = Math.max(config.maxWorkers, 2);

module.exports = config;
