import { expect } from '@playwright/test';
import { createAccount, createFixture } from './support/api';
import { launchApp, setOffline, signIn } from './support/app';
import { test } from './support/test';

const MODEL = 'OFFLINE-12';

test('acceptance check 12: offline, Home shows the cached list and New request needs a connection', async ({
  page,
}) => {
  await createFixture(await createAccount({ roles: ['supplier'] }), 'equipment', { model: MODEL });
  await signIn(page, await createAccount({ roles: ['requester'] }));
  // The cache is written at most once a second.
  await page.waitForFunction((model) => JSON.stringify(localStorage).includes(model), MODEL);

  await setOffline(page, true);
  await launchApp(page);

  await expect(page.getByText(/^Offline – last updated \d\d:\d\d$/)).toBeVisible();
  await expect(page.getByText(MODEL)).toBeVisible();

  await page.getByRole('button', { name: 'New request' }).click();

  await expect(page.getByRole('alert').filter({ hasText: 'Reconnect to make a new request.' })).toContainText(
    'Needs connection',
  );
});
