import type { Clipboard, Linking, Sharing } from '../../services/device/deviceServices';

export interface FakeSharing extends Sharing {
  /** Set to true to make the link share sheet close without sharing. */
  isDismissed: boolean;
  sharedLinks: Parameters<Sharing['shareLink']>[0][];
  sharedFiles: Parameters<Sharing['shareFile']>[0][];
}

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    isDismissed: false,
    sharedLinks: [],
    sharedFiles: [],
    shareLink(link) {
      if (!sharing.isDismissed) {
        sharing.sharedLinks.push(link);
      }
      return Promise.resolve(!sharing.isDismissed);
    },
    shareFile(file) {
      sharing.sharedFiles.push(file);
      return Promise.resolve();
    },
  };
  return sharing;
}

export interface FakeClipboard extends Clipboard {
  text: string | null;
}

export function createFakeClipboard(): FakeClipboard {
  const clipboard: FakeClipboard = {
    text: null,
    copyText(text) {
      clipboard.text = text;
      return Promise.resolve();
    },
  };
  return clipboard;
}

export interface FakeLinking extends Linking {
  /** Set to false to simulate a phone with no app for the URL. */
  canOpenUrls: boolean;
  openedUrls: string[];
  settingsOpenCount: number;
}

export function createFakeLinking(): FakeLinking {
  const linking: FakeLinking = {
    canOpenUrls: true,
    openedUrls: [],
    settingsOpenCount: 0,
    openUrl(url) {
      if (!linking.canOpenUrls) {
        return Promise.reject(new Error(`Unable to open URL: ${url}`));
      }
      linking.openedUrls.push(url);
      return Promise.resolve();
    },
    openSettings() {
      linking.settingsOpenCount += 1;
      return Promise.resolve();
    },
  };
  return linking;
}
