import nodeCrypto from 'node:crypto';

import { createCrypto } from '@/device/createCrypto';
import { createPhotoStore } from '@/sync/createPhotoStore';

import { findPass, openPersistedStore } from '..';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { FakeDatePicker } from '../../../dev/fakes/FakeDatePicker';
import { SAMPLE_JPEG_BASE64 } from '../../../dev/fakes/sampleJpeg';
import expected from './fixtures/version1.expected.json';
import stored from './fixtures/version1.stored.json';

// version1.stored.json is what a version 1 phone holds, with every kind of outbox item and draft.
// It never changes. A migration changes only version1.expected.json.
async function openVersion1() {
  const { controls, device } = createFakeDevice({
    crypto: createCrypto(nodeCrypto, Buffer),
    DatePicker: FakeDatePicker,
  });
  await controls.files.setEntries(stored.files);
  await controls.keychain.setEntries(stored.keychain);
  await controls.storage.setEntries(stored.storage);
  return { device, ...(await openPersistedStore(device)) };
}

test('opens the session, outbox, drafts, cache and preferences of version 1', async () => {
  const { store } = await openVersion1();

  expect(store.getState()).toMatchObject(expected.state);
});

test('finds each pass of version 1 in its shard', async () => {
  const { shards } = (await openVersion1()).store.getState().passes;

  expect(expected.passes.map(({ id }) => findPass(shards, id))).toEqual(expected.passes);
});

test('decrypts a photo of version 1', async () => {
  const { device, persistence, store } = await openVersion1();

  const photo = await createPhotoStore(device, store, persistence.cipher).readPhoto(
    expected.photoKey,
  );

  expect(photo).toBe(SAMPLE_JPEG_BASE64);
});
