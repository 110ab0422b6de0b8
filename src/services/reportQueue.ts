import { nanoid } from 'nanoid/non-secure';
import { z } from 'zod/v3';
import { getAdapters } from '@/adapters/registry';
import type { LocalFile } from '@/adapters/types';
import { createSerialRunner } from '@/utils/createSerialRunner';
import { queryClient } from './queryClient';
import type { WorkReportInput } from './workReportService';

export interface ReportDraft {
  dispatchId: string;
  siteName: string;
  input: WorkReportInput;
  /** A photo on the device. `input.photoKey` is set once it has been uploaded. */
  photo: LocalFile | null;
}

export interface QueuedReport extends ReportDraft {
  /** Also the submission's idempotency key, so a replay after a lost response stores nothing twice. */
  id: string;
  /** The error code with which the server refused the report. It then waits for an edit. */
  refusalCode: string | null;
}

const queueSchema = z.array(
  z.object({
    id: z.string(),
    dispatchId: z.string(),
    siteName: z.string(),
    // A field that this schema does not list is still sent.
    input: z
      .object({
        date: z.string(),
        dayType: z.enum(['full', 'half', 'notWorked']),
        hours: z.number(),
        overtime: z.number(),
        description: z.string(),
        photoKey: z.string().nullish(),
        replacesVersion: z.number().optional(),
      })
      .passthrough(),
    photo: z.object({ uri: z.string(), name: z.string(), mimeType: z.string() }).nullable(),
    refusalCode: z.string().nullable(),
  }),
);

/** Serialises the read-modify-write cycles of the form and the replay. */
const runSerially = createSerialRunner();

/** Each account has its own queue, which survives signing out. */
function getStorageKey(userId: string): string {
  return `reportQueue:${userId}`;
}

export function getQueueQueryKey(userId: string): string[] {
  return ['reportQueue', userId];
}

/** Returns the reports in the order in which they were written. An unreadable queue rejects, so no update overwrites it. */
export async function readQueue(userId: string): Promise<QueuedReport[]> {
  const { storage, fileSystem } = getAdapters();
  const reports = queueSchema.parse(JSON.parse((await storage.getItem(getStorageKey(userId))) ?? '[]'));
  return Promise.all(
    reports.map(async (report) => ({
      ...report,
      photo: report.photo && (await fileSystem.resolvePersistedFile(report.photo)),
    })),
  );
}

function updateQueue(userId: string, computeQueue: (reports: QueuedReport[]) => QueuedReport[]): Promise<void> {
  const { storage, fileSystem } = getAdapters();
  return runSerially(async () => {
    const previousReports = await readQueue(userId);
    const reports = computeQueue(previousReports);
    await storage.setItem(getStorageKey(userId), JSON.stringify(reports));
    queryClient.setQueryData(getQueueQueryKey(userId), reports);

    for (const { id, photo } of previousReports) {
      const isRemoved = !reports.some((report) => report.id === id);
      if (photo && isRemoved) await fileSystem.deleteFile(photo);
    }
  });
}

/** Resolves once the report and its photo are stored. It replaces the queued report with `replacedId`. */
export async function enqueueReport(userId: string, draft: ReportDraft, replacedId?: string): Promise<void> {
  const photo = draft.photo && (await getAdapters().fileSystem.persistFile(draft.photo));
  const report: QueuedReport = { ...draft, photo, id: nanoid(), refusalCode: null };
  await updateQueue(userId, (reports) => [...reports.filter(({ id }) => id !== replacedId), report]);
}

export function updateQueuedReport(userId: string, id: string, changes: Partial<QueuedReport>): Promise<void> {
  return updateQueue(userId, (reports) =>
    reports.map((report) => (report.id === id ? { ...report, ...changes } : report)),
  );
}

export function removeQueuedReport(userId: string, id: string): Promise<void> {
  return updateQueue(userId, (reports) => reports.filter((report) => report.id !== id));
}

export function discardQueuedReports(userId: string): Promise<void> {
  return updateQueue(userId, () => []);
}
