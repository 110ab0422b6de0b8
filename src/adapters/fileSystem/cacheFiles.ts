import { CachesDirectoryPath, mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import { nanoid } from 'nanoid/non-secure';
import { sanitizeFileName } from '@/utils/sanitizeFileName';
import type { LocalFile } from '../types';

/** Holds every download and picked file, so that signing out deletes one directory. */
export const CACHE_DIRECTORY = `${CachesDirectoryPath}/files`;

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
