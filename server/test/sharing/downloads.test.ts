import { describe, expect, test } from 'vitest';
import { createAccount } from '../../dev/factories/accounts.js';
import { createFile } from '../../dev/factories/files.js';
import { createSite } from '../../dev/factories/sites.js';
import { renderPendingDocuments } from '../../src/modules/documents/render-documents.js';
import { readPdfPages, readPdfText } from '../pdf/read-pdf.js';
import { rejectInserts } from '../support/reject-inserts.js';
import { setUpTestServer, TODAY } from '../support/test-server.js';
import { createSharedDispatch } from './shared-dispatch.js';

const server = setUpTestServer();

function getFile(account: { accessToken: string }, fileKey: string | null) {
  return server.requestAs(account).get(`/files/${fileKey}`);
}

function createUnrelatedAccount() {
  return createAccount(server.context, { roles: ['requester', 'supplier'] });
}

describe('a qualification document', () => {
  test('reaches its owner as stored, with no download record', async () => {
    const { supplier, idCard, listDownloads } = await createSharedDispatch(server);
    await getFile(supplier, idCard.fileKey).expect(200).expect('Content-Type', 'image/jpeg');
    expect(await listDownloads()).toEqual([]);
  });

  test('reaches the counterparty with company, site and date as a watermark', async () => {
    const { requester, idCard } = await createSharedDispatch(server);
    const response = await getFile(requester, idCard.fileKey).expect(200);
    expect(await readPdfText(response.body)).toContain('세진건설(주) 제출용 동탄 물류센터 · 2027. 5. 20.');
  });

  test("shows the supplier which member of the requester's company downloaded it", async () => {
    const { requester, idCard, listDownloads } = await createSharedDispatch(server);
    const approver = await createAccount(server.context, {
      roles: ['approver'],
      companyId: requester.companyId,
      displayName: '정서연',
    });
    await getFile(approver, idCard.fileKey).expect(200);
    expect(await listDownloads()).toMatchObject([{ userName: '정서연', docCount: 1, linkRecipient: null }]);
  });

  test('is hidden from an unrelated company', async () => {
    const { idCard } = await createSharedDispatch(server);
    await getFile(await createUnrelatedAccount(), idCard.fileKey).expect(404);
  });

  test('is hidden from the counterparty unless the dispatch pinned it', async () => {
    const { requester, supplier } = await createSharedDispatch(server);
    await getFile(requester, await createFile(server.context, supplier)).expect(404);
  });

  test('stays available after its owner retires it', async () => {
    const { requester, idCard } = await createSharedDispatch(server);
    await server.context.db
      .updateTable('qualDocs')
      .set({ retiredAt: new Date() })
      .where('id', '=', idCard.id)
      .execute();
    await getFile(requester, idCard.fileKey).expect(200);
  });

  test.each([
    ['2030-05-25', 200],
    ['2030-05-26', 403],
  ])('of a job that ended on 2027-05-25 is answered on %s with %i', async (date, expectedStatus) => {
    const { requester, idCard, updateDispatch } = await createSharedDispatch(server);
    await updateDispatch({ status: 'completed' });
    server.setSeoulTime(date);
    await getFile(requester, idCard.fileKey).expect(expectedStatus);
  });

  test('is refused after cancellation', async () => {
    const { requester, idCard, updateDispatch } = await createSharedDispatch(server);
    await updateDispatch({ status: 'cancelled' });
    expect((await getFile(requester, idCard.fileKey).expect(403)).body.code).toBe('qualDocAccessEnded');
  });

  test('stays available through another dispatch when the later one is cancelled', async () => {
    const { requester, supplier, operator, idCard } = await createSharedDispatch(server);
    const request = { startDate: '2027-07-01', endDate: '2027-07-02' };
    const laterDispatch = await createSharedDispatch(server, { requester, supplier, operator, request });
    await laterDispatch.updateDispatch({ status: 'cancelled' });
    await getFile(requester, idCard.fileKey).expect(200);
  });
});

describe('a file that needs review', () => {
  test('reaches its owner only', async () => {
    const { requester, supplier, idCard, markForReview } = await createSharedDispatch(server);
    await markForReview(idCard.fileKey);
    await getFile(supplier, idCard.fileKey).expect(200);
    await getFile(requester, idCard.fileKey).expect(403);
    await getFile(await createUnrelatedAccount(), idCard.fileKey).expect(403);
  });

  test('cannot be bundled or shared, even by its owner', async () => {
    const { supplier, idCard, markForReview, getBundle, shareByEmail } = await createSharedDispatch(server);
    await markForReview(idCard.fileKey);
    expect((await getBundle(supplier).expect(403)).body.code).toBe('fileNeedsReview');
    await shareByEmail(supplier).expect(403);
  });
});

