import { idempotencyJobs } from '../http/idempotency.js';
import { mailJobs } from '../mail/jobs.js';
import { accountJobs } from '../modules/accounts/jobs.js';
import { catalogJobs } from '../modules/catalog/jobs.js';
import { dispatchJobs } from '../modules/dispatches/jobs.js';
import { documentJobs } from '../modules/documents/jobs.js';
import { fileJobs } from '../modules/files/jobs.js';
import { offerJobs } from '../modules/offers/jobs.js';
import { qualDocJobs } from '../modules/qual-docs/jobs.js';
import { requestJobs } from '../modules/requests/jobs.js';
import { storageJobs } from '../storage/jobs.js';

const moduleJobs = [
  accountJobs,
  catalogJobs,
  dispatchJobs,
  documentJobs,
  fileJobs,
  offerJobs,
  qualDocJobs,
  requestJobs,
  idempotencyJobs,
  mailJobs,
  storageJobs,
];

export const queuedJobs = moduleJobs.flatMap((jobs) => jobs.queued ?? []);
export const scheduledJobs = moduleJobs.flatMap((jobs) => jobs.scheduled ?? []);
