import { createAccount, createFixture, getItemId, type TestAccount } from '../support/api';
import { enableDeviceSetting, launchApp, openScreen, setOffline } from '../support/app';
import { EMPTY_PAGE } from '../support/requestStates';
import { captureScene, captureScreenStates, type SceneContext } from '../support/scenes';

const GYEONGGI = /^(Gyeonggi|경기)/;
const SUWON = /Suwon|수원시/;

async function pressButton({ page }: SceneContext, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

async function scrollToList({ page, t }: SceneContext): Promise<void> {
  // The task list changes the height of everything above the units.
  await page
    .getByRole('heading', { name: t('tasks.title') })
    .locator('..')
    .getByText(/\d/)
    .first()
    .waitFor();
  await page.getByRole('heading', { name: t('home.availableUnits') }).evaluate((heading) => {
    heading.parentElement?.scrollIntoView();
  });
}

async function openUnit({ page, account }: SceneContext): Promise<void> {
  await openScreen(page, 'EquipmentDetail', { equipmentId: await getItemId(account, '/equipment?kind=excavator') });
}

async function openProvince(context: SceneContext): Promise<void> {
  await openScreen(context.page, 'RegionMap');
  await context.page.getByTestId('map-area').getByRole('button', { name: GYEONGGI }).click();
}

/** Suwon is too close to its neighbours to have a marker of its own. */
async function openCluster(context: SceneContext): Promise<void> {
  await openProvince(context);
  await context.page.getByTestId('map-area').getByRole('button', { name: SUWON }).click();
}

async function openSavedSite({ page, account }: SceneContext): Promise<void> {
  await openScreen(page, 'SiteForm', { siteId: await getItemId(account, '/sites') });
}

async function createRequesterWithSite(): Promise<TestAccount> {
  const requester = await createAccount({ roles: ['requester'] });
  await createFixture(requester, 'sites');
  return requester;
}

captureScene('home', { login: 'requester' });
captureScene('home-supplier', { login: 'supplier' });
captureScene('home-approver', { login: 'approver' });
captureScene('home-new-account', { login: () => createAccount({ roles: ['requester', 'supplier'] }) });
captureScreenStates('home-list', {
  isViewportDependent: true,
  login: 'requester',
  request: '/equipment',
  emptyResponse: EMPTY_PAGE,
  open: scrollToList,
});
captureScene('home-districts', { login: 'requester', open: (context) => pressButton(context, GYEONGGI) });
captureScene('home-cached', {
  isViewportDependent: true,
  login: 'requester',
  async open(context) {
    await scrollToList(context);
    await context.page.getByText(context.t('common.verification.verified')).first().waitFor();
    await setOffline(context.page, true);
    await pressButton(context, new RegExp(`^${context.t('home.newRequestShort')}$`));
  },
});

for (const filter of ['kind', 'tonnage', 'dates'] as const) {
  captureScene(`filter-${filter}`, {
    login: 'requester',
    async open(context) {
      await pressButton(context, new RegExp(`^${context.t('common.kinds.excavator')} \\d+(대)?$`));
      await pressButton(context, new RegExp(`^${context.t(`home.filters.${filter}`)}$`));
    },
  });
}

captureScreenStates('map', {
  isViewportDependent: true,
  login: 'requester',
  request: '/equipment/counts',
  emptyResponse: { total: 0, byKind: {}, byRegion: {}, byDistrict: {} },
  open: ({ page }) => openScreen(page, 'RegionMap'),
});
captureScene('map-districts', { isViewportDependent: true, login: 'requester', open: openProvince });
captureScene('map-cluster', { isViewportDependent: true, login: 'requester', open: openCluster });
captureScene('map-drawer', {
  isViewportDependent: true,
  login: 'requester',
  async open(context) {
    await openCluster(context);
    await context.page.getByRole('dialog').getByRole('button', { name: SUWON }).click();
  },
});
captureScene('map-unavailable', {
  login: 'requester',
  async open({ page }) {
    await enableDeviceSetting(page, 'isMapUnavailable');
    await launchApp(page);
    await page.getByRole('tab').first().waitFor();
    await openScreen(page, 'RegionMap');
  },
});

captureScreenStates('equipment-detail', { login: 'requester', request: '/equipment/*-*', open: openUnit });

captureScreenStates('sites', {
  login: 'requester',
  request: '/sites',
  emptyResponse: EMPTY_PAGE,
  open: ({ page }) => openScreen(page, 'Sites'),
});
captureScreenStates('site-form', { login: 'requester', request: '/sites/*', open: openSavedSite });
captureScene('site-form-invalid', {
  login: 'requester',
  async open(context) {
    await openScreen(context.page, 'SiteForm');
    await pressButton(context, context.t('common.save'));
  },
});
captureScene('site-form-discard', {
  login: 'requester',
  async open(context) {
    await openScreen(context.page, 'SiteForm');
    await context.page.getByRole('textbox', { name: context.t('sites.name'), exact: true }).fill('동탄 물류센터');
    await pressButton(context, context.t('common.close'));
  },
});
captureScene('site-form-province', {
  login: 'requester',
  async open(context) {
    await openScreen(context.page, 'SiteForm');
    await pressButton(context, context.t('common.location.province'));
  },
});
captureScene('site-delete', {
  login: createRequesterWithSite,
  async open(context) {
    await openSavedSite(context);
    await pressButton(context, context.t('sites.deleteSite'));
  },
});
