import type { Schema } from '@/services/apiTypes';
import { callApi, createAccount, getServerDate, type TestAccount } from './api';
import { createUnreadableIdCard, uploadImages } from './fleet';
import { createSiteAt, createUnitNear, postOffer, postRequest } from './requests';

export interface TestDispatch {
  requester: TestAccount;
  supplier: TestAccount;
  dispatchId: string;
}

interface DispatchOptions {
  requester?: TestAccount;
  /** Overrides for the body of `POST /requests`. */
  request?: object;
  unit?: Partial<Parameters<typeof createUnitNear>[1]>;
}

/** Away from the demo data and from the sites of the matching tests. */
const SITE_LOCATION = { lat: 37.49, lng: 130.87 };

/** Runs a request, an offer and its acceptance through the API. By default the hire starts in a week. */
export async function createDispatch(options: DispatchOptions = {}): Promise<TestDispatch> {
  const requester = options.requester ?? (await createAccount({ roles: ['requester'], displayName: '이서준' }));
  const site = await createSiteAt(requester, SITE_LOCATION);
  const unit = await createUnitNear(site, { companyName: '한울중기', distanceKm: 1, ...options.unit });
  const request = await postRequest(requester, site, options.request);
  const offerId = await postOffer(requester, request, unit);
  const { dispatchId } = await callApi<{ dispatchId: string }>(unit.supplier, 'POST', `/offers/${offerId}/accept`, {});
  // On a busy machine, the acceptance responds before its PDFs exist.
  await callApi(requester, 'POST', `/dispatches/${dispatchId}/retry-documents`);
  return { requester, supplier: unit.supplier, dispatchId };
}

/** Creates a hire that starts today, with a report whose photo needs the supplier's review. */
export async function createHireWithWithheldPhoto(): Promise<TestDispatch> {
  const date = await getServerDate();
  const hire = await createDispatch({ request: { startDate: date, endDate: await getServerDate(2) } });
  const { fileKey } = await uploadImages(hire.supplier, 'workPhoto', [await createUnreadableIdCard()]);
  const report = { date, dayType: 'full', hours: 8, overtime: 0, description: '맨홀 터파기', photoKey: fileKey };
  await callApi(hire.supplier, 'POST', `/dispatches/${hire.dispatchId}/work-reports`, report);
  return hire;
}

export function getDispatch(account: TestAccount, dispatchId: string): Promise<Schema<'Dispatch'>> {
  return callApi(account, 'GET', `/dispatches/${dispatchId}`);
}

export function createApprover({ companyId }: TestAccount): Promise<TestAccount> {
  return createAccount({ roles: ['approver'], displayName: '정하은', companyId });
}

/** Requests approval of the dispatch's contract, and returns the contract's id. */
export async function requestContractApproval({ requester, dispatchId }: TestDispatch): Promise<string> {
  const { contractDocId } = await getDispatch(requester, dispatchId);
  await callApi(requester, 'POST', `/documents/${contractDocId}/request-approval`);
  return contractDocId;
}
