const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

function matchDirectory(name) {
  const escapedPath = path
    .join(__dirname, name, path.sep)
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escapedPath}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: ['server', 'benchmarks', 'dev', 'build'].map(matchDirectory),
  },
});