describe('generated documents and report photos', () => {
  test('gives a generated document to both parties only', async () => {
    const { dispatch, requester, supplier, jobDocIds } = await createSharedDispatch(server);
    await renderPendingDocuments(server.context, dispatch.id);
    const { fileKey } = await server.context.db
      .selectFrom('generatedDocs')
      .select('fileKey')
      .where('id', 'in', jobDocIds)
      .executeTakeFirstOrThrow();
    await getFile(requester, fileKey).expect(200).expect('Content-Type', 'application/pdf');
    await getFile(supplier, fileKey).expect(200);
    await getFile(await createUnrelatedAccount(), fileKey).expect(404);
  });

  test('gives a photo to the requester once a report carries it', async () => {
    const { dispatch, requester, supplier } = await createSharedDispatch(server);
    const photoKey = await createFile(server.context, supplier, { purpose: 'workPhoto' });
    await getFile(requester, photoKey).expect(404);
    const work = { date: TODAY, dayType: 'full', hours: 8, overtime: 0, description: '터파기' } as const;
    await server.context.db
      .insertInto('workReports')
      .values({
        ...work,
        dispatchId: dispatch.id,
        requesterCompanyId: dispatch.requesterCompanyId,
        photoKey,
        submittedBy: supplier.id,
        submittedAt: new Date(),
      })
      .execute();
    await getFile(requester, photoKey).expect(200);
  });
});

describe('a bundle', () => {
  test('merges the chosen documents in the order given', async () => {
    const { dispatch, requester, idCard, jobDocIds, getBundle } = await createSharedDispatch(server);
    await renderPendingDocuments(server.context, dispatch.id);
    const response = await getBundle(requester, [idCard.id, jobDocIds[0]!]).expect(200);
    expect(await readPdfPages(response.body)).toMatchObject([
      { imageCount: 1 },
      { text: expect.stringContaining('건설기계 임대차계약서') },
      { text: expect.stringContaining('일반조건') },
    ]);
  });

  test('includes an upload that serves as two documents once', async () => {
    const { requester, qualDocs, getBundle } = await createSharedDispatch(server);
    const [registration, inspection] = [qualDocs[0]!, qualDocs[1]!];
    await server.context.db
      .updateTable('qualDocs')
      .set({ fileKey: registration.fileKey })
      .where('id', '=', inspection.id)
      .execute();
    expect(await readPdfPages((await getBundle(requester, [registration.id, inspection.id])).body)).toHaveLength(1);
  });

  test("keeps the site's name inside the file name of its header", async () => {
    const requester = await createAccount(server.context, { roles: ['requester'] });
    const site = await createSite(server.context, requester, { name: 'A"; B\r\nX-Site: C' });
    const { getBundle } = await createSharedDispatch(server, { requester, site });

    const { headers } = await getBundle(requester).expect(200);

    expect(headers['content-disposition']).toContain(`filename*=UTF-8''A%22%3B%20B%0D%0AX-Site%3A%20C`);
    expect(headers).not.toHaveProperty('x-site');
  });

  test('refuses a document of another dispatch', async () => {
    const { requester, getBundle } = await createSharedDispatch(server);
    const { qualDocIds } = await createSharedDispatch(server);
    await getBundle(requester, qualDocIds).expect(404);
  });

  test('refuses a document whose PDF is pending', async () => {
    const { requester, jobDocIds, getBundle } = await createSharedDispatch(server);
    expect((await getBundle(requester, jobDocIds).expect(409)).body.code).toBe('documentNotRendered');
  });
});

describe('the list of files', () => {
  test('names the six pinned documents and the three job documents', async () => {
    const { qualDocs, jobDocIds } = await createSharedDispatch(server);
    const expectedTypes = ['registration', 'inspection', 'insurance', 'license', 'safetyTraining', 'idCard'];
    expect(qualDocs.map(({ docType }) => docType)).toEqual(expectedTypes);
    expect(jobDocIds).toHaveLength(3);
  });

  test('has no qualification documents after cancellation', async () => {
    const { requester, path, updateDispatch } = await createSharedDispatch(server);
    await updateDispatch({ status: 'cancelled' });
    const response = await server.requestAs(requester).get(`${path}/files`);
    expect(response.body).toMatchObject({ qualDocAccess: 'cancelled', qualDocs: [] });
  });
});

describe('download records', () => {
  test('are refused to the requester', async () => {
    const requester = await createAccount(server.context, { roles: ['requester', 'supplier'] });
    const { path } = await createSharedDispatch(server, { requester });
    await server.requestAs(requester).get(`${path}/downloads`).expect(403);
  });

  test("survive the deletion of the downloader's account", async () => {
    const { requester, getBundle, updateDispatch, listDownloads } = await createSharedDispatch(server);
    await getBundle(requester).expect(200);
    await updateDispatch({ status: 'completed' });

    await server.requestAs(requester).delete('/account').send({ password: requester.password }).expect(204);

    expect(await listDownloads()).toMatchObject([{ userName: requester.displayName }]);
  });

  test('are a condition of the download', async () => {
    const { requester, getBundle } = await createSharedDispatch(server);
    await rejectInserts(server.context.db, 'qual_doc_downloads');

    await getBundle(requester)
      .expect(500)
      .expect('Content-Type', /problem\+json/);
  });

  test('cannot be edited', async () => {
    const { requester, getBundle } = await createSharedDispatch(server);
    await getBundle(requester).expect(200);

    const update = server.context.db.updateTable('qualDocDownloads').set({ userName: '위조' });

    await expect(update.execute()).rejects.toThrow('append-only');
  });

  test('cannot be deleted', async () => {
    const { requester, getBundle } = await createSharedDispatch(server);
    await getBundle(requester).expect(200);
    await expect(server.context.db.deleteFrom('qualDocDownloads').execute()).rejects.toThrow('append-only');
  });
});
