import { expect, type Page } from '@playwright/test';
import { advanceClock, callApi, createAccount, getServerDate, type TestAccount } from './support/api';
import { pickDateTime, signIn } from './support/app';
import { createSiteAt, createUnitNear, postOffer, postRequest, type TestSite } from './support/requests';
import { test } from './support/test';

/** Each test has its own longitude, 45 km from the next, so that it sees no other test's units. */
async function createRequesterWithSite(lng: number): Promise<{ requester: TestAccount; site: TestSite }> {
  const requester = await createAccount({ roles: ['requester'] });
  return { requester, site: await createSiteAt(requester, { lat: 33.8, lng }) };
}

async function fillRequestForm(page: Page, kind: string, capacity: string): Promise<void> {
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await page.getByRole('button', { name: 'New request' }).last().click();
  await page.getByRole('radio', { name: kind }).click();
  await page.getByRole('button', { name: /^Capacity/ }).click();
  await page.getByRole('button', { name: capacity, exact: true }).click();
  await page.getByLabel('Daily rate you offer').fill('750000');
}

async function sendOfferTo(page: Page, supplierName: string): Promise<void> {
  await page.getByRole('radio', { name: supplierName }).click();
  await page.getByRole('button', { name: `Send offer to ${supplierName}` }).click();
  await page.getByRole('button', { name: 'Sign and send' }).click();
  await expect(page.getByRole('button', { name: 'Withdraw offer' })).toBeVisible();
}

async function acceptIncomingOffer(page: Page, supplier: TestAccount): Promise<void> {
  await signIn(page, supplier);
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await page.getByRole('button', { name: 'Accept', exact: true }).click();
  await page.getByRole('button', { name: 'Accept and sign' }).click();
  await page.getByRole('tab', { name: 'Documents' }).click();
}

test('acceptance check 5: only the crane within the 30 km radius is listed', async ({ page }) => {
  const { requester, site } = await createRequesterWithSite(126);
  await createUnitNear(site, { companyName: 'Near Crane', distanceKm: 20, kind: 'crane', tonnage: 25 });
  await createUnitNear(site, { companyName: 'Far Crane', distanceKm: 50, kind: 'crane', tonnage: 25 });
  await signIn(page, requester);

  await fillRequestForm(page, 'Crane', '25 t');
  await page.getByRole('button', { name: 'Find units' }).click();

  await expect(page.getByText('1 unit within 30 km')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([/20\.0.*Near Crane/]);
});

test('acceptance check 6: a unit dispatched on 1–5 June is not a candidate for 4–6 June', async ({ page }) => {
  const { requester, site } = await createRequesterWithSite(126.5);
  const year = Number((await getServerDate()).slice(0, 4)) + 1;
  const documentsValidUntil = `${year}-12-31`;
  const bookedUnit = await createUnitNear(site, { companyName: 'Booked Heavy', distanceKm: 5, documentsValidUntil });
  await createUnitNear(site, { companyName: 'Free Heavy', distanceKm: 10, documentsValidUntil });
  const request = await postRequest(requester, site, { startDate: `${year}-06-01`, endDate: `${year}-06-05` });
  await callApi(bookedUnit.supplier, 'POST', `/offers/${await postOffer(requester, request, bookedUnit)}/accept`, {});
  await signIn(page, requester);

  await fillRequestForm(page, 'Excavator', '14 t (06)');
  await pickDateTime(page.getByRole('button', { name: /^Start date/ }), `${year}-06-04`);
  await pickDateTime(page.getByRole('button', { name: /^End date/ }), `${year}-06-06`);
  await page.getByRole('button', { name: 'Find units' }).click();

  await expect(page.getByText('1 unit within 30 km')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([/Free Heavy/]);
});

test('acceptance check 7: accepting schedules the dispatch with three version-1 drafts', async ({ page }) => {
  const { requester, site } = await createRequesterWithSite(127);
  const unit = await createUnitNear(site, { companyName: 'Hanul Heavy', distanceKm: 8 });
  await postOffer(requester, await postRequest(requester, site), unit);

  await acceptIncomingOffer(page, unit.supplier);

  await expect(page.getByText('Scheduled', { exact: true }).last()).toBeVisible();
  for (const title of ['Rental contract', 'Work plan', 'Real-name card']) {
    const row = page.getByRole('button', { name: title });
    await expect(row).toContainText('Version 1');
    await expect(row).toContainText('Draft');
  }
  await expect(page.getByRole('button', { name: 'Signalman form' })).toHaveCount(0);
});

test('acceptance check 8: a request with the signalman flag also gets a signalman form', async ({ page }) => {
  const { requester, site } = await createRequesterWithSite(127.5);
  const unit = await createUnitNear(site, { companyName: 'Hanul Heavy', distanceKm: 8 });
  await signIn(page, requester);
  await fillRequestForm(page, 'Excavator', '14 t (06)');
  await page.getByRole('switch', { name: 'Signalman needed' }).click();
  await page.getByRole('button', { name: 'Find units' }).click();
  await sendOfferTo(page, 'Hanul Heavy');

  await acceptIncomingOffer(page, unit.supplier);

  await expect(page.getByRole('button', { name: 'Signalman form' })).toContainText('Version 1');
});

test('acceptance check 10: after 12 hours the offer is lapsed and another candidate can be picked', async ({
  page,
}) => {
  const { requester, site } = await createRequesterWithSite(128);
  const unansweredUnit = await createUnitNear(site, { companyName: 'Daejin Machinery', distanceKm: 4 });
  await createUnitNear(site, { companyName: 'Hanul Heavy', distanceKm: 8 });
  await postOffer(requester, await postRequest(requester, site), unansweredUnit);
  await advanceClock(12);
  await signIn(page, requester);

  await page.getByRole('tab', { name: 'Jobs' }).click();
  await page
    .getByRole('button', { name: /^Excavator 14 t/ })
    .last()
    .click();

  await expect(page.getByRole('radio', { name: 'Daejin Machinery' })).toContainText('Offer lapsed');
  await sendOfferTo(page, 'Hanul Heavy');
});
