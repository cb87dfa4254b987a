const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// take-package/README.md and import_take.py ship as assets.
config.resolver.assetExts.push('md', 'py');

module.exports = config;
