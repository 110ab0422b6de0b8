import { addMinutes } from 'date-fns';
import { decodeJwt, SignJWT } from 'jose';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createAccount } from '../../dev/factories/accounts.js';
import { computeSha256 } from '../../src/domain/hash.js';
import { MAX_FAILURES_PER_SUBJECT } from '../../src/modules/accounts/attempt-limit.js';
import { setUpTestServer } from '../support/test-server.js';
import { createEmail, PASSWORD, refreshSession, signIn, signUp } from './account-requests.js';

const server = setUpTestServer();

async function createSession() {
  return (await signUp(server).expect(201)).body;
}

async function rotateTokens(session: { refreshToken: string }) {
  return (await refreshSession(server, session).expect(200)).body;
}

describe('sign-in', () => {
  test.each(['phone', 'email'] as const)('accepts the %s of the account', async (identifierName) => {
    const account = await createAccount(server.context, { roles: ['supplier'] });

    const { body } = await signIn(server, ` ${account[identifierName].toUpperCase()} `, account.password).expect(200);

    expect(body.account.id).toBe(account.id);
  });

  test('answers a wrong password and an unknown account alike', async () => {
    const { account } = await createSession();

    const wrongPassword = await signIn(server, account.email, 'wrong-password').expect(401);
    const unknownAccount = await signIn(server, createEmail()).expect(401);

    expect(unknownAccount.body).toEqual(wrongPassword.body);
  });

  async function createLockedAccount() {
    const { account } = await createSession();
    await Promise.all(Array.from({ length: MAX_FAILURES_PER_SUBJECT }, () => signIn(server, account.email, 'wrong')));
    return account;
  }

  test('is refused after repeated failures, even with the right password', async () => {
    const { email } = await createLockedAccount();

    await signIn(server, email).expect(429).expect('Retry-After', /^\d+$/);
  });

  test('counts failures only in the database, which every API process shares', async () => {
    const { email } = await createLockedAccount();

    await server.context.db.deleteFrom('attemptCounters').execute();

    await signIn(server, email).expect(200);
  });

  test('limits concurrent guesses, also for an unknown account', async () => {
    const email = createEmail();

    const responses = await Promise.all(
      Array.from({ length: MAX_FAILURES_PER_SUBJECT + 3 }, () => signIn(server, email)),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(3);
  });

  test('does not count successes towards the limit', async () => {
    const { account } = await createSession();

    for (let index = 0; index <= MAX_FAILURES_PER_SUBJECT; index++) await signIn(server, account.email).expect(200);
  });

  test('logs neither the password nor the tokens', async () => {
    const { account } = await createSession();

    const { body } = await signIn(server, account.email).expect(200);

    for (const secret of [PASSWORD, body.accessToken, body.refreshToken])
      expect(server.logLines.join()).not.toContain(secret);
  });
});

describe('an access token', () => {
  const VALID_CLAIMS = { type: 'at+jwt', expiry: '1 minute', secretSuffix: '' };

  test.each([
    ['valid', 200, {}],
    ['expired', 401, { expiry: '1 second ago' }],
    ['of another type', 401, { type: 'JWT' }],
    ['signed with another secret', 401, { secretSuffix: 'altered' }],
  ])('that is %s gives status %i', async (_description, expectedStatus, overrides) => {
    const { type, expiry, secretSuffix } = { ...VALID_CLAIMS, ...overrides };
    const accessToken = await new SignJWT(decodeJwt((await createSession()).accessToken))
      .setProtectedHeader({ alg: 'HS256', typ: type })
      .setExpirationTime(expiry)
      .sign(Buffer.from(server.context.config.TOKEN_SECRET + secretSuffix));

    await server.requestAs({ accessToken }).get('/account').expect(expectedStatus);
  });

  test('that has been accepted still expires after 15 minutes', async () => {
    const session = await createSession();
    await server.requestAs(session).get('/account').expect(200);

    vi.setSystemTime(addMinutes(new Date(), 15));
    onTestFinished(() => void vi.useRealTimers());

    await server.requestAs(session).get('/account').expect(401);
  });

  test("with another session's claims under its signature is refused", async () => {
    const [session, otherSession] = [await createSession(), await createSession()];
    await server.requestAs(session).get('/account').expect(200);
    const [header, , signature] = session.accessToken.split('.');
    const [, otherClaims] = otherSession.accessToken.split('.');

    await server
      .requestAs({ accessToken: `${header}.${otherClaims}.${signature}` })
      .get('/account')
      .expect(401);
  });

  test('is not accepted as a refresh token', async () => {
    await refreshSession(server, { refreshToken: (await createSession()).accessToken }).expect(401);
  });
});

describe('a refresh token', () => {
  function expireTokens(filter = {}) {
    return server.context.db
      .updateTable('refreshTokens')
      .set({ expiresAt: new Date(0) })
      .where((builder) => builder.and(filter))
      .execute();
  }

  test('rotates', async () => {
    const session = await createSession();

    const tokens = await rotateTokens(session);

    expect(tokens.refreshToken).not.toBe(session.refreshToken);
    await server.requestAs(tokens).get('/account').expect(200);
  });

  test('is not accepted as an access token', async () => {
    await server
      .requestAs({ accessToken: (await createSession()).refreshToken })
      .get('/account')
      .expect(401);
  });

  test('works again when its response was lost', async () => {
    const session = await createSession();
    await rotateTokens(session);

    const retriedTokens = await rotateTokens(session);

    await refreshSession(server, retriedTokens).expect(200);
  });

  test('revokes its family when reused after its successor', async () => {
    const session = await createSession();
    const latestTokens = await rotateTokens(await rotateTokens(session));

    await refreshSession(server, session).expect(401);

    await refreshSession(server, latestTokens).expect(401);
    await server.requestAs(latestTokens).get('/account').expect(401);
  });

  test('revokes its family when two copies of it continue separately', async () => {
    const session = await createSession();
    const [firstCopy, secondCopy] = [await rotateTokens(session), await rotateTokens(session)];
    const latestTokens = await rotateTokens(firstCopy);

    await refreshSession(server, secondCopy).expect(401);

    await refreshSession(server, latestTokens).expect(401);
  });

  test('expires', async () => {
    const session = await createSession();
    await expireTokens();

    await refreshSession(server, session).expect(401);
  });

  test("ends its session at the daily clean-up when it was the session's last", async () => {
    const session = await createSession();
    await expireTokens();

    await server.advanceClock(24);

    await server.requestAs(session).get('/account').expect(401);
  });

  test('keeps its session when the daily clean-up deletes its expired predecessor', async () => {
    const session = await createSession();
    const { body: tokens } = await refreshSession(server, session).expect(200);
    await expireTokens({ tokenHash: computeSha256(session.refreshToken) });

    await server.advanceClock(24);

    await refreshSession(server, tokens).expect(200);
  });

  test('survives the daily clean-up', async () => {
    const session = await createSession();

    await server.advanceClock(24);

    await refreshSession(server, session).expect(200);
  });
});

describe('sign-out', () => {
  test('ends both tokens at once', async () => {
    const session = await createSession();

    await server.requestAs(session).post('/auth/signout').expect(204);

    await server.requestAs(session).get('/account').expect(401);
    await refreshSession(server, session).expect(401);
  });

  test('leaves the other sessions open', async () => {
    const session = await createSession();
    const otherSession = (await signIn(server, session.account.email)).body;

    await server.requestAs(session).post('/auth/signout').expect(204);

    await server.requestAs(otherSession).get('/account').expect(200);
  });
});
