import type { AddressInfo, Socket } from 'node:net';

import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { createServer as createHttp2Server } from 'node:http2';
import { createServer as createTcpServer } from 'node:net';

import type { ServicePorts } from '../emulators/config';
import type { NetworkConditions } from './createNetworkConditions';
import type { ProxyRoute } from './types';

import { EMULATOR_HOST, EMULATOR_PORTS } from '../emulators/config';
import { createChannelTracker } from './createChannelTracker';
import { forwardGrpcStream } from './forwardGrpcStream';
import { forwardHttpRequest } from './forwardHttpRequest';

const HTTP2_PREFACE = 'PRI ';

interface ProxyListener {
  close(): Promise<void>;
  /** Resets every current and later connection, and keeps the ports reserved until `close`. */
  closeConnections(): void;
}

export interface FaultProxy extends ProxyListener {
  ports: ServicePorts;
}

/** Listens on loopback in front of each emulator. A port that is not given is chosen by the OS. */
export async function startFaultProxy(
  conditions: NetworkConditions,
  ports: Partial<ServicePorts> = {},
): Promise<FaultProxy> {
  const startService = (service: keyof ServicePorts): Promise<ProxyListener & { port: number }> =>
    startListener({ conditions, service, upstreamPort: EMULATOR_PORTS[service] }, ports[service]);
  const listeners = await Promise.all([
    startService('auth'),
    startService('firestore'),
    startService('functions'),
  ]);
  const [auth, firestore, functions] = listeners;

  return {
    async close() {
      await Promise.all(listeners.map((listener) => listener.close()));
    },
    closeConnections: () => listeners.forEach((listener) => listener.closeConnections()),
    ports: { auth: auth.port, firestore: firestore.port, functions: functions.port },
  };
}

async function startListener(
  route: ProxyRoute,
  port = 0,
): Promise<ProxyListener & { port: number }> {
  const sockets = new Set<Socket>();
  const channelTracker = createChannelTracker(route.upstreamPort);
  let isDisconnected = false;

  const httpServer = createHttpServer({ keepAliveTimeout: 0 }, (request, response) => {
    channelTracker.trackRequest(request.url ?? '');
    forwardHttpRequest(route, request, response).catch(() => response.destroy());
  });
  const grpcServer = createHttp2Server().on('stream', (stream, headers) =>
    forwardGrpcStream(route, stream, headers),
  );

  // Firestore serves HTTP/1 and gRPC on one port; the first bytes identify the protocol.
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
      await Promise.all([once(tcpServer.close(), 'close'), channelTracker.terminateChannels()]);
    },
    closeConnections,
    port: (tcpServer.address() as AddressInfo).port,
  };
}
