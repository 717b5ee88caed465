const { getDefaultConfig } = require('expo/metro-config');

const buildReader = require('./scripts/build-reader');

const config = getDefaultConfig(__dirname);

// Built here so that every way of bundling has it, Xcode's and Gradle's too.
config.resolver.extraNodeModules = { 'reader-engine': buildReader() };
config.resolver.assetExts.push('worker');

module.exports = config;
