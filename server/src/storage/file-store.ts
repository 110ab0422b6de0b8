import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { decryptContent, encryptContent, rewrapDataKey, type MasterKeys } from './encryption.js';

/** Encrypted blobs in a directory that several processes can share. */
export interface FileStore {
  /** Returns the new blob's id. */
  writeBlob(content: Uint8Array): Promise<string>;
  readBlob(blobId: string): Promise<Buffer>;
  /** Succeeds when the blob does not exist. */
  deleteBlob(blobId: string): Promise<void>;
  /** Moves the blob to the highest master key. */
  rewrapBlob(blobId: string): Promise<void>;
}

async function writeFileAtomically(filePath: string, content: Buffer): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
  await writeFile(temporaryPath, content, { mode: 0o600, flush: true });
  await rename(temporaryPath, filePath);
}

export function createFileStore(directory: string, masterKeys: MasterKeys): FileStore {
  const getBlobPath = (blobId: string): string => path.join(directory, blobId.slice(0, 2), blobId);

  return {
    async writeBlob(content) {
      const blobId = randomUUID();
      await writeFileAtomically(getBlobPath(blobId), encryptContent(masterKeys, content));
      return blobId;
    },
    async readBlob(blobId) {
      return decryptContent(masterKeys, await readFile(getBlobPath(blobId)));
    },
    async deleteBlob(blobId) {
      await rm(getBlobPath(blobId), { force: true });
    },
    async rewrapBlob(blobId) {
      const blobPath = getBlobPath(blobId);
      await writeFileAtomically(blobPath, rewrapDataKey(masterKeys, await readFile(blobPath)));
    },
  };
}
