import { sql } from 'kysely';
import { onTestFinished } from 'vitest';
import type { Database } from '../../src/db/database.js';

/** Makes every insert into `table` fail until the test ends. */
export async function rejectInserts(db: Database, table: string) {
  await sql`alter table ${sql.table(table)} add constraint always_violated check (false) not valid`.execute(db);
  onTestFinished(async () => {
    await sql`alter table ${sql.table(table)} drop constraint always_violated`.execute(db);
  });
}
