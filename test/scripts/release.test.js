import { execSync, spawnSync } from 'node:child_process';

const ISOLATED_ENV = {
  ...process.env,
  EXPO_NO_DOTENV: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

test.each([
  ['', 1, 'is not set'],
  ['http://rates.example/{from}', 1, 'must be an HTTPS URL'],
  ['https://rates.example/latest', 1, 'must contain {from}'],
  ['https://rates.example/{from}/{to}', 0, 'is ready'],
])(
  'check:release with RATE_URL_TEMPLATE %j exits with %i',
  (urlTemplate, expectedStatus, expectedText) => {
    const { status, stdout } = spawnSync(process.execPath, ['scripts/checkRelease.js'], {
      encoding: 'utf8',
      env: { ...ISOLATED_ENV, RATE_URL_TEMPLATE: urlTemplate },
    });

    expect([status, stdout]).toEqual([expectedStatus, expect.stringContaining(expectedText)]);
  },
);

describe('the native configuration', () => {
  let infoPlist;
  let manifest;

  beforeAll(() => {
    const configJson = execSync('npx expo config --type introspect --json', {
      encoding: 'utf8',
      env: ISOLATED_ENV,
    });
    const { ios, android } = JSON.parse(configJson)._internal.modResults;
    infoPlist = ios.infoPlist;
    manifest = android.manifest.manifest;
  });

  test('turns off Android auto-backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('removes the Android microphone and overlay permissions', () => {
    const removedNames = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(removedNames.sort()).toEqual(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']);
  });

  test('asks iOS only for the camera and the photo library', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });
});
