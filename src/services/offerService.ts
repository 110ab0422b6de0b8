import { api } from './api';
import type { Page, RequestBody, Schema } from './apiTypes';
import type { DispatchRequest } from './requestService';

export type Offer = Schema<'Offer'>;
export type OfferSummary = Schema<'OfferSummary'>;
export type SentOffer = Schema<'SentOffer'>;
export type Acceptance = Schema<'Acceptance'>;
export type OfferInput = RequestBody<'post', '/requests/{id}/offers'>;
export type OfferState = 'open' | 'closed';

export function fetchOffers(
  state: OfferState,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<OfferSummary>> {
  return api.get('/offers', { query: { state, cursor }, signal });
}

export function fetchOffer(id: string, signal: AbortSignal): Promise<Offer> {
  return api.get('/offers/{id}', { path: { id }, signal });
}

export function sendOffer(requestId: string, body: OfferInput): Promise<DispatchRequest> {
  return api.post('/requests/{id}/offers', { path: { id: requestId }, body });
}

export function withdrawOffer(id: string): Promise<DispatchRequest> {
  return api.post('/offers/{id}/withdraw', { path: { id } });
}

export function declineOffer(id: string): Promise<Offer> {
  return api.post('/offers/{id}/decline', { path: { id } });
}

export function acceptOffer(id: string, operatorId: string): Promise<Acceptance> {
  return api.post('/offers/{id}/accept', { path: { id }, body: { operatorId } });
}
