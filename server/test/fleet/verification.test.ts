import { afterEach, describe, expect, test, vi } from 'vitest';
import { createAccount } from '../../dev/factories/accounts.js';
import { createScheduledDispatch } from '../../dev/factories/dispatches.js';
import { createEquipment, createOperator } from '../../dev/factories/fleet.js';
import { createDispatchHelpers } from '../dispatches/dispatch-helpers.js';
import { setUpTestServer } from '../support/test-server.js';
import { createFleetClient, createSupplierClient, readStoredVerification } from './support.js';

const server = setUpTestServer();
const NEXT_YEAR = '2028-05-20';
const YESTERDAY = '2027-05-19';

async function createVerifiedUnit(documentsValidUntil = NEXT_YEAR) {
  const client = await createSupplierClient(server);
  const { id } = await createEquipment(server.context, client.account, { documentsValidUntil });
  return { client, id };
}

describe('a unit', () => {
  test('is pending with the missing document named', async () => {
    const client = await createSupplierClient(server);
    const { id } = await client.addEquipment();
    await client.attachDocument(id, 'registration');
    await client.attachDocument(id, 'insurance', { expiresOn: NEXT_YEAR });
    expect(await client.getEquipment(id)).toMatchObject({
      verification: 'pending',
      reasons: [{ code: 'missing', docType: 'inspection' }],
      requiredDocuments: [{ checkStatus: 'ok' }, { checkStatus: 'missing', document: null }, { checkStatus: 'ok' }],
    });
  });

  test('is verified until the earliest expiry date once all three documents are present', async () => {
    const client = await createSupplierClient(server);
    const { id } = await client.addEquipment();
    await client.attachDocument(id, 'inspection', { expiresOn: NEXT_YEAR, isRegistrationAndInspection: true });
    await client.attachDocument(id, 'insurance', { expiresOn: '2027-12-31' });
    expect(await client.getEquipment(id)).toMatchObject({ reasons: [], documentsValidUntil: '2027-12-31' });
    expect(await readStoredVerification(server, 'equipment', id)).toBe('verified');
  });

  test('is expired rather than pending, with every reason listed', async () => {
    const client = await createSupplierClient(server);
    const { id } = await client.addEquipment();
    await client.attachDocument(id, 'insurance', { expiresOn: YESTERDAY });
    expect(await client.getEquipment(id)).toMatchObject({
      verification: 'expired',
      reasons: [
        { code: 'expired', docType: 'insurance' },
        { code: 'missing', docType: 'registration' },
        { code: 'missing', docType: 'inspection' },
      ],
    });
  });

  test.each([
    ['2027-06-19', [{ code: 'expiringSoon', docType: 'insurance' }]],
    ['2027-06-20', []],
  ])('stays verified with insurance until %s, and has the reasons %j', async (expiresOn, reasons) => {
    const { client, id } = await createVerifiedUnit();
    await client.attachDocument(id, 'insurance', { expiresOn });
    expect(await client.getEquipment(id)).toMatchObject({ verification: 'verified', reasons });
  });

  test('is verified again as soon as the expired document is renewed', async () => {
    const { client, id } = await createVerifiedUnit();
    await client.attachDocument(id, 'insurance', { expiresOn: YESTERDAY });
    expect(await readStoredVerification(server, 'equipment', id)).toBe('expired');
    await client.attachDocument(id, 'insurance', { expiresOn: NEXT_YEAR });
    expect(await readStoredVerification(server, 'equipment', id)).toBe('verified');
  });

  test('stays verified while a document needs review', async () => {
    const { client, id } = await createVerifiedUnit();
    await client.attachDocument(id, 'registration', { maskStatus: 'needsReview' });
    expect(await client.getEquipment(id)).toMatchObject({
      verification: 'verified',
      reasons: [{ code: 'needsReview', docType: 'registration' }],
    });
  });

  test('becomes pending when an unreviewed file is deleted at its deadline', async () => {
    const { client, id } = await createVerifiedUnit();
    await client.attachDocument(id, 'registration', { maskStatus: 'needsReview' });
    await server.advanceClock(8 * 24);
    expect(await readStoredVerification(server, 'equipment', id)).toBe('pending');
  });
});

