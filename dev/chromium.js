// Locates Chromium for the preview's PDF renderer, the browser tests and the image generator.
const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Returns Playwright's launch options. executablePath is undefined when none is installed. */
function getChromiumLaunchOptions() {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  return {
    executablePath: process.env.CHROMIUM_PATH ?? candidatePaths.find(fs.existsSync),
    args: ['--disable-quic'],
  };
}

module.exports = { getChromiumLaunchOptions };
