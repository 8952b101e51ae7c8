const path = require('node:path');

const { register } = require('esbuild-register/dist/node');
const { getDefaultConfig } = require('expo/metro-config');

// The roll server is written in ES module syntax, which Metro's process does not load by itself.
const { unregister } = register();
const { createRollMiddleware } = require('./roll/rollMiddleware');
unregister();

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm'); // SQLite in the browser
config.server.enhanceMiddleware = createRollMiddleware;

module.exports = config;
