import { describe, expect, test } from 'vitest';
import { createAccount } from '../../dev/factories/accounts.js';
import { revokeUserLinks } from '../../src/modules/sharing/revoke-links.js';
import { readPdfPages } from '../pdf/read-pdf.js';
import { setUpTestServer } from '../support/test-server.js';
import { createSharedDispatch } from './shared-dispatch.js';

const server = setUpTestServer();

async function createLink() {
  const sharedDispatch = await createSharedDispatch(server);
  const link = await sharedDispatch.sendLink();
  return {
    ...sharedDispatch,
    ...link,
    openPage: () => server.requestAnonymously().get(link.linkPath),
    downloadBundle: () => server.requestAnonymously().get(`${link.linkPath}/bundle`),
  };
}

describe('an e-mailed link', () => {
  test('opens a page that lists the documents, without an account', async () => {
    const { openPage } = await createLink();
    const response = await openPage().expect(200).expect('Content-Type', /html/);
    expect(response.text).toMatch(/장비 서류 6건.*보험증권/s);
  });

  test("leads from the page's button to one watermarked PDF", async () => {
    const { linkPath, openPage } = await createLink();
    const href = (await openPage()).text.match(/<a href="(.+?)"/)![1]!;
    const response = await server
      .requestAnonymously()
      .get(new URL(href, `https://jangbiro.example${linkPath}`).pathname);
    const expectedPage = { imageCount: 1, text: expect.stringContaining('세진건설(주) 제출용') };
    expect(await readPdfPages(response.body)).toMatchObject(Array(6).fill(expectedPage));
  });

  test('survives a link scanner, which is not recorded as a download', async () => {
    const { linkPath, openPage, downloadBundle, listDownloads } = await createLink();
    await openPage().expect(200);
    await server.requestAnonymously().head(`${linkPath}/bundle`).expect(200);
    expect(await listDownloads()).toEqual([]);
    await downloadBundle().expect(200);
  });

  test('shows the supplier each download with its recipient', async () => {
    const { recipient, downloadBundle, listDownloads } = await createLink();
    await downloadBundle();
    await downloadBundle();
    const expectedDownload = { linkRecipient: recipient, userName: '김민준', docCount: 6 };
    expect(await listDownloads()).toMatchObject([expectedDownload, expectedDownload]);
  });

  test('lasts seven days', async () => {
    const { downloadBundle } = await createLink();
    server.setSeoulTime('2027-05-27', '08:59');
    await downloadBundle().expect(200);
    server.setSeoulTime('2027-05-27', '09:01');
    await downloadBundle().expect(410);
  });

  test('has a new 256-bit token for each share of the same documents', async () => {
    const { linkPath, sendLink } = await createLink();

    expect(linkPath).toMatch(/^\/links\/[\w-]{43}$/);
    expect((await sendLink()).linkPath).not.toBe(linkPath);
  });

  test('keeps its token out of the database and the logs', async () => {
    const { linkPath, openPage } = await createLink();
    await openPage();
    const rows = await server.context.db.selectFrom('shareLogs').selectAll().execute();
    expect(JSON.stringify([rows, server.logLines])).not.toContain(linkPath.replace('/links/', ''));
  });

  test('merges the current file at each download', async () => {
    const { idCard, jobDocIds, downloadBundle } = await createLink();
    const { db } = server.context;
    const contract = await db
      .selectFrom('generatedDocs')
      .select('fileKey')
      .where('id', '=', jobDocIds[0]!)
      .executeTakeFirstOrThrow();
    expect(await readPdfPages((await downloadBundle()).body)).toHaveLength(6);
    await db.updateTable('qualDocs').set({ fileKey: contract.fileKey! }).where('id', '=', idCard.id).execute();
    expect(await readPdfPages((await downloadBundle()).body)).toHaveLength(7);
  });

  test('to job documents alone is refused once the dispatch is cancelled', async () => {
    const { requester, jobDocIds, sendLink, updateDispatch } = await createSharedDispatch(server);
    const { linkPath } = await sendLink(requester, { docIds: jobDocIds });
    await updateDispatch({ status: 'cancelled' });
    await server.requestAnonymously().get(linkPath).expect(403);
  });

  test('is refused once the dispatch is cancelled', async () => {
    const { updateDispatch, openPage, downloadBundle } = await createLink();
    await updateDispatch({ status: 'cancelled' });
    await openPage().expect(403);
    await downloadBundle().expect(403).expect('Content-Type', /html/);
  });

  test('is refused while one of its files needs review', async () => {
    const { idCard, markForReview, downloadBundle } = await createLink();
    await markForReview(idCard.fileKey);
    await downloadBundle().expect(403);
  });

  test('answers an unknown token with a page', async () => {
    await server.requestAnonymously().get('/links/unknown%00').expect(404).expect('Content-Type', /html/);
  });

  test("shows users' text as text", async () => {
    const requester = await createAccount(server.context, { roles: ['requester'], displayName: '<b>김</b>' });
    const { sendLink } = await createSharedDispatch(server, { requester });
    const response = await server.requestAnonymously().get((await sendLink()).linkPath);
    expect(response.text).toContain('&lt;b&gt;김&lt;/b&gt;');
  });
});

describe('revocation', () => {
  test("is open to a member of the sender's company, and ends the link", async () => {
    const { requester, shareLogId, downloadBundle } = await createLink();
    const colleague = await createAccount(server.context, { roles: ['requester'], companyId: requester.companyId });
    const response = await server.requestAs(colleague).post(`/share-logs/${shareLogId}/revoke`).expect(200);
    expect(response.body).toMatchObject({ link: { status: 'revoked' }, allowedActions: [] });
    await downloadBundle().expect(410);
  });

  test('is refused to the other party', async () => {
    const { supplier, shareLogId } = await createLink();
    await server.requestAs(supplier).post(`/share-logs/${shareLogId}/revoke`).expect(403);
  });

  test("of a departing user's links leaves other links open", async () => {
    const { requester, supplier, sendLink, openPage } = await createLink();
    const supplierLink = await sendLink(supplier);
    await revokeUserLinks(server.context, server.context.db, requester.id);
    await openPage().expect(410);
    await server.requestAnonymously().get(supplierLink.linkPath).expect(200);
  });
});
