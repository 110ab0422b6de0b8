import { api } from './api';
import type { RequestBody, RequestQuery, Schema } from './apiTypes';

export type CalendarEntry = Schema<'CalendarEntry'>;
export type UnavailableDatesInput = RequestBody<'post', '/unavailable-dates'>;

export async function fetchCalendarEntries(
  query: RequestQuery<'/my/calendar'>,
  signal: AbortSignal,
): Promise<CalendarEntry[]> {
  return (await api.get('/my/calendar', { query, signal })).items;
}

export function addUnavailableDates(body: UnavailableDatesInput): Promise<CalendarEntry> {
  return api.post('/unavailable-dates', { body });
}

export function deleteUnavailableDates(id: string): Promise<void> {
  return api.delete('/unavailable-dates/{id}', { path: { id } });
}
