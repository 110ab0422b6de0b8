import type { Schema } from '@/services/apiTypes';
import { callApi, createAccount, createFixture, type TestAccount } from '../support/api';
import { openScreen, setOffline } from '../support/app';
import {
  createSiteAt,
  createUnitNear,
  postOffer,
  postRequest,
  type TestSite,
  type TestUnit,
} from '../support/requests';
import { EMPTY_PAGE, stubResponse } from '../support/requestStates';
import { addButtonPress, captureScene, captureScreenStates, type SceneContext } from '../support/scenes';

/** At sea, so that these scenes' units are not candidates in the demo data's requests. */
const SITE_LOCATION = { lat: 33.5, lng: 128.5 };
const TERMS = {
  signalman: true,
  transportFee: 150_000,
  notes: '2번 게이트로 진입해 주세요. 좁은 바가지도 필요합니다.',
};

interface Job {
  site: TestSite;
  requestId: string;
  unit: TestUnit;
}

const createRequester = (): Promise<TestAccount> => createAccount({ roles: ['requester'] });
const createSupplier = (): Promise<TestAccount> => createAccount({ roles: ['supplier'] });

async function createJob(requester: TestAccount): Promise<Job> {
  const site = await createSiteAt(requester, SITE_LOCATION);
  const unit = await createUnitNear(site, { companyName: '대진중기', distanceKm: 4.2 });
  return { site, unit, requestId: (await postRequest(requester, site, TERMS)).id };
}

async function createOfferedJob(requester: TestAccount): Promise<Job & { offerId: string }> {
  const job = await createJob(requester);
  return { ...job, offerId: await postOffer(requester, { id: job.requestId }, job.unit) };
}

async function createIncomingOffer(supplier: TestAccount): Promise<string> {
  const requester = await createRequester();
  const site = await createSiteAt(requester, SITE_LOCATION);
  await createFixture(supplier, 'operators');
  await createFixture(supplier, 'operators', { name: '최병호' });
  const { id } = await createFixture(supplier, 'equipment', { baseLat: site.lat + 0.08, baseLng: site.lng });
  return postOffer(requester, await postRequest(requester, site, TERMS), { id });
}

/** Scenes share a database, so the real list would also hold the other scenes' units. */
function listSampleCandidates(firstEquipmentId: string): Partial<Schema<'Candidate'>>[] {
  const candidates: Partial<Schema<'Candidate'>>[] = [
    { equipmentId: firstEquipmentId, supplierName: '대진중기', distanceKm: 4.2 },
    { equipmentId: 'second', supplierName: '한울중기', distanceKm: 8.7, dailyRate: 780_000 },
    { equipmentId: 'third', supplierName: '오산토목건설기계', distanceKm: 17.3, labels: ['documentExpires'] },
    { equipmentId: 'fourth', supplierName: '평택건기', distanceKm: 24, labels: ['noOperator'], allowedActions: [] },
  ];
  const defaults = { model: 'DX140LC-7', tonnage: 14, dailyRate: 750_000, operatorSurname: '박' };
  return candidates.map((candidate) => ({
    ...defaults,
    verification: 'verified',
    labels: [],
    allowedActions: ['sendOffer'],
    ...candidate,
  }));
}

async function openCandidates({ page, account }: SceneContext): Promise<void> {
  const { requestId, offerId, unit } = await createOfferedJob(account);
  await callApi(unit.supplier, 'POST', `/offers/${offerId}/decline`);
  await stubResponse(page, '/requests/*/candidates', { items: listSampleCandidates(unit.id), nextCursor: null });
  await openScreen(page, 'RequestDetail', { requestId });
}

async function openForm({ page, account }: SceneContext): Promise<void> {
  const { unit } = await createJob(account);
  await openScreen(page, 'NewRequest', { equipmentId: unit.id });
}

async function openOfferedRequest({ page, account }: SceneContext): Promise<void> {
  const { requestId } = await createOfferedJob(account);
  await openScreen(page, 'RequestDetail', { requestId });
}

async function openIncomingOffer({ page, account }: SceneContext): Promise<void> {
  await openScreen(page, 'OfferDetail', { offerId: await createIncomingOffer(account) });
}

captureScreenStates('request-list', {
  login: 'requester',
  request: '/requests',
  emptyResponse: EMPTY_PAGE,
  open: ({ page }) => openScreen(page, 'Main', { screen: 'Jobs', params: { segment: 'requests' } }),
});

