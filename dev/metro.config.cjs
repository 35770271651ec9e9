const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Expo watches the workspaces, and the app itself lies outside them, in the root.
config.watchFolders.push(...['src', 'adapters'].map((folder) => join(__dirname, '..', folder)));

module.exports = config;
