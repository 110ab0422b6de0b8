import type { Server } from 'node:http';
import { sql } from 'kysely';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { AdjustableClock } from '../../dev/adjustable-clock.js';
import { advanceClock, runQueuedJobs } from '../../dev/due-jobs.js';
import { createDevelopmentEnvironment } from '../../dev/environment.js';
import { startMailInbox, type MailInbox } from '../../dev/mail-inbox.js';
import { createDisposableWorkspace, type Workspace } from '../../dev/workspace.js';
import { createApp } from '../../src/app.js';
import { loadConfig } from '../../src/config.js';
import { createContext, type AppContext } from '../../src/context.js';
import { getSeoulInstant } from '../../src/domain/calendar.js';
import { startHttpServer, stopHttpServer } from '../../src/http/server.js';
import { createLogger } from '../../src/logger.js';
import { createMaskingPool } from '../../src/masking/masking-pool.js';
import { apiRoutes } from '../../src/modules/routes.js';
import { createPdfPool } from '../../src/pdf/pdf-pool.js';

/** Each test starts at 09:00 in Seoul on this date. */
export const TODAY = '2027-05-20';

// Starting a worker thread takes seconds, so every test file in a process uses the same pools.
export const maskingPool = createMaskingPool({ threadCount: 1, maxQueueLength: 20, scanTimeoutMs: 60_000 });
export const pdfPool = createPdfPool({ threadCount: 1 });

export class TestServer {
  readonly clock = new AdjustableClock();
  /** The JSON lines that the server logged during the current test. */
  readonly logLines: string[] = [];
  context!: AppContext;
  inbox!: MailInbox;
  private workspace!: Workspace;
  private httpServer!: Server;

  async start() {
    this.workspace = await createDisposableWorkspace('test', inject('templateDatabaseName'));
    this.inbox = await startMailInbox();
    const config = loadConfig(createDevelopmentEnvironment(this.workspace, this.inbox, 'https://jangbiro.example'));
    const logger = createLogger('info', { write: (line) => this.logLines.push(line) });
    this.context = { ...(await createContext(config, this.clock, logger)), maskingPool, pdfPool };
    this.httpServer = await startHttpServer(createApp(this.context, apiRoutes), config.HOST, 0);
  }

  async stop() {
    await stopHttpServer(this.httpServer);
    await Promise.all([this.context.connectionPool.end(), this.inbox.close()]);
    await this.workspace.close();
  }

  requestAnonymously() {
    return supertest.agent(this.httpServer);
  }

  requestAs(account: { accessToken: string }) {
    return this.requestAnonymously().auth(account.accessToken, { type: 'bearer' });
  }

  /** Moves the clock to `time` in Seoul on `date`, without running any job. */
  setSeoulTime(date: string, time = '09:00') {
    this.clock.setNow(getSeoulInstant(date, time));
  }

  /** Moves the clock forward and runs the jobs that fell due. */
  advanceClock(hours: number) {
    return advanceClock(this.context, this.clock, hours);
  }

  runQueuedJobs() {
    return runQueuedJobs(this.context);
  }

  /** For tests that assert on nationwide lists. Other tests are isolated by their own accounts. */
  async clearDatabase() {
    await sql`truncate companies, files cascade`.execute(this.context.db);
  }
}

/** Runs the real API on a database of its own for the calling test file. */
export function setUpTestServer() {
  const server = new TestServer();
  beforeAll(() => server.start());
  afterAll(() => server.stop());
  beforeEach(({ onTestFailed }) => {
    server.setSeoulTime(TODAY);
    server.inbox.messages.length = 0;
    server.inbox.failureCode = undefined;
    server.inbox.dataFailureCode = undefined;
    server.logLines.length = 0;
    onTestFailed(() => console.error(server.logLines.filter((line) => line.includes('"level":50')).join('')));
  });
  return server;
}
