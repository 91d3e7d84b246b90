export type Unsubscribe = () => void;

/** A multipart file value. React Native's FormData streams the `uri` form from disk. */
export type UploadFile = { uri: string; name: string; type: string } | Blob;

export interface TokenStorage {
  readToken: () => Promise<string | null>;
  saveToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
}

export interface AppActivity {
  /** Calls `listener` on every change, but not with the current state. */
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface DeviceRegion {
  /** BCP 47 tag of the preferred language, such as `pt-BR`. */
  locale: string;
  countryCode: string | null;
  currency: string | null;
  timeZone: string | null;
}

export type PhotoSource = 'camera' | 'gallery';

export interface PhotoPicker {
  /** Shows the system prompt if it is still available, and resolves to whether access is granted. */
  requestPermission: (source: PhotoSource) => Promise<boolean>;
  /** Resolves to at most `maxCount` temporary file URIs, or to none if the picker is cancelled. */
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<string[]>;
  /** Resolves, once, to the URIs picked while Android had destroyed the app's activity. */
  recoverPickedPhotos: () => Promise<string[]>;
}

/** Persist this key, never the URI: the iOS container path changes between app versions. */
export interface PhotoFileKey {
  agentId: string;
  photoId: string;
}

export interface PhotoFiles {
  /** Resizes the image at `sourceUri` for upload and stores the JPEG in the document directory. */
  storePhoto: (key: PhotoFileKey, sourceUri: string) => Promise<void>;
  getPhotoUri: (key: PhotoFileKey) => string;
  getUploadFile: (key: PhotoFileKey) => UploadFile;
  deletePhoto: (key: PhotoFileKey) => void;
  /** Deletes the photos awaiting upload, and the cached copies of the uploaded ones. */
  deleteAgentPhotos: (agentId: string) => void;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number | null;
  file: UploadFile;
}

export interface DocumentPicker {
  /** Resolves to null if the picker is cancelled. */
  pickDocument: () => Promise<PickedDocument | null>;
}

export interface DownloadProgress {
  receivedBytes: number;
  /** Null when the response has no Content-Length. */
  totalBytes: number | null;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  onProgress: (progress: DownloadProgress) => void;
  signal: AbortSignal;
}

export type DownloadResult =
  { isSaved: true; uri: string } | { isSaved: false; status: number; body: unknown };

export interface FileDownloads {
  /** Streams a 2xx response to a cache file. Rejects if the transfer fails or is aborted. */
  downloadFile: (request: DownloadRequest) => Promise<DownloadResult>;
  deleteDownloads: () => void;
}

export interface Sharing {
  /** Resolves to false if the sheet is dismissed. Android does not report a dismissal. */
  shareLink: (link: { url: string; message?: string }) => Promise<boolean>;
  shareFile: (file: { uri: string; mimeType: string; title: string }) => Promise<void>;
}

export interface Clipboard {
  copyText: (text: string) => Promise<void>;
}

export interface Linking {
  /** Rejects if no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openSettings: () => Promise<void>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationTarget {
  recordType: 'visit' | 'lead';
  recordId: string;
}

export interface LocalNotification {
  title: string;
  body: string;
  triggerAt: Date;
  /** The record that a tap opens. A schedule holds at most one notification per target. */
  target: NotificationTarget;
}

/** `channelName` is the translated label that Android shows in the app's notification settings. */
export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: (channelName: string) => Promise<NotificationPermission>;
  replaceSchedule: (notifications: LocalNotification[], channelName: string) => Promise<void>;
  /** Cancels the scheduled notifications and removes the delivered ones. */
  cancelAll: () => Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  subscribeToTaps: (listener: (target: NotificationTarget) => void) => Unsubscribe;
}

export interface CrashReporter {
  setAgentId: (agentId: string | null) => void;
  reportError: (error: unknown) => void;
}

/** Everything that the app needs from the phone. Only the adapters import native modules. */
export interface DeviceServices {
  tokenStorage: TokenStorage;
  connectivity: Connectivity;
  appActivity: AppActivity;
  photoPicker: PhotoPicker;
  photoFiles: PhotoFiles;
  documentPicker: DocumentPicker;
  fileDownloads: FileDownloads;
  sharing: Sharing;
  clipboard: Clipboard;
  linking: Linking;
  notifications: Notifications;
  crashReporter: CrashReporter;
  createUuid: () => string;
  getCurrentTime: () => Date;
  getDeviceRegion: () => DeviceRegion;
  getAppVersion: () => string;
}
