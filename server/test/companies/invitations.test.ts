import { describe, expect, test } from 'vitest';
import type { Account } from '../../dev/factories/accounts.js';
import { createEquipment } from '../../dev/factories/fleet.js';
import { createSite } from '../../dev/factories/sites.js';
import { signUp } from '../accounts/account-requests.js';
import { setUpTestServer } from '../support/test-server.js';
import { createInvitation, createMember, createOwner, previewInvitation, sendInvitation } from './company-requests.js';

const server = setUpTestServer();

function signUpWithCode(invitationCode: string) {
  return signUp(server, { invitationCode, roles: undefined, company: undefined });
}

function redeemCode(account: Account, invitationCode: string) {
  return server.requestAs(account).post('/invitations/redeem').send({ invitationCode });
}

describe('inviting', () => {
  test('any requester invites an approver', async () => {
    const member = await createMember(server, await createOwner(server), 'requester');

    const { code, email } = await createInvitation(server, member);

    const { body } = await previewInvitation(server, code).expect(200);
    expect(body).toEqual({ companyName: '세진건설(주)', inviterName: member.displayName, email, role: 'approver' });
  });

  test('only the owner invites a requester', async () => {
    const owner = await createOwner(server);

    await sendInvitation(server, owner, { role: 'requester' }).expect(201);
    await sendInvitation(server, await createMember(server, owner, 'requester'), { role: 'requester' }).expect(403);
  });

  test('an approver cannot invite', async () => {
    await sendInvitation(server, await createMember(server, await createOwner(server), 'approver')).expect(403);
  });

  test('a member is not invited to a role that they have', async () => {
    const owner = await createOwner(server);
    const { email } = await createMember(server, owner, 'approver');

    const { body } = await sendInvitation(server, owner, { email }).expect(409);

    expect(body.errors).toEqual([{ field: 'email', code: 'alreadyMember' }]);
  });

  test('inviting again replaces the code', async () => {
    const owner = await createOwner(server);
    const first = await createInvitation(server, owner);

    const second = await createInvitation(server, owner, { email: first.email });

    await previewInvitation(server, first.code).expect(422);
    await previewInvitation(server, second.code).expect(200);
  });

  test('a revoked code stops working', async () => {
    const owner = await createOwner(server);
    const { id, code } = await createInvitation(server, owner);

    await server.requestAs(owner).delete(`/company/invitations/${id}`).expect(204);

    await signUpWithCode(code).expect(422);
  });

  test("neither another member nor another company can revoke the owner's invitation", async () => {
    const owner = await createOwner(server);
    const { id } = await createInvitation(server, owner);

    for (const account of [await createMember(server, owner, 'requester'), await createOwner(server)]) {
      await server.requestAs(account).delete(`/company/invitations/${id}`).expect(404);
    }
  });
});

describe('a code', () => {
  test('is redeemed at sign-up, as typed in lower case', async () => {
    const owner = await createOwner(server);
    const { code } = await createInvitation(server, owner);

    const { body } = await signUpWithCode(` ${code.toLowerCase()} `).expect(201);

    expect(body.account).toMatchObject({ companyId: owner.companyId, roles: ['approver'] });
  });

  test('does not combine with self-chosen roles at sign-up', async () => {
    const { code } = await createInvitation(server, await createOwner(server));

    await signUp(server, { invitationCode: code, company: undefined }).expect(422);
  });

  test('survives a sign-up that fails', async () => {
    const owner = await createOwner(server);
    const { code } = await createInvitation(server, owner);

    await signUp(server, {
      identifier: owner.email,
      invitationCode: code,
      roles: undefined,
      company: undefined,
    }).expect(409);

    await previewInvitation(server, code).expect(200);
  });

  test('adds the role to a member', async () => {
    const owner = await createOwner(server);
    const member = await createMember(server, owner, 'requester');

    const { body } = await redeemCode(member, (await createInvitation(server, owner)).code).expect(200);

    expect(body.roles).toEqual(['requester', 'approver']);
  });

  test('is recorded as self-approval when its sender redeems it', async () => {
    const owner = await createOwner(server);

    await redeemCode(owner, (await createInvitation(server, owner)).code).expect(200);

    expect((await server.requestAs(owner).get('/company')).body.members).toMatchObject([{ isSelfApprover: true }]);
  });

  test('moves an account whose company is empty, with the invited role alone', async () => {
    const owner = await createOwner(server);

    const { body } = await redeemCode(await createOwner(server), (await createInvitation(server, owner)).code).expect(
      200,
    );

    expect(body).toMatchObject({ companyId: owner.companyId, roles: ['approver'] });
  });

  test.each([
    ['a site', (account: Account) => createSite(server.context, account)],
    ['a unit', (account: Account) => createEquipment(server.context, account)],
    ['another member', (account: Account) => createMember(server, account, 'approver')],
  ])('is refused, and stays valid, for an account whose company has %s', async (_description, populateCompany) => {
    const { code } = await createInvitation(server, await createOwner(server));
    const account = await createOwner(server);
    await populateCompany(account);

    const { body } = await redeemCode(account, code).expect(409);

    expect(body.code).toBe('companyNotEmpty');
    await previewInvitation(server, code).expect(200);
  });

  test('admits one of several concurrent sign-ups', async () => {
    const { code } = await createInvitation(server, await createOwner(server));

    const responses = await Promise.all([1, 2, 3].map(() => signUpWithCode(code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422, 422]);
  });

  test.each([
    ['08:59', 200],
    ['09:01', 422],
  ])('at %s on its seventh day gives status %i', async (time, expectedStatus) => {
    const { code } = await createInvitation(server, await createOwner(server));

    server.setSeoulTime('2027-05-27', time);

    await previewInvitation(server, code).expect(expectedStatus);
  });

  test("is not consumed by opening the e-mail's link, which leads to the app", async () => {
    const { code } = await createInvitation(server, await createOwner(server));
    const linkPath = server.inbox.messages.at(-1)!.text.match(/\/invitations\/\w+/)![0];

    await server.requestAnonymously().head(linkPath).expect(200);
    const page = await server.requestAnonymously().get(linkPath).expect(200);

    expect(page.text).toContain(`href="jangbiro:/${linkPath}"`);
    await signUpWithCode(code).expect(201);
  });

  test('is stored as a hash', async () => {
    const { code } = await createInvitation(server, await createOwner(server));

    const rows = await server.context.db.selectFrom('invitations').selectAll().execute();

    expect(JSON.stringify(rows)).not.toContain(code.replace('-', ''));
  });
});
