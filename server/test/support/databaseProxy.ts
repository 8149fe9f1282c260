import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { Client } from 'pg';
import { onTestFinished } from 'vitest';
import { createTestDatabase } from './database.js';
import { listenOnLoopback } from './listen.js';

interface CommitInterception {
  forwardCommit: () => void;
  /** Closes the server's side only, so that PostgreSQL still has the transaction. */
  disconnectClient: () => void;
}

/** Puts `databaseUrl`, or else a new test database, behind a TCP proxy that simulates network faults. */
export async function startDatabaseProxy(databaseUrl?: string) {
  const url = new URL(databaseUrl ?? (await createTestDatabase()));
  const { host, port } = new Client(url.href);
  const clientSockets = new Set<Socket>();
  let isPaused = false;
  let commitInterceptor: ((interception: CommitInterception) => void) | undefined;

  const server = createServer({ noDelay: true }, (clientSocket) => {
    const databaseSocket = connect({ port, host, noDelay: true });
    clientSockets.add(clientSocket);
    if (isPaused) {
      clientSocket.cork();
    }
    databaseSocket.pipe(clientSocket);
    let isDetached = false;
    clientSocket.on('data', (chunk: Buffer) => {
      const interceptor = chunk.includes('COMMIT') ? commitInterceptor : undefined;
      if (!interceptor) {
        databaseSocket.write(chunk);
        return;
      }
      commitInterceptor = undefined;
      databaseSocket.unpipe(clientSocket).resume();
      interceptor({
        forwardCommit: () => databaseSocket.end(chunk),
        disconnectClient() {
          isDetached = true;
          clientSocket.destroy();
        },
      });
    });
    databaseSocket.on('error', () => clientSocket.destroy());
    clientSocket.on('error', () => databaseSocket.destroy());
    clientSocket.on('close', () => {
      clientSockets.delete(clientSocket);
      if (!isDetached) {
        databaseSocket.end();
      }
    });
  });
  const proxyPort = await listenOnLoopback(server);
  url.host = `127.0.0.1:${proxyPort}`;

  /** Closes every connection and refuses new ones. */
  function stop() {
    server.close();
    for (const socket of clientSockets) {
      socket.destroy();
    }
  }

  async function restart() {
    await once(server.listen(proxyPort, '127.0.0.1'), 'listening');
  }

  /** Keeps connections open but buffers the database's responses. */
  function pause() {
    isPaused = true;
    for (const socket of clientSockets) {
      socket.cork();
    }
  }

  function resume() {
    isPaused = false;
    for (const socket of clientSockets) {
      socket.uncork();
    }
  }

  async function waitForConnection() {
    await once(server, 'connection');
  }

  /** Holds back the next COMMIT. The reply to it never reaches the server. */
  function interceptCommit() {
    return new Promise<CommitInterception>((resolve) => (commitInterceptor = resolve));
  }

  onTestFinished(stop);
  return {
    databaseUrl: url.href,
    stop,
    restart,
    pause,
    resume,
    waitForConnection,
    interceptCommit,
  };
}
