import type { Adapters } from '@/adapters/registry';
import type { StorageAdapter } from '@/adapters/storage/types';
import { FakeBackgroundFetch } from '../standIns/FakeBackgroundFetch';
import { FakeCamera } from '../standIns/FakeCamera';
import { FakeConnectivity } from '../standIns/FakeConnectivity';
import { FakeDateTimePicker } from '../standIns/FakeDateTimePicker';
import { FakeKeychain } from '../standIns/FakeKeychain';
import { FakeLinking } from '../standIns/FakeLinking';
import { FakeNotifications } from '../standIns/FakeNotifications';
import { FakePdfView } from '../standIns/FakePdfView';
import { fakeFileSystem, fakeUpload } from '../standIns/fakeFiles';
import { fakeDocumentPicker, fakeImagePicker } from '../standIns/fakePickers';
import { fakeShare } from '../standIns/fakeShare';
import { FakeMapView } from '../standIns/map/FakeMapView';
import { FakeMarker } from '../standIns/map/FakeMarker';
import { getDeviceSetting } from './deviceSettings';

export interface PreviewAdapters extends Adapters {
  backgroundFetch: FakeBackgroundFetch;
  connectivity: FakeConnectivity;
  linking: FakeLinking;
  notifications: FakeNotifications;
}

const storage: StorageAdapter = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

export function createPreviewAdapters(parameters: URLSearchParams): PreviewAdapters {
  const notifications = new FakeNotifications();
  if (parameters.has('askForAlerts')) notifications.permission = 'undetermined';

  return {
    backgroundFetch: new FakeBackgroundFetch(),
    camera: new FakeCamera(),
    connectivity: new FakeConnectivity(),
    dateTimePicker: { Picker: FakeDateTimePicker },
    documentPicker: fakeDocumentPicker,
    fileSystem: fakeFileSystem,
    imagePicker: fakeImagePicker,
    keychain: new FakeKeychain(storage),
    linking: new FakeLinking(parameters.get('link')),
    locale: { getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language) },
    map: { isAvailable: !getDeviceSetting('isMapUnavailable'), MapView: FakeMapView, Marker: FakeMarker },
    notifications,
    pdf: { PdfView: FakePdfView },
    share: fakeShare,
    storage,
    upload: fakeUpload,
  };
}
