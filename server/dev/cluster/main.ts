import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { createApp } from '../../src/app.js';
import { loadConfig } from '../../src/config.js';
import { closeContext, createContext } from '../../src/context.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { startHttpServer, stopHttpServer } from '../../src/http/server.js';
import { createLogger } from '../../src/logger.js';
import { waitForShutdownSignal } from '../../src/process.js';
import { restoreClock } from '../clock-store.js';
import { createControlRoutes } from '../control-routes.js';
import { requireDatabaseServer } from '../databases.js';
import { createDevelopmentEnvironment } from '../environment.js';
import { fixtureRoutes } from '../fixture-routes.js';
import { startMailInbox } from '../mail-inbox.js';
import { createDisposableWorkspace } from '../workspace.js';
import { createRoundRobinProxy } from './proxy.js';
import { SharedClock } from './shared-clock.js';

// Two API processes and two workers on one temporary database and file directory. This process is their load balancer,
// and serves only the /dev routes itself.

const port = Number(process.env.API_PORT ?? 4000);

await requireDatabaseServer();
const workspace = await createDisposableWorkspace('cluster');
const inbox = await startMailInbox();
const environment = createDevelopmentEnvironment(workspace, inbox, `http://127.0.0.1:${port}`);
const logger = createLogger('warn');
const offsetPath = path.join(workspace.directory, 'clock-offset');
const clock = new SharedClock(offsetPath);
clock.setNow(new Date());

await migrateDatabase(workspace.databaseUrl, logger);
const context = await createContext(loadConfig(environment), clock, logger);
await restoreClock(context.db, clock);

const members = ['api', 'api', 'worker', 'worker'].map((role) =>
  fork(new URL('member.ts', import.meta.url), [role, offsetPath], { env: environment }),
);
const readyMessages: unknown[][] = await Promise.all(members.map((member) => once(member, 'message')));
const proxyRequest = createRoundRobinProxy(readyMessages.flat().filter((message) => typeof message === 'number'));
const developmentApp = createApp(context, [...createControlRoutes(clock, inbox), ...fixtureRoutes]);
const app = express().use((request, response, next) =>
  request.path.startsWith('/dev/') ? developmentApp(request, response, next) : proxyRequest(request, response, next),
);
const server = await startHttpServer(app, environment.HOST, port);
console.log(`Two API processes and two workers: ${environment.PUBLIC_URL}`);

await waitForShutdownSignal();
await stopHttpServer(server);
// `kill` returns false for a member that Ctrl-C has already ended.
await Promise.all(members.filter((member) => member.kill()).map((member) => once(member, 'exit')));
await Promise.all([closeContext(context), inbox.close()]);
await workspace.close();
