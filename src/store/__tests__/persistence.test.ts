import nodeCrypto from 'node:crypto';

import { createCrypto } from '@/device/createCrypto';

import {
  cachePasses,
  endSession,
  openPersistedStore,
  saveOutboxItems,
  selectPassCount,
  setPassDownload,
  startSession,
  updatePreferences,
} from '..';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { FakeDatePicker } from '../../../dev/fakes/FakeDatePicker';
import { createEntryItem, createPassRecord, SESSION_USER } from '../../../test/support/records';
import { waitUntil } from '../../../test/support/waitUntil';

async function openSignedInStore() {
  const phone = createFakeDevice({
    crypto: createCrypto(nodeCrypto, Buffer),
    DatePicker: FakeDatePicker,
  });
  const { persistence, store } = await openPersistedStore(phone.device);
  store.dispatch(startSession(SESSION_USER));
  store.dispatch(saveOutboxItems([createEntryItem()]));
  await persistence.flushAll();

  function reopenStore() {
    phone.killProcess();
    return openPersistedStore(phone.startProcess());
  }

  async function getStoredEntries() {
    return {
      keychain: await phone.controls.keychain.getEntries(),
      storage: await phone.controls.storage.getEntries(),
    };
  }

  return { ...phone.controls, getStoredEntries, persistence, reopenStore, store };
}

describe('reading', () => {
  test.each(['storage', 'keychain'] as const)(
    'a failed %s read rejects and overwrites nothing',
    async (storeName) => {
      const phone = await openSignedInStore();
      const entries = await phone.getStoredEntries();
      phone[storeName].addFault({ kind: 'fail', operation: 'read' });

      await expect(phone.reopenStore()).rejects.toThrow('I/O error');

      expect(await phone.getStoredEntries()).toEqual(entries);
    },
  );

  test('a corrupt value rejects and overwrites nothing', async () => {
    const phone = await openSignedInStore();
    await phone.storage.corruptValue('state:outbox#0');
    const entries = await phone.getStoredEntries();

    await expect(phone.reopenStore()).rejects.toThrow();

    expect(await phone.getStoredEntries()).toEqual(entries);
  });

  test('a slow read returns the stored state', async () => {
    const phone = await openSignedInStore();
    phone.storage.addFault({ delayMs: 400, kind: 'delay', operation: 'read' });

    const { store } = await phone.reopenStore();

    expect(store.getState().outbox).toEqual(phone.store.getState().outbox);
  });

  test('opening the store rewrites nothing', async () => {
    const phone = await openSignedInStore();
    phone.storage.operations.length = 0;

    await (await phone.reopenStore()).persistence.flushAll();

    expect(phone.storage.operations.filter(({ operation }) => operation !== 'read')).toEqual([]);
  });

  test('a value from a later format version rejects', async () => {
    const phone = await openSignedInStore();
    await phone.storage.setEntries({ preferences: '{"formatVersion":99,"value":{}}' });

    await expect(phone.reopenStore()).rejects.toThrow('preferences has formatVersion 99');
  });
});

describe('writing', () => {
  test('flushRecords rejects when the write fails', async () => {
    const { persistence, storage, store } = await openSignedInStore();
    storage.addFault({ kind: 'full', operation: 'write' });
    store.dispatch(saveOutboxItems([createEntryItem()]));

    await expect(persistence.flushRecords()).rejects.toThrow('disk is full');
  });

  test('the write after a failed write includes its values', async () => {
    const phone = await openSignedInStore();
    phone.storage.addFault({ kind: 'fail', operation: 'write', times: 1 });
    phone.store.dispatch(saveOutboxItems([createEntryItem()]));
    await phone.persistence.flushAll();

    await phone.persistence.flushRecords();

    expect((await phone.reopenStore()).store.getState().outbox.items).toHaveLength(2);
  });

  test('a slow write does not overwrite a later one', async () => {
    const phone = await openSignedInStore();
    phone.storage.addFault({ delayMs: 100, kind: 'delay', operation: 'write', times: 1 });
    phone.storage.operations.length = 0;
    phone.store.dispatch(saveOutboxItems([createEntryItem()]));
    const slowWrite = phone.persistence.flushRecords();
    await waitUntil(() => phone.storage.operations);

    phone.store.dispatch(saveOutboxItems([createEntryItem()]));
    await Promise.all([slowWrite, phone.persistence.flushRecords()]);

    expect((await phone.reopenStore()).store.getState().outbox.items).toHaveLength(3);
  });

  test('a stalled write of passes does not delay the outbox', async () => {
    const phone = await openSignedInStore();
    phone.storage.addFault({ keyPattern: /passes/, kind: 'hold', operation: 'write' });
    phone.store.dispatch(cachePasses([createPassRecord()]));
    void phone.persistence.flushAll();

    phone.store.dispatch(saveOutboxItems([createEntryItem()]));

    await expect(phone.persistence.flushRecords()).resolves.toBeUndefined();
  });

  test('a change is written without a flush', async () => {
    const { storage, store } = await openSignedInStore();

    store.dispatch(updatePreferences({ language: 'es' }));

    await waitUntil(async () => expect((await storage.getEntries()).preferences).toContain('"es"'));
  });

  test('one changed pass rewrites one shard, in the same write as the cursor', async () => {
    const { persistence, storage, store } = await openSignedInStore();
    storage.operations.length = 0;

    store.dispatch(cachePasses([createPassRecord()]));
    store.dispatch(setPassDownload({ cursorMs: 1, syncedAt: 1 }));
    await persistence.flushAll();

    const writtenKeys = storage.operations.map(({ keys }) =>
      keys.filter((key) => !key.includes('#')),
    );
    expect(writtenKeys).toEqual([
      [expect.stringMatching(/^state:passes\.\d+$/), 'state:passes.download'],
    ]);
  });
});

describe('with 10,000 passes and 2,000 outbox items', () => {
  async function openLargeStore() {
    const phone = await openSignedInStore();
    const passes = Array.from({ length: 10_000 }, () => createPassRecord());
    phone.store.dispatch(cachePasses(passes));
    phone.store.dispatch(saveOutboxItems(passes.slice(0, 1999).map(createEntryItem)));
    await phone.persistence.flushAll();
    return phone;
  }

  test('the state persists across a restart', async () => {
    const phone = await openLargeStore();

    const state = (await phone.reopenStore()).store.getState();

    expect(selectPassCount(state)).toBe(10_000);
    expect(state.outbox.items).toHaveLength(2000);
    expect(JSON.stringify([state.passes, state.outbox])).toBe(
      JSON.stringify([phone.store.getState().passes, phone.store.getState().outbox]),
    );
  });

  test('no stored value reaches 1 MB', async () => {
    const values = Object.values(await (await openLargeStore()).storage.getEntries());

    expect(Math.max(...values.map((value) => value.length))).toBeLessThan(1_000_000);
  });
});

describe('after the session ends', () => {
  test('eraseData leaves only the preferences', async () => {
    const phone = await openSignedInStore();
    phone.store.dispatch(updatePreferences({ appearance: 'light' }));
    phone.store.dispatch(endSession());

    await phone.persistence.eraseData();
    await phone.persistence.flushAll();

    expect(await phone.getStoredEntries()).toEqual({
      keychain: {},
      storage: { preferences: expect.any(String) },
    });
  });

  test('a late response adds no site data', async () => {
    const { store } = await openSignedInStore();
    store.dispatch(endSession());

    store.dispatch(cachePasses([createPassRecord()]));

    expect(selectPassCount(store.getState())).toBe(0);
  });
});