captureScreenStates('new-request', {
  login: 'requester',
  request: '/request-draft',
  open: ({ page }) => openScreen(page, 'NewRequest'),
});
captureScene('new-request-no-sites', { login: createRequester, open: ({ page }) => openScreen(page, 'NewRequest') });
captureScene('new-request-unit', { login: createRequester, open: openForm });
captureScene('new-request-invalid', {
  login: 'requester',
  async open({ page, t }) {
    await openScreen(page, 'NewRequest');
    await page.getByRole('button', { name: t('requests.form.submit') }).click();
  },
});
captureScene('new-request-terms', {
  login: createRequester,
  async open(context) {
    await openForm(context);
    const { page, t } = context;
    await page.getByRole('button', { name: t('requests.form.terms') }).click();
    await page.getByText(t('requests.form.fuelPayer'), { exact: true }).evaluate((label) => label.scrollIntoView());
  },
});
captureScene('new-request-hours-sheet', {
  login: 'requester',
  open: addButtonPress(
    ({ page }) => openScreen(page, 'NewRequest'),
    (t) => t('requests.terms.hours'),
  ),
});
captureScene('new-request-site-sheet', {
  login: 'requester',
  async open({ page, t }) {
    await openScreen(page, 'NewRequest');
    await page
      .getByRole('button', { name: new RegExp(`^${t('requests.form.site')}`) })
      .first()
      .click();
  },
});
captureScene('new-request-disconnected', {
  login: 'requester',
  async open({ page, t }) {
    await openScreen(page, 'NewRequest');
    await page.getByRole('button', { name: t('requests.form.submit') }).waitFor();
    await setOffline(page, true);
  },
});

captureScreenStates('request-detail', { login: createRequester, request: '/requests/*', open: openCandidates });
captureScene('request-picked', {
  login: createRequester,
  async open(context) {
    await openCandidates(context);
    await context.page.getByRole('radio', { name: '한울중기' }).click();
  },
});
captureScene('request-send-offer', {
  login: createRequester,
  async open(context) {
    await openCandidates(context);
    const { page, t } = context;
    const name = '오산토목건설기계';
    await page.getByRole('radio', { name }).click();
    await page.getByRole('button', { name: t('requests.candidates.sendTo', { name }) }).click();
  },
});
captureScene('request-no-matches', {
  login: createRequester,
  async open({ page, account }) {
    const site = await createSiteAt(account, SITE_LOCATION);
    const request = await postRequest(account, site, { kind: 'crane', capacity: 50, offeredRate: 1_100_000 });
    await openScreen(page, 'RequestDetail', { requestId: request.id });
  },
});
captureScene('request-radius-sheet', {
  login: createRequester,
  open: addButtonPress(openCandidates, (t) => t('requests.candidates.widen')),
});
captureScene('request-offered', { login: createRequester, open: openOfferedRequest });
captureScene('request-withdraw-sheet', {
  login: createRequester,
  open: addButtonPress(openOfferedRequest, (t) => t('requests.detail.withdraw')),
});
captureScene('request-cancel-sheet', {
  login: createRequester,
  open: addButtonPress(openOfferedRequest, (t) => t('requests.detail.cancel')),
});
captureScene('request-matched', {
  login: createRequester,
  async open({ page, account }) {
    const { requestId, offerId, unit } = await createOfferedJob(account);
    await callApi(unit.supplier, 'POST', `/offers/${offerId}/accept`);
    await openScreen(page, 'RequestDetail', { requestId });
  },
});
captureScene('request-cancelled', {
  login: createRequester,
  async open({ page, account }) {
    const { requestId } = await createOfferedJob(account);
    await callApi(account, 'POST', `/requests/${requestId}/cancel`);
    await openScreen(page, 'RequestDetail', { requestId });
  },
});

captureScreenStates('offer-list', {
  login: 'supplier',
  request: '/offers',
  emptyResponse: EMPTY_PAGE,
  open: ({ page }) => openScreen(page, 'Main', { screen: 'Jobs', params: { segment: 'offers' } }),
});
captureScene('offer-list-past', {
  login: createSupplier,
  async open({ page, account, t }) {
    await callApi(account, 'POST', `/offers/${await createIncomingOffer(account)}/decline`);
    await openScreen(page, 'Main', { screen: 'Jobs' });
    await page.getByRole('button', { name: t('requests.offers.closed') }).click();
  },
});
captureScreenStates('offer-detail', {
  login: createSupplier,
  request: '/offers/*',
  open: openIncomingOffer,
});
captureScene('offer-terms', {
  login: createSupplier,
  async open({ page, account, t }) {
    await openScreen(page, 'OfferDetail', { offerId: await createIncomingOffer(account) });
    await page.getByText(t('requests.offer.guarantee')).evaluate((label) => label.scrollIntoView());
  },
});
captureScene('offer-decline-sheet', {
  login: createSupplier,
  open: addButtonPress(openIncomingOffer, (t) => t('requests.offers.decline')),
});
