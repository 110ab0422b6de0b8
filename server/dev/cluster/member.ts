import { z } from 'zod';
import { createApp } from '../../src/app.js';
import { loadConfig } from '../../src/config.js';
import { closeContext, createContext } from '../../src/context.js';
import { startHttpServer, stopHttpServer } from '../../src/http/server.js';
import { startJobRunner } from '../../src/jobs/runner.js';
import { createLogger } from '../../src/logger.js';
import { apiRoutes } from '../../src/modules/routes.js';
import { waitForShutdownSignal } from '../../src/process.js';
import { getListeningPort } from '../listening-port.js';
import { SharedClock } from './shared-clock.js';

// One API process or one worker of the development cluster. It sends a message to its parent when it is ready.

const [role, offsetPath] = z.tuple([z.enum(['api', 'worker']), z.string()]).parse(process.argv.slice(2));
const config = loadConfig(process.env);
const context = await createContext(config, new SharedClock(offsetPath), createLogger(config.LOG_LEVEL));

if (role === 'api') {
  await context.maskingPool.preloadModels();
  const server = await startHttpServer(createApp(context, apiRoutes), config.HOST, 0);
  process.send?.(getListeningPort(server));
  await waitForShutdownSignal();
  await stopHttpServer(server);
} else {
  const runner = await startJobRunner(context);
  process.send?.('ready');
  await waitForShutdownSignal();
  await runner.stop();
}
await closeContext(context);
