import { api } from './api';
import type { Page, RequestBody, Schema } from './apiTypes';

export type OwnEquipment = Schema<'OwnEquipment'>;
export type OwnOperator = Schema<'OwnOperator'>;
export type EquipmentInput = RequestBody<'post', '/my/equipment'>;
export type OperatorInput = RequestBody<'post', '/my/operators'>;

/** A unit or an operator: what qualification documents and unavailable dates belong to. */
export type Subject = OwnEquipment | OwnOperator;

export interface SubjectKey {
  subjectType: Schema<'SubjectType'>;
  subjectId: string;
}

export function fetchFleetSummary(signal: AbortSignal): Promise<Schema<'FleetSummary'>> {
  return api.get('/my/fleet', { signal });
}

export function fetchOwnEquipmentPage(cursor: string | undefined, signal: AbortSignal): Promise<Page<OwnEquipment>> {
  return api.get('/my/equipment', { query: { cursor }, signal });
}

export function fetchOwnEquipment(id: string, signal: AbortSignal): Promise<OwnEquipment> {
  return api.get('/my/equipment/{id}', { path: { id }, signal });
}

/** Adds a unit when `id` is undefined. */
export function saveEquipment(id: string | undefined, body: EquipmentInput): Promise<OwnEquipment> {
  return id ? api.put('/my/equipment/{id}', { path: { id }, body }) : api.post('/my/equipment', { body });
}

export function setEquipmentActive(id: string, active: boolean): Promise<OwnEquipment> {
  return api.put('/my/equipment/{id}/active', { path: { id }, body: { active } });
}

export function fetchOwnOperatorPage(cursor: string | undefined, signal: AbortSignal): Promise<Page<OwnOperator>> {
  return api.get('/my/operators', { query: { cursor }, signal });
}

export function fetchOwnOperator(id: string, signal: AbortSignal): Promise<OwnOperator> {
  return api.get('/my/operators/{id}', { path: { id }, signal });
}

/** Adds an operator when `id` is undefined. */
export function saveOperator(id: string | undefined, body: OperatorInput): Promise<OwnOperator> {
  return id ? api.put('/my/operators/{id}', { path: { id }, body }) : api.post('/my/operators', { body });
}

export function fetchSubject({ subjectType, subjectId }: SubjectKey, signal: AbortSignal): Promise<Subject> {
  return subjectType === 'equipment' ? fetchOwnEquipment(subjectId, signal) : fetchOwnOperator(subjectId, signal);
}

export function deleteSubject({ subjectType, subjectId }: SubjectKey): Promise<void> {
  const options = { path: { id: subjectId } };
  return subjectType === 'equipment'
    ? api.delete('/my/equipment/{id}', options)
    : api.delete('/my/operators/{id}', options);
}
