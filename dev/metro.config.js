const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [...config.watchFolders, path.resolve(__dirname, '..')];
// expo-sqlite loads its browser engine as a WebAssembly asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
