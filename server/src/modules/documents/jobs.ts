import type { ModuleJobs } from '../../jobs/job.js';
import { renderDocumentsJob, requeuePendingDocuments } from './render-documents.js';

export const documentJobs: ModuleJobs = {
  queued: [renderDocumentsJob],
  scheduled: [{ name: 'requeuePendingDocuments', schedule: 'everyFiveMinutes', run: requeuePendingDocuments }],
};
