import type { Device } from '@/device';

import type { AppState, AppStore } from '../createStore';
import type { Cipher } from './cipher';
import type { ValueWriter } from './createValueWriter';
import type { StoredValues } from './storedFormat';

import { createStore } from '../createStore';
import { openCipher } from './cipher';
import { createValueWriter } from './createValueWriter';
import { eraseStoredData, readValues, writeValues } from './encryptedStorage';
import { readPreferences, savePreferences } from './preferenceStorage';
import { getPassValues, getRecordValues, restoreState } from './storedFormat';

export interface Persistence {
  cipher: Cipher;
  /** Deletes the stored state, the photos and the key. Call it when there is no session. */
  eraseData(): Promise<void>;
  /** Writes every change now, and ignores a failure. */
  flushAll(): Promise<void>;
  /** Resolves when the outbox, drafts and session are on disk. Rejects when the write fails. */
  flushRecords(): Promise<void>;
  stopWriting(): void;
}

/** Reads everything before the store exists, so that a failed read rejects and overwrites nothing. */
export async function openPersistedStore(
  device: Device,
): Promise<{ persistence: Persistence; store: AppStore }> {
  const [cipher, preferences] = await Promise.all([openCipher(device), readPreferences(device)]);
  const store = createStore({ ...restoreState(await readValues(device, cipher)), preferences });

  function createSessionWriter(getValues: (state: AppState) => StoredValues): ValueWriter {
    return createValueWriter(
      () => (store.getState().session.user ? getValues(store.getState()) : {}),
      (values) => writeValues(device, cipher, values),
    );
  }

  const recordWriter = createSessionWriter(getRecordValues);
  const passWriter = createSessionWriter(getPassValues);
  const preferenceWriter = createValueWriter(
    () => ({ preferences: store.getState().preferences }),
    () => savePreferences(device, store.getState().preferences),
  );
  const writers = [recordWriter, passWriter, preferenceWriter];

  await recordWriter.setStoredValues(getRecordValues(store.getState()));
  await passWriter.setStoredValues(getPassValues(store.getState()));
  await preferenceWriter.setStoredValues({ preferences });

  const persistence: Persistence = {
    cipher,
    async eraseData() {
      await Promise.all([recordWriter.setStoredValues({}), passWriter.setStoredValues({})]);
      await eraseStoredData(device);
      await cipher.deleteKey();
    },
    async flushAll() {
      await Promise.allSettled(writers.map((writer) => writer.flushChanges()));
    },
    flushRecords: recordWriter.flushChanges,
    stopWriting: store.subscribe(() => writers.forEach((writer) => writer.scheduleWrite())),
  };
  return { persistence, store };
}
