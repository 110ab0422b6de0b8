import { readFile } from 'node:fs/promises';
import type { Schema } from '@/services/apiTypes';
import { callApi, createAccount, createFixture, getItemId, getServerDate, type TestAccount } from '../support/api';
import { enableDeviceSetting, getButton, openScreen, pickFile } from '../support/app';
import { createUnreadableIdCard, drawBoxOverLastDigits, ID_CARD_PATH, uploadImages } from '../support/fleet';
import { holdRequests, stubResponse } from '../support/requestStates';
import { captureScene, captureScreenStates, type SceneContext } from '../support/scenes';

type OwnEquipment = Schema<'OwnEquipment'>;

function createSupplier(): Promise<TestAccount> {
  return createAccount({ roles: ['supplier'], displayName: '박상철' });
}

/** Adds a verified unit, and then moves its insurance's last day or, for null, deletes its inspection. */
async function addUnit(account: TestAccount, overrides: object, insuranceDayCount: number | null): Promise<void> {
  const { id } = await createFixture(account, 'equipment', overrides);
  const { requiredDocuments } = await callApi<OwnEquipment>(account, 'GET', `/my/equipment/${id}`);
  const [, inspection, insurance] = requiredDocuments.map(({ document }) => document!);
  if (insuranceDayCount === null) await callApi(account, 'DELETE', `/qual-docs/${inspection!.id}`);
  else
    await callApi(account, 'POST', '/qual-docs', { ...insurance, expiresOn: await getServerDate(insuranceDayCount) });
}

async function createSupplierWithFleet(): Promise<TestAccount> {
  const account = await createSupplier();
  await addUnit(account, { kind: 'dump', tonnage: 25.5, plateNo: '경기06다7731' }, -3);
  await addUnit(account, { kind: 'aerial', tonnage: 3.5, plateNo: '경기87바5520' }, 18);
  await addUnit(account, { kind: 'forklift', tonnage: 4.5, plateNo: '경기04나2093' }, null);
  await addUnit(account, { kind: 'excavator', tonnage: 14, plateNo: '경기02가4817' }, 170);
  await createFixture(account, 'operators', { licenseKinds: ['excavator', 'aerial'] });
  await callApi(account, 'POST', '/my/operators', { name: '이정훈', licenseKinds: ['dump'], hasConsent: true });
  return account;
}

async function openOperator({ page, account }: SceneContext): Promise<void> {
  await openScreen(page, 'OwnOperator', { operatorId: await getItemId(account, '/my/operators') });
}

async function openUploadSheet(context: SceneContext): Promise<void> {
  await openOperator(context);
  await context.page.getByRole('button', { name: context.t('common.qualDocTypes.idCard') }).click();
}

async function pickTwoPhotos(context: SceneContext): Promise<void> {
  await openUploadSheet(context);
  await pickFile(getButton(context.page, context.t('fleet.upload.library')), ID_CARD_PATH);
  await getButton(context.page, context.t('fleet.upload.camera')).click();
  await getButton(context.page, context.t('common.photo.shutter')).click();
}

async function openUpload({ page, account }: SceneContext, docType: Schema<'QualDocType'>, images: Buffer[]) {
  const { id: subjectId } = await createFixture(account, 'operators');
  const { fileKey, suggestedExpiresOn } = await uploadImages(account, docType, images);
  await openScreen(page, 'QualDoc', { subjectType: 'operator', subjectId, docType, fileKey, suggestedExpiresOn });
}

async function openCalendar({ page, account }: SceneContext): Promise<void> {
  await openScreen(page, 'Availability', {
    subjectType: 'equipment',
    subjectId: await getItemId(account, '/my/equipment'),
  });
}

const login = createSupplierWithFleet;

