import type { Task, TaskList } from '@/services/taskService';

export const ROW_ID = '0b8f2a54-1c3d-4e5f-8a9b-0c1d2e3f4a5b';

export const JOB = { siteName: 'Dongtan Logistics', kind: 'crane', tonnage: 50 } as const;

export const QUAL_DOC = {
  subjectType: 'equipment',
  subjectId: ROW_ID,
  subjectName: '경기02가6817',
  docType: 'insurance',
} as const;

export function createOfferTask(id = 'answerOffer:1'): Task {
  return { ...JOB, id, type: 'answerOffer', offerId: ROW_ID, lapsesAt: '2027-06-08T12:30:00.000Z' };
}

export function createTaskList(items: Task[] = [], reminders: TaskList['reminders'] = []): TaskList {
  return { today: '2027-06-08', items, reminders };
}
