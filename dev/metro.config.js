const path = require('node:path');

const createMetroConfig = require('../plugins/createMetroConfig');

const config = createMetroConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
