import { createApp } from './app.js';
import { closeContext } from './context.js';
import { startHttpServer, stopHttpServer } from './http/server.js';
import { apiRoutes } from './modules/routes.js';
import { initializeProcess, waitForShutdownSignal } from './process.js';

const context = await initializeProcess();
await context.maskingPool.preloadModels();
const server = await startHttpServer(createApp(context, apiRoutes), context.config.HOST, context.config.PORT);
context.logger.info({ address: server.address() }, 'API started');

await waitForShutdownSignal();
await stopHttpServer(server);
await closeContext(context);
