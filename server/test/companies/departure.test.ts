import { describe, expect, test } from 'vitest';
import { createAccount, type Account } from '../../dev/factories/accounts.js';
import { createScheduledDispatch } from '../../dev/factories/dispatches.js';
import { createOperator } from '../../dev/factories/fleet.js';
import { createOpenOffer, createRequest } from '../../dev/factories/requests.js';
import { createSite } from '../../dev/factories/sites.js';
import { sendExpiryNotices } from '../../src/modules/qual-docs/send-expiry-notices.js';
import { createDispatchHelpers, stubPdfRendering } from '../dispatches/dispatch-helpers.js';
import { setUpTestServer } from '../support/test-server.js';
import { createMember, createOwner } from './company-requests.js';

const server = setUpTestServer();
const { listMail, createPendingContract, rejectDocument } = createDispatchHelpers(server);
stubPdfRendering(server);

async function createCompanyOfTwo() {
  const owner = await createOwner(server);
  return { owner, member: await createMember(server, owner, 'requester') };
}

function leaveCompany(account: Account) {
  return server.requestAs(account).post('/company/leave').set('Idempotency-Key', account.id).expect(200);
}

function deleteAccount(account: Account) {
  return server.requestAs(account).delete('/account').send({ password: account.password }).expect(204);
}

describe('after a member has left', () => {
  test('the reply to their offer is mailed to the owner instead', async () => {
    const { owner, member } = await createCompanyOfTwo();
    const { supplier, offer } = await createOpenOffer(server.context, { requester: member });
    await leaveCompany(member);

    await server.requestAs(supplier).post(`/offers/${offer.id}/decline`).expect(200);

    expect(await listMail(member)).toEqual([]);
    expect(await listMail(owner)).toHaveLength(1);
  });

  test('they cannot accept an offer until their new company has a business number', async () => {
    const member = await createMember(server, await createOwner(server), 'supplier');
    const { offer } = await createOpenOffer(server.context, { supplier: member });
    await leaveCompany(member);
    const asMember = server.requestAs(member);

    expect((await asMember.post(`/offers/${offer.id}/accept`).expect(409)).body.code).toBe('bizRegNoRequired');
    await asMember.put('/company').send({ name: '한울중기', bizRegNo: '1234567891' }).expect(200);
    await asMember.post(`/offers/${offer.id}/accept`).expect(200);
  });

  test('they cannot send an offer without a business number', async () => {
    const { member } = await createCompanyOfTwo();
    const { companyId } = (await leaveCompany(member)).body;
    const request = await createRequest(server.context, await createSite(server.context, { ...member, companyId }));
    const { equipment } = await createOpenOffer(server.context);

    const { body } = await server
      .requestAs(member)
      .post(`/requests/${request.id}/offers`)
      .send({ equipmentId: equipment.id });

    expect(body.code).toBe('bizRegNoRequired');
  });

  test('an expiry during their dispatch is mailed to the owner', async () => {
    const { owner, member } = await createCompanyOfTwo();
    const supplier = await createAccount(server.context, { roles: ['supplier'] });
    const operator = await createOperator(server.context, supplier, { documentsValidUntil: '2027-05-22' });
    await createScheduledDispatch(server.context, { requester: member, supplier, operator });
    await leaveCompany(member);

    await sendExpiryNotices(server.context);

    expect(await listMail(owner)).toMatchObject([{ subject: expect.stringContaining('면허증') }]);
  });

  test('their rejected document becomes a task of the remaining requesters', async () => {
    const { owner, member } = await createCompanyOfTwo();
    const { approver, contract } = await createPendingContract({ requester: member });
    await rejectDocument(approver, contract).expect(204);
    const listTasks = async () => (await server.requestAs(owner).get('/tasks').expect(200)).body.items;
    expect(await listTasks()).toEqual([]);

    await leaveCompany(member);

    expect(await listTasks()).toMatchObject([{ type: 'reviseDocument', documentId: contract.id }]);
  });
});

describe("deleting a former member's account", () => {
  test("leaves the former company's requests open", async () => {
    const { owner, member } = await createCompanyOfTwo();
    const request = await createRequest(server.context, await createSite(server.context, member));
    await leaveCompany(member);

    await deleteAccount(member);

    expect((await server.requestAs(owner).get(`/requests/${request.id}`)).body.status).toBe('open');
  });

  test("is not blocked by the former company's dispatch, also when they have new colleagues", async () => {
    const { member } = await createCompanyOfTwo();
    await createScheduledDispatch(server.context, { requester: member });
    const { companyId } = (await leaveCompany(member)).body;
    await createAccount(server.context, { roles: ['approver'], companyId });

    await deleteAccount(member);
  });

  test('erases their name from the company that they received', async () => {
    const { member } = await createCompanyOfTwo();
    const { companyId } = (await leaveCompany(member)).body;

    await deleteAccount(member);

    const company = server.context.db.selectFrom('companies').select('name').where('id', '=', companyId);
    expect((await company.executeTakeFirstOrThrow()).name).not.toBe(member.displayName);
  });

  test('erases the responses that were stored for their Idempotency-Keys', async () => {
    const { member } = await createCompanyOfTwo();
    await leaveCompany(member);

    await deleteAccount(member);

    const storedResponses = await server.context.db.selectFrom('idempotencyKeys').select('responseBody').execute();
    expect(JSON.stringify(storedResponses)).not.toContain(member.phone);
  });
});

test("deleting an account withdraws the offer that it signed on a colleague's request", async () => {
  const { owner, member } = await createCompanyOfTwo();
  const { request } = await createOpenOffer(server.context, { requester: owner, sender: member });

  await deleteAccount(member);

  const { body } = await server.requestAs(owner).get(`/requests/${request.id}`);
  expect(body).toMatchObject({ status: 'open', offers: [{ status: 'withdrawn' }] });
});
