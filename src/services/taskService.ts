import { api } from './api';
import type { Schema } from './apiTypes';

export type Task = Schema<'Task'>;
export type TaskList = Schema<'TaskList'>;

export function fetchTasks(signal?: AbortSignal): Promise<TaskList> {
  return api.get('/tasks', { signal });
}
