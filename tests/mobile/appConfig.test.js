import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

function introspectConfig(projectDirectory) {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: projectDirectory, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  const { _internal, ...config } = JSON.parse(json);
  return { config, ..._internal.modResults };
}

// expo-dev-launcher removes its local network text from release builds.
function listUsageKeys(strings) {
  return Object.keys(strings)
    .filter((key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription')
    .sort();
}

describe.each([
  ['mobile', ['ios', 'android']],
  ['dev', ['ios', 'android', 'web']],
])('the app config in %s', (projectDirectory, expectedPlatforms) => {
  let config, ios, android, permissions;

  beforeAll(() => {
    ({ config, ios, android } = introspectConfig(projectDirectory));
    const { manifest } = android.manifest;
    permissions = Object.fromEntries(
      [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']].map(
        ({ $: attributes }) => [
          attributes['android:name'].replace('android.permission.', ''),
          attributes,
        ],
      ),
    );
  });

  test('identifies the app', () => {
    expect(config).toMatchObject({
      name: 'Apronlog',
      scheme: 'apronlog',
      ios: { bundleIdentifier: 'com.apronlog.app' },
      android: { package: 'com.apronlog.app' },
    });
  });

  test(`targets ${expectedPlatforms.join(', ')}`, () => {
    expect(config.platforms).toEqual(expectedPlatforms);
  });

  test('supports tablets in any orientation', () => {
    expect(config).toMatchObject({ orientation: 'default', ios: { supportsTablet: true } });
  });

  test('follows the system theme', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('names only images that exist', () => {
    const imagePaths = JSON.stringify(config).match(/[^"]+\.png/g);

    expect(imagePaths.filter((path) => !existsSync(join(projectDirectory, path)))).toEqual([]);
  });

  test('has iOS permission texts only for Bluetooth, the camera and photos', () => {
    expect(listUsageKeys(ios.infoPlist)).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSCameraUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('has every iOS permission text in Turkish', () => {
    expect(listUsageKeys(config.locales.tr.ios)).toEqual(listUsageKeys(ios.infoPlist));
  });

  test('has no iOS entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('declares only Android permissions that an adapter needs', () => {
    const declaredNames = Object.keys(permissions).filter(
      (name) => permissions[name]['tools:node'] !== 'remove',
    );

    expect(declaredNames.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each(['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'ACCESS_WIFI_STATE', 'USE_BIOMETRIC'])(
    'blocks %s',
    (name) => {
      expect(permissions[name]['tools:node']).toBe('remove');
    },
  );

  test.each([
    ['ACCESS_FINE_LOCATION', '30'],
    ['BLUETOOTH', '30'],
    ['WRITE_EXTERNAL_STORAGE', '28'],
  ])('declares %s only up to API %s', (name, expectedApiLevel) => {
    expect(permissions[name]['android:maxSdkVersion']).toBe(expectedApiLevel);
  });

  test('marks Bluetooth scans as never for location', () => {
    expect(permissions.BLUETOOTH_SCAN['android:usesPermissionFlags']).toBe('neverForLocation');
  });

  test('raises the AsyncStorage size on Android to 500 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '500',
    });
  });
});
