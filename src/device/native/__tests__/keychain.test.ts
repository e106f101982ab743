import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { keychain } from '../keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noAuthentication' },
}));

beforeEach(() => {
  const passwords = new Map();
  getGenericPassword.mockImplementation(
    async ({ service }) => passwords.has(service) && { password: passwords.get(service) },
  );
  resetGenericPassword.mockImplementation(async ({ service }) => passwords.delete(service));
  setGenericPassword.mockImplementation(async (_username, password, { service }) => {
    passwords.set(service, password);
    return { service };
  });
});

it('removes one key and keeps the others', async () => {
  await keychain.setItem('token', 'refresh token');
  await keychain.setItem('key', 'encryption key');

  await keychain.removeItem('token');

  expect(await keychain.getItem('token')).toBeNull();
  expect(await keychain.getItem('key')).toBe('encryption key');
});

it('stores items on this phone only, readable without a prompt', async () => {
  await keychain.setItem('token', 'refresh token');

  expect(setGenericPassword).toHaveBeenLastCalledWith('token', 'refresh token', {
    accessible: 'afterFirstUnlockThisDeviceOnly',
    service: 'app.gatelight.guard.token',
    storage: 'noAuthentication',
  });
});

it('rejects a failed read instead of reporting a missing key', async () => {
  getGenericPassword.mockRejectedValue(new Error('keystore unavailable'));

  await expect(keychain.getItem('key')).rejects.toThrow('keystore unavailable');
});

it('rejects when the library resolves a write to false', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keychain.setItem('token', 'value')).rejects.toThrow('did not store key "token"');
});
