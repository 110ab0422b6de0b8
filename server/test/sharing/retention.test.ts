import { describe, expect, test } from 'vitest';
import type { DispatchFixture } from '../../dev/factories/dispatches.js';
import { createOperator } from '../../dev/factories/fleet.js';
import { deleteUnattachedUploads } from '../../src/modules/files/delete-files.js';
import { deleteRetiredDocuments } from '../../src/modules/qual-docs/delete-retired-documents.js';
import { createDispatchHelpers, stubPdfRendering } from '../dispatches/dispatch-helpers.js';
import { createFleetClient } from '../fleet/support.js';
import { setUpTestServer } from '../support/test-server.js';
import { createSharedDispatch } from './shared-dispatch.js';

const server = setUpTestServer();
const { applyRevision } = createDispatchHelpers(server);
stubPdfRendering(server);

async function listPinnedFileKeys({ requester, dispatch }: DispatchFixture) {
  const { body } = await server.requestAs(requester).get(`/dispatches/${dispatch.id}/files`).expect(200);
  return body.qualDocs.map(({ fileKey }: { fileKey: string }) => fileKey);
}

test.each([
  ['before the first day', '2027-05-20', 404],
  ['during the job', '2027-05-21', 200],
])('the ID card of an operator who was replaced %s (%s) gives the requester %i', async (_, today, expectedStatus) => {
  const fixture = await createSharedDispatch(server);
  const replacement = await createOperator(server.context, fixture.supplier);
  server.setSeoulTime(today);

  await applyRevision(fixture, { operatorId: replacement.id });

  await server.requestAs(fixture.requester).get(`/files/${fixture.idCard.fileKey}`).expect(expectedStatus);
});

test('a document that was replaced before its review leaves the dispatch', async () => {
  const fixture = await createSharedDispatch(server);
  await fixture.markForReview(fixture.idCard.fileKey);

  await createFleetClient(server, fixture.supplier).attachDocument(fixture.operator.id, 'idCard');

  expect(await listPinnedFileKeys(fixture)).not.toContain(fixture.idCard.fileKey);
});

describe('the daily clean-up', () => {
  async function hasFileAfterCleanUp(fileKey: string, today: string) {
    server.setSeoulTime(today);
    await deleteRetiredDocuments(server.context);
    await deleteUnattachedUploads(server.context);
    const files = await server.context.db.selectFrom('files').select('key').where('key', '=', fileKey).execute();
    return files.length > 0;
  }

  test.each([
    ['completed', '2030-05-25', true],
    ['completed', '2030-05-26', false],
    ['cancelled', '2027-05-28', false],
  ] as const)(
    "of a deleted operator's ID card, after a %s dispatch, on %s keeps the file: %s",
    async (status, today, isKept) => {
      const { supplier, operator, idCard, updateDispatch } = await createSharedDispatch(server);
      await updateDispatch({ status });
      await server.requestAs(supplier).delete(`/my/operators/${operator.id}`).expect(204);

      expect(await hasFileAfterCleanUp(idCard.fileKey, today)).toBe(isKept);
    },
  );

  test('keeps a current document', async () => {
    const { idCard, updateDispatch } = await createSharedDispatch(server);
    await updateDispatch({ status: 'cancelled' });

    expect(await hasFileAfterCleanUp(idCard.fileKey, '2031-01-01')).toBe(true);
  });
});
