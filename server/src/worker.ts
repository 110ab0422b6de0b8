import { closeContext } from './context.js';
import { startJobRunner } from './jobs/runner.js';
import { initializeProcess, waitForShutdownSignal } from './process.js';

const context = await initializeProcess();
const runner = await startJobRunner(context);
context.logger.info('Worker started');

// The runner stops itself when it cannot record a job's result, and `runner.promise` then resolves.
const signal = await Promise.race([waitForShutdownSignal(), runner.promise]);
if (signal) {
  await runner.stop();
} else {
  context.logger.error('Job runner stopped; exiting so that the supervisor restarts the process');
  process.exitCode = 1;
}
await closeContext(context);
