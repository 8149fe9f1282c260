import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { Client } from 'pg';
import { onTestFinished } from 'vitest';
import { createTestDatabase } from './database.js';
import { listenOnLoopback } from './listen.js';

/** Creates a test database behind a TCP proxy that simulates network faults. */
export async function startDatabaseProxy() {
  const url = new URL(await createTestDatabase());
  const { host, port } = new Client(url.href);
  const clientSockets = new Set<Socket>();
  let isPaused = false;

  const server = createServer((clientSocket) => {
    const databaseSocket = connect(port, host);
    clientSockets.add(clientSocket);
    if (isPaused) {
      clientSocket.cork();
    }
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
    databaseSocket.on('error', () => clientSocket.destroy());
    clientSocket.on('error', () => databaseSocket.destroy());
    clientSocket.on('close', () => {
      clientSockets.delete(clientSocket);
      databaseSocket.destroy();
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

  onTestFinished(stop);
  return { databaseUrl: url.href, stop, restart, pause, resume, waitForConnection };
}
