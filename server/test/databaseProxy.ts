import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';
import { LOOPBACK_HOST } from '../dev/loopbackServer.js';
import { listenOnPort } from '../src/http/listen.js';

/** Forwards a loopback port to PostgreSQL for the calling test, which can interrupt it. */
export async function startDatabaseProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let disconnectText: string | undefined;

  const server = createServer((socket) => {
    sockets.add(socket);
    const upstream = connect(Number(target.port || 5432), target.hostname);
    socket.on('data', (chunk) => {
      if (disconnectText && chunk.includes(disconnectText)) socket.destroy();
    });
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  const port = await listenOnPort(server, 0, LOOPBACK_HOST);

  async function stop() {
    server.close();
    for (const socket of sockets) socket.destroy();
    await once(server, 'close');
  }
  onTestFinished(stop);

  return {
    databaseUrl: Object.assign(new URL(targetUrl), { host: `${LOOPBACK_HOST}:${port}` }).href,
    stop,
    restart: () => listenOnPort(server, port, LOOPBACK_HOST),
    /** A statement that contains `text` reaches PostgreSQL, but its response is lost. */
    setDisconnectText(text: string | undefined) {
      disconnectText = text;
    },
  };
}
