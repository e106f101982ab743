import { fromByteArray, toByteArray } from 'base64-js';

import type { Device } from '@/device';

const IV_BYTE_COUNT = 12;
const KEY_BYTE_COUNT = 32;

function importKey(key: string): Promise<CryptoKey> {
  const keyBytes = new Uint8Array(toByteArray(key));
  return crypto.subtle.importKey('raw', keyBytes, 'AES-GCM', false, ['decrypt', 'encrypt']);
}

export const webCrypto: Device['crypto'] = {
  async createKey() {
    return fromByteArray(crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT)));
  },

  async decrypt(key, ciphertext) {
    const bytes = toByteArray(ciphertext);
    const plaintextBytes = await crypto.subtle.decrypt(
      { iv: bytes.slice(0, IV_BYTE_COUNT), name: 'AES-GCM' },
      await importKey(key),
      bytes.slice(IV_BYTE_COUNT),
    );
    return new TextDecoder().decode(plaintextBytes);
  },

  async encrypt(key, plaintext) {
    const iv = crypto.getRandomValues(new Uint8Array(IV_BYTE_COUNT));
    const dataAndTag = await crypto.subtle.encrypt(
      { iv, name: 'AES-GCM' },
      await importKey(key),
      new TextEncoder().encode(plaintext),
    );
    const bytes = new Uint8Array(IV_BYTE_COUNT + dataAndTag.byteLength);
    bytes.set(iv);
    bytes.set(new Uint8Array(dataAndTag), IV_BYTE_COUNT);
    return fromByteArray(bytes);
  },

  async hashSha256(text) {
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
    return [...new Uint8Array(digest)].map((byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
