// Metro configuration of the dev entry.
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { handlePdfRequest } = require('./pdfMiddleware');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// Test output would otherwise trigger a refresh.
config.resolver.blockList.push(/[\\/]build[\\/](playwright|screenshots|bundle)[\\/]/);
// expo-sqlite runs as WebAssembly in the preview.
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
  handlePdfRequest(request, response, () => metroMiddleware(request, response, next));

module.exports = config;
