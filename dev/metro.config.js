const { createMetroConfig } = require('@meandros/frontend/config/createMetroConfig');

module.exports = createMetroConfig(__dirname);
