require('tsx/cjs');
const { createMetroConfig } = require('@inbox/app/create-metro-config');

module.exports = createMetroConfig(__dirname);
