import type { BackgroundFetchAdapter } from './backgroundFetch/types';
import type { CameraAdapter } from './camera/types';
import type { ConnectivityAdapter } from './connectivity/types';
import type { DateTimePickerAdapter } from './dateTimePicker/types';
import type { FileSystemAdapter } from './fileSystem/types';
import type { KeychainAdapter } from './keychain/types';
import type { LinkingAdapter } from './linking/types';
import type { LocaleAdapter } from './locale/types';
import type { MapAdapter } from './map/types';
import type { NotificationsAdapter } from './notifications/types';
import type { PdfAdapter } from './pdf/types';
import type { DocumentPickerAdapter, ImagePickerAdapter } from './pickers/types';
import type { ShareAdapter } from './share/types';
import type { StorageAdapter } from './storage/types';
import type { UploadAdapter } from './upload/types';

/** Every device capability that the app uses. The entry point passes them to `<App>`. */
export interface Adapters {
  backgroundFetch: BackgroundFetchAdapter;
  camera: CameraAdapter;
  connectivity: ConnectivityAdapter;
  dateTimePicker: DateTimePickerAdapter;
  documentPicker: DocumentPickerAdapter;
  fileSystem: FileSystemAdapter;
  imagePicker: ImagePickerAdapter;
  keychain: KeychainAdapter;
  linking: LinkingAdapter;
  locale: LocaleAdapter;
  map: MapAdapter;
  notifications: NotificationsAdapter;
  pdf: PdfAdapter;
  share: ShareAdapter;
  storage: StorageAdapter;
  upload: UploadAdapter;
}

let registeredAdapters: Adapters | undefined;

/** Called before the first render, and before a background task runs without any UI. */
export function registerAdapters(adapters: Adapters): void {
  registeredAdapters = adapters;
}

/** For services and stores. Call it inside a function: adapters are not yet registered at import time. */
export function getAdapters(): Adapters {
  if (!registeredAdapters) {
    throw new Error('getAdapters() was called before registerAdapters()');
  }
  return registeredAdapters;
}

/** For components and hooks. Adapters never change while the app runs, so no subscription is needed. */
export function useAdapters(): Adapters {
  return getAdapters();
}
