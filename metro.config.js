const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { escapeRegExp } = require('lodash');

const UNWATCHED_DIRECTORIES = ['build', 'server'];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: UNWATCHED_DIRECTORIES.map(
      directory => new RegExp(`^${escapeRegExp(path.join(__dirname, directory, path.sep))}`),
    ),
  },
});
