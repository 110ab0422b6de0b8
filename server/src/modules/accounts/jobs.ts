import type { ModuleJobs } from '../../jobs/job.js';

export const accountJobs: ModuleJobs = {};
