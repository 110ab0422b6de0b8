import { phoneBackgroundFetch } from './backgroundFetch/phoneBackgroundFetch';
import { phoneCamera } from './camera/phoneCamera';
import { createPhoneConnectivity } from './connectivity/phoneConnectivity';
import { PhoneDateTimePicker } from './dateTimePicker/PhoneDateTimePicker';
import { phoneFileSystem } from './fileSystem/phoneFileSystem';
import { phoneKeychain } from './keychain/phoneKeychain';
import { phoneLinking } from './linking/phoneLinking';
import { phoneLocale } from './locale/phoneLocale';
import { createPhoneMap } from './map/phoneMap';
import { createPhoneNotifications } from './notifications/phoneNotifications';
import { PhonePdfView } from './pdf/PhonePdfView';
import { phoneDocumentPicker } from './pickers/phoneDocumentPicker';
import { phoneImagePicker } from './pickers/phoneImagePicker';
import type { Adapters } from './registry';
import { phoneShare } from './share/phoneShare';
import { phoneStorage } from './storage/phoneStorage';
import { phoneUpload } from './upload/phoneUpload';

interface BuildSettings {
  apiBaseUrl: string;
  hasGoogleMapsKey: boolean;
}

export function createPhoneAdapters({ apiBaseUrl, hasGoogleMapsKey }: BuildSettings): Adapters {
  return {
    backgroundFetch: phoneBackgroundFetch,
    camera: phoneCamera,
    connectivity: createPhoneConnectivity(apiBaseUrl),
    dateTimePicker: { Picker: PhoneDateTimePicker },
    documentPicker: phoneDocumentPicker,
    fileSystem: phoneFileSystem,
    imagePicker: phoneImagePicker,
    keychain: phoneKeychain,
    linking: phoneLinking,
    locale: phoneLocale,
    map: createPhoneMap(hasGoogleMapsKey),
    notifications: createPhoneNotifications(),
    pdf: { PdfView: PhonePdfView },
    share: phoneShare,
    storage: phoneStorage,
    upload: phoneUpload,
  };
}
