const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// src/, assets/ and node_modules/ are outside this project root.
config.watchFolders = [path.resolve(__dirname, '../..')];

module.exports = config;
