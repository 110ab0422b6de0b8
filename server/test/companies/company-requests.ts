import { createAccount, type Account } from '../../dev/factories/accounts.js';
import type { Role } from '../../src/domain/roles.js';
import { createEmail, readMailedCode } from '../accounts/account-requests.js';
import type { TestServer } from '../support/test-server.js';

export function createOwner(server: TestServer) {
  return createAccount(server.context, { roles: ['requester'] });
}

export function createMember(server: TestServer, { companyId }: Account, role: Role) {
  return createAccount(server.context, { roles: [role], companyId });
}

export function sendInvitation(server: TestServer, inviter: Account, overrides: object = {}) {
  return server
    .requestAs(inviter)
    .post('/company/invitations')
    .send({ email: createEmail(), role: 'approver', ...overrides });
}

export async function createInvitation(server: TestServer, inviter: Account, overrides: object = {}) {
  const { body } = await sendInvitation(server, inviter, overrides).expect(201);
  return { ...body, code: await readMailedCode(server, body.email) };
}

export function previewInvitation(server: TestServer, invitationCode: string) {
  return server.requestAnonymously().post('/invitations/preview').send({ invitationCode });
}
