import { expect } from '@playwright/test';
import { createAccount, createFixture, getItemId, getServerDate, type TestAccount } from './support/api';
import { launchApp, signIn } from './support/app';
import { postOffer, postRequest } from './support/requests';
import { test } from './support/test';

const SITE_NAME = 'Ulleung Harbour';
const [LATITUDE, LONGITUDE] = [37.48, 130.9];

async function sendOffer(supplier: TestAccount) {
  const requester = await createAccount({ roles: ['requester'] });
  const site = await createFixture(requester, 'sites', { name: SITE_NAME, lat: LATITUDE, lng: LONGITUDE });
  const unit = await createFixture(supplier, 'equipment', { baseLat: LATITUDE, baseLng: LONGITUDE });
  await createFixture(supplier, 'operators');
  const date = await getServerDate(3);
  const request = await postRequest(requester, site, { startDate: date, endDate: date });
  await postOffer(requester, request, unit);
}

test('an alert from background fetch opens the new offer', async ({ page }) => {
  const supplier = await createAccount({ roles: ['supplier'] });
  await signIn(page, supplier);
  await page.getByText('Nothing is waiting for you').waitFor();
  await sendOffer(supplier);

  await page.evaluate(async () => {
    const { backgroundFetch, notifications } = window.previewControls;
    await backgroundFetch.runTask();
    notifications.pressNotification(notifications.displayed[0]!);
  });

  await expect(page.getByRole('button', { name: 'Accept and sign' })).toBeVisible();
});

test("the tab badge counts Home's tasks", async ({ page }) => {
  const supplier = await createAccount({ roles: ['supplier'] });
  await sendOffer(supplier);

  await signIn(page, supplier);

  await expect(page.getByRole('button', { name: /^Answer offer/ })).toContainText(SITE_NAME);
  await expect(page.getByRole('tab', { name: 'Jobs' })).toContainText('1');
});

test('a link that launches the app opens after sign-in', async ({ page }) => {
  const supplier = await createAccount({ roles: ['supplier'] });
  await sendOffer(supplier);
  const offerId = await getItemId(supplier, '/offers');
  await launchApp(page, { link: `jangbiro://offers/${offerId}` });

  await page.getByLabel(/^Phone/).fill(supplier.email);
  await page.getByLabel('Password', { exact: true }).fill(supplier.password);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('button', { name: 'Accept and sign' })).toBeVisible();
});
