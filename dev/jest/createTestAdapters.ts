import type { Adapters } from '@/adapters/registry';
import { FakeBackgroundFetch } from '../standIns/FakeBackgroundFetch';
import { FakeConnectivity } from '../standIns/FakeConnectivity';
import { FakeKeychain } from '../standIns/FakeKeychain';
import { FakeNotifications } from '../standIns/FakeNotifications';
import { MemoryStorage } from './MemoryStorage';
import { TEST_PHOTO, TestDateTimePicker, TestMapView, TestMarker, TestPdfView, TestViewfinder } from './testViews';

export interface TestAdapters extends Adapters {
  backgroundFetch: FakeBackgroundFetch;
  connectivity: FakeConnectivity;
  notifications: FakeNotifications;
  storage: MemoryStorage;
}

/** In-memory stand-ins. Those without state are Jest mock functions that succeed. */
export function createTestAdapters(): TestAdapters {
  return {
    backgroundFetch: new FakeBackgroundFetch(),
    camera: { requestPermission: jest.fn(async () => 'granted'), Viewfinder: TestViewfinder },
    connectivity: new FakeConnectivity(),
    dateTimePicker: { Picker: TestDateTimePicker },
    documentPicker: { pickDocument: jest.fn(async () => ({ status: 'picked' as const, file: TEST_PHOTO })) },
    fileSystem: {
      writeCacheFile: jest.fn(async ({ name, mimeType }) => ({ uri: `file:///cache/${name}`, name, mimeType })),
      persistFile: jest.fn(async (file) => ({ ...file, uri: `file:///documents/${file.name}` })),
      resolvePersistedFile: jest.fn(async (file) => file),
      deleteFile: jest.fn(async () => {}),
      saveCopy: jest.fn(async () => 'saved'),
      clearCache: jest.fn(async () => {}),
    },
    imagePicker: { pickImage: jest.fn(async () => ({ status: 'picked' as const, file: TEST_PHOTO })) },
    keychain: new FakeKeychain(new MemoryStorage()),
    linking: {
      openSettings: jest.fn(async () => {}),
      dialPhoneNumber: jest.fn(async () => {}),
      getInitialUrl: jest.fn(async () => null),
      subscribeToUrls: jest.fn(() => () => {}),
    },
    locale: { getLanguageCodes: () => ['en'] },
    map: { isAvailable: true, MapView: TestMapView, Marker: TestMarker },
    notifications: new FakeNotifications(),
    pdf: { PdfView: TestPdfView },
    share: {
      shareFile: jest.fn(async () => ({ status: 'shared' as const, target: 'com.kakao.talk' })),
      shareText: jest.fn(async () => ({ status: 'shared' as const, target: 'com.kakao.talk' })),
    },
    storage: new MemoryStorage(),
    upload: { appendFile: jest.fn(async (formData, fieldName, file) => formData.append(fieldName, file.uri)) },
  };
}
