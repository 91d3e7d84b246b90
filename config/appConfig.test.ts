import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpoCommand } from '../dev/scripts/processes';
import { dependencies } from '../package.json';

const IOS_PERMISSION_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

interface NativeConfig {
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
  android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
}

let nativeConfig: NativeConfig;

beforeAll(async () => {
  const output = await runExpoCommand(['config', '--type', 'introspect', '--json']);
  nativeConfig = JSON.parse(output)._internal.modResults;
});

function readLibraryPermissions(packageName: string) {
  const manifestPath = path.join(
    PROJECT_DIRECTORY,
    `node_modules/${packageName}/android/src/main/AndroidManifest.xml`
  );
  const manifest = existsSync(manifestPath) ? readFileSync(manifestPath, 'utf8') : '';
  const matches = manifest.matchAll(/<uses-permission\s+android:name="([^"]+)"/g);
  return [...matches].map(([, name]) => name);
}

/** Combines the app's manifest with its libraries' manifests, as the Android build does. */
function getAndroidPermissions() {
  const permissions = new Set(Object.keys(dependencies).flatMap(readLibraryPermissions));
  for (const { $: attributes } of nativeConfig.android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') {
      permissions.delete(attributes['android:name']);
    } else {
      permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}

it('asks Android only for the permissions that the app uses', () => {
  expect(getAndroidPermissions()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE', // Offline detection
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS', // Reminders
    'android.permission.READ_EXTERNAL_STORAGE', // The gallery, up to Android 12
    'android.permission.RECEIVE_BOOT_COMPLETED', // Reminders after a restart
    'android.permission.SCHEDULE_EXACT_ALARM', // Reminders, which are otherwise up to an hour late
    'android.permission.VIBRATE', // Reminders
    'android.permission.WRITE_EXTERNAL_STORAGE', // The camera and gallery, up to Android 12
  ]);
});

it('asks iOS only for the camera and the photo library', () => {
  const permissionKeys = Object.keys(nativeConfig.ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription')
  );

  expect(permissionKeys.sort()).toEqual(IOS_PERMISSION_KEYS);
});

it('declares no iOS entitlement', () => {
  expect(nativeConfig.ios.entitlements).toEqual({});
});

it.each(['en', 'pt-BR', 'es'])('explains every iOS permission in %s', (language) => {
  const textsPath = path.join(__dirname, `permissionTexts/${language}.json`);

  const texts = JSON.parse(readFileSync(textsPath, 'utf8'));

  expect(Object.keys(texts.ios)).toEqual(IOS_PERMISSION_KEYS);
});

it('refuses a store build whose API address is not HTTPS', async () => {
  const environment = { EAS_BUILD: 'true', EXPO_PUBLIC_API_URL: 'http://127.0.0.1:8000' };

  await expect(runExpoCommand(['config'], environment)).rejects.toThrow(
    'EXPO_PUBLIC_API_URL must start with https://'
  );
});
