import type { Database } from '../../db/database.js';
import type { CurrentUser } from '../../http/authentication.js';
import type { Task } from './schemas.js';

/** Bounds the response. Later tasks appear as earlier ones are resolved. */
export const MAX_TASKS_PER_SOURCE = 50;

export interface TaskQuery {
  db: Database;
  user: CurrentUser;
  now: Date;
  today: string;
}

/** Derives one kind of task from the current rows. Tasks are never stored, so none can be out of date. */
export type TaskSource = (query: TaskQuery) => Promise<Task[]>;
