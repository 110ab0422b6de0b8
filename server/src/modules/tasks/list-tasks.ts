import type { AppContext } from '../../context.js';
import { getSeoulDate } from '../../domain/calendar.js';
import type { Role } from '../../domain/roles.js';
import type { CurrentUser } from '../../http/authentication.js';
import { listApprovalTasks, listGuaranteeTasks, listRejectionTasks, listRevisionTasks } from './dispatch-tasks.js';
import { listOfferTasks, listPickAnotherUnitTasks } from './offer-tasks.js';
import { listExpiryReminders, listQualDocTasks } from './qual-doc-tasks.js';
import {
  listConfirmationTasks,
  listCorrectionTasks,
  listMissingReportTasks,
  listPhotoReviewTasks,
} from './report-tasks.js';
import type { TaskList } from './schemas.js';
import type { TaskSource } from './task-source.js';

/** In order of urgency: first what lapses within hours or keeps another person waiting. */
const TASK_SOURCES: { roles: Role[]; listTasks: TaskSource }[] = [
  { roles: ['supplier'], listTasks: listOfferTasks },
  { roles: ['requester'], listTasks: listPickAnotherUnitTasks },
  { roles: ['requester', 'supplier'], listTasks: listRevisionTasks },
  { roles: ['approver'], listTasks: listApprovalTasks },
  { roles: ['requester'], listTasks: listRejectionTasks },
  { roles: ['supplier'], listTasks: listCorrectionTasks },
  { roles: ['supplier'], listTasks: listPhotoReviewTasks },
  { roles: ['requester'], listTasks: listConfirmationTasks },
  { roles: ['supplier'], listTasks: listMissingReportTasks },
  { roles: ['supplier'], listTasks: listQualDocTasks },
  { roles: ['supplier'], listTasks: listGuaranteeTasks },
];

export async function listTasks({ db, clock }: AppContext, user: CurrentUser): Promise<TaskList> {
  const now = clock.getNow();
  const query = { db, user, now, today: getSeoulDate(now) };
  const sources = TASK_SOURCES.filter(({ roles }) => roles.some((role) => user.roles.includes(role)));
  const [reminders, ...taskGroups] = await Promise.all([
    user.roles.includes('supplier') ? listExpiryReminders(query) : [],
    ...sources.map((source) => source.listTasks(query)),
  ]);
  return { today: query.today, items: taskGroups.flat(), reminders };
}
