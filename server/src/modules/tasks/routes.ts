import { defineRoute, type Route } from '../../http/route.js';
import { listTasks } from './list-tasks.js';
import { taskListSchema } from './schemas.js';

export const taskRoutes: Route[] = [
  defineRoute({
    operationId: 'listTasks',
    summary: "List what awaits the caller today, and their documents' upcoming expiry reminders",
    method: 'get',
    path: '/tasks',
    access: 'signedIn',
    response: taskListSchema,
    handler: ({ context, user }) => listTasks(context, user),
  }),
];
