import pg from 'pg';

const DEADLOCK_DETECTED = '40P01';
/** SQLSTATE class 08 (connection exception), too_many_connections, and the codes of a shutdown or start-up. */
const UNAVAILABLE_SQLSTATE = /^(08(?!P01)|53300|57P0[123])/;
const SOCKET_ERROR_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** pg and pg-pool give these errors no code. */
const CONNECTION_ERROR_MESSAGE = /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

export function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
}

/** True for a refused, lost or timed-out connection. PostgreSQL is the only server that an API process connects to. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  return 'code' in error ? SOCKET_ERROR_CODE.test(String(error.code)) : CONNECTION_ERROR_MESSAGE.test(error.message);
}
