import type { FileSystemAdapter } from '@/adapters/fileSystem/types';
import type { LocalFile } from '@/adapters/types';
import type { UploadAdapter } from '@/adapters/upload/types';

// A file is a blob URL. A persisted file is also in the Cache API, under the key in its URI's fragment.

const PERSISTED_CACHE_NAME = 'persistedFiles';
const cachedUris = new Set<string>();

export function createLocalFile(blob: Blob, name: string): LocalFile {
  const uri = URL.createObjectURL(blob);
  cachedUris.add(uri);
  return { uri, name, mimeType: blob.type || 'application/octet-stream' };
}

async function readBlob(file: LocalFile): Promise<Blob> {
  return (await fetch(file.uri)).blob();
}

function getPersistedKey(file: LocalFile): string {
  return new URL(file.uri).hash.slice(1);
}

export const fakeFileSystem: FileSystemAdapter = {
  writeCacheFile: async ({ name, mimeType, bytes }) => createLocalFile(new Blob([bytes], { type: mimeType }), name),

  async persistFile(file) {
    const key = `/files/${crypto.randomUUID()}`;
    const blob = await readBlob(file);
    await (await caches.open(PERSISTED_CACHE_NAME)).put(key, new Response(blob));
    return { ...file, uri: `${URL.createObjectURL(blob)}#${key}` };
  },

  async resolvePersistedFile(file) {
    const key = getPersistedKey(file);
    const response = await caches.match(key);
    return response ? { ...file, uri: `${URL.createObjectURL(await response.blob())}#${key}` } : file;
  },

  async deleteFile(file) {
    await (await caches.open(PERSISTED_CACHE_NAME)).delete(getPersistedKey(file));
    URL.revokeObjectURL(file.uri);
  },

  async saveCopy(file) {
    Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click();
    return 'saved';
  },

  async clearCache() {
    cachedUris.forEach((uri) => URL.revokeObjectURL(uri));
    cachedUris.clear();
  },
};

export const fakeUpload: UploadAdapter = {
  async appendFile(formData, fieldName, file) {
    formData.append(fieldName, await readBlob(file), file.name);
  },
};
