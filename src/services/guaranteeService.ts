import { api } from './api';
import type { Schema } from './apiTypes';

export type Guarantee = Schema<'Guarantee'>;

export function fetchGuarantee(dispatchId: string, signal: AbortSignal): Promise<Guarantee> {
  return api.get('/dispatches/{id}/guarantee', { path: { id: dispatchId }, signal });
}

export function setGuaranteeFiled(dispatchId: string, isFiled: boolean): Promise<void> {
  const options = { path: { id: dispatchId } };
  return isFiled
    ? api.put('/dispatches/{id}/guarantee/filing', options)
    : api.delete('/dispatches/{id}/guarantee/filing', options);
}
