import { describe, expect, test, vi } from 'vitest';
import { sql } from 'kysely';
import { createScheduledDispatch, type DispatchFixture } from '../../dev/factories/dispatches.js';
import { createDispatchHelpers, stubPdfRendering } from '../dispatches/dispatch-helpers.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();
const { getDispatch, findDocument, renderDocuments, proposeRevision, downloadFile } = createDispatchHelpers(server);
stubPdfRendering(server);

async function isPending(fixture: DispatchFixture) {
  return (await getDispatch(fixture)).documentsPending;
}

async function countGeneratedFiles() {
  const files = await server.context.db
    .selectFrom('files')
    .select('key')
    .where('purpose', '=', 'generatedDoc')
    .execute();
  return files.length;
}

describe.each([
  ['the renderer', () => vi.spyOn(server.context.pdfPool, 'renderDocument')],
  ['the file store', () => vi.spyOn(server.context.fileStore, 'writeBlob')],
])('when %s fails', (_component, spyOnComponent) => {
  async function createDispatchAfterFailure() {
    const fixture = await createScheduledDispatch(server.context);
    spyOnComponent().mockRejectedValueOnce(new Error('Injected failure'));
    await renderDocuments(fixture);
    return fixture;
  }

  test('the dispatch stays scheduled with its documents pending', async () => {
    const fixture = await createDispatchAfterFailure();

    expect(await getDispatch(fixture)).toMatchObject({ status: 'scheduled', documentsPending: true });
  });

  test('the retry job completes the documents', async () => {
    const fixture = await createDispatchAfterFailure();
    await server.runQueuedJobs();

    expect(await isPending(fixture)).toBe(false);
  });
});

test('a party can retry the rendering at once', async () => {
  const { dispatch, supplier } = await createScheduledDispatch(server.context);

  const response = await server.requestAs(supplier).post(`/dispatches/${dispatch.id}/retry-documents`).expect(200);

  expect(response.body.documentsPending).toBe(false);
});

test('the sweep recovers documents whose job was lost', async () => {
  const fixture = await createScheduledDispatch(server.context);
  await sql`select graphile_worker.remove_job(${`renderDocuments:${fixture.dispatch.id}`})`.execute(server.context.db);
  await server.runQueuedJobs();
  expect(await isPending(fixture)).toBe(true);

  await server.advanceClock(1);

  expect(await isPending(fixture)).toBe(false);
});

test('concurrent renderings store one file per document', async () => {
  const fixture = await createScheduledDispatch(server.context);
  const initialFileCount = await countGeneratedFiles();

  await Promise.all([renderDocuments(fixture), renderDocuments(fixture), renderDocuments(fixture)]);

  expect(await countGeneratedFiles()).toBe(initialFileCount + 3);
});

test('a contract that is signed during its rendering does not keep the unsigned PDF', async () => {
  const fixture = await createScheduledDispatch(server.context);
  await renderDocuments(fixture);
  const revision = await proposeRevision(fixture, { dailyRate: 700_000 });
  vi.spyOn(server.context.pdfPool, 'renderDocument').mockImplementationOnce(async () => {
    await server.requestAs(fixture.supplier).post(`/revisions/${revision.id}/agree`).expect(204);
    return Buffer.from('unsigned');
  });
  await renderDocuments(fixture);
  await server.runQueuedJobs();

  const { fileKey } = await findDocument(fixture, 'rentalContract');

  expect(String(await downloadFile(fixture.requester, fileKey))).not.toBe('unsigned');
});

test('the agreement replaces the unsigned file instead of adding one', async () => {
  const fixture = await createScheduledDispatch(server.context);
  const revision = await proposeRevision(fixture, { dailyRate: 700_000 });
  await renderDocuments(fixture);
  const initialFileCount = await countGeneratedFiles();

  await server.requestAs(fixture.supplier).post(`/revisions/${revision.id}/agree`).expect(204);
  await renderDocuments(fixture);

  expect(await countGeneratedFiles()).toBe(initialFileCount);
});
