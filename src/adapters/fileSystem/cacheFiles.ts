import { CachesDirectoryPath, mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import { nanoid } from 'nanoid/non-secure';
import type { LocalFile } from '../types';

/** Holds every download and picked file, so that signing out deletes one directory. */
export const CACHE_DIRECTORY = `${CachesDirectoryPath}/files`;

/** In code points. A file name has at most 255 bytes, and a code point takes up to 4. */
const MAX_BASE_NAME_LENGTH = 60;

/** react-native-fs takes plain paths; the other libraries and `<Image>` take percent-encoded URIs. */
export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** A directory per file lets the file keep its name, which the share sheet and the recipient see. */
export async function createCachePath(name: string): Promise<string> {
  const directory = `${CACHE_DIRECTORY}/${nanoid()}`;
  await mkdir(directory);
  return `${directory}/${sanitizeFileName(name)}`;
}

export async function moveToCache(file: LocalFile): Promise<LocalFile> {
  const path = await createCachePath(file.name);
  await moveFile(convertUriToPath(file.uri), path);
  return { ...file, uri: convertPathToUri(path) };
}

/** Keeps the extension. */
export function sanitizeFileName(name: string): string {
  const safeName = name.normalize('NFC').replace(/[\\/:*?"<>|#%]/g, '_');
  const extension = /\.\w{1,5}$/.exec(safeName)?.[0] ?? '';
  const baseName = safeName.slice(0, safeName.length - extension.length);
  return [...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('') + extension;
}
