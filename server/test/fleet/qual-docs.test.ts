import { describe, expect, test } from 'vitest';
import { createScheduledDispatch } from '../../dev/factories/dispatches.js';
import { createFile } from '../../dev/factories/files.js';
import { createEquipment } from '../../dev/factories/fleet.js';
import { setUpTestServer } from '../support/test-server.js';
import { createFleetClient, createSupplierClient, markDispatchCompleted } from './support.js';

const server = setUpTestServer();
const NEXT_YEAR = '2028-05-20';

function listDocumentRows(subjectId: string) {
  const query = server.context.db.selectFrom('qualDocs').selectAll().where('subjectId', '=', subjectId);
  return query.where('docType', '=', 'insurance').orderBy('retiredAt').execute();
}

async function createUnitWithoutDocuments() {
  const client = await createSupplierClient(server);
  return { client, id: (await client.addEquipment()).id };
}

describe('attaching an upload', () => {
  test.each(['inspection', 'insurance'] as const)('needs an expiry date for %s', async (docType) => {
    const { client, id } = await createUnitWithoutDocuments();
    const response = await client.attachDocument(id, docType);
    expect(response.body.errors).toEqual([{ field: 'expiresOn', code: 'required' }]);
  });

  test('saves one upload as both registration and inspection', async () => {
    const { client, id } = await createUnitWithoutDocuments();
    const options = { expiresOn: NEXT_YEAR, isRegistrationAndInspection: true };
    expect((await client.attachDocument(id, 'registration', options)).body.items).toMatchObject([
      { docType: 'registration', expiresOn: null },
      { docType: 'inspection', expiresOn: NEXT_YEAR },
    ]);
  });

  test("refuses another user's file", async () => {
    const { client, id } = await createUnitWithoutDocuments();
    const fileKey = await createFile(server.context, (await createSupplierClient(server)).account);
    expect((await client.attachDocument(id, 'registration', { fileKey })).body.code).toBe('uploadUnavailable');
  });

  test('refuses a work photo', async () => {
    const { client, id } = await createUnitWithoutDocuments();
    const fileKey = await createFile(server.context, client.account, { purpose: 'workPhoto' });
    expect((await client.attachDocument(id, 'registration', { fileKey })).body.code).toBe('uploadUnavailable');
  });

  test("refuses another supplier's unit", async () => {
    const { id } = await createUnitWithoutDocuments();
    expect((await (await createSupplierClient(server)).attachDocument(id, 'registration')).status).toBe(404);
  });

  test("refuses an operator's document type for a unit", async () => {
    const { client, id } = await createUnitWithoutDocuments();
    const fileKey = await createFile(server.context, client.account);
    const input = { subjectType: 'equipment', subjectId: id, docType: 'idCard', fileKey };
    const response = await client.http.post('/qual-docs').send(input);
    expect(response.body.errors).toEqual([{ field: 'docType', code: 'invalid' }]);
  });

  test('corrects the date when the current file is attached again', async () => {
    const { client, id } = await createUnitWithoutDocuments();
    const [document] = (await client.attachDocument(id, 'insurance', { expiresOn: '2026-05-20' })).body.items;
    await client.attachDocument(id, 'insurance', { fileKey: document.fileKey, expiresOn: NEXT_YEAR });
    expect(await listDocumentRows(id)).toMatchObject([{ id: document.id, expiresOn: NEXT_YEAR }]);
  });

  test('refuses a file that was already replaced', async () => {
    const { client, id } = await createUnitWithoutDocuments();
    const [{ fileKey }] = (await client.attachDocument(id, 'registration')).body.items;
    await client.attachDocument(id, 'registration');
    expect((await client.attachDocument(id, 'registration', { fileKey })).body.code).toBe('uploadUnavailable');
  });
});

describe('renewal', () => {
  test('keeps the replaced document', async () => {
    const { client, id } = await createUnitWithoutDocuments();
    await client.attachDocument(id, 'insurance', { expiresOn: '2027-06-01' });
    await client.attachDocument(id, 'insurance', { expiresOn: NEXT_YEAR });
    expect(await listDocumentRows(id)).toMatchObject([
      { expiresOn: '2027-06-01', retiredAt: expect.any(Date) },
      { expiresOn: NEXT_YEAR, retiredAt: null },
    ]);
  });

  test('leaves one current document after concurrent uploads', async () => {
    const { client, id } = await createUnitWithoutDocuments();
    const uploads = Array.from({ length: 4 }, () => client.attachDocument(id, 'insurance', { expiresOn: NEXT_YEAR }));
    expect((await Promise.all(uploads)).map((response) => response.status)).toEqual([201, 201, 201, 201]);
    expect((await listDocumentRows(id)).filter((row) => row.retiredAt === null)).toHaveLength(1);
  });

  test('is pinned to an active dispatch', async () => {
    const { supplier, equipment, dispatch } = await createScheduledDispatch(server.context);
    const client = createFleetClient(server, supplier);
    const [renewal] = (await client.attachDocument(equipment.id, 'insurance', { expiresOn: NEXT_YEAR })).body.items;
    const pins = server.context.db.selectFrom('pinnedQualDocs').select('dispatchId');
    expect(await pins.where('qualDocId', '=', renewal.id).execute()).toEqual([{ dispatchId: dispatch.id }]);
  });
});

describe('deleting a document', () => {
  async function deleteInsurance(account: { accessToken: string }, equipmentId: string) {
    const [document] = await listDocumentRows(equipmentId);
    return server.requestAs(account).delete(`/qual-docs/${document?.id}`);
  }

  test('makes it missing and removes its row', async () => {
    const client = await createSupplierClient(server);
    const { id } = await createEquipment(server.context, client.account);
    await deleteInsurance(client.account, id);
    expect((await client.getEquipment(id)).reasons).toEqual([{ code: 'missing', docType: 'insurance' }]);
    expect(await listDocumentRows(id)).toEqual([]);
  });

  test('is refused during a dispatch', async () => {
    const { supplier, equipment } = await createScheduledDispatch(server.context);
    expect((await deleteInsurance(supplier, equipment.id)).body.code).toBe('usedByActiveDispatch');
  });

  test('is refused to another supplier', async () => {
    const { id } = await createEquipment(server.context, (await createSupplierClient(server)).account);
    expect((await deleteInsurance((await createSupplierClient(server)).account, id)).status).toBe(404);
  });

  test('leaves it downloadable for the requester of a completed dispatch', async () => {
    const { supplier, requester, equipment, dispatch } = await createScheduledDispatch(server.context);
    await markDispatchCompleted(server, dispatch.id);
    expect((await deleteInsurance(supplier, equipment.id)).status).toBe(204);
    const [document] = await listDocumentRows(equipment.id);
    await server.requestAs(requester).get(`/files/${document?.fileKey}`).expect(200);
  });
});
