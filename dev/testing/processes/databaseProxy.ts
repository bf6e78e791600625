import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import pg from 'pg';

/** The simple-query message with which Kysely commits. */
const COMMIT_MESSAGE = Buffer.from('Q\0\0\0\x0bcommit\0');

/** `lose_request` rolls the transaction back. `lose_reply` commits it, and the client sees only a broken connection. */
export type CommitFault = 'lose_request' | 'lose_reply';

export interface DatabaseProxy {
  databaseUrl: string;
  /** `refusing` resets new connections. */
  behavior: 'normal' | 'refusing';
  /** Each COMMIT consumes the first entry. Null lets that COMMIT through. */
  commitFaults: (CommitFault | null)[];
  commitFaultCount: number;
  /** A reply that contains this text is lost with its connection. */
  lostReplyText?: string;
  resetConnections(): void;
  stop(): Promise<void>;
}

/** Starts a loopback TCP proxy to `databaseUrl`. Its faults affect no other client of that PostgreSQL server. */
export async function startDatabaseProxy(
  databaseUrl: string,
): Promise<DatabaseProxy> {
  const {host, port} = new pg.Client(databaseUrl);
  const upstreamAddress = host.startsWith('/')
    ? {path: `${host}/.s.PGSQL.${port}`}
    : {host, port, noDelay: true};
  const clientSockets = new Set<Socket>();

  function handleConnection(clientSocket: Socket): void {
    if (proxy.behavior === 'refusing') {
      clientSocket.resetAndDestroy();
      return;
    }
    const upstreamSocket = connect(upstreamAddress);
    const closeSockets = (): void => {
      clientSockets.delete(clientSocket);
      clientSocket.destroy();
      upstreamSocket.destroy();
    };
    let commitFault: CommitFault | null | undefined;
    clientSockets.add(clientSocket);
    for (const socket of [clientSocket, upstreamSocket]) {
      socket.on('error', closeSockets).on('close', closeSockets);
    }
    clientSocket.on('data', chunk => {
      if (chunk.includes(COMMIT_MESSAGE)) {
        commitFault = proxy.commitFaults.shift();
        proxy.commitFaultCount += commitFault ? 1 : 0;
      }
      if (commitFault === 'lose_request') {
        closeSockets();
      } else {
        upstreamSocket.write(chunk);
      }
    });
    upstreamSocket.on('data', chunk =>
      commitFault === 'lose_reply' ||
      (proxy.lostReplyText && chunk.includes(proxy.lostReplyText))
        ? closeSockets()
        : clientSocket.write(chunk),
    );
  }

  const server = createServer({noDelay: true}, handleConnection);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  proxyUrl.search = '';

  const proxy: DatabaseProxy = {
    databaseUrl: proxyUrl.href,
    behavior: 'normal',
    commitFaults: [],
    commitFaultCount: 0,
    resetConnections: () => clientSockets.forEach(socket => socket.destroy()),
    async stop() {
      proxy.resetConnections();
      await new Promise(resolve => server.close(resolve));
    },
  };
  return proxy;
}