captureScreenStates('my-equipment', {
  login,
  request: '/my/equipment',
  open: ({ page }) => openScreen(page, 'Main', { screen: 'MyEquipment' }),
});
captureScene('my-equipment-empty', {
  login: createSupplier,
  open: ({ page }) => openScreen(page, 'Main', { screen: 'MyEquipment' }),
});
captureScreenStates('my-operators', {
  login,
  request: '/my/operators',
  open: ({ page }) => openScreen(page, 'Main', { screen: 'MyEquipment', params: { segment: 'operators' } }),
});
captureScene('my-operators-empty', {
  login: createSupplier,
  open: ({ page }) => openScreen(page, 'Main', { screen: 'MyEquipment', params: { segment: 'operators' } }),
});
captureScreenStates('own-equipment', {
  login,
  request: '/my/equipment/*',
  open: async ({ page, account }) =>
    openScreen(page, 'OwnEquipment', { equipmentId: await getItemId(account, '/my/equipment', 2) }),
});
captureScene('own-equipment-delete', {
  login,
  async open(context) {
    await openScreen(context.page, 'OwnEquipment', { equipmentId: await getItemId(context.account, '/my/equipment') });
    await getButton(context.page, context.t('fleet.equipment.delete')).click();
  },
});
captureScene('own-operator', { login, open: openOperator });
captureScene('equipment-form', { login: createSupplier, open: ({ page }) => openScreen(page, 'EquipmentForm') });
captureScene('equipment-form-capacity', {
  login: createSupplier,
  async open(context) {
    await openScreen(context.page, 'EquipmentForm');
    await getButton(context.page, context.t('common.capacity')).click();
  },
});
captureScene('equipment-form-no-base', {
  login: createSupplier,
  async open(context) {
    const { page, t } = context;
    await openScreen(page, 'EquipmentForm');
    await getButton(context.page, t('common.capacity')).click();
    await page.getByRole('button', { name: '(06)' }).click();
    await page.getByLabel(t('fleet.equipment.model')).fill('DX140LC-7');
    await page.getByLabel(t('fleet.equipment.plateNo')).fill('경기02가4817');
    await page.getByLabel(t('common.dailyRate')).fill('750000');
    await getButton(context.page, t('common.save')).click();
  },
});
captureScene('equipment-form-edit', {
  login,
  open: async ({ page, account }) =>
    openScreen(page, 'EquipmentForm', { equipmentId: await getItemId(account, '/my/equipment') }),
});
captureScene('operator-form', {
  login: createSupplier,
  async open({ page, t }) {
    await openScreen(page, 'OperatorForm');
    await page.getByRole('switch').click();
    await page.getByRole('checkbox', { name: t('common.kinds.excavator') }).click();
  },
});

captureScene('upload-sheet', { login, open: openUploadSheet });
captureScene('upload-pages', { login, open: pickTwoPhotos });
captureScene('upload-progress', {
  login,
  heldRequest: '/files',
  async open(context) {
    await holdRequests(context.page, '/files');
    await pickTwoPhotos(context);
    await getButton(context.page, context.t('fleet.upload.submit', { count: 2 })).click();
  },
});
captureScene('upload-refused', {
  login,
  async open(context) {
    await stubResponse(context.page, '/files', { status: 413, code: 'fileTooLarge' }, 413);
    await pickTwoPhotos(context);
    await getButton(context.page, context.t('fleet.upload.submit', { count: 2 })).click();
  },
});
captureScene('camera', {
  login,
  async open(context) {
    await openUploadSheet(context);
    await getButton(context.page, context.t('fleet.upload.camera')).click();
  },
});
captureScene('camera-denied', {
  login,
  async open(context) {
    await enableDeviceSetting(context.page, 'isMediaDenied');
    await openUploadSheet(context);
    await getButton(context.page, context.t('fleet.upload.camera')).click();
  },
});

captureScene('document-masked', {
  login: createSupplier,
  open: async (context) => openUpload(context, 'idCard', [await readFile(ID_CARD_PATH)]),
});
captureScene('document-needs-review', {
  login: createSupplier,
  async open(context) {
    await openUpload(context, 'license', [await createUnreadableIdCard(), await readFile(ID_CARD_PATH)]);
    await context.page.getByTestId('mask-canvas').waitFor();
    await getButton(context.page, context.t('common.close')).click();
  },
});
captureScene('mask-editor', {
  login: createSupplier,
  async open(context) {
    const { page, t } = context;
    await openUpload(context, 'idCard', [await createUnreadableIdCard()]);
    await drawBoxOverLastDigits(page.getByAltText(t('fleet.mask.canvas')));
  },
});

captureScreenStates('calendar', { login: 'supplier', request: '/my/calendar', open: openCalendar });
captureScene('calendar-selection', {
  login,
  async open(context) {
    const { page, account } = context;
    const subject = { subjectType: 'equipment', subjectId: await getItemId(account, '/my/equipment') };
    const dates = { startDate: await getServerDate(), endDate: await getServerDate(1) };
    await callApi(account, 'POST', '/unavailable-dates', { ...subject, ...dates });
    await openCalendar(context);
    await page.getByRole('button').filter({ hasText: /^\d+$/ }).nth(-3).click();
    await page.getByRole('button').filter({ hasText: /^\d+$/ }).last().click();
  },
});
