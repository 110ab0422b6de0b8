import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  addUnavailableDates,
  deleteUnavailableDates,
  fetchCalendarEntries,
  type CalendarEntry,
  type UnavailableDatesInput,
} from '@/services/availabilityService';
import type { SubjectKey } from '@/services/fleetService';
import { useAction, type Action, type ActionOptions } from './useAction';

export function useCalendarEntries(subjectKey: SubjectKey, month: string): UseQueryResult<CalendarEntry[]> {
  const query = { ...subjectKey, month };
  return useQuery({ queryKey: ['calendar', query], queryFn: ({ signal }) => fetchCalendarEntries(query, signal) });
}

export function useAddUnavailableDates(
  options: ActionOptions<CalendarEntry, UnavailableDatesInput>,
): Action<UnavailableDatesInput> {
  return useAction(addUnavailableDates, options);
}

export function useDeleteUnavailableDates(): Action<string> {
  return useAction(deleteUnavailableDates);
}
