const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

module.exports = {
  PROJECT_DIRECTORY,
  BUILD_DIRECTORY: path.join(PROJECT_DIRECTORY, 'build'),
  SERVER_DIRECTORY: path.join(PROJECT_DIRECTORY, 'server'),
  REACT_NATIVE_CLI: path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js'),
};
