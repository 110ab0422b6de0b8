import { describe, expect, test, vi } from 'vitest';
import type { Account } from '../../dev/factories/accounts.js';
import { createOpenOffer } from '../../dev/factories/requests.js';
import { stubPdfRendering } from '../dispatches/dispatch-helpers.js';
import { createSharedDispatch } from '../sharing/shared-dispatch.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();
stubPdfRendering(server);

// Each of these three returns the function that ends its outage.

function stopRenderer() {
  const renderDocument = vi.spyOn(server.context.pdfPool, 'renderDocument').mockRejectedValue(new Error('Outage'));
  return () => renderDocument.mockResolvedValue(Buffer.from('document'));
}

function stopFileStore() {
  const spies = (['readBlob', 'writeBlob'] as const).map((methodName) =>
    vi.spyOn(server.context.fileStore, methodName).mockRejectedValue(new Error('Outage')),
  );
  return () => spies.forEach((spy) => spy.mockRestore());
}

function stopMailServer() {
  server.inbox.failureCode = 421;
  return () => (server.inbox.failureCode = undefined);
}

async function countCompletedWork(dispatchId: string, { email }: Pick<Account, 'email'>) {
  const renderedDocuments = await server.context.db
    .selectFrom('generatedDocs')
    .select('id')
    .where('dispatchId', '=', dispatchId)
    .where('fileKey', 'is not', null)
    .execute();
  const messages = server.inbox.messages.filter(({ to }) => to === email);
  return { documentCount: renderedDocuments.length, messageCount: messages.length };
}

describe.each([
  ['the renderer', stopRenderer, { documentCount: 0, messageCount: 1 }],
  ['the file store', stopFileStore, { documentCount: 0, messageCount: 1 }],
  ['the mail server', stopMailServer, { documentCount: 3, messageCount: 0 }],
])('while %s is down', (_component, stopComponent, workDuringOutage) => {
  async function expectCompletionAfter(endOutage: () => unknown, countWork: () => Promise<object>) {
    await server.runQueuedJobs();
    expect(await countWork()).toEqual(workDuringOutage);

    endOutage();
    // The second run would show a repetition.
    await server.advanceClock(1);
    await server.advanceClock(1);
    expect(await countWork()).toEqual({ documentCount: 3, messageCount: 1 });
  }

  test('an acceptance succeeds, and its work completes once after recovery', async () => {
    const { requester, supplier, offer } = await createOpenOffer(server.context);
    const endOutage = stopComponent();

    const { body } = await server.requestAs(supplier).post(`/offers/${offer.id}/accept`).expect(200);

    await expectCompletionAfter(endOutage, () => countCompletedWork(body.dispatchId, requester));
  });

  test('sharing by e-mail succeeds, and its work completes once after recovery', async () => {
    const { dispatch, requester, recipient, qualDocIds, jobDocIds, shareByEmail } = await createSharedDispatch(server);
    const endOutage = stopComponent();

    await shareByEmail(requester, { docIds: [...qualDocIds, ...jobDocIds] }).expect(201);

    await expectCompletionAfter(endOutage, () => countCompletedWork(dispatch.id, { email: recipient }));
  });
});
