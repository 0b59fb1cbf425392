import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { Platform } from 'react-native';

import { dependencies } from '../../../../package.json';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const introspected = execSync('npx expo config --type introspect --json', { env, encoding: 'utf8' });
const { ios, android } = JSON.parse(introspected)._internal.modResults;

/** What the libraries declare, which Gradle merges into the app's manifest. */
const librariesPermissions = () =>
  Object.keys(dependencies)
    .map((name) => `../node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifest) => existsSync(manifest))
    .flatMap((manifest) => [...readFileSync(manifest, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g)])
    .map(([, name]) => name);

if (Platform.OS === 'ios') {
  test('iOS can ask only for the camera and photos, and allows plain HTTP only on the local network', () => {
    const questions = Object.keys(ios.infoPlist).filter((key) => /UsageDescription$|BackgroundModes/.test(key));
    expect(questions.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
} else {
  test('Android holds only the network and camera permissions, and is left out of backups', () => {
    const { application, 'uses-permission': entries } = android.manifest.manifest;
    const own = new Map<string, any>(entries.map(({ $ }) => [$['android:name'], $]));
    const held = [...new Set([...own.keys(), ...librariesPermissions()])].filter(
      (name) => own.get(name)?.['tools:node'] !== 'remove',
    );
    expect(held.map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(own.get('android.permission.WRITE_EXTERNAL_STORAGE')['android:maxSdkVersion']).toBe('28');
    expect(application[0].$['android:allowBackup']).toBe('false');
  });

  test('Android sends no freeze reports of its own', () => {
    expect(android.manifest.manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'io.sentry.anr.enable', 'android:value': 'false' },
    });
  });
}
