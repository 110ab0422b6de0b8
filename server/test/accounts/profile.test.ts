import { describe, expect, test } from 'vitest';
import { createAccount, type Account } from '../../dev/factories/accounts.js';
import { setUpTestServer } from '../support/test-server.js';
import { createEmail, createRequester, getAccount, PASSWORD, signIn, signUp } from './account-requests.js';

const server = setUpTestServer();

function addRole(account: Account, role: string) {
  return server.requestAs(account).post('/account/roles').send({ role });
}

function updateContact(account: Account, contact: object) {
  return server
    .requestAs(account)
    .put('/account/contact')
    .send({ password: account.password, ...contact });
}

describe('the profile', () => {
  test('takes a new name and language', async () => {
    const account = await createRequester(server);

    await server.requestAs(account).patch('/account').send({ displayName: 'Min-jun', language: 'en' }).expect(200);

    expect(await getAccount(server, account)).toMatchObject({ displayName: 'Min-jun', language: 'en' });
  });

  test('ignores roles and a company in the request', async () => {
    const [account, { companyId }] = [await createRequester(server), await createRequester(server)];

    const { body } = await server
      .requestAs(account)
      .patch('/account')
      .send({ roles: ['approver'], companyId })
      .expect(200);

    expect(body).toMatchObject({ roles: ['requester'], companyId: account.companyId });
  });
});

describe('contact details', () => {
  test('let a phone-only account add an e-mail address to sign in with', async () => {
    const { body: session } = await signUp(server, { identifier: '010-7777-1234' }).expect(201);
    const email = createEmail();

    await updateContact({ ...session, password: PASSWORD }, { phone: '010-7777-1234', email }).expect(200);

    await signIn(server, email).expect(200);
  });

  test('free the previous phone number for a new account', async () => {
    const account = await createRequester(server);

    await updateContact(account, { phone: '', email: account.email }).expect(200);

    await signUp(server, { identifier: account.phone }).expect(201);
  });

  test.each([
    [
      'need the password',
      { email: 'new@sejin.example', password: 'wrong' },
      { field: 'password', code: 'wrongPassword' },
    ],
    ['keep one way to sign in', { phone: '', email: '' }, { field: 'email', code: 'contactRequired' }],
  ])('%s', async (_title, contact, expectedError) => {
    const { body } = await updateContact(await createRequester(server), contact).expect(422);

    expect(body.errors).toEqual([expectedError]);
  });

  test("refuse another account's phone number", async () => {
    const [account, { phone }] = [await createRequester(server), await createRequester(server)];

    const { body } = await updateContact(account, { phone }).expect(409);

    expect(body.errors).toEqual([{ field: 'phone', code: 'phoneTaken' }]);
  });
});

describe('roles', () => {
  test.each([
    ['requester', 'supplier'],
    ['supplier', 'requester'],
  ] as const)('a %s can add the role %s', async (role, otherRole) => {
    const { body } = await addRole(await createAccount(server.context, { roles: [role] }), otherRole).expect(200);

    expect(body.roles).toEqual([role, otherRole]);
  });

  test('the owner of a one-person firm becomes an approver, recorded as self-approval', async () => {
    const owner = await createRequester(server);

    await addRole(owner, 'approver').expect(200);

    const { body } = await server.requestAs(owner).get('/company');
    expect(body.members).toMatchObject([{ roles: ['requester', 'approver'], isSelfApprover: true }]);
  });

  test('neither the owner nor a member of a larger company can take the approver role', async () => {
    const owner = await createRequester(server);
    const member = await createAccount(server.context, { roles: ['requester'], companyId: owner.companyId });

    await addRole(owner, 'approver').expect(403);
    await addRole(member, 'approver').expect(403);
  });

  test.each(['requester', 'supplier'])('an invited approver cannot take the role %s', async (role) => {
    const { companyId } = await createRequester(server);

    await addRole(await createAccount(server.context, { roles: ['approver'], companyId }), role).expect(403);
  });
});
