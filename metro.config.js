const { getDefaultConfig } = require('expo/metro-config');

// Only a release is bundled with this file. The dev entry has its own, and may use HTTP.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (apiUrl && !(apiUrl.startsWith('https://') && URL.canParse(apiUrl))) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL in a release, but is "${apiUrl}"`);
}

module.exports = getDefaultConfig(__dirname);
