import { watch } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createMaskingPool } from '../../src/masking/masking-pool.js';
import { setUpTestServer } from '../support/test-server.js';
import { createPdf, createUploader, readFixture } from './support.js';

const server = setUpTestServer();

/** Redirects the system's temporary directory. The returned function lists every name that has been created in it. */
async function watchTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'jangbiro-watched-'));
  const createdNames = new Set<string>();
  const watcher = watch(directory, (_event, name) => createdNames.add(String(name)));
  vi.stubEnv('TMPDIR', directory);
  onTestFinished(async () => {
    vi.unstubAllEnvs();
    watcher.close();
    await rm(directory, { recursive: true });
  });

  return async () => {
    // Events arrive in order, so all earlier ones precede this file's.
    await writeFile(path.join(directory, 'end'), '');
    await vi.waitUntil(() => createdNames.delete('end'));
    // tsx caches the worker thread's compiled source here.
    return [...createdNames].filter((name) => !name.startsWith('tsx'));
  };
}

test('uploading a photo and a PDF creates no temporary file', async () => {
  const contents = [await readFixture('id-card.heic'), await createPdf((pdf) => pdf.text('900101-1234567'))];
  const listCreatedNames = await watchTemporaryDirectory();
  // A thread copies the environment when it starts, so the shared pool would not see the new directory.
  const pool = createMaskingPool({ threadCount: 1, maxQueueLength: 1, scanTimeoutMs: 60_000 });
  onTestFinished(() => pool.close());
  vi.spyOn(server.context.maskingPool, 'maskUpload').mockImplementation(pool.maskUpload);

  await (await createUploader(server)).uploadFiles(contents, { purpose: 'idCard' }).expect(201);

  expect(await listCreatedNames()).toEqual([]);
});
