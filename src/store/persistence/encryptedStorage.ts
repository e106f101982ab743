import type { Device } from '@/device';

import type { Cipher } from './cipher';
import type { StoredValues } from './storedFormat';

import { deserializeValue, serializeValue } from './storedFormat';

const KEY_PREFIX = 'state:';
// Android cannot read back a value above 2 MB.
const MAX_CHUNK_LENGTH = 900_000;

// A value is stored as its chunk count under `state:<key>` and its chunks under `state:<key>#<n>`.
function getChunkKey(storageKey: string, chunkIndex: number): string {
  return `${KEY_PREFIX}${storageKey}#${chunkIndex}`;
}

async function getStateKeys({ storage }: Device): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

/** Rejects when any value is unreadable. */
export async function readValues(device: Device, cipher: Cipher): Promise<StoredValues> {
  const stateKeys = await getStateKeys(device);
  const texts = await device.storage.getMany(stateKeys);
  const storageKeys = stateKeys
    .filter((key) => !key.includes('#'))
    .map((key) => key.slice(KEY_PREFIX.length));

  async function readEntry(storageKey: string): Promise<[string, unknown]> {
    const chunkCount = Number(texts[KEY_PREFIX + storageKey]);
    const chunks = Array.from(
      { length: chunkCount },
      (_, index) => texts[getChunkKey(storageKey, index)],
    );
    return [storageKey, deserializeValue(storageKey, await cipher.decrypt(chunks.join('')))];
  }

  return Object.fromEntries(await Promise.all(storageKeys.map(readEntry)));
}

/** Writes all of `values` or none. */
export async function writeValues(
  device: Device,
  cipher: Cipher,
  values: StoredValues,
): Promise<void> {
  const entries: Record<string, string> = {};
  for (const [storageKey, value] of Object.entries(values)) {
    const ciphertext = await cipher.encrypt(serializeValue(value));
    const chunkCount = Math.ceil(ciphertext.length / MAX_CHUNK_LENGTH);
    entries[KEY_PREFIX + storageKey] = String(chunkCount);
    for (let index = 0; index < chunkCount; index += 1) {
      const start = index * MAX_CHUNK_LENGTH;
      entries[getChunkKey(storageKey, index)] = ciphertext.slice(start, start + MAX_CHUNK_LENGTH);
    }
  }
  await device.storage.setMany(entries);
}

/** Deletes the stored state and the photos. Preferences remain. */
export async function eraseStoredData(device: Device): Promise<void> {
  await device.storage.removeMany(await getStateKeys(device));
  const fileNames = await device.files.getAllKeys();
  await Promise.all(fileNames.map((fileName) => device.files.removeItem(fileName)));
}
