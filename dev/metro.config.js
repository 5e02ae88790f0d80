const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const escapeRegExp = (text) => text.replace(/[^\w]/g, '\\$&');

const config = getDefaultConfig(__dirname);

// The app's source lies outside this Expo root.
config.watchFolders = [path.resolve(__dirname, '..')];

// Generated output would otherwise trigger a refresh of the preview.
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  ...['dist', 'test-results'].map(
    (name) => new RegExp(`^${escapeRegExp(path.resolve(__dirname, '..', name) + path.sep)}`),
  ),
];

module.exports = config;
