import { once } from 'node:events';
import type { Server } from 'node:http';
import type { Express } from 'express';

/** Longer than the 60-second idle timeout of common load balancers, so that they never reuse a closed connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_SWEEP_INTERVAL_MS = 100;

export async function startHttpServer(app: Express, host: string, port: number): Promise<Server> {
  const server = app.listen(port, host);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening');
  return server;
}

/** Stops accepting connections, and resolves when the open requests have finished. */
export async function stopHttpServer(server: Server): Promise<void> {
  // `close` ends only the connections that are idle when it is called.
  const sweepTimer = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
  await once(server.close(), 'close');
  clearInterval(sweepTimer);
}
