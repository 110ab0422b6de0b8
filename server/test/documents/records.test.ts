import { expect, test } from 'vitest';
import type { Account } from '../../dev/factories/accounts.js';
import { createScheduledDispatch, type DispatchFixture } from '../../dev/factories/dispatches.js';
import { createFile } from '../../dev/factories/files.js';
import { createOpenOffer } from '../../dev/factories/requests.js';
import { computeSha256 } from '../../src/domain/hash.js';
import { createWorkReportDocument } from '../../src/modules/documents/issue-documents.js';
import { createDispatchHelpers } from '../dispatches/dispatch-helpers.js';
import { readPdfPages, readPdfText } from '../pdf/read-pdf.js';
import { rejectInserts } from '../support/reject-inserts.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();
const helpers = createDispatchHelpers(server);
const { createPendingContract, approveDocument, getDocument, findDocument, downloadFile, renderDocuments } = helpers;

async function downloadDocument(account: Account, documentId: string) {
  return downloadFile(account, (await getDocument(account, documentId)).fileKey);
}

async function renderLatestDocument(fixture: DispatchFixture, docType: string) {
  await renderDocuments(fixture);
  return downloadFile(fixture.requester, (await findDocument(fixture, docType)).fileKey);
}

async function createApprovedContract() {
  const fixture = await createPendingContract();
  await approveDocument(fixture.approver, fixture.contract).expect(204);
  return fixture;
}

test('the approved PDF ends with both signers, the approver and the hash of the reviewed file', async () => {
  const { approver, contract } = await createPendingContract();
  const reviewedSha256 = computeSha256(await downloadDocument(approver, contract.id));
  await approveDocument(approver, contract).expect(204);

  const recordPage = (await readPdfPages(await downloadDocument(approver, contract.id))).at(-1);

  for (const expectedText of ['김민준', '이도현', '정하은', reviewedSha256])
    expect(recordPage?.text).toContain(expectedText);
});

test('an approved PDF is unchanged by a later revision', async () => {
  const fixture = await createApprovedContract();
  const approvedPdf = await downloadDocument(fixture.requester, fixture.contract.id);
  await helpers.applyRevision(fixture, { dailyRate: 800_000 });
  await renderDocuments(fixture);

  expect((await downloadDocument(fixture.requester, fixture.contract.id)).equals(approvedPdf)).toBe(true);
});

test('a proposed contract prints the missing signature as outstanding until the agreement', async () => {
  const fixture = await createScheduledDispatch(server.context);
  const revision = await helpers.proposeRevision(fixture, { dailyRate: 700_000 });
  expect(await readPdfText(await renderLatestDocument(fixture, 'rentalContract'))).toContain('서명 대기');

  await server.requestAs(fixture.supplier).post(`/revisions/${revision.id}/agree`).expect(204);

  expect(await readPdfText(await renderLatestDocument(fixture, 'rentalContract'))).not.toContain('서명 대기');
});

test("a confirmed report's PDF holds its description and its photo", async () => {
  const fixture = await createScheduledDispatch(server.context);
  const report = await helpers.insertReport(fixture, '2027-05-21');
  const photoKey = await createFile(server.context, fixture.supplier, { purpose: 'workPhoto' });
  await server.context.db
    .updateTable('workReports')
    .set({ photoKey, status: 'confirmed', confirmedBy: fixture.requester.id, confirmedAt: server.clock.getNow() })
    .where('id', '=', report.id)
    .execute();
  await createWorkReportDocument(server.context, server.context.db, report);

  const [firstPage] = await readPdfPages(await renderLatestDocument(fixture, 'workReport'));

  expect(firstPage).toMatchObject({ text: expect.stringContaining('터파기'), imageCount: 1 });
});

test('an acceptance whose signatures cannot be stored creates no dispatch', async () => {
  const { supplier, offer } = await createOpenOffer(server.context);
  await rejectInserts(server.context.db, 'dispatch_signatures');

  await server.requestAs(supplier).post(`/offers/${offer.id}/accept`).expect(500);

  const { body } = await server.requestAs(supplier).get(`/offers/${offer.id}`);
  expect(body).toMatchObject({ status: 'sent', dispatchId: null });
});

test('an agreement whose signature cannot be stored leaves the revision proposed', async () => {
  const fixture = await createScheduledDispatch(server.context);
  const revision = await helpers.proposeRevision(fixture, { dailyRate: 700_000 });
  await rejectInserts(server.context.db, 'dispatch_signatures');

  await server.requestAs(fixture.supplier).post(`/revisions/${revision.id}/agree`).expect(500);

  expect(await helpers.getDispatch(fixture)).toMatchObject({ revision: 1, latestProposal: { status: 'proposed' } });
});

test('the database refuses to change an approved document', async () => {
  const { contract } = await createApprovedContract();

  const update = server.context.db.updateTable('generatedDocs').set({ fileKey: null }).where('id', '=', contract.id);

  await expect(update.execute()).rejects.toThrow('append-only');
});

test('the database refuses to change a signature or agreed terms', async () => {
  const { db } = server.context;
  await createScheduledDispatch(server.context);

  await expect(db.updateTable('dispatchSignatures').set({ signerName: '위조' }).execute()).rejects.toThrow(
    'append-only',
  );
  await expect(db.deleteFrom('dispatchSignatures').execute()).rejects.toThrow('append-only');
  await expect(db.updateTable('dispatchTerms').set({ effectiveFrom: '2027-01-01' }).execute()).rejects.toThrow(
    'append-only',
  );
});

test("a signature keeps its name after the signer's account is deleted", async () => {
  const fixture = await createPendingContract();
  const { supplier, approver, contract, dispatch } = fixture;
  server.setSeoulTime('2027-05-21');
  await server.requestAs(supplier).post(`/dispatches/${dispatch.id}/finish`).expect(204);
  await server.requestAs(supplier).delete('/account').send({ password: supplier.password }).expect(204);
  await approveDocument(approver, contract).expect(204);

  const recordPage = (await readPdfPages(await downloadDocument(approver, contract.id))).at(-1);

  expect(recordPage?.text).toContain('이도현');
});
