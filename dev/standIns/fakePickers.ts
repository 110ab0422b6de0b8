import type { DocumentPickerAdapter, ImagePickerAdapter, PickResult } from '@/adapters/pickers/types';
import { getDeviceSetting } from '../preview/deviceSettings';
import { createLocalFile } from './fakeFiles';

const IMAGE_TYPES = 'image/*,.heic';

function pickFile(accept: string): Promise<PickResult> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true });
  document.body.append(input);
  input.click();

  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? { status: 'picked', file: createLocalFile(file, file.name) } : { status: 'cancelled' });
    };
  });
}

export const fakeImagePicker: ImagePickerAdapter = {
  pickImage: async () => (getDeviceSetting('isMediaDenied') ? { status: 'denied' } : pickFile(IMAGE_TYPES)),
};

export const fakeDocumentPicker: DocumentPickerAdapter = {
  pickDocument: (accept) => pickFile(accept === 'image' ? IMAGE_TYPES : `${IMAGE_TYPES},application/pdf`),
};
