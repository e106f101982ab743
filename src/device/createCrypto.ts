import type { Device } from './types';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;

interface ByteBuffer {
  length: number;
  toString(encoding: 'base64' | 'utf8'): string;
}

interface BufferFactory<Bytes> {
  concat(parts: Bytes[]): Bytes;
  from(text: string, encoding: 'base64' | 'utf8'): Bytes;
}

interface Cipher<Bytes> {
  final(): Bytes;
  update(data: Bytes): Bytes;
}

/** The part of Node's API that react-native-quick-crypto also implements. */
interface CryptoModule<Bytes> {
  createCipheriv(
    algorithm: typeof ALGORITHM,
    key: Bytes,
    iv: Bytes,
  ): Cipher<Bytes> & { getAuthTag(): Bytes };
  createDecipheriv(
    algorithm: typeof ALGORITHM,
    key: Bytes,
    iv: Bytes,
  ): Cipher<Bytes> & { setAuthTag(authTag: Bytes): unknown };
  createHash(algorithm: 'sha256'): { update(text: string): { digest(encoding: 'hex'): string } };
  randomBytes(byteCount: number): Bytes;
}

/** `buffer` is the Buffer class of `crypto`: the phone has no global one. */
export function createCrypto<
  Bytes extends ByteBuffer & { subarray(start: number, end?: number): Bytes },
>(crypto: CryptoModule<Bytes>, buffer: BufferFactory<Bytes>): Device['crypto'] {
  return {
    async createKey() {
      return crypto.randomBytes(KEY_BYTES).toString('base64');
    },

    async decrypt(key, ciphertext) {
      const bytes = buffer.from(ciphertext, 'base64');
      const minByteCount = IV_BYTES + AUTH_TAG_BYTES;
      if (bytes.length < minByteCount) {
        throw new Error(
          `ciphertext must be at least ${minByteCount} bytes, received ${bytes.length}`,
        );
      }
      const authTagIndex = bytes.length - AUTH_TAG_BYTES;
      const iv = bytes.subarray(0, IV_BYTES);
      const decipher = crypto.createDecipheriv(ALGORITHM, buffer.from(key, 'base64'), iv);
      decipher.setAuthTag(bytes.subarray(authTagIndex));
      const data = decipher.update(bytes.subarray(IV_BYTES, authTagIndex));
      return buffer.concat([data, decipher.final()]).toString('utf8');
    },

    async encrypt(key, plaintext) {
      const iv = crypto.randomBytes(IV_BYTES);
      const cipher = crypto.createCipheriv(ALGORITHM, buffer.from(key, 'base64'), iv);
      const data = cipher.update(buffer.from(plaintext, 'utf8'));
      return buffer.concat([iv, data, cipher.final(), cipher.getAuthTag()]).toString('base64');
    },

    async hashSha256(text) {
      return crypto.createHash('sha256').update(text).digest('hex');
    },
  };
}
