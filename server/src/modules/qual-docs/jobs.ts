import type { ModuleJobs } from '../../jobs/job.js';
import { deleteRetiredDocuments } from './delete-retired-documents.js';
import { expireVerifications } from './expire-verifications.js';
import { sendExpiryNotices } from './send-expiry-notices.js';

export const qualDocJobs: ModuleJobs = {
  scheduled: [
    { name: 'expireVerifications', schedule: 'daily', run: expireVerifications },
    { name: 'sendExpiryNotices', schedule: 'daily', run: sendExpiryNotices },
    { name: 'deleteRetiredDocuments', schedule: 'daily', run: deleteRetiredDocuments },
  ],
};
