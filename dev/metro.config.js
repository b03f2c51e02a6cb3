const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [appConfig.projectRoot];
config.transformer.babelTransformerPath = appConfig.transformer.babelTransformerPath;
config.resolver.assetExts = appConfig.resolver.assetExts;
config.resolver.sourceExts = appConfig.resolver.sourceExts;

// Babel inlines the app config into a web bundle, and Metro's cache key does not include it.
config.cacheVersion = JSON.stringify(getConfig(__dirname, { isPublicConfig: true }).exp);

module.exports = config;
