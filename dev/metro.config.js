const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// Compressing and mangling would slow the export that the browser tests wait for.
config.transformer.minifierConfig.compress = false;
config.transformer.minifierConfig.mangle = false;

module.exports = config;
