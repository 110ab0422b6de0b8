import { expect, type Page } from '@playwright/test';
import sharp, { type Region } from 'sharp';
import type { Page as ApiPage, Schema } from '@/services/apiTypes';
import { callApi, createAccount, createFixture, getServerDate, type TestAccount } from './support/api';
import { getButton, openScreen, pickDateTime, pickFile, signIn } from './support/app';
import { createHireWithWithheldPhoto } from './support/dispatches';
import { API_URL } from './support/environment';
import {
  createUnreadableIdCard,
  drawBoxOverLastDigits,
  ID_CARD_PATH,
  ID_CARD_SIZE,
  LAST_DIGITS_REGION,
  uploadImages,
} from './support/fleet';
import { postRequest } from './support/requests';
import { test } from './support/test';

/** Where the ID card shows `900101-1`. */
const PREFIX_REGION = { left: 70, top: 260, width: 195, height: 38 };
const OCR_TIMEOUT = { timeout: 30_000 };

async function uploadFromCamera(page: Page) {
  await getButton(page, 'Camera').click();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Upload 1 file').click();
  await expect(getButton(page, 'Zoom or hide more')).toBeVisible(OCR_TIMEOUT);
}

async function readGreyPixels(image: Buffer | string, region: Region) {
  return [...(await sharp(image).resize(ID_CARD_SIZE).extract(region).greyscale().raw().toBuffer())];
}

function isDark(pixel: number) {
  return pixel < 70;
}

function measureFraction(pixels: number[], predicate: (pixel: number, index: number) => boolean) {
  return pixels.filter(predicate).length / pixels.length;
}

/** Asserts `900101-1******`: an untouched prefix, then a dark box with white asterisks. */
async function expectMaskedIdCard(image: Buffer) {
  const originalPrefix = await readGreyPixels(ID_CARD_PATH, PREFIX_REGION);
  const prefix = await readGreyPixels(image, PREFIX_REGION);
  const lastDigits = await readGreyPixels(image, LAST_DIGITS_REGION);
  expect(measureFraction(prefix, (pixel, index) => Math.abs(pixel - originalPrefix[index]!) > 60)).toBeLessThan(0.01);
  expect(measureFraction(lastDigits, isDark)).toBeGreaterThan(0.65);
  expect(measureFraction(lastDigits, (pixel) => pixel > 200)).toBeGreaterThan(0.02);
}

async function downloadStoredFile({ accessToken }: TestAccount, fileKey: string) {
  const response = await fetch(`${API_URL}/files/${fileKey}`, { headers: { Authorization: `Bearer ${accessToken}` } });
  return Buffer.from(await response.arrayBuffer());
}

test('acceptance check 1: a new supplier sees the empty state with an Add button', async ({ page }) => {
  await signIn(page, await createAccount({ roles: ['supplier'] }));
  await page.getByRole('tab', { name: 'Equipment' }).click();

  await expect(page.getByText('Register equipment to receive offers.')).toBeVisible();
  await getButton(page, 'Add equipment').click();
  await expect(page.getByRole('heading', { name: 'Add equipment' })).toBeVisible();
});

test('acceptance check 2: a unit without an inspection is pending with "inspection missing"', async ({ page }) => {
  await signIn(page, await createAccount({ roles: ['supplier'] }));
  await openScreen(page, 'EquipmentForm');
  await page.getByRole('radio', { name: 'Excavator' }).click();
  await getButton(page, 'Capacity').click();
  await getButton(page, '14 t (06)').click();
  await page.getByLabel('Model').fill('DX140LC-7');
  await page.getByLabel('Plate number').fill('경기 02 가 6817');
  await page.getByLabel('Daily rate').fill('750000');
  await getButton(page, 'Province').click();
  await page.getByRole('radio', { name: 'Seoul' }).click();
  await getButton(page, 'District').click();
  await page.getByRole('radio', { name: /Jongno/ }).click();
  await getButton(page, 'Save').click();

  await getButton(page, 'Upload registration').click();
  await uploadFromCamera(page);
  await getButton(page, 'Save').click();
  await getButton(page, /^Insurance missing/).click();
  await uploadFromCamera(page);
  await pickDateTime(getButton(page, 'Expiry date'), await getServerDate(200));
  await getButton(page, 'Save').click();

  await expect(page.getByText('2 of 3')).toBeVisible();
  await expect(page.getByText('Pending').filter({ visible: true })).toBeVisible();
  await expect(getButton(page, /missing/)).toHaveText([/^Inspection missing/]);
});

