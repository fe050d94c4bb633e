const appConfig = require('../../packages/app/metro.config');

// A debug build requests `index` from Metro's project root.
module.exports = { ...appConfig, projectRoot: __dirname };
