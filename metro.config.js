const createMetroConfig = require('./plugins/createMetroConfig');

module.exports = createMetroConfig(__dirname);
