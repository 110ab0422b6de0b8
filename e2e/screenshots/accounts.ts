import { randomInt, randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Schema } from '@/services/apiTypes';
import { callApi, createAccount, type TestAccount } from '../support/api';
import { fillField, openScreen } from '../support/app';
import { stubResponse } from '../support/requestStates';
import { captureScene, captureScreenStates, type SceneContext } from '../support/scenes';

const INVITATION = {
  companyName: '세진건설(주)',
  inviterName: '김민준',
  email: 'dongwook@sejin.example',
  role: 'approver',
};

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

function openProfile({ page }: SceneContext): Promise<void> {
  return openScreen(page, 'Main', { screen: 'Profile' });
}

async function createTeamOwner(): Promise<TestAccount> {
  const owner = await createAccount({
    roles: ['requester', 'supplier'],
    companyName: '주식회사 세진종합건설산업개발 경기남부지사',
  });
  await createAccount({ roles: ['approver'], displayName: '이수진', companyId: owner.companyId });
  await callApi(owner, 'POST', '/company/invitations', {
    email: `han${randomInt(100, 1000)}@sejin.example`,
    role: 'approver',
  });
  return owner;
}

/** Signs up through the API, because the fixture route always sets an e-mail address. */
async function createPhoneOnlyRequester(): Promise<TestAccount> {
  const identifier = `010${randomInt(60_000_000, 90_000_000)}`;
  const password = randomUUID();
  const { account, accessToken } = await callApi<Schema<'Session'>>(null, 'POST', '/auth/signup', {
    identifier,
    password,
    displayName: '정하늘',
    roles: ['requester'],
    company: { name: '하늘토건', bizRegNo: '1234567891' },
  });
  return { ...account, email: identifier, password, accessToken };
}

async function fillSignUp({ page, t }: SceneContext, password: string, bizRegNo: string): Promise<void> {
  await openScreen(page, 'SignUp');
  await fillField(page, t('account.fields.displayName'), '김민준');
  await fillField(page, t('account.fields.identifier'), '010-5550-01');
  await fillField(page, t('account.fields.password'), password);
  await page.getByRole('checkbox').first().click();
  await fillField(page, t('account.fields.companyName'), '세진건설(주)');
  await fillField(page, t('account.fields.bizRegNo'), bizRegNo);
  await pressButton(page, t('account.signUp.submit'));
}

captureScene('sign-in', {});
captureScene('sign-in-wrong-password', {
  async open({ page, t }) {
    await fillField(page, t('account.fields.identifier'), `010-6550-${randomInt(1000, 10_000)}`);
    await fillField(page, t('account.fields.password'), 'wrong-password');
    await pressButton(page, t('account.signIn.title'));
  },
});

captureScene('sign-up', { open: ({ page }) => openScreen(page, 'SignUp') });
captureScene('sign-up-invalid', { open: (context) => fillSignUp(context, 'short', '123-45') });
captureScene('sign-up-check-digit', { open: (context) => fillSignUp(context, 'excavator-14', '123-45-67890') });
captureScene('sign-up-invitation', {
  open: ({ page }) => openScreen(page, 'SignUp', { invitationCode: 'K7M2Q-9XR4T' }),
});

captureScene('reset-password', { open: ({ page }) => openScreen(page, 'ResetPassword') });
captureScene('reset-password-code', {
  async open({ page, t }) {
    await openScreen(page, 'ResetPassword');
    await fillField(page, t('account.fields.email'), 'haneul@sejin.example');
    await pressButton(page, t('account.reset.sendCode'));
  },
});

captureScene('join-company', { login: 'supplier', open: ({ page }) => openScreen(page, 'JoinCompany') });
captureScene('join-company-expired', { open: ({ page }) => openScreen(page, 'JoinCompany', { code: 'K7M2Q9XR4T' }) });
for (const [name, login] of [
  ['join-company-invitation', 'supplier'],
  ['join-company-signed-out', undefined],
] as const) {
  captureScene(name, {
    login,
    async open({ page }) {
      await stubResponse(page, '/invitations/preview', INVITATION);
      await openScreen(page, 'JoinCompany', { code: 'K7M2Q9XR4T' });
    },
  });
}

captureScreenStates('profile', { login: 'requester', request: '/company', open: openProfile });
captureScene('profile-supplier', { login: 'supplier', open: openProfile });
captureScene('profile-new', { login: createPhoneOnlyRequester, open: openProfile });
captureScene('profile-team', { login: createTeamOwner, open: openProfile });
captureScene('profile-end', {
  login: createTeamOwner,
  async open(context) {
    await openProfile(context);
    await context.page.getByText(context.t('account.members.invited')).waitFor();
    await context.page.getByText(context.t('account.deletion.title')).scrollIntoViewIfNeeded();
  },
});

const PROFILE_SHEETS = {
  'invite-sheet': 'account.members.invite',
  'invitation-sheet': 'account.members.invited',
  'language-sheet': 'account.profile.language',
  'sign-out-sheet': 'account.profile.signOut',
  'leave-company-sheet': 'account.company.leave',
} as const;
for (const [name, labelKey] of Object.entries(PROFILE_SHEETS)) {
  captureScene(name, {
    login: createTeamOwner,
    async open(context) {
      await openProfile(context);
      await pressButton(context.page, context.t(labelKey));
    },
  });
}

captureScene('company', { login: 'requester', open: ({ page }) => openScreen(page, 'Company') });
captureScene('company-read-only', { login: 'approver', open: ({ page }) => openScreen(page, 'Company') });
captureScene('edit-name', { login: 'requester', open: ({ page }) => openScreen(page, 'EditName') });
captureScene('edit-contact', { login: 'requester', open: ({ page }) => openScreen(page, 'EditContact') });
captureScene('change-password', { login: 'requester', open: ({ page }) => openScreen(page, 'ChangePassword') });
captureScene('about', { login: 'requester', open: ({ page }) => openScreen(page, 'About') });

captureScreenStates('delete-account', {
  login: 'supplier',
  request: '/account/deletion',
  open: ({ page }) => openScreen(page, 'DeleteAccount'),
});
captureScene('delete-account-sheet', {
  login: createTeamOwner,
  async open({ page, t }) {
    await openScreen(page, 'DeleteAccount');
    await pressButton(page, t('account.deletion.title'));
  },
});
