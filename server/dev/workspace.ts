import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import {
  createNamedDatabase,
  createTemporaryDatabase,
  dropDatabase,
  getDatabaseUrl,
  hasDatabase,
} from './databases.js';

/** A database and the file directory that belongs to it. */
export interface Workspace {
  databaseUrl: string;
  directory: string;
  close(): Promise<void>;
}

/** Survives restarts. */
export async function openPersistentWorkspace(databaseName: string): Promise<Workspace> {
  const directory = fileURLToPath(new URL(`../.data/${databaseName}`, import.meta.url));
  await mkdir(directory, { recursive: true });
  if (!(await hasDatabase(databaseName))) await createNamedDatabase(databaseName);
  return { databaseUrl: getDatabaseUrl(databaseName), directory, close: () => Promise.resolve() };
}

/** Deleted by `close`. */
export async function createDisposableWorkspace(purpose: string, templateName?: string): Promise<Workspace> {
  const databaseName = await createTemporaryDatabase(purpose, templateName);
  const directory = await mkdtemp(path.join(tmpdir(), `${databaseName}-`));
  return {
    databaseUrl: getDatabaseUrl(databaseName),
    directory,
    async close() {
      await Promise.all([dropDatabase(databaseName), rm(directory, { recursive: true })]);
    },
  };
}
