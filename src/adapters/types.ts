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

/** A file on the device. `uri` can be the source of an `<Image>` or a PDF view. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type Unsubscribe = () => void;
