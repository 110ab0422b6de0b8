import { keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { sanitizeFileName } from '@/utils/sanitizeFileName';
import { moveToCache } from '../fileSystem/cacheFiles';
import { isCancellation } from './isCancellation';
import type { DocumentPickerAdapter } from './types';

export const phoneDocumentPicker: DocumentPickerAdapter = {
  async pickDocument(accept) {
    try {
      const [document] = await pick({ type: accept === 'image' ? [types.images] : [types.images, types.pdf] });
      const name = document.name ?? 'document';
      // Android returns a content:// URI whose access is temporary.
      const [copy] = await keepLocalCopy({
        files: [{ uri: document.uri, fileName: sanitizeFileName(name) }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
      const mimeType = document.type ?? 'application/octet-stream';
      return { status: 'picked', file: await moveToCache({ uri: copy.localUri, name, mimeType }) };
    } catch (error) {
      if (isCancellation(error)) return { status: 'cancelled' };
      throw error;
    }
  },
};
