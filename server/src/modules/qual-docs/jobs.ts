import type { ModuleJobs } from '../../jobs/job.js';

export const qualDocJobs: ModuleJobs = {};
