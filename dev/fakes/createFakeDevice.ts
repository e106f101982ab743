import type { ComponentType } from 'react';

import type { AppVisibility, Device, ScannerViewProps } from '@/device/types';

import type { CapabilityControls } from './createFakeCapabilities';
import type { ClockControls } from './createFakeClock';
import type { ScannerControls } from './createFakeScanner';
import type { StoreControls } from './createFakeStore';
import type { BackingStore } from './createMemoryStore';

import { version } from '../../package.json';
import { createEmitter } from './createEmitter';
import { createFakeCapabilities } from './createFakeCapabilities';
import { createFakeClock } from './createFakeClock';
import { createFakeScanner } from './createFakeScanner';
import { createFakeStore, toFileStore } from './createFakeStore';

type StoreName = 'files' | 'keychain' | 'storage';

/** The platform-specific parts are parameters, so that this module loads in Node and browsers. */
export interface FakeDeviceOptions extends Pick<Device, 'crypto' | 'DatePicker'> {
  CameraPicture?: ComponentType<ScannerViewProps>;
  /** Each defaults to memory. */
  stores?: Partial<Record<StoreName, BackingStore>>;
}

export interface FakeDeviceControls extends CapabilityControls, Record<StoreName, StoreControls> {
  appState: { setVisibility(visibility: AppVisibility): void };
  clock: ClockControls;
  /** Changes only what the phone reports; dev/network changes what it can reach. */
  connectivity: { setConnected(isConnected: boolean): void };
  scanner: ScannerControls;
}

export interface FakeDevice {
  controls: FakeDeviceControls;
  device: Device;
  /** Detaches every Device returned so far from the stores and the event sources. */
  killProcess(): void;
  /** Returns the Device of a new process on the same phone. */
  startProcess(): Device;
}

export function createFakeDevice(options: FakeDeviceOptions): FakeDevice {
  const { CameraPicture, crypto, DatePicker, stores = {} } = options;
  const { capabilities, controls, takePhoto } = createFakeCapabilities();
  const clock = createFakeClock();
  const scanner = createFakeScanner(CameraPicture);
  const files = createFakeStore(stores.files);
  const keychain = createFakeStore(stores.keychain);
  const storage = createFakeStore(stores.storage);
  const connectivityChanges = createEmitter<boolean>();
  const visibilityChanges = createEmitter<AppVisibility>();
  let isConnected = true;
  let visibility: AppVisibility = 'foreground';
  let killCount = 0;

  function startProcess(): Device {
    const killCountAtStart = killCount;
    const isAlive = (): boolean => killCount === killCountAtStart;
    return {
      ...capabilities,
      appState: { getVisibility: () => visibility, subscribe: visibilityChanges.subscribe },
      appVersion: version,
      camera: { ScannerView: scanner.ScannerView, takePhoto },
      clock: clock.createProcessClock(),
      crypto,
      DatePicker,
      files: toFileStore(files.openStore(isAlive)),
      keychain: toFileStore(keychain.openStore(isAlive)),
      network: {
        subscribe(listener) {
          listener(isConnected);
          return connectivityChanges.subscribe(listener);
        },
      },
      storage: storage.openStore(isAlive),
    };
  }

  function killProcess(): void {
    killCount += 1;
    connectivityChanges.removeAllListeners();
    visibilityChanges.removeAllListeners();
    visibility = 'foreground';
  }

  return {
    controls: {
      ...controls,
      appState: {
        setVisibility(nextVisibility) {
          visibility = nextVisibility;
          visibilityChanges.emit(visibility);
        },
      },
      clock: clock.controls,
      connectivity: {
        setConnected(nextIsConnected) {
          isConnected = nextIsConnected;
          connectivityChanges.emit(isConnected);
        },
      },
      files: files.controls,
      keychain: keychain.controls,
      scanner: scanner.controls,
      storage: storage.controls,
    },
    device: startProcess(),
    killProcess,
    startProcess,
  };
}
