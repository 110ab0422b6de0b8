import type { ModuleJobs } from '../../jobs/job.js';
import { mergeEquipmentCounts } from './count-equipment.js';

export const catalogJobs: ModuleJobs = {
  scheduled: [
    { name: 'mergeEquipmentCounts', schedule: 'everyFiveMinutes', run: ({ db }) => mergeEquipmentCounts(db) },
  ],
};
