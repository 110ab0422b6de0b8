import type { RootStackParams } from './types';

export const DEEP_LINK_PREFIX = 'jangbiro://';

export type DeepLinkRoute = {
  [Name in keyof RootStackParams]: { name: Name; params: RootStackParams[Name] };
}[keyof RootStackParams];

const ID = '([0-9a-f-]{36})';

/** Any app or web page can open a link, so a link only selects a screen and never performs an action. */
const ROUTE_BUILDERS: Record<string, (id: string, date?: string) => DeepLinkRoute> = {
  'invitations/([\\w-]{1,64})': (code) => ({ name: 'JoinCompany', params: { code } }),
  [`offers/${ID}`]: (offerId) => ({ name: 'OfferDetail', params: { offerId } }),
  [`requests/${ID}`]: (requestId) => ({ name: 'RequestDetail', params: { requestId } }),
  [`documents/${ID}`]: (documentId) => ({ name: 'DocumentViewer', params: { documentId } }),
  [`dispatches/${ID}`]: (dispatchId) => ({ name: 'DispatchDetail', params: { dispatchId, tab: 'overview' } }),
  [`dispatches/${ID}/guarantee`]: (dispatchId) => ({
    name: 'DispatchDetail',
    params: { dispatchId, tab: 'overview', isGuaranteeFirst: true },
  }),
  [`dispatches/${ID}/reports`]: (dispatchId) => ({ name: 'DispatchDetail', params: { dispatchId, tab: 'reports' } }),
  [`dispatches/${ID}/reports/(\\d{4}-\\d{2}-\\d{2})`]: (dispatchId, date) => ({
    name: 'WorkReportForm',
    params: { dispatchId, date },
  }),
  [`work-photos/${ID}`]: (fileKey) => ({ name: 'WorkPhoto', params: { fileKey } }),
  [`my/equipment/${ID}`]: (equipmentId) => ({ name: 'OwnEquipment', params: { equipmentId } }),
  [`my/operators/${ID}`]: (operatorId) => ({ name: 'OwnOperator', params: { operatorId } }),
};

/** Returns undefined for a URL that names no screen. */
export function parseDeepLink(url: string): DeepLinkRoute | undefined {
  for (const [pathPattern, buildRoute] of Object.entries(ROUTE_BUILDERS)) {
    const [, id, date] = new RegExp(`^${DEEP_LINK_PREFIX}${pathPattern}/?$`).exec(url) ?? [];
    if (id) return buildRoute(id, date);
  }
  return undefined;
}
