import { randomUUID } from 'node:crypto';
import { createAccount } from '../../dev/factories/accounts.js';
import type { TestServer } from '../support/test-server.js';

export const PASSWORD = 'excavator-14';

export function createEmail() {
  return `${randomUUID()}@sejin.example`;
}

export function createRequester(server: TestServer) {
  return createAccount(server.context, { roles: ['requester'] });
}

export function signUp(server: TestServer, overrides: object = {}) {
  return server
    .requestAnonymously()
    .post('/auth/signup')
    .send({
      identifier: createEmail(),
      password: PASSWORD,
      displayName: '김민준',
      roles: ['requester'],
      company: { name: '세진건설', bizRegNo: '123-45-67891' },
      ...overrides,
    });
}

export function signIn(server: TestServer, identifier: string, password = PASSWORD) {
  return server.requestAnonymously().post('/auth/signin').send({ identifier, password });
}

export function refreshSession(server: TestServer, { refreshToken }: { refreshToken: string }) {
  return server.requestAnonymously().post('/auth/refresh').send({ refreshToken });
}

export async function getAccount(server: TestServer, session: { accessToken: string }) {
  return (await server.requestAs(session).get('/account').expect(200)).body;
}

/** Delivers the queued mail, and returns the code in the latest message to `recipient`. */
export async function readMailedCode(server: TestServer, recipient: string) {
  await server.runQueuedJobs();
  const message = server.inbox.messages.findLast(({ to }) => to === recipient);
  return message!.text.match(/^(\d{8}|\w{5}-\w{5})$/m)![0];
}
