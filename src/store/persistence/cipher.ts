import type { Device } from '@/device';

const KEYCHAIN_KEY = 'gatelight.storageKey';

/** Encrypts what the app stores on the phone, with a key that is stored in the keychain. */
export interface Cipher {
  decrypt(ciphertext: string): Promise<string>;
  /** Makes everything encrypted so far unreadable. The next `encrypt` creates a new key. */
  deleteKey(): Promise<void>;
  encrypt(plaintext: string): Promise<string>;
}

export function deleteCipherKey({ keychain }: Device): Promise<void> {
  return keychain.removeItem(KEYCHAIN_KEY);
}

/** Rejects when the keychain cannot be read, which never means that the key is missing. */
export async function openCipher(device: Device): Promise<Cipher> {
  const { crypto, keychain } = device;
  const storedKey = await keychain.getItem(KEYCHAIN_KEY);
  let keyPromise = storedKey === null ? null : Promise.resolve(storedKey);

  async function createKey(): Promise<string> {
    try {
      const key = await crypto.createKey();
      await keychain.setItem(KEYCHAIN_KEY, key);
      return key;
    } catch (error) {
      keyPromise = null;
      throw error;
    }
  }

  return {
    async decrypt(ciphertext) {
      if (!keyPromise) {
        throw new Error(`cannot decrypt stored data: the keychain has no ${KEYCHAIN_KEY}`);
      }
      return crypto.decrypt(await keyPromise, ciphertext);
    },
    async deleteKey() {
      await deleteCipherKey(device);
      keyPromise = null;
    },
    async encrypt(plaintext) {
      keyPromise ??= createKey();
      return crypto.encrypt(await keyPromise, plaintext);
    },
  };
}
