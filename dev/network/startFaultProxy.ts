import type { ServicePorts } from '../emulators/config';
import type { NetworkConditions } from './createNetworkConditions';
import type { HttpListener } from './listenForHttp';
import type { ProxyRoute } from './types';

import { EMULATOR_PORTS } from '../emulators/config';
import { createChannelTracker } from './createChannelTracker';
import { forwardGrpcStream } from './forwardGrpcStream';
import { forwardHttpRequest } from './forwardHttpRequest';
import { listenForHttp } from './listenForHttp';

export interface FaultProxy extends Omit<HttpListener, 'port'> {
  ports: ServicePorts;
}

/** Listens on loopback in front of each emulator. A port that is not given is chosen by the OS. */
export async function startFaultProxy(
  conditions: NetworkConditions,
  ports: Partial<ServicePorts> = {},
): Promise<FaultProxy> {
  const channelTracker = createChannelTracker();
  const startService = (service: keyof ServicePorts): Promise<HttpListener> =>
    startListener(
      { channelTracker, conditions, service, upstreamPort: EMULATOR_PORTS[service] },
      ports[service],
    );
  const listeners = await Promise.all([
    startService('auth'),
    startService('firestore'),
    startService('functions'),
  ]);
  const [auth, firestore, functions] = listeners;

  return {
    async close() {
      await Promise.all(listeners.map((listener) => listener.close()));
      await channelTracker.removeTargets();
    },
    closeConnections: () => listeners.forEach((listener) => listener.closeConnections()),
    ports: { auth: auth.port, firestore: firestore.port, functions: functions.port },
  };
}

function startListener(route: ProxyRoute, port?: number): Promise<HttpListener> {
  return listenForHttp(
    {
      handleGrpcStream: (stream, headers) => forwardGrpcStream(route, stream, headers),
      handleHttpRequest(request, response) {
        forwardHttpRequest(route, request, response).catch(() => response.destroy());
      },
    },
    port,
  );
}
