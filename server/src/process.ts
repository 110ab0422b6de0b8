import { systemClock } from './clock.js';
import { loadConfig } from './config.js';
import { createContext, type AppContext } from './context.js';
import { migrateDatabase } from './db/migrate.js';
import { createLogger } from './logger.js';

/** Reads the environment variables, applies pending migrations and builds the production context. */
export async function initializeProcess(): Promise<AppContext> {
  const config = loadConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  await migrateDatabase(config.DATABASE_URL, logger);
  return createContext(config, systemClock, logger);
}

export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}
