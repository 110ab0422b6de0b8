import { expect, test } from 'vitest';
import { createFile } from '../../dev/factories/files.js';
import { setUpTestServer } from '../support/test-server.js';
import { createRunningHire, listReports, submitReport } from './report-requests.js';

const server = setUpTestServer();

async function submitWithheldPhoto() {
  const hire = await createRunningHire(server);
  const photoKey = await createFile(server.context, hire.supplier, { purpose: 'workPhoto', maskStatus: 'needsReview' });
  const { body: report } = await submitReport(server, hire, { photoKey }).expect(201);
  return { hire, photoKey, report };
}

test('only the supplier can review a withheld photo', async () => {
  const { hire, report } = await submitWithheldPhoto();

  expect(report.allowedActions).toContain('reviewPhoto');
  expect(await listReports(server, hire)).toMatchObject([
    { isPhotoWithheld: true, allowedActions: ['confirm', 'return'] },
  ]);
});

test("a withheld photo is on the supplier's task list", async () => {
  const { hire, photoKey } = await submitWithheldPhoto();

  const { body } = await server.requestAs(hire.supplier).get('/tasks').expect(200);

  expect(body.items).toContainEqual(expect.objectContaining({ type: 'reviewWorkPhoto', fileKey: photoKey }));
});

test('masking a withheld photo releases it to the requester', async () => {
  const { hire, photoKey } = await submitWithheldPhoto();
  const boxes = [{ pageIndex: 0, x: 0.1, y: 0.1, width: 0.3, height: 0.1 }];

  await server.requestAs(hire.supplier).post(`/files/${photoKey}/masks`).send({ boxes }).expect(200);

  expect(await listReports(server, hire)).toMatchObject([{ isPhotoWithheld: false }]);
});
