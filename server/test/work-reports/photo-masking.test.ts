import { expect, test } from 'vitest';
import { createAccount } from '../../dev/factories/accounts.js';
import { createFile } from '../../dev/factories/files.js';
import { createDispatchHelpers, stubPdfRendering } from '../dispatches/dispatch-helpers.js';
import { setUpTestServer } from '../support/test-server.js';
import { createConfirmedReport, createRunningHire, listReports } from './report-requests.js';

const server = setUpTestServer();
const { approveDocument, downloadFile, getDocument } = createDispatchHelpers(server);
stubPdfRendering(server);

async function createReportWithPhoto(maskStatus: 'notApplicable' | 'needsReview') {
  const hire = await createRunningHire(server);
  const photoKey = await createFile(server.context, hire.supplier, { purpose: 'workPhoto', maskStatus });
  await createConfirmedReport(server, hire, { photoKey });
  await server.runQueuedJobs();
  const [{ documentId }] = await listReports(server, hire);

  return {
    ...hire,
    document: await getDocument(hire.requester, documentId),
    /** The stubbed renderer stores its input as JSON. */
    async readRenderedInput() {
      const { fileKey } = await getDocument(hire.requester, documentId);
      return JSON.parse((await downloadFile(hire.requester, fileKey)).toString());
    },
    /** Returns the masked photo, as JSON. */
    async maskPhoto() {
      const boxes = [{ pageIndex: 0, x: 0.1, y: 0.1, width: 0.5, height: 0.1 }];
      await server.requestAs(hire.supplier).post(`/files/${photoKey}/masks`).send({ boxes }).expect(200);
      await server.runQueuedJobs();
      return (await downloadFile(hire.supplier, photoKey)).toJSON();
    },
  };
}

async function approveReport(report: Awaited<ReturnType<typeof createReportWithPhoto>>) {
  const approver = await createAccount(server.context, { roles: ['approver'], companyId: report.requester.companyId });
  await server.requestAs(report.requester).post(`/documents/${report.document.id}/request-approval`).expect(204);
  await approveDocument(approver, report.document).expect(204);
  return report;
}

test("a photo that needs review stays out of the report's PDF", async () => {
  const { readRenderedInput } = await createReportWithPhoto('needsReview');

  expect((await readRenderedInput()).report.photoJpeg).toBeNull();
});

test("masking more of a photo changes its copy in the report's PDF", async () => {
  const { maskPhoto, readRenderedInput } = await createReportWithPhoto('notApplicable');

  const maskedPhoto = await maskPhoto();

  expect((await readRenderedInput()).report.photoJpeg).toEqual(maskedPhoto);
});

test('in an approved PDF, masking changes the photo and adds its time to the record', async () => {
  const { maskPhoto, readRenderedInput } = await approveReport(await createReportWithPhoto('notApplicable'));
  const approvedInput = await readRenderedInput();

  const photoJpeg = await maskPhoto();

  expect(await readRenderedInput()).toEqual({
    ...approvedInput,
    approval: { ...approvedInput.approval, photoMaskedAt: expect.stringMatching(/^2027-06-05T/) },
    report: { ...approvedInput.report, photoJpeg },
  });
});

test('masking deletes the PDF that the approver reviewed', async () => {
  const { maskPhoto, requester, document } = await approveReport(await createReportWithPhoto('notApplicable'));

  await maskPhoto();

  const response = await server.requestAs(requester).get(`/files/${document.fileKey}`);
  expect(response.body.code).toBe('fileContentDeleted');
});

test('a photo that is released after the PDF was issued stays out of the approved PDF', async () => {
  const report = await createReportWithPhoto('needsReview');
  await report.maskPhoto();

  await approveReport(report);

  expect((await report.readRenderedInput()).report.photoJpeg).toBeNull();
});

test('masking a photo that the approved PDF does not embed leaves that PDF unchanged', async () => {
  const { maskPhoto, readRenderedInput } = await approveReport(await createReportWithPhoto('needsReview'));
  const approvedInput = await readRenderedInput();

  await maskPhoto();
  await maskPhoto();

  expect(await readRenderedInput()).toEqual(approvedInput);
});

test('the supplier can mask more of the photo of a confirmed report', async () => {
  const { supplier, dispatch } = await createReportWithPhoto('notApplicable');

  const { body } = await server.requestAs(supplier).get(`/dispatches/${dispatch.id}/work-reports`).expect(200);

  expect(body.items).toMatchObject([{ allowedActions: ['maskPhoto'] }]);
});
