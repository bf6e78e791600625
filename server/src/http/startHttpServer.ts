import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';
import {StartupError} from '../startupError';

const IDLE_CHECK_INTERVAL_MS = 20;
/** Thousands of polls reconnect together after a restart, and Node's default queue holds 511. */
const LISTEN_BACKLOG = 8192;

export interface RunningHttpServer {
  url: string;
  /** Stops accepting connections, and cuts requests that outlast `gracePeriodMs`. */
  stop(gracePeriodMs?: number): Promise<void>;
}

/** Listens on `port`, or on a free port if it is 0. */
export async function startHttpServer(
  listener: RequestListener,
  port: number = 0,
  host: string = '127.0.0.1',
): Promise<RunningHttpServer> {
  // Longer than a load balancer's usual 60 s idle timeout, so that the server never closes a connection being reused.
  const server = createServer({keepAliveTimeout: 65_000}, listener).listen(
    port,
    host,
    LISTEN_BACKLOG,
  );
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot listen on ${host}:${port} (${error.code}): stop the process that uses it, or set another port in .env.`,
    );
  });
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async stop(gracePeriodMs = 0) {
      const idleTimer = setInterval(
        () => server.closeIdleConnections(),
        IDLE_CHECK_INTERVAL_MS,
      );
      const graceTimer = setTimeout(
        () => server.closeAllConnections(),
        gracePeriodMs,
      );
      await new Promise(resolve => server.close(resolve));
      clearInterval(idleTimer);
      clearTimeout(graceTimer);
    },
  };
}
