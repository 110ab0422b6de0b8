import type { ModuleJobs } from '../../jobs/job.js';

export const catalogJobs: ModuleJobs = {};
