import { randomUUID } from 'node:crypto';
import { mkdir, open, opendir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { decryptContent, encryptContent, rewrapDataKey, type MasterKeys } from './encryption.js';

/** Encrypted blobs in a directory that several processes can share. */
export interface FileStore {
  /** Returns the new blob's id. The blob is on disk when the promise resolves. */
  writeBlob(content: Uint8Array): Promise<string>;
  readBlob(blobId: string): Promise<Buffer>;
  /** Succeeds when the blob does not exist. */
  deleteBlob(blobId: string): Promise<void>;
  /** Moves the blob to the highest master key. */
  rewrapBlob(blobId: string): Promise<void>;
  /** Deletes the temporary files and the unreferenced blobs that were last written within `period`. Returns their number. */
  deleteOrphans(period: Period, listReferencedIds: ReferenceLookup): Promise<number>;
}

/** Returns those of `blobIds` that are in use. It is called with at most `SCAN_BATCH_SIZE` ids. */
type ReferenceLookup = (blobIds: string[]) => Promise<string[]>;

interface Period {
  start: Date;
  end: Date;
}

export const SCAN_BATCH_SIZE = 1000;
const SHARD_NAME = /^[\da-f]{2}$/;
const BLOB_NAME = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const TEMPORARY_SUFFIX = '.tmp';

/** A new or renamed entry survives a power loss only once its directory is synchronised. */
async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

async function writeFileAtomically(filePath: string, content: Buffer): Promise<void> {
  const shardPath = path.dirname(filePath);
  const temporaryPath = `${filePath}.${randomUUID()}${TEMPORARY_SUFFIX}`;
  const createdPath = await mkdir(shardPath, { recursive: true, mode: 0o700 });
  if (createdPath) await syncDirectory(path.dirname(shardPath));
  await writeFile(temporaryPath, content, { mode: 0o600, flush: true });
  await rename(temporaryPath, filePath);
  await syncDirectory(shardPath);
}

/** False for a file that another process has renamed or deleted since it was listed. */
async function wasWrittenWithin(filePath: string, { start, end }: Period): Promise<boolean> {
  const stats = await stat(filePath).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
  });
  return stats !== undefined && start <= stats.mtime && stats.mtime < end;
}

/** Streams the directory, so that memory use does not depend on its number of files. */
async function* readNameBatches(directory: string): AsyncGenerator<string[]> {
  const names: string[] = [];
  for await (const { name } of await opendir(directory, { bufferSize: SCAN_BATCH_SIZE })) {
    names.push(name);
    if (names.length === SCAN_BATCH_SIZE) yield names.splice(0);
  }
  if (names.length > 0) yield names;
}

async function* findOrphanPaths(directory: string, listReferencedIds: ReferenceLookup): AsyncGenerator<string> {
  const shardNames = (await readdir(directory)).filter((name) => SHARD_NAME.test(name));
  for (const shardName of shardNames) {
    for await (const names of readNameBatches(path.join(directory, shardName))) {
      const blobIds = names.filter((name) => BLOB_NAME.test(name));
      const referencedIds = new Set(await listReferencedIds(blobIds));
      const orphanNames = [
        ...blobIds.filter((blobId) => !referencedIds.has(blobId)),
        ...names.filter((name) => name.endsWith(TEMPORARY_SUFFIX)),
      ];
      yield* orphanNames.map((name) => path.join(directory, shardName, name));
    }
  }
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
    async deleteOrphans(period, listReferencedIds) {
      let deletedCount = 0;
      for await (const filePath of findOrphanPaths(directory, listReferencedIds)) {
        if (!(await wasWrittenWithin(filePath, period))) continue;
        await rm(filePath, { force: true });
        deletedCount++;
      }
      return deletedCount;
    },
  };
}
