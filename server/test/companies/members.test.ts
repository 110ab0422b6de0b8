import { describe, expect, test } from 'vitest';
import type { Account } from '../../dev/factories/accounts.js';
import { createSite } from '../../dev/factories/sites.js';
import { getAccount } from '../accounts/account-requests.js';
import { createSharedDispatch } from '../sharing/shared-dispatch.js';
import { setUpTestServer } from '../support/test-server.js';
import { createInvitation, createMember, createOwner, previewInvitation } from './company-requests.js';

const server = setUpTestServer();
const DETAILS = {
  name: '세진종합건설',
  bizRegNo: '220-81-62517',
  representativeName: '김세진',
  address: '화성시',
  phone: '031-555-0100',
};

function removeMember(account: Account, member: Account) {
  return server.requestAs(account).delete(`/company/members/${member.id}`);
}

describe('company details', () => {
  test('are changed by the owner for every member', async () => {
    const owner = await createOwner(server);
    const member = await createMember(server, owner, 'approver');

    await server.requestAs(owner).put('/company').send(DETAILS).expect(200);

    expect((await getAccount(server, member)).company).toMatchObject({
      ...DETAILS,
      bizRegNo: '2208162517',
      phone: '0315550100',
    });
  });

  test('are not changed by another member', async () => {
    const member = await createMember(server, await createOwner(server), 'requester');

    await server.requestAs(member).put('/company').send(DETAILS).expect(403);
  });

  test('do not include the owner', async () => {
    const owner = await createOwner(server);
    const { id } = await createMember(server, owner, 'requester');

    const { body } = await server
      .requestAs(owner)
      .put('/company')
      .send({ ...DETAILS, ownerUserId: id });

    expect(body.company.ownerUserId).toBe(owner.id);
  });
});

test("the overview lists the caller's company only", async () => {
  const owner = await createOwner(server);
  server.setSeoulTime('2027-05-21');
  const member = await createMember(server, owner, 'approver');
  const { email } = await createInvitation(server, owner);
  await createSite(server.context, owner);
  await createInvitation(server, await createOwner(server));

  const { body } = await server.requestAs(owner).get('/company').expect(200);

  expect(body).toMatchObject({
    siteCount: 1,
    members: [
      { id: owner.id, isOwner: true, allowedActions: [] },
      { id: member.id, isOwner: false, allowedActions: ['remove'] },
    ],
    invitations: [{ email, allowedActions: ['revoke'] }],
  });
});

describe('a removed member', () => {
  async function createTeam() {
    const owner = await createOwner(server);
    return { owner, member: await createMember(server, owner, 'requester') };
  }

  test('owns an empty company, without the approver role', async () => {
    const owner = await createOwner(server);
    const approver = await createMember(server, owner, 'approver');

    await removeMember(owner, approver).expect(204);

    expect(await getAccount(server, approver)).toMatchObject({
      roles: ['requester'],
      company: { ownerUserId: approver.id, bizRegNo: '' },
    });
  });

  test('loses access to the dispatches that they requested', async () => {
    const { owner, member } = await createTeam();
    const { path } = await createSharedDispatch(server, { requester: member });

    await removeMember(owner, member).expect(204);

    await server.requestAs(member).get(path).expect(404);
  });

  test('has their invitations revoked', async () => {
    const { owner, member } = await createTeam();
    const { code } = await createInvitation(server, member);

    await removeMember(owner, member).expect(204);

    await previewInvitation(server, code).expect(422);
  });

  test('has their share links revoked', async () => {
    const { owner, member } = await createTeam();
    const { shareByEmail, listShareLogs } = await createSharedDispatch(server, { requester: member });
    await shareByEmail().expect(201);

    await removeMember(owner, member).expect(204);

    expect(await listShareLogs(owner)).toMatchObject([{ link: { status: 'revoked' } }]);
  });

  test('is removed by nobody but the owner', async () => {
    const { owner, member } = await createTeam();

    await removeMember(member, owner).expect(403);
    await removeMember(await createOwner(server), member).expect(404);
  });
});

describe('leaving', () => {
  test('makes the longest-standing requester the owner', async () => {
    const owner = await createOwner(server);
    await createMember(server, owner, 'approver');
    server.setSeoulTime('2027-05-21');
    const seniorRequester = await createMember(server, owner, 'requester');
    server.setSeoulTime('2027-05-22');
    await createMember(server, owner, 'requester');

    await server.requestAs(owner).post('/company/leave').expect(200);

    expect((await getAccount(server, seniorRequester)).company.ownerUserId).toBe(seniorRequester.id);
  });

  test('makes an approver the owner when no requester remains', async () => {
    const owner = await createOwner(server);
    const approver = await createMember(server, owner, 'approver');

    await server.requestAs(owner).post('/company/leave').expect(200);

    expect((await getAccount(server, approver)).company.ownerUserId).toBe(approver.id);
  });

  test('is open to only one of the last two members at a time', async () => {
    const owner = await createOwner(server);
    const member = await createMember(server, owner, 'requester');

    const responses = await Promise.all(
      [owner, member].map((account) => server.requestAs(account).post('/company/leave')),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
  });
});
