import { launchImageLibrary } from 'react-native-image-picker';
import { moveToCache } from '../fileSystem/cacheFiles';
import type { ImagePickerAdapter } from './types';

/** Keeps a 200-megapixel photo within the server's limits, and small print legible. */
const MAX_PHOTO_PIXEL_LENGTH = 4032;

export const phoneImagePicker: ImagePickerAdapter = {
  async pickImage() {
    const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
      maxWidth: MAX_PHOTO_PIXEL_LENGTH,
      maxHeight: MAX_PHOTO_PIXEL_LENGTH,
      quality: 0.9,
    });
    if (didCancel) return { status: 'cancelled' };
    if (errorCode === 'permission') return { status: 'denied' };

    const { uri, fileName = 'photo.jpg', type = 'image/jpeg' } = assets?.[0] ?? {};
    if (!uri) throw new Error(`launchImageLibrary failed: errorCode=${errorCode}, errorMessage=${errorMessage}`);
    return { status: 'picked', file: await moveToCache({ uri, name: fileName, mimeType: type }) };
  },
};
