import { version } from '../../package.json';
import type { DeviceRegion, DeviceServices } from '../../services/device/deviceServices';
import { createFakeDocumentPicker, type FakeDocumentPicker } from './fakeDocumentPicker';
import {
  createFakeClipboard,
  createFakeLinking,
  createFakeSharing,
  type FakeClipboard,
  type FakeLinking,
  type FakeSharing,
} from './fakeExternalApps';
import { createFakeFileDownloads, type FakeFileDownloads } from './fakeFileDownloads';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakePhotoFiles, type FakePhotoFiles } from './fakePhotoFiles';
import { createFakePhotoPicker, type FakePhotoPicker } from './fakePhotoPicker';
import {
  createFakeAppActivity,
  createFakeConnectivity,
  createFakeCrashReporter,
  createFakeTokenStorage,
  type FakeAppActivity,
  type FakeConnectivity,
  type FakeCrashReporter,
} from './fakeSystem';

const DEFAULT_REGION: DeviceRegion = {
  locale: 'en',
  countryCode: 'BR',
  currency: 'BRL',
  timeZone: 'America/Sao_Paulo',
};

export interface FakeDeviceServices extends DeviceServices {
  connectivity: FakeConnectivity;
  appActivity: FakeAppActivity;
  photoPicker: FakePhotoPicker;
  photoFiles: FakePhotoFiles;
  documentPicker: FakeDocumentPicker;
  fileDownloads: FakeFileDownloads;
  sharing: FakeSharing;
  clipboard: FakeClipboard;
  linking: FakeLinking;
  notifications: FakeNotifications;
  crashReporter: FakeCrashReporter;
  /** Freezes the clock at `time`; null returns to the system clock. */
  setCurrentTime: (time: Date | null) => void;
}

/** In-memory device services that run in Jest and in a browser. */
export function createFakeDeviceServices(region: Partial<DeviceRegion> = {}): FakeDeviceServices {
  let frozenTime: Date | null = null;

  return {
    tokenStorage: createFakeTokenStorage(),
    connectivity: createFakeConnectivity(),
    appActivity: createFakeAppActivity(),
    photoPicker: createFakePhotoPicker(),
    photoFiles: createFakePhotoFiles(),
    documentPicker: createFakeDocumentPicker(),
    fileDownloads: createFakeFileDownloads(),
    sharing: createFakeSharing(),
    clipboard: createFakeClipboard(),
    linking: createFakeLinking(),
    notifications: createFakeNotifications(),
    crashReporter: createFakeCrashReporter(),
    createUuid: () => crypto.randomUUID(),
    getCurrentTime: () => frozenTime ?? new Date(),
    setCurrentTime(time) {
      frozenTime = time;
    },
    getDeviceRegion: () => ({ ...DEFAULT_REGION, ...region }),
    getAppVersion: () => version,
  };
}
