import { sql } from 'kysely';
import type { Database } from '../src/db/database.js';
import type { AdjustableClock } from './adjustable-clock.js';

// The offset is stored beside the data that was written under it, so that a restart does not move time backwards.

export async function restoreClock(db: Database, clock: AdjustableClock): Promise<void> {
  await sql`create table if not exists dev_clock as select 0::bigint as offset_ms`.execute(db);
  const { rows } = await sql<{ offsetMs: number }>`select offset_ms from dev_clock`.execute(db);
  clock.offsetMs = rows[0]?.offsetMs ?? 0;
}

export async function saveClock(db: Database, clock: AdjustableClock): Promise<void> {
  await sql`update dev_clock set offset_ms = ${clock.offsetMs}`.execute(db);
}
