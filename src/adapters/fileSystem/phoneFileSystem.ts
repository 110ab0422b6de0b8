import { copyFile, DocumentDirectoryPath, exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { saveDocuments } from '@react-native-documents/picker';
import { fromByteArray } from 'base64-js';
import { nanoid } from 'nanoid/non-secure';
import { sanitizeFileName } from '@/utils/sanitizeFileName';
import { isCancellation } from '../pickers/isCancellation';
import { CACHE_DIRECTORY, convertPathToUri, convertUriToPath, createCachePath } from './cacheFiles';
import type { FileSystemAdapter } from './types';

const PERSISTED_DIRECTORY = `${DocumentDirectoryPath}/files`;

async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

export const phoneFileSystem: FileSystemAdapter = {
  async writeCacheFile({ name, mimeType, bytes }) {
    const path = await createCachePath(name);
    await writeFile(path, fromByteArray(new Uint8Array(bytes)), 'base64');
    return { uri: convertPathToUri(path), name, mimeType };
  },

  async persistFile(file) {
    const path = `${PERSISTED_DIRECTORY}/${nanoid(8)}-${sanitizeFileName(file.name)}`;
    await mkdir(PERSISTED_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await copyFile(convertUriToPath(file.uri), path);
    return { ...file, uri: convertPathToUri(path) };
  },

  async resolvePersistedFile(file) {
    const storedName = file.uri.slice(file.uri.lastIndexOf('/') + 1);
    return { ...file, uri: `${convertPathToUri(PERSISTED_DIRECTORY)}/${storedName}` };
  },

  deleteFile: (file) => deleteIfExists(convertUriToPath(file.uri)),

  async saveCopy({ uri, name, mimeType }) {
    try {
      // Without `copy`, iOS moves the file out of the cache while the viewer still shows it.
      const [{ error }] = await saveDocuments({ sourceUris: [uri], fileName: name, mimeType, copy: true });
      if (error) throw new Error(`saveDocuments failed: ${error}`);
      return 'saved';
    } catch (error) {
      if (isCancellation(error)) return 'cancelled';
      throw error;
    }
  },

  clearCache: () => deleteIfExists(CACHE_DIRECTORY),
};
