import { randomBytes } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createFile } from '../../dev/factories/files.js';
import { createEquipment } from '../../dev/factories/fleet.js';
import { runAdminCommand } from '../../src/admin/commands.js';
import { enqueueSystemMail } from '../../src/mail/outbox.js';
import { decryptContent, type MasterKeys } from '../../src/storage/encryption.js';
import { createFileStore } from '../../src/storage/file-store.js';
import { setUpTestServer } from '../support/test-server.js';
import { createSupplierClient, readStoredVerification } from './support.js';

const server = setUpTestServer();

async function createRejectedUnit() {
  const client = await createSupplierClient(server);
  const { id } = await createEquipment(server.context, client.account);
  await runAdminCommand(server.context, ['reject', 'equipment', id, '--reason', '위조된 보험증권']);
  return { client, id };
}

describe('reject', () => {
  test('shows the owner the reason', async () => {
    const { client, id } = await createRejectedUnit();
    expect(await client.getEquipment(id)).toMatchObject({ verification: 'rejected', rejectReason: '위조된 보험증권' });
  });

  test('is not cleared by a new upload', async () => {
    const { client, id } = await createRejectedUnit();
    await client.attachDocument(id, 'insurance', { expiresOn: '2028-05-20' });
    expect(await readStoredVerification(server, 'equipment', id)).toBe('rejected');
  });

  test('is undone by --clear', async () => {
    const { id } = await createRejectedUnit();
    await runAdminCommand(server.context, ['reject', 'equipment', id, '--clear']);
    expect(await readStoredVerification(server, 'equipment', id)).toBe('verified');
  });

  test('needs a reason or --clear', async () => {
    const { id } = await createRejectedUnit();
    await expect(runAdminCommand(server.context, ['reject', 'equipment', id])).rejects.toThrow('exactly one of');
  });
});

test('finds a unit by its plate', async () => {
  const { id } = await (await createSupplierClient(server)).addEquipment({ plateNo: '002가6817' });
  expect(await runAdminCommand(server.context, ['find', '002가', '6817'])).toContain(`equipment ${id} pending`);
});

test('rewraps files and queued mail so that the old master key can be dropped', async () => {
  const { db, config } = server.context;
  const { account } = await createSupplierClient(server);
  const fileKey = await createFile(server.context, account, { content: Buffer.from('policy') });
  const content = { subject: 'Queued', paragraphs: [] };
  await enqueueSystemMail(server.context, db, { template: 'test', recipient: account.email, content });
  const newKeys: MasterKeys = new Map([[99, randomBytes(32)]]);
  const allKeys: MasterKeys = new Map([...config.MASTER_KEYS, ...newKeys]);
  const fileStore = createFileStore(config.FILE_DIRECTORY, allKeys);

  await runAdminCommand({ ...server.context, config: { ...config, MASTER_KEYS: allKeys }, fileStore }, ['rewrap']);

  const file = await db.selectFrom('files').select('blobId').where('key', '=', fileKey).executeTakeFirstOrThrow();
  const message = await db.selectFrom('mailMessages').select('encryptedContent').executeTakeFirstOrThrow();
  expect(String(await createFileStore(config.FILE_DIRECTORY, newKeys).readBlob(file.blobId))).toBe('policy');
  expect(JSON.parse(String(decryptContent(newKeys, message.encryptedContent!)))).toEqual(content);
});

test('finds a unit by a plate that is typed with a dash', async () => {
  const { id } = await (await createSupplierClient(server)).addEquipment({ plateNo: '003나1052' });

  expect(await runAdminCommand(server.context, ['find', '003나-1052'])).toContain(id);
});
