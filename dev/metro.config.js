const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source is in the parent directory, and expo-sqlite loads a WebAssembly file in the browser.
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('wasm');

module.exports = config;
