const appConfig = require('@dangbeon/mobile/metro.config.js');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = appConfig.resolver.assetExts;

module.exports = config;
