const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [appConfig.projectRoot];
config.transformer.babelTransformerPath = appConfig.transformer.babelTransformerPath;
config.resolver.assetExts = appConfig.resolver.assetExts;
config.resolver.sourceExts = appConfig.resolver.sourceExts;

module.exports = config;
