// Browser tests, screenshots and the screen benchmark, all against the dev server's preview.
const { defineConfig } = require('@playwright/test');

const { getChromiumLaunchOptions } = require('./dev/chromium');

// The screen benchmark needs a production bundle, without React's development checks.
const isBenchmark = Boolean(process.env.SCREEN_BENCHMARK);
const PORT = isBenchmark ? 8098 : 8099;

module.exports = defineConfig({
  outputDir: 'build/playwright',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-TW',
    timezoneId: 'Asia/Taipei',
    actionTimeout: 20_000,
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' },
    { name: 'bench', testDir: 'bench' },
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT} ${isBenchmark ? '--no-dev' : ''}`,
    // Waiting for the bundle keeps its first build out of the tests' timeouts.
    url: `http://localhost:${PORT}/dev/index.bundle?platform=web&dev=${!isBenchmark}&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
    env: { EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
