import { DEFAULT_HOURS, type DayType } from '@/constants/workReports';
import type { Schema } from '@/services/apiTypes';
import type { ReportDraft } from '@/services/reportQueue';
import type { ReportDay } from './reportDays';
import type { PhotoSource } from './WorkPhoto';

export interface ReportFormValues {
  date: string;
  dayType: DayType;
  hours: number;
  overtime: number;
  description: string;
  photo: PhotoSource | null;
}

/** Starts from the day's unsent report, else its report on the server, else a full day. */
export function getInitialValues({ date, report, queuedReport }: ReportDay): ReportFormValues {
  const content = queuedReport?.input ?? report;
  if (!content) return { date, dayType: 'full', hours: DEFAULT_HOURS.full, overtime: 0, description: '', photo: null };

  const { dayType, hours, overtime, description, photoKey } = content;
  const storedPhoto = photoKey ? { key: photoKey } : null;
  const photo = queuedReport?.photo ? { file: queuedReport.photo } : storedPhoto;
  return { date, dayType, hours, overtime, description, photo };
}

export function createDraft(
  dispatch: Schema<'Dispatch'>,
  { photo, ...fields }: ReportFormValues,
  replacesVersion: number | undefined,
): ReportDraft {
  return {
    dispatchId: dispatch.id,
    siteName: dispatch.terms.site.name,
    input: { ...fields, photoKey: photo && 'key' in photo ? photo.key : null, replacesVersion },
    photo: photo && 'file' in photo ? photo.file : null,
  };
}
