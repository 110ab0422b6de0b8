import type { ModuleJobs } from '../../jobs/job.js';
import { deleteBlobJob, deleteUnattachedUploads, deleteUnreviewedContent } from './delete-files.js';

export const fileJobs: ModuleJobs = {
  queued: [deleteBlobJob],
  scheduled: [
    { name: 'deleteUnreviewedContent', schedule: 'everyFiveMinutes', run: deleteUnreviewedContent },
    { name: 'deleteUnattachedUploads', schedule: 'daily', run: deleteUnattachedUploads },
  ],
};
