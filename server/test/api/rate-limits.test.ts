import { expect, test, vi } from 'vitest';
import { createAccount } from '../../dev/factories/accounts.js';
import { UPLOAD_RATE_LIMIT } from '../../src/modules/files/routes.js';
import { LINK_DOWNLOAD_RATE_LIMIT } from '../../src/modules/sharing/open-link.js';
import { stubPdfRendering } from '../dispatches/dispatch-helpers.js';
import { createSharedDispatch } from '../sharing/shared-dispatch.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();
stubPdfRendering(server);

test("uploads past a user's limit get 429 with Retry-After, and another user's do not", async () => {
  const supplier = await createAccount(server.context, { roles: ['supplier'] });
  const otherSupplier = await createAccount(server.context, { roles: ['supplier'] });
  for (let index = 0; index < UPLOAD_RATE_LIMIT; index++) await server.requestAs(supplier).post('/files').expect(422);

  const response = await server.requestAs(supplier).post('/files').expect(429);

  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  await server.requestAs(otherSupplier).post('/files').expect(422);
});

test("downloads past a link's limit get a page that says when to try again", async () => {
  vi.spyOn(server.context.pdfPool, 'mergeDocuments').mockResolvedValue(Buffer.from('bundle'));
  const { linkPath } = await (await createSharedDispatch(server)).sendLink();
  const downloadBundle = () => server.requestAnonymously().get(`${linkPath}/bundle`);
  for (let index = 0; index < LINK_DOWNLOAD_RATE_LIMIT; index++) await downloadBundle().expect(200);

  const response = await downloadBundle().expect(429);

  expect(response.text).toContain('15분 뒤에');
});
