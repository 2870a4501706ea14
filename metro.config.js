const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Babel inlines VIZITA_API_URL, so a cached module is valid for one value only.
  cacheVersion: process.env.VIZITA_API_URL ?? 'default',
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
