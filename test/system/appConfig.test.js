import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { promisify } from 'node:util';

const require = createRequire(import.meta.url);

/** Runs the config plugins as `expo prebuild` does, without writing the native projects. */
async function introspectConfig(env) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: new URL('../../mobile', import.meta.url),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    },
  );
  return JSON.parse(stdout);
}

const config = await introspectConfig({ API_URL: 'https://api.botam.example/', GOOGLE_MAPS_ANDROID_KEY: 'test-key' });
const usageKeys = Object.keys(config.ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

test('a build without API_URL fails and names the setting', async () => {
  await assert.rejects(introspectConfig({ API_URL: '' }), /API_URL must be/);
});

test('the app gets the API address without a trailing slash', () => {
  assert.equal(config.extra.apiUrl, 'https://api.botam.example');
});

test('only a platform with a key gets the map', () => {
  assert.deepEqual(config.extra.mapPlatforms, ['android']);
});

test('iOS asks only for the camera, photos and foreground location', () => {
  assert.deepEqual(usageKeys.toSorted(), [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('every iOS permission has a text in both languages', () => {
  for (const language of ['kk', 'ru']) {
    const { ios } = require(`../../mobile/locales/${language}.json`);
    assert.deepEqual(
      usageKeys.filter((key) => !ios[key]),
      [],
    );
  }
});

test('Android asks for neither the microphone nor background location', () => {
  assert.doesNotMatch(config.android.permissions.join(), /RECORD_AUDIO|BACKGROUND_LOCATION|ACTIVITY_RECOGNITION/);
});
