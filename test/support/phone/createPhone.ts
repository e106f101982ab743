import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { setLogLevel as setLiteLogLevel } from 'firebase/firestore/lite';
import nodeCrypto, { randomUUID } from 'node:crypto';

import type { Device } from '@/device/types';

import { createCrypto } from '@/device/createCrypto';
import { startRuntime } from '@/sync/startRuntime';

import type { NetworkMode } from '../../../dev/network/createNetworkConditions';

import { connectFirebaseClient } from '../../../dev/emulators/connectFirebaseClient';
import { bridgePushes } from '../../../dev/fakes/bridgePushes';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { createFakePushGateway } from '../../../dev/fakes/createFakePushGateway';
import { FakeDatePicker } from '../../../dev/fakes/FakeDatePicker';
import { createNetworkConditions } from '../../../dev/network/createNetworkConditions';
import { startFaultProxy } from '../../../dev/network/startFaultProxy';
import { getAdminServices } from '../adminServices';
import { addTestCleanup } from '../cleanup';

export type Phone = Awaited<ReturnType<typeof createPhone>>;

// Firestore logs each connection failure, and these tests cause them on purpose.
setLogLevel('silent');
setLiteLogLevel('silent');

/** Creates a phone that lasts until the end of the current test. */
export async function createPhone({ hasPushTransport = true } = {}) {
  const appName = randomUUID();
  const network = createNetworkConditions();
  const { controls, killProcess, startProcess } = createFakeDevice({
    crypto: createCrypto(nodeCrypto, Buffer),
    DatePicker: FakeDatePicker,
  });
  const exitListeners: (() => unknown)[] = [];
  let appProcess = await startAppProcess(startProcess());

  async function startAppProcess(device: Device) {
    const proxy = await startFaultProxy(network);
    const persistence = getReactNativePersistence(device.keychain);
    const firebase = connectFirebaseClient({ appName, persistence, ports: proxy.ports });
    const pushGateway = createFakePushGateway({ hasTransport: hasPushTransport });
    addTestCleanup(proxy.close);
    addTestCleanup(() => appProcess.firebase === firebase && killAppProcess());
    return { device, firebase, proxy, pushGateway };
  }

  // Storage and network go first, so that shutdown code cannot save or send anything.
  async function killAppProcess() {
    killProcess();
    appProcess.proxy.closeConnections();
    exitListeners.splice(0).forEach((listener) => listener());
    await deleteApp(appProcess.firebase.auth.app);
  }

  function setNetworkMode(mode: NetworkMode) {
    network.setMode(mode);
    controls.connectivity.setConnected(mode !== 'offline');
  }

  return {
    controls,
    get device() {
      return appProcess.device;
    },
    get firebase() {
      return appProcess.firebase;
    },
    goOffline: () => setNetworkMode('offline'),
    goOnline: () => setNetworkMode('online'),
    network,
    /** Calls `listener` once, when the current process ends. */
    onProcessExit: (listener: () => unknown) => exitListeners.push(listener),
    get pushGateway() {
      return appProcess.pushGateway;
    },
    /** Forwards each later push that the functions deliver to `user`, in any network mode. */
    async receivePushesFor(user: { id: string }) {
      const unsubscribe = await bridgePushes(getAdminServices().firestore, user.id, (payload) =>
        appProcess.pushGateway.emitMessage({ payload, wasOpened: false }),
      );
      addTestCleanup(unsubscribe);
    },
    /** Simulates process death. The stores, the controls and the network conditions remain. */
    async restartProcess() {
      await killAppProcess();
      appProcess = await startAppProcess(startProcess());
    },
    /** The phone reports a connection, but no request is answered. */
    stallNetwork: () => setNetworkMode('stalled'),
    /** Starts the store and its workers without the screens. */
    async startRuntime() {
      const { device, firebase, pushGateway } = appProcess;
      const runtime = await startRuntime({ device, firebase, pushGateway });
      exitListeners.push(() => runtime.stopRuntime());
      return runtime;
    },
  };
}
