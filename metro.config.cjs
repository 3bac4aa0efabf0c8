const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Bundled texts ship as assets, so that starting the app reads none of them.
config.resolver.assetExts.push('txt');

module.exports = config;
