import { nativeBuildVersion } from 'expo-application';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { appActivity } from './appActivity';
import { clipboard } from './clipboard';
import { createConnectivity } from './connectivity';
import { startCrashReporter } from './crashReporter';
import { getDeviceRegion } from './deviceRegion';
import type { DeviceServices } from './deviceServices';
import { documentPicker } from './documentPicker';
import { fileDownloads } from './fileDownloads';
import { linking } from './linking';
import { createNotifications } from './notifications';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

function getAppVersion(): string {
  const version = Constants.expoConfig?.version ?? '';
  return nativeBuildVersion === null ? version : `${version} (${nativeBuildVersion})`;
}

export function createDeviceServices(options: { bugsnagApiKey: string | null }): DeviceServices {
  // The order matters: Bugsnag subscribes to NetInfo, which must be configured first.
  const connectivity = createConnectivity();
  const crashReporter = startCrashReporter(options.bugsnagApiKey);

  return {
    tokenStorage,
    connectivity,
    appActivity,
    photoPicker,
    photoFiles,
    documentPicker,
    fileDownloads,
    sharing,
    clipboard,
    linking,
    notifications: createNotifications(),
    crashReporter,
    createUuid: randomUUID,
    getCurrentTime: () => new Date(),
    getDeviceRegion,
    getAppVersion,
  };
}
