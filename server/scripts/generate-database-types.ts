import { fileURLToPath } from 'node:url';
import { Cli } from 'kysely-codegen';
import { requireDatabaseServer } from '../dev/databases.js';
import { createDisposableWorkspace } from '../dev/workspace.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { createLogger } from '../src/logger.js';

await requireDatabaseServer();
const workspace = await createDisposableWorkspace('codegen');
try {
  await migrateDatabase(workspace.databaseUrl, createLogger('warn'));
  await new Cli().generate({
    url: workspace.databaseUrl,
    dialect: 'postgres',
    outFile: fileURLToPath(new URL('../src/db/generated/schema.ts', import.meta.url)),
    includePattern: 'public.*',
    excludePattern: 'public.migrations',
    camelCase: true,
    dateParser: 'string',
    numericParser: 'number',
    typeMapping: { int8: 'number', timestamptz: 'Date' },
    customImports: {
      Role: '../../domain/roles.js',
      TermsSnapshot: '../../domain/terms.js',
      WorkDetails: '../../domain/terms.js',
    },
    overrides: {
      columns: {
        'users.roles': 'Role[]',
        'operators.license_kinds': 'EquipmentKind[]',
        'dispatches.work_details': 'WorkDetails',
        'dispatch_terms.snapshot': 'TermsSnapshot',
      },
    },
    logLevel: 'error',
  });
} finally {
  await workspace.close();
}
