import { randomInt, randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { callApi, createAccount, findInMail } from './support/api';
import { fillField, getButton, launchApp, openScreen, signIn } from './support/app';
import { test } from './support/test';

const PASSWORD = 'excavator-14';

async function fillProfile(page: Page, identifier: string): Promise<void> {
  await fillField(page, 'Your name', 'Park Sang-cheol');
  await fillField(page, 'Phone number or e-mail', identifier);
  await fillField(page, 'Password', PASSWORD);
}

function readMailedCode(recipient: string): Promise<string> {
  return findInMail(recipient, /^(\d{8}|\w{5}-\w{5})$/m);
}

async function signOut(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
}

test('a supplier signs up with a phone number, and is still signed in after a restart', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Create an account').click();
  await fillProfile(page, `010-${randomInt(6000, 9000)}-${randomInt(1000, 10_000)}`);
  await page.getByRole('checkbox', { name: 'Supplier' }).click();
  await fillField(page, 'Company name', 'Hanul Heavy');
  await fillField(page, 'Business registration number', '123-45-67891');
  await getButton(page, 'Create account').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');

  await launchApp(page);

  await expect(page.getByRole('tab', { name: 'Equipment' })).toBeVisible();
});

test('a name that the server would refuse as too long is marked on blur', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Create an account').click();

  await fillField(page, 'Your name', '박'.repeat(41));
  await page.keyboard.press('Tab');

  await expect(page.getByText('Use at most 40 characters.')).toBeVisible();
});

test('an approver invited by e-mail signs up with the code', async ({ page }) => {
  const email = `${randomUUID()}@sejin.example`;
  await signIn(page, await createAccount({ roles: ['requester'] }));
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Invite an approver').click();
  await fillField(page, 'E-mail', email);
  await getButton(page, 'Send invitation').click();
  const code = await readMailedCode(email);
  await signOut(page);

  await openScreen(page, 'JoinCompany', { code });
  await getButton(page, 'Create an account').click();
  await fillProfile(page, email);
  await getButton(page, 'Create account').click();

  await expect(page.getByRole('tab', { name: 'Approvals' })).toBeVisible();
});

test('an invitation opened while signed out is shown again after sign-in', async ({ page }) => {
  const owner = await createAccount({ roles: ['requester'] });
  const { email, password } = await createAccount({ roles: ['supplier'] });
  await callApi(owner, 'POST', '/company/invitations', { email, role: 'approver' });
  await launchApp(page);
  await openScreen(page, 'JoinCompany', { code: await readMailedCode(email) });

  await getButton(page, 'Sign in').click();
  await fillField(page, 'Phone number or e-mail', email);
  await fillField(page, 'Password', password);
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Join').click();

  await expect(page.getByRole('tab', { name: 'Approvals' })).toBeVisible();
});

test('a forgotten password is reset with the e-mailed code', async ({ page }) => {
  const { email } = await createAccount({ roles: ['requester'] });
  await launchApp(page);
  await getButton(page, 'Forgot your password?').click();
  await fillField(page, 'E-mail', email);
  await getButton(page, 'Send code').click();

  await fillField(page, 'Code from the e-mail', await readMailedCode(email));
  await fillField(page, 'New password', PASSWORD);
  await getButton(page, 'Save and sign in').click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('deleting the account returns to Sign in', async ({ page }) => {
  const account = await createAccount({ roles: ['supplier'] });
  await signIn(page, account);
  await openScreen(page, 'DeleteAccount');

  await getButton(page, 'Delete account').click();
  await fillField(page, 'Password', account.password);
  await getButton(page, 'Delete for good').click();

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
});