test('acceptance check 3: insurance dated yesterday makes the unit expired and unmatched', async ({ page }) => {
  const supplier = await createAccount({ roles: ['supplier'] });
  const requester = await createAccount({ roles: ['requester'] });
  // No other test has a unit within the radius of this site.
  const equipment = await createFixture(supplier, 'equipment', { baseLat: 34.68, baseLng: 125.42 });
  const site = await createFixture(requester, 'sites', { lat: 34.69, lng: 125.42 });
  const request = await postRequest(requester, site, {
    startDate: await getServerDate(1),
    endDate: await getServerDate(2),
  });
  const listCandidates = async () =>
    (await callApi<ApiPage<unknown>>(requester, 'GET', `/requests/${request.id}/candidates`)).items;
  expect(await listCandidates()).toHaveLength(1);

  await signIn(page, supplier);
  await openScreen(page, 'OwnEquipment', { equipmentId: equipment.id });
  await getButton(page, /^Insurance/).click();
  await getButton(page, 'Renew').click();
  await uploadFromCamera(page);
  await expect(getButton(page, 'Replace')).toBeVisible(OCR_TIMEOUT);
  await pickDateTime(getButton(page, 'Expiry date'), await getServerDate(-1));
  await getButton(page, 'Save').click();

  await expect(page.getByText('Expired', { exact: true })).toBeVisible();
  await expect(getButton(page, /^Insurance expired on/)).toBeVisible();
  await signIn(page, requester);
  await openScreen(page, 'RequestDetail', { requestId: request.id });
  await expect(page.getByText('No verified units in this area')).toBeVisible();
});

test('acceptance check 4: an uploaded ID card is masked in the preview and in the stored file', async ({ page }) => {
  const supplier = await createAccount({ roles: ['supplier'] });
  const input = { name: '홍길동', licenseKinds: ['crane'], hasConsent: true };
  const operator = await callApi(supplier, 'POST', '/my/operators', input);
  await signIn(page, supplier);
  await openScreen(page, 'OwnOperator', { operatorId: operator.id });

  await getButton(page, /^ID card missing/).click();
  await pickFile(getButton(page, 'Library'), ID_CARD_PATH);
  await getButton(page, 'Upload 1 file').click();

  await expect(page.getByText('ID number hidden')).toBeVisible(OCR_TIMEOUT);
  const previewBytes = await page
    .getByAltText('ID card, page 1 of 1')
    .evaluate(async (image: HTMLImageElement) => [...new Uint8Array(await (await fetch(image.src)).arrayBuffer())]);
  await expectMaskedIdCard(Buffer.from(previewBytes));

  await getButton(page, 'Save').click();
  await expect(page.getByText('ID card saved')).toBeVisible();
  const { requiredDocuments } = await callApi<Schema<'OwnOperator'>>(supplier, 'GET', `/my/operators/${operator.id}`);
  const { maskStatus, fileKey } = requiredDocuments.find(({ docType }) => docType === 'idCard')!.document!;
  expect(maskStatus).toBe('masked');
  await expectMaskedIdCard(await downloadStoredFile(supplier, fileKey));
});

test('a box drawn on a zoomed, unreadable ID card is burned in where it was drawn', async ({ page }) => {
  const supplier = await createAccount({ roles: ['supplier'] });
  const operator = await createFixture(supplier, 'operators');
  const { fileKey } = await uploadImages(supplier, 'idCard', [await createUnreadableIdCard()]);
  await signIn(page, supplier);
  await openScreen(page, 'QualDoc', { subjectType: 'operator', subjectId: operator.id, docType: 'idCard', fileKey });
  const pageImage = page.getByAltText(/^Document page/);
  await pageImage.waitFor();

  await getButton(page, 'Zoom in').click();
  await drawBoxOverLastDigits(pageImage);
  await getButton(page, 'Hide number').click();

  await expect(page.getByText('ID number hidden')).toBeVisible();
  const storedFile = await downloadStoredFile(supplier, fileKey);
  expect(measureFraction(await readGreyPixels(storedFile, LAST_DIGITS_REGION), isDark)).toBeGreaterThan(0.65);
  expect(measureFraction(await readGreyPixels(storedFile, PREFIX_REGION), isDark)).toBe(0);
});

test('a withheld work photo reaches the site once the supplier has hidden its number', async ({ page }) => {
  const { requester, supplier, dispatchId } = await createHireWithWithheldPhoto();
  const getSiteReport = async () =>
    (await callApi<Schema<'WorkReportList'>>(requester, 'GET', `/dispatches/${dispatchId}/work-reports`)).items[0]!;
  expect(await getSiteReport()).toMatchObject({ isPhotoWithheld: true });
  await signIn(page, supplier);

  await page.getByText('Check site photo for an ID number').click();
  await drawBoxOverLastDigits(page.getByAltText(/^Document page/));
  await getButton(page, 'Hide number').click();

  await expect(page.getByTestId('mask-canvas')).toBeHidden();
  await expect(page.getByText('Check site photo for an ID number')).toBeHidden();
  const photo = await downloadStoredFile(requester, (await getSiteReport()).photoKey!);
  expect(measureFraction(await readGreyPixels(photo, LAST_DIGITS_REGION), isDark)).toBeGreaterThan(0.65);
});
