import type { ModuleJobs } from '../../jobs/job.js';
import { renderDocumentsJob, requeuePendingDocuments } from './render-documents.js';
import { replaceReportPhotoJob } from './replace-report-photo.js';

export const documentJobs: ModuleJobs = {
  queued: [renderDocumentsJob, replaceReportPhotoJob],
  scheduled: [{ name: 'requeuePendingDocuments', schedule: 'everyFiveMinutes', run: requeuePendingDocuments }],
};
