import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase, dropDatabase, getDatabaseUrl, requireDatabaseServer } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { createLogger } from '../../src/logger.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file clones. */
export async function setup(project: TestProject) {
  await requireDatabaseServer();
  const templateDatabaseName = await createTemporaryDatabase('template');
  await migrateDatabase(getDatabaseUrl(templateDatabaseName), createLogger('warn'));
  project.provide('templateDatabaseName', templateDatabaseName);
  return () => dropDatabase(templateDatabaseName);
}
