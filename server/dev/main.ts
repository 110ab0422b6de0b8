import { z } from 'zod';
import { createApp } from '../src/app.js';
import { loadConfig } from '../src/config.js';
import { closeContext, createContext } from '../src/context.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { startHttpServer, stopHttpServer } from '../src/http/server.js';
import { startJobRunner } from '../src/jobs/runner.js';
import { createLogger } from '../src/logger.js';
import { apiRoutes } from '../src/modules/routes.js';
import { waitForShutdownSignal } from '../src/process.js';
import { AdjustableClock } from './adjustable-clock.js';
import { restoreClock } from './clock-store.js';
import { createControlRoutes } from './control-routes.js';
import { requireDatabaseServer } from './databases.js';
import { loadDemoData } from './demo/load-demo-data.js';
import { createDevelopmentEnvironment } from './environment.js';
import { fixtureRoutes } from './fixture-routes.js';
import { startMailInbox } from './mail-inbox.js';
import { createDisposableWorkspace, openPersistentWorkspace } from './workspace.js';

const settings = z
  .object({
    API_PORT: z.string().default('4000'),
    DEV_HOST: z.string().default('127.0.0.1'),
    DEV_DATABASE_NAME: z.string().default('jangbiro_dev'),
    DEV_DISPOSABLE: z.stringbool().default(false),
    DEV_DEMO_DATA: z.stringbool().default(true),
  })
  .parse(process.env);

await requireDatabaseServer();
const workspace = settings.DEV_DISPOSABLE
  ? await createDisposableWorkspace('disposable')
  : await openPersistentWorkspace(settings.DEV_DATABASE_NAME);
const inbox = await startMailInbox();
const config = loadConfig({
  ...createDevelopmentEnvironment(workspace, inbox, `http://${settings.DEV_HOST}:${settings.API_PORT}`),
  HOST: settings.DEV_HOST,
  PORT: settings.API_PORT,
});
const logger = createLogger('warn');
const clock = new AdjustableClock();

await migrateDatabase(config.DATABASE_URL, logger);
const context = await createContext(config, clock, logger);
await restoreClock(context.db, clock);
await Promise.all([context.maskingPool.preloadModels(), settings.DEV_DEMO_DATA && loadDemoData(context)]);

const routes = [...apiRoutes, ...createControlRoutes(clock, inbox), ...fixtureRoutes];
const server = await startHttpServer(createApp(context, routes), config.HOST, config.PORT);
const runner = await startJobRunner(context);
console.log(`API, worker and mail inbox: ${config.PUBLIC_URL}`);

await waitForShutdownSignal();
await Promise.all([stopHttpServer(server), runner.stop()]);
await Promise.all([closeContext(context), inbox.close()]);
await workspace.close();
