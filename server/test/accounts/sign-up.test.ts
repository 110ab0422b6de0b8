import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../support/test-server.js';
import { createEmail, getAccount, signUp } from './account-requests.js';

const server = setUpTestServer();

test('sign-up returns a working session for the owner of a new company', async () => {
  const { body } = await signUp(server, { roles: ['requester', 'supplier'] }).expect(201);

  expect(await getAccount(server, body)).toMatchObject({
    roles: ['requester', 'supplier'],
    company: { name: '세진건설', bizRegNo: '1234567891', ownerUserId: body.account.id },
  });
});

test('the same business number gives a separate company', async () => {
  const first = await signUp(server).expect(201);
  const second = await signUp(server).expect(201);

  expect(second.body.account.companyId).not.toBe(first.body.account.companyId);
});

test('input is normalised as people type it', async () => {
  const { body } = await signUp(server, {
    identifier: '+82 10 2345 ６７８９',
    displayName: ` ${'김민준'.normalize('NFD')} `,
  }).expect(201);

  expect(body.account).toMatchObject({ phone: '01023456789', email: null, displayName: '김민준' });
});

test('a business number with a wrong check digit is accepted', async () => {
  await signUp(server, { company: { name: '세진건설', bizRegNo: '1234567890' } }).expect(201);
});

test.each([
  [{ identifier: '010-12' }, { field: 'identifier', code: 'invalidIdentifier' }],
  [{ password: 'short' }, { field: 'password', code: 'tooShort', limit: 8 }],
  [{ displayName: '  ' }, { field: 'displayName', code: 'required' }],
  [{ roles: [] }, { field: 'roles', code: 'required' }],
  [{ roles: ['approver'] }, { field: 'roles.0', code: 'invalid' }],
  [{ company: undefined }, { field: 'company', code: 'required' }],
  [{ company: { name: '세진', bizRegNo: '123-45' } }, { field: 'company.bizRegNo', code: 'invalidBizRegNo' }],
])('%j is refused with a field error', async (overrides, expectedError) => {
  const { body } = await signUp(server, overrides).expect(422);

  expect(body.errors).toEqual([expectedError]);
});

test('an e-mail address is taken in any letter case', async () => {
  const email = createEmail();
  await signUp(server, { identifier: email }).expect(201);

  const { body } = await signUp(server, { identifier: email.toUpperCase() }).expect(409);

  expect(body.errors).toEqual([{ field: 'identifier', code: 'emailTaken' }]);
});

test('concurrent sign-ups with one phone number give one account', async () => {
  const responses = await Promise.all([1, 2, 3].map(() => signUp(server, { identifier: '010-3456-7890' })));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
});

test('the password is stored with Argon2id', async () => {
  const { body } = await signUp(server).expect(201);

  const user = await server.context.db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', body.account.id)
    .executeTakeFirstOrThrow();

  expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,/);
});

describe('a sign-up with an Idempotency-Key', () => {
  function signUpWithKey(overrides: object, key = 'sign-up-key') {
    return signUp(server, overrides).set('Idempotency-Key', key);
  }

  test('gives the same account to each repetition, also at once', async () => {
    const identifier = createEmail();

    const responses = await Promise.all([1, 2].map(() => signUpWithKey({ identifier }).expect(201)));

    const [first, second] = await Promise.all(responses.map(({ body }) => getAccount(server, body)));
    expect(second.id).toBe(first.id);
  });

  test.each([
    ['password', { password: 'another-password' }, undefined, 'wrongCredentials'],
    ['name', { displayName: '이도현' }, undefined, 'emailTaken'],
    ['key', {}, 'another-key', 'emailTaken'],
  ])('is not repeated by one with another %s', async (_difference, overrides, key, expectedCode) => {
    const identifier = createEmail();
    await signUpWithKey({ identifier }).expect(201);

    expect((await signUpWithKey({ identifier, ...overrides }, key)).body.code).toBe(expectedCode);
  });
});
