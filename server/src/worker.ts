import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { closeContext } from './context.js';
import { startJobRunner } from './jobs/runner.js';
import { initializeProcess, waitForShutdownSignal } from './process.js';

const FATAL_ERROR_EXIT_DELAY_MS = 10_000;

const context = await initializeProcess();
const runner = await startJobRunner(context);
context.logger.info('Worker started');

// The runner stops itself when it cannot record a job's result, and `runner.promise` then resolves. After several such
// failures graphile-worker 0.17 takes no more jobs but never finishes stopping, so that wait has a timeout.
const stopTimeout = once(runner.events, 'pool:fatalError').then(() => setTimeout(FATAL_ERROR_EXIT_DELAY_MS));
const signal = await Promise.race([waitForShutdownSignal(), runner.promise, stopTimeout]);
if (!signal) {
  context.logger.error('Job runner stopped; exiting so that the supervisor restarts the process');
  process.exit(1);
}
await Promise.race([runner.stop(), stopTimeout]);
await closeContext(context);
