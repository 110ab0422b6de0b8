import type { Schema } from '@/services/apiTypes';

export type DayType = Schema<'DayType'>;

export const DAY_TYPES: DayType[] = ['full', 'half', 'notWorked'];

/** What the form suggests when a day type is chosen. */
export const DEFAULT_HOURS: Record<DayType, number> = { full: 8, half: 4, notWorked: 0 };
