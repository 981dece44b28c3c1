// Exports the iOS and Android Hermes bundles, and checks their sources and size.
const { execSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'build/bundle';
const MAX_ANDROID_MEGABYTES = 8;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|bench)\/|node_modules\/react-native-web\//;

function inspectPlatform({ bundle, assets }) {
  const getByteCount = (filePath) => fs.statSync(path.join(OUTPUT_DIRECTORY, filePath)).size;
  const filePaths = [bundle, ...assets.map((asset) => asset.path)];
  const { sources } = JSON.parse(
    fs.readFileSync(path.join(OUTPUT_DIRECTORY, `${bundle}.map`), 'utf8'),
  );
  return {
    megabytes: filePaths.reduce((sum, filePath) => sum + getByteCount(filePath), 0) / 1e6,
    forbiddenSources: sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    // Finding this path shows that the pattern is matched against the form it expects.
    hasAppSource: sources.some((source) => /^\/?app\/App\.jsx$/.test(source)),
  };
}

// The Hermes compiler that ships with React Native does not run on Arm Linux.
const bytecodeOption =
  process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
execSync(
  `expo export -p ios -p android --source-maps --output-dir ${OUTPUT_DIRECTORY} ${bytecodeOption}`,
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);

const { fileMetadata } = JSON.parse(
  fs.readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'),
);
for (const platform of ['ios', 'android']) {
  const { megabytes, forbiddenSources, hasAppSource } = inspectPlatform(fileMetadata[platform]);
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of code and assets`);
  if (!hasAppSource) throw new Error(`The ${platform} source map does not name app/App.jsx`);
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle includes ${forbiddenSources.join(', ')}`);
  if (platform === 'android' && megabytes > MAX_ANDROID_MEGABYTES) {
    throw new Error(`The android export exceeds ${MAX_ANDROID_MEGABYTES} MB`);
  }
}