describe('an operator', () => {
  async function replaceIdCard(maskStatus: 'needsReview' | 'notApplicable') {
    const client = await createSupplierClient(server);
    const { id } = await createOperator(server.context, client.account);
    const [{ fileKey }] = (await client.attachDocument(id, 'idCard', { maskStatus })).body.items;
    return { client, id, fileKey };
  }

  test.each(['needsReview', 'notApplicable'] as const)('is pending with an ID card that is %s', async (maskStatus) => {
    const { client, id } = await replaceIdCard(maskStatus);
    expect(await client.getOperator(id)).toMatchObject({
      verification: 'pending',
      reasons: [{ code: 'needsReview', docType: 'idCard' }],
    });
  });

  test('is verified once a box is burned into the ID card', async () => {
    const { client, id, fileKey } = await replaceIdCard('needsReview');
    const boxes = [{ pageIndex: 0, x: 0.2, y: 0.2, width: 0.3, height: 0.1 }];
    await client.http.post(`/files/${fileKey}/masks`).send({ boxes }).expect(200);
    expect(await readStoredVerification(server, 'operators', id)).toBe('verified');
  });
});

describe('the daily job', () => {
  afterEach(() => {
    vi.unstubAllEnvs();
  });

  test.each(['UTC', 'Asia/Seoul'])('expires a unit the day after its last valid day, in TZ=%s', async (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
    server.setSeoulTime('2027-01-09', '23:30');
    const { client, id } = await createVerifiedUnit('2027-01-10');

    await server.advanceClock(24);
    expect(await client.getEquipment(id)).toMatchObject({
      verification: 'verified',
      documentsValidUntil: '2027-01-10',
    });
    expect(await readStoredVerification(server, 'equipment', id)).toBe('verified');

    await server.advanceClock(1);
    expect(await readStoredVerification(server, 'equipment', id)).toBe('expired');
  });

  test('expires an operator', async () => {
    const { account } = await createSupplierClient(server);
    const { id } = await createOperator(server.context, account, { documentsValidUntil: '2027-05-20' });
    await server.advanceClock(24);
    expect(await readStoredVerification(server, 'operators', id)).toBe('expired');
  });
});

describe('a document that expires during a job', () => {
  async function createDispatchWithLicenseUntil(documentsValidUntil: string, request = {}) {
    const supplier = await createAccount(server.context, { roles: ['supplier'], language: 'en' });
    const requester = await createAccount(server.context, { roles: ['requester'], language: 'ko' });
    const operator = await createOperator(server.context, supplier, { documentsValidUntil });
    return createScheduledDispatch(server.context, { supplier, requester, operator, request });
  }

  function listExpirySubjects(account: { email: string }) {
    return server.inbox.messages
      .filter((message) => message.to.includes(account.email) && /License|면허증/.test(message.subject))
      .map((message) => message.subject);
  }

  test('is e-mailed to both sides once ahead and once after', async () => {
    const { supplier, requester } = await createDispatchWithLicenseUntil('2027-05-22');
    for (let dayCount = 0; dayCount < 4; dayCount++) await server.advanceClock(24);
    expect(listExpirySubjects(supplier)).toEqual([
      'License for 박상철 expires during the job',
      'License for 박상철 has expired',
    ]);
    expect(listExpirySubjects(requester)).toHaveLength(2);
  });

  test('is first e-mailed 30 days ahead', async () => {
    const { supplier } = await createDispatchWithLicenseUntil('2027-06-21', { endDate: '2027-06-30' });
    await server.advanceClock(24);
    expect(listExpirySubjects(supplier)).toEqual([]);

    await server.advanceClock(24);
    expect(listExpirySubjects(supplier)).toHaveLength(1);
  });

  test('is e-mailed once an extension passes its date', async () => {
    const hire = await createDispatchWithLicenseUntil('2027-05-25');
    await server.advanceClock(24);
    await createDispatchHelpers(server).applyRevision(hire, { endDate: '2027-05-28' });
    await server.advanceClock(24);
    expect(listExpirySubjects(hire.supplier)).toHaveLength(1);
  });

  test('is not e-mailed when it is valid through the last day', async () => {
    const { supplier } = await createDispatchWithLicenseUntil('2027-05-25');
    await server.advanceClock(24);
    expect(listExpirySubjects(supplier)).toEqual([]);
  });

  test('is e-mailed again when its date is corrected', async () => {
    const { supplier, operator } = await createDispatchWithLicenseUntil('2027-05-22');
    const client = createFleetClient(server, supplier);
    const [{ document }] = (await client.getOperator(operator.id)).requiredDocuments;
    await server.advanceClock(24);
    await client.attachDocument(operator.id, 'license', { fileKey: document.fileKey, expiresOn: '2027-05-24' });
    await server.advanceClock(24);
    expect(listExpirySubjects(supplier)).toHaveLength(2);
  });

  test('is not e-mailed after its renewal', async () => {
    const { supplier, operator } = await createDispatchWithLicenseUntil('2027-05-22');
    await createFleetClient(server, supplier).attachDocument(operator.id, 'license', { expiresOn: NEXT_YEAR });
    await server.advanceClock(24);
    expect(listExpirySubjects(supplier)).toEqual([]);
  });
});
