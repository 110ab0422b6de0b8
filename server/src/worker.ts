import { closeContext } from './context.js';
import { startJobRunner } from './jobs/runner.js';
import { initializeProcess, waitForShutdownSignal } from './process.js';

const context = await initializeProcess();
const runner = await startJobRunner(context);
context.logger.info('Worker started');

// `runner.promise` rejects on a fatal error, which ends the process so that its supervisor restarts it.
await Promise.race([waitForShutdownSignal(), runner.promise]);
await runner.stop();
await closeContext(context);
