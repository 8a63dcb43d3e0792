const { resolve } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Expo watches only the workspaces, and these hold the rest of what the dev entry imports.
config.watchFolders = [
  ...config.watchFolders,
  ...["src", "domain", "assets", "test/fakes"].map((directory) =>
    resolve(__dirname, "..", directory),
  ),
];

module.exports = config;
