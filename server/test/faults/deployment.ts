import { sql } from 'kysely';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { createDevelopmentEnvironment } from '../../dev/environment.js';
import { startMailInbox } from '../../dev/mail-inbox.js';
import { createDisposableWorkspace } from '../../dev/workspace.js';
import { systemClock } from '../../src/clock.js';
import { loadConfig } from '../../src/config.js';
import { closeContext, createContext } from '../../src/context.js';
import { scheduledJobs } from '../../src/jobs/registry.js';
import { createLogger } from '../../src/logger.js';
import { ServerProcess, type Environment } from './server-process.js';

/** An empty database, a file directory and a mail inbox, which are removed when the test ends. */
export async function createDeployment() {
  const workspace = await createDisposableWorkspace('fault');
  const inbox = await startMailInbox();
  const environment = { ...createDevelopmentEnvironment(workspace, inbox, 'https://jangbiro.example'), PORT: '0' };
  /** For the factories and for assertions. It serves no request and runs no job. */
  const context = await createContext(loadConfig(environment), systemClock, createLogger('silent'));
  onTestFinished(async () => {
    await Promise.all([closeContext(context), inbox.close()]);
    await workspace.close();
  });

  return {
    environment,
    context,
    inbox,

    async startApi(overrides: Environment = {}) {
      const apiProcess = new ServerProcess(['main'], { ...environment, ...overrides });
      const { address } = JSON.parse(await apiProcess.waitForLine('API started'));
      const url = `http://127.0.0.1:${address.port}`;
      return Object.assign(apiProcess, {
        url,
        requestAs: ({ accessToken }: { accessToken: string }) =>
          supertest.agent(url).auth(accessToken, { type: 'bearer' }),
      });
    },

    async startWorker(overrides: Environment = {}) {
      const workerProcess = new ServerProcess(['worker'], { ...environment, ...overrides });
      await workerProcess.waitForLine('Worker started');
      return workerProcess;
    },

    /** Does what five minutes would: mail leases end, and the workers receive the five-minute jobs. */
    async triggerRecoveryJobs() {
      await context.db.updateTable('mailMessages').set({ leasedUntil: null }).execute();
      for (const { name, schedule } of scheduledJobs) {
        if (schedule === 'everyFiveMinutes') await sql`select graphile_worker.add_job(${name})`.execute(context.db);
      }
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
export type ApiProcess = Awaited<ReturnType<Deployment['startApi']>>;
