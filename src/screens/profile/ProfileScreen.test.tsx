import { createAccount } from '@dev/jest/createAccount';
import { createTestAdapters } from '@dev/jest/createTestAdapters';
import { pressButton } from '@dev/jest/pressButton';
import { renderScreen } from '@dev/jest/renderScreen';
import { QUEUED_REPORT } from '@dev/jest/reportFixtures';
import { createProblem, stubApi, TIMEOUT } from '@dev/jest/stubApi';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Account } from '@/stores/useSessionStore';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ProfileScreen } from './ProfileScreen';

const APPROVER = {
  id: 'user-2',
  displayName: 'Lee Soo-jin',
  email: 'soojin@sejin.example',
  roles: ['approver'],
  allowedActions: ['remove'],
};
const INVITATION = {
  id: 'invitation-1',
  email: 'han@sejin.example',
  role: 'approver',
  expiresAt: '2027-06-01T00:00:00Z',
  allowedActions: ['revoke'],
};
const OVERVIEW = { siteCount: 3, members: [APPROVER], invitations: [] };

function createAdaptersWithQueuedReport() {
  const adapters = createTestAdapters();
  adapters.storage.items.set('reportQueue:user-1', JSON.stringify([QUEUED_REPORT]));
  return adapters;
}

describe('Profile', () => {
  async function renderProfile(account: Partial<Account> = {}, adapters = createTestAdapters()) {
    const api = stubApi({ 'GET /account': createAccount(account), 'GET /company': OVERVIEW });
    await renderScreen(ProfileScreen, { account, adapters });
    await screen.findByText('Lee Soo-jin');
    return api;
  }

  test('asks a phone-only account for an e-mail address', async () => {
    await renderProfile({ email: null });

    expect(screen.getByText('Add an e-mail address')).toBeOnTheScreen();
  });

  test('lists an invitation once it is sent', async () => {
    const api = await renderProfile();
    api.setStub('POST /company/invitations', INVITATION);
    api.setStub('GET /company', { ...OVERVIEW, invitations: [INVITATION] });

    await pressButton('Invite an approver');
    fireEvent.changeText(await screen.findByLabelText('E-mail'), INVITATION.email);
    await pressButton('Send invitation');

    expect(await screen.findByText(INVITATION.email, { exact: false })).toBeOnTheScreen();
  });

  test('removes a member only after a confirmation', async () => {
    const api = await renderProfile();
    api.setStub('DELETE /company/members/user-2', undefined);
    await pressButton('Remove Lee Soo-jin');
    await screen.findByText('Remove Lee Soo-jin?');
    expect(api.getRequests('DELETE /company/members/user-2')).toEqual([]);

    await pressButton('Remove');

    expect(await screen.findByText('Member removed')).toBeOnTheScreen();
  });

  test('retries a one-tap action from its snackbar after a timeout', async () => {
    const api = await renderProfile({ allowedActions: ['inviteApprover', 'addApproverRole'] });
    api.setStub('POST /account/roles', TIMEOUT);
    await pressButton('Approve documents myself');
    await screen.findByText('This is taking too long. Try again.');
    api.setStub('POST /account/roles', createAccount({ roles: ['requester', 'approver'] }));

    await pressButton('Try again');

    expect(await screen.findByText(/You can now approve documents/)).toBeOnTheScreen();
  });

  test("changes the language of the screens and of the account's e-mail", async () => {
    const api = await renderProfile();
    api.setStub('PATCH /account', createAccount({ language: 'ko' }));

    await pressButton(/Language/);
    fireEvent.press(await screen.findByRole('radio', { name: '한국어' }));

    expect(await screen.findByText('로그아웃')).toBeOnTheScreen();
    await waitFor(() => expect(api.getRequests('PATCH /account')[0]?.body).toEqual({ language: 'ko' }));
  });

  test('names queued work reports before signing out', async () => {
    await renderProfile({}, createAdaptersWithQueuedReport());

    await pressButton('Sign out');

    expect(await screen.findByText(/1 work report \(14 Jun\) has not been sent/)).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  const EMPTY_PREVIEW = { activeDispatchCount: 0, unconfirmedReportCount: 0, unpaidStatements: [] };
  const WRONG_PASSWORD_PROBLEM = createProblem(422, 'wrongPassword', [{ field: 'password', code: 'wrongPassword' }]);

  async function submitPassword() {
    await pressButton('Delete account');
    fireEvent.changeText(await screen.findByLabelText('Password'), 'excavator-14');
    await pressButton('Delete for good');
  }

  test('offers no deletion while a dispatch is active', async () => {
    stubApi({ 'GET /account/deletion': { ...EMPTY_PREVIEW, activeDispatchCount: 2 } });
    await renderScreen(DeleteAccountScreen);

    expect(await screen.findByText('2 dispatches are scheduled or in progress')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete account' })).toBeNull();
  });

  test('offers no deletion while a report awaits confirmation', async () => {
    stubApi({ 'GET /account/deletion': { ...EMPTY_PREVIEW, unconfirmedReportCount: 1 } });
    await renderScreen(DeleteAccountScreen);

    expect(await screen.findByText('1 work report is waiting for you')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete account' })).toBeNull();
  });

  test('names unpaid statements and queued reports first', async () => {
    const statement = {
      siteId: 'site-1',
      supplierId: 'user-1',
      month: '2027-05',
      siteName: 'Dongtan',
      customerName: 'Daehan',
      outstandingAmount: 825_000,
    };
    stubApi({ 'GET /account/deletion': { ...EMPTY_PREVIEW, unpaidStatements: [statement] } });
    await renderScreen(DeleteAccountScreen, { adapters: createAdaptersWithQueuedReport() });

    expect(await screen.findByText(/825,000/)).toBeOnTheScreen();
    expect(screen.getByText('1 work report has not been sent')).toBeOnTheScreen();
  });

  test('keeps the session after a wrong password', async () => {
    stubApi({ 'GET /account/deletion': EMPTY_PREVIEW, 'DELETE /account': WRONG_PASSWORD_PROBLEM });
    const { adapters } = await renderScreen(DeleteAccountScreen);

    await submitPassword();

    expect(await screen.findByText('The password is wrong.')).toBeOnTheScreen();
    expect(await adapters.keychain.getSecret('session')).not.toBeNull();
  });

  test('clears the typed password when the confirmation is cancelled', async () => {
    stubApi({ 'GET /account/deletion': EMPTY_PREVIEW });
    await renderScreen(DeleteAccountScreen);
    await pressButton('Delete account');
    fireEvent.changeText(await screen.findByLabelText('Password'), 'excavator-14');

    await pressButton('Cancel');
    await pressButton('Delete account');

    expect(await screen.findByLabelText('Password')).toHaveDisplayValue('');
  });

  test('clears the error summary when the confirmation is cancelled', async () => {
    stubApi({ 'GET /account/deletion': EMPTY_PREVIEW, 'DELETE /account': WRONG_PASSWORD_PROBLEM });
    await renderScreen(DeleteAccountScreen);
    await submitPassword();
    await screen.findByText('Check the marked entries.');

    await pressButton('Cancel');
    await pressButton('Delete account');

    await screen.findByLabelText('Password');
    expect(screen.queryByText('Check the marked entries.')).not.toBeOnTheScreen();
  });

  test('discards the queued reports with the account', async () => {
    stubApi({ 'GET /account/deletion': EMPTY_PREVIEW, 'DELETE /account': undefined });
    const { adapters } = await renderScreen(DeleteAccountScreen, { adapters: createAdaptersWithQueuedReport() });

    await submitPassword();

    await waitFor(() => expect(adapters.storage.items.get('reportQueue:user-1')).toBe('[]'));
  });
});
