import { describe, expect, test } from 'vitest';
import type { Account } from '../../dev/factories/accounts.js';
import { MAX_FAILURES_PER_SUBJECT } from '../../src/modules/accounts/attempt-limit.js';
import { setUpTestServer } from '../support/test-server.js';
import { createEmail, createRequester, readMailedCode, signIn } from './account-requests.js';

const server = setUpTestServer();
const NEW_PASSWORD = 'crawler-crane-50';

function changePassword(account: Account, password = account.password) {
  return server.requestAs(account).put('/account/password').send({ password, newPassword: NEW_PASSWORD });
}

async function requestResetCode({ email }: Account) {
  await server.requestAnonymously().post('/auth/reset-code').send({ email }).expect(204);
  return readMailedCode(server, email);
}

function resetPassword({ email }: Account, code: string) {
  return server.requestAnonymously().post('/auth/reset-password').send({ email, code, newPassword: NEW_PASSWORD });
}

describe('a password change', () => {
  test('replaces the password', async () => {
    const account = await createRequester(server);

    await changePassword(account).expect(204);

    await signIn(server, account.email, account.password).expect(401);
    await signIn(server, account.email, NEW_PASSWORD).expect(200);
  });

  test('ends every session except the current one', async () => {
    const account = await createRequester(server);
    const otherSession = (await signIn(server, account.email, account.password)).body;

    await changePassword(account).expect(204);

    await server.requestAs(otherSession).get('/account').expect(401);
    await server.requestAs(account).get('/account').expect(200);
  });

  test('needs the current password', async () => {
    const { body } = await changePassword(await createRequester(server), 'wrong').expect(422);

    expect(body.errors).toEqual([{ field: 'password', code: 'wrongPassword' }]);
  });
});

describe('a reset code', () => {
  test('sets the password and signs in', async () => {
    const account = await createRequester(server);

    const { body } = await resetPassword(account, await requestResetCode(account)).expect(200);

    expect(body.account.id).toBe(account.id);
    await signIn(server, account.email, NEW_PASSWORD).expect(200);
  });

  test('ends the earlier sessions', async () => {
    const account = await createRequester(server);

    await resetPassword(account, await requestResetCode(account)).expect(200);

    await server.requestAs(account).get('/account').expect(401);
  });

  test('is requested for an unknown address with the same response and no mail', async () => {
    await server.requestAnonymously().post('/auth/reset-code').send({ email: createEmail() }).expect(204);
    await server.runQueuedJobs();

    expect(server.inbox.messages).toEqual([]);
  });

  test('is refused alike for an unknown address and a wrong code', async () => {
    const account = await createRequester(server);
    await requestResetCode(account);

    const wrongCode = await resetPassword(account, '1').expect(422);
    const unknownAddress = await resetPassword({ ...account, email: createEmail() }, '1').expect(422);

    expect(unknownAddress.body).toEqual(wrongCode.body);
  });

  test('is replaced by a different one at the next request', async () => {
    const account = await createRequester(server);
    const firstCode = await requestResetCode(account);
    await requestResetCode(account);

    await resetPassword(account, firstCode).expect(422);
  });

  test('works once', async () => {
    const account = await createRequester(server);
    const code = await requestResetCode(account);
    await resetPassword(account, code).expect(200);

    const { body } = await resetPassword(account, code).expect(422);

    expect(body.errors).toEqual([{ field: 'code', code: 'invalidResetCode' }]);
  });

  test('expires after 30 minutes', async () => {
    const account = await createRequester(server);
    const code = await requestResetCode(account);

    server.setSeoulTime('2027-05-20', '09:31');

    await resetPassword(account, code).expect(422);
  });

  test('does not work for another account', async () => {
    const [account, otherAccount] = [await createRequester(server), await createRequester(server)];
    await requestResetCode(otherAccount);

    await resetPassword(otherAccount, await requestResetCode(account)).expect(422);
  });

  test('is void once the e-mail address has changed', async () => {
    const account = await createRequester(server);
    const code = await requestResetCode(account);
    const email = createEmail();

    await server.requestAs(account).put('/account/contact').send({ email, password: account.password }).expect(200);

    await resetPassword({ ...account, email }, code).expect(422);
  });

  test('is stored as a hash', async () => {
    const code = await requestResetCode(await createRequester(server));

    expect(JSON.stringify(await server.context.db.selectFrom('passwordResets').selectAll().execute())).not.toContain(
      code,
    );
  });

  test('is refused after repeated wrong guesses', async () => {
    const account = await createRequester(server);
    const code = await requestResetCode(account);
    await Promise.all(Array.from({ length: MAX_FAILURES_PER_SUBJECT }, () => resetPassword(account, '1')));

    await resetPassword(account, code).expect(429);
  });
});
