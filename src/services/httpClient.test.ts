import { createAccount } from '@dev/jest/createAccount';
import { startTestServices } from '@dev/jest/startTestServices';
import { createProblem, stubApi, TIMEOUT, type RecordedRequest } from '@dev/jest/stubApi';
import { useSessionStore } from '@/stores/useSessionStore';
import { api } from './api';
import { downloadFile } from './download';
import { endSession, startSession } from './session';
import { getTokens } from './tokenStorage';

const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const UNAUTHENTICATED = createProblem(401, 'unauthenticated');
const INVITATION = { email: 'soojin@sejin.example', role: 'approver' } as const;

function requireNewToken({ headers }: RecordedRequest) {
  return headers.Authorization === 'Bearer access-2' ? { siteCount: 3 } : UNAUTHENTICATED;
}

async function switchAccount() {
  await endSession('requested');
  await startSession({ account: createAccount({ id: 'user-2' }), accessToken: 'other', refreshToken: 'other' });
}

test('fails at once without a request when offline', async () => {
  const server = stubApi();
  await startTestServices({ isOnline: false });

  await expect(api.get('/company')).rejects.toMatchObject({ code: 'offline' });
  expect(server.requests).toEqual([]);
});

test('rejects with the code and field errors of a problem response', async () => {
  const fieldErrors = [{ field: 'email', code: 'invalidEmail' }];
  stubApi({ 'POST /company/invitations': createProblem(422, 'validationFailed', fieldErrors) });
  await startTestServices();

  await expect(api.post('/company/invitations', { body: INVITATION })).rejects.toMatchObject({
    status: 422,
    code: 'validationFailed',
    fieldErrors,
  });
});

describe('token refresh', () => {
  test('runs once for three calls that meet an expired token', async () => {
    const server = stubApi({ 'GET /company': requireNewToken, 'POST /auth/refresh': NEW_TOKENS });
    await startTestServices();

    const results = await Promise.all([api.get('/company'), api.get('/company'), api.get('/company')]);

    expect(results).toEqual(Array(3).fill({ siteCount: 3 }));
    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('runs once for a download, whose file is then the repeated response', async () => {
    const server = stubApi({ 'GET /files/1': requireNewToken, 'POST /auth/refresh': NEW_TOKENS });
    const { fileSystem } = await startTestServices();

    await downloadFile({ path: '/files/1', fileName: 'contract.pdf' });

    const cachedTexts = jest
      .mocked(fileSystem.writeCacheFile)
      .mock.calls.map(([{ bytes }]) => Buffer.from(bytes).toString());
    expect(cachedTexts).toEqual(['{"siteCount":3}']);
    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('saves the rotated token in the keychain', async () => {
    stubApi({ 'GET /company': requireNewToken, 'POST /auth/refresh': NEW_TOKENS });
    const { keychain } = await startTestServices();

    await api.get('/company');

    expect(await keychain.getSecret('session')).toContain('refresh-2');
  });

  test.each([
    ['times out', TIMEOUT],
    ['meets a server error', createProblem(500, 'internalError')],
  ])('is repeated with the same token after it %s', async (_description, failure) => {
    const server = stubApi({ 'GET /company': requireNewToken, 'POST /auth/refresh': failure });
    await startTestServices();
    await expect(api.get('/company')).rejects.toThrow();

    server.setStub('POST /auth/refresh', NEW_TOKENS);

    await expect(api.get('/company')).resolves.toEqual({ siteCount: 3 });
    expect(server.getRequests('POST /auth/refresh')[1]?.body).toEqual({ refreshToken: 'refresh-1' });
  });

  test('signs out when the server refuses the refresh token', async () => {
    stubApi({ 'GET /company': UNAUTHENTICATED, 'POST /auth/refresh': UNAUTHENTICATED });
    await startTestServices();

    await expect(api.get('/company')).rejects.toMatchObject({ status: 401 });

    expect(useSessionStore.getState()).toMatchObject({ account: null, signOutReason: 'expired' });
  });

  test("does not repeat one account's request as another's", async () => {
    const server = stubApi({ 'GET /company': () => switchAccount().then(() => UNAUTHENTICATED) });
    await startTestServices();

    await expect(api.get('/company')).rejects.toMatchObject({ status: 401 });

    expect(server.requests).toHaveLength(1);
  });

  test('does not restore a session that ended meanwhile', async () => {
    stubApi({
      'GET /company': requireNewToken,
      'POST /auth/refresh': () => endSession('requested').then(() => NEW_TOKENS),
    });
    await startTestServices();

    await expect(api.get('/company')).rejects.toThrow();

    expect(getTokens()).toBeNull();
  });
});
