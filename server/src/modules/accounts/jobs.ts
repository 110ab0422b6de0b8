import type { AppContext } from '../../context.js';
import type { ModuleJobs } from '../../jobs/job.js';
import { deleteExpiredInvitations } from '../companies/invitations.js';
import { deleteExpiredSessions } from './sessions.js';

async function deleteExpiredCodes(context: AppContext): Promise<void> {
  await context.db.deleteFrom('passwordResets').where('expiresAt', '<', context.clock.getNow()).execute();
  await deleteExpiredInvitations(context);
}

async function deleteExpiredAttemptCounters({ db }: AppContext): Promise<void> {
  await db.deleteFrom('attemptCounters').where('expire', '<', Date.now()).execute();
}

export const accountJobs: ModuleJobs = {
  scheduled: [
    { name: 'deleteExpiredSessions', schedule: 'daily', run: deleteExpiredSessions },
    { name: 'deleteExpiredCodes', schedule: 'daily', run: deleteExpiredCodes },
    { name: 'deleteExpiredAttemptCounters', schedule: 'daily', run: deleteExpiredAttemptCounters },
  ],
};
