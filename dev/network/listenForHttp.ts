import type { RequestListener } from 'node:http';
import type { IncomingHttpHeaders, ServerHttp2Stream } from 'node:http2';
import type { AddressInfo, Socket } from 'node:net';

import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { createServer as createHttp2Server } from 'node:http2';
import { createServer as createTcpServer } from 'node:net';

import { EMULATOR_HOST } from '../emulators/config';

const HTTP2_PREFACE = 'PRI ';

interface HttpHandlers {
  handleGrpcStream(stream: ServerHttp2Stream, headers: IncomingHttpHeaders): void;
  handleHttpRequest: RequestListener;
}

export interface HttpListener {
  close(): Promise<void>;
  /** Resets every current and later connection, and keeps the port reserved until `close`. */
  closeConnections(): void;
  port: number;
}

/** Serves HTTP/1 and gRPC on one loopback port. With `port` 0, the OS assigns one. */
export async function listenForHttp(
  { handleGrpcStream, handleHttpRequest }: HttpHandlers,
  port = 0,
): Promise<HttpListener> {
  const sockets = new Set<Socket>();
  let isDisconnected = false;

  const httpServer = createHttpServer({ keepAliveTimeout: 0 }, handleHttpRequest);
  const grpcServer = createHttp2Server().on('stream', handleGrpcStream);
  const tcpServer = createTcpServer({ noDelay: true }, (socket) => {
    if (isDisconnected) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    socket.on('error', () => socket.destroy()).once('close', () => sockets.delete(socket));
    socket.once('data', (chunk) => {
      socket.pause().unshift(chunk);
      if (chunk.toString('latin1', 0, HTTP2_PREFACE.length) === HTTP2_PREFACE) {
        grpcServer.emit('connection', socket);
      } else {
        httpServer.emit('connection', socket);
        socket.resume();
      }
    });
  });
  await once(tcpServer.listen(port, EMULATOR_HOST), 'listening');

  function closeConnections(): void {
    isDisconnected = true;
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    async close() {
      closeConnections();
      await once(tcpServer.close(), 'close');
    },
    closeConnections,
    port: (tcpServer.address() as AddressInfo).port,
  };
}
