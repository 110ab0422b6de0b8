import { access, constants } from 'node:fs/promises';
import { sql } from 'kysely';
import type { AppContext } from '../../context.js';
import { ApiError } from '../../http/api-error.js';
import { definePublicRoute, type Route } from '../../http/route.js';

async function checkReadiness({ db, config, logger }: AppContext): Promise<void> {
  try {
    await Promise.all([sql`select 1`.execute(db), access(config.FILE_DIRECTORY, constants.W_OK)]);
  } catch (error) {
    logger.warn({ error }, 'Readiness check failed');
    throw new ApiError('serviceUnavailable', 'The database or the file directory is unavailable.');
  }
}

export const healthRoutes: Route[] = [
  definePublicRoute({
    operationId: 'checkHealth',
    summary: 'Check that the process is running',
    method: 'get',
    path: '/health',
    handler: () => Promise.resolve(),
  }),
  definePublicRoute({
    operationId: 'checkReadiness',
    summary: 'Check that the database and the file directory are available',
    method: 'get',
    path: '/ready',
    handler: ({ context }) => checkReadiness(context),
  }),
];
