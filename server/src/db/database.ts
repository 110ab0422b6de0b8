import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { isDeadlock } from './errors.js';
import type { DB } from './generated/schema.js';

/** The connection pool or an open transaction. */
export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 10_000;
/** Frees the locks of a machine that lost power or its network, whose sockets PostgreSQL still sees as open. */
const IDLE_TRANSACTION_TIMEOUT_MS = 120_000;
const MAX_TRANSACTION_ATTEMPTS = 3;
/** A request's queries run for milliseconds, which is less than compiling one or starting its parallel workers takes. */
const PLANNER_OPTIONS = '-c jit=off -c max_parallel_workers_per_gather=0';

// By default pg parses `date` as local midnight, and returns `bigint` and `numeric` as strings.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.DATE, String);
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
typeParsers.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function createConnectionPool(databaseUrl: string, poolSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    // Connections stay open: in a burst, opening them and filling their catalog caches would delay every request.
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    options: PLANNER_OPTIONS,
    types: typeParsers,
  });
  // Without both listeners, a dropped connection raises an unhandled `error` event and ends the process.
  const logConnectionError = (error: Error): void => logger.warn({ error }, 'PostgreSQL connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}

/**
 * Joins the enclosing transaction when `db` is one, as it is for a request with an `Idempotency-Key`. Foreign key
 * checks and bulk updates take locks outside the documented order, so `operation` is repeated after a deadlock.
 */
export async function runInTransaction<Result>(
  db: Database,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  if (db.isTransaction) return operation(db);
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await db.transaction().execute(operation);
    } catch (error) {
      if (!isDeadlock(error) || attemptCount === MAX_TRANSACTION_ATTEMPTS) throw error;
    }
  }
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
