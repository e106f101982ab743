import nodeCrypto from 'node:crypto';

import { createCrypto } from '../createCrypto';

const crypto = createCrypto(nodeCrypto, Buffer);
let key;

beforeEach(async () => {
  key = await crypto.createKey();
});

it.each(['', 'Inés de la Peña 🚗'])('decrypts the ciphertext of %j', async (plaintext) => {
  const ciphertext = await crypto.encrypt(key, plaintext);

  expect(await crypto.decrypt(key, ciphertext)).toBe(plaintext);
});

it('reads the stored format: IV, data, tag', async () => {
  // Test case 14 of the GCM specification: a zero key, a zero IV and 16 zero bytes.
  const bytes = `${'00'.repeat(12)}cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919`;
  const ciphertext = Buffer.from(bytes, 'hex').toString('base64');

  const plaintext = await crypto.decrypt(Buffer.alloc(32).toString('base64'), ciphertext);

  expect(plaintext).toBe('\0'.repeat(16));
});

it('uses a new IV for each encryption', async () => {
  expect(await crypto.encrypt(key, 'text')).not.toBe(await crypto.encrypt(key, 'text'));
});

it('rejects a wrong key', async () => {
  const ciphertext = await crypto.encrypt(await crypto.createKey(), 'text');

  await expect(crypto.decrypt(key, ciphertext)).rejects.toThrow('unable to authenticate');
});

it('rejects an altered ciphertext', async () => {
  const bytes = Buffer.from(await crypto.encrypt(key, 'text'), 'base64');
  bytes[12] ^= 1;

  await expect(crypto.decrypt(key, bytes.toString('base64'))).rejects.toThrow(
    'unable to authenticate',
  );
});

it('rejects a ciphertext shorter than its IV and tag', async () => {
  await expect(crypto.decrypt(key, 'AAAA')).rejects.toThrow('at least 28 bytes, received 3');
});

it('hashes to lowercase hexadecimal SHA-256', async () => {
  expect(await crypto.hashSha256('abc')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
