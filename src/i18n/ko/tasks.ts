import type { tasks as english } from '../en/tasks';
import type { Translation } from '../translation';

export const tasks: Translation<typeof english> = {
  errors: {},
};
