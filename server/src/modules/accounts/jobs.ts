import type { AppContext } from '../../context.js';
import type { ModuleJobs } from '../../jobs/job.js';
import { deleteExpiredSessions } from './sessions.js';

async function deleteExpiredCodes({ db, clock }: AppContext): Promise<void> {
  await db.deleteFrom('passwordResets').where('expiresAt', '<', clock.getNow()).execute();
  await db.deleteFrom('invitations').where('expiresAt', '<', clock.getNow()).execute();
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
