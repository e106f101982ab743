import * as fileSystem from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import { files } from '../files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  __esModule: true,
  DocumentDirectoryPath: '/app',
}));

let contents;

describe.each(['android', 'ios'])('on %s', (platform) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    contents = new Map();
    Object.assign(jest.requireMock('@dr.pogodin/react-native-fs'), {
      exists: async (path) => contents.has(path),
      mkdir: async () => undefined,
      async moveFile(source, destination) {
        if (platform === 'ios' && contents.has(destination)) {
          throw new Error('destination exists');
        }
        contents.set(destination, contents.get(source));
        contents.delete(source);
      },
      readdir: async () => [...contents.keys()].map((path) => path.split('/').pop()),
      readFile: jest.fn(async (path) => contents.get(path)),
      async unlink(path) {
        if (!contents.delete(path)) {
          throw new Error('file does not exist');
        }
      },
      writeFile: jest.fn(async (path, value) => void contents.set(path, value)),
    });
  });

  it('replaces the value of an existing key', async () => {
    await files.setItem('photo', 'first');
    await files.setItem('photo', 'second');

    expect(await files.getItem('photo')).toBe('second');
  });

  it('keeps only the previous value when a write is partial and fails', async () => {
    await files.setItem('photo', 'first');
    fileSystem.writeFile.mockImplementation(async (path) => {
      contents.set(path, 'sec');
      throw new Error('ENOSPC');
    });

    await expect(files.setItem('photo', 'second')).rejects.toThrow('ENOSPC');
    expect([...contents.values()]).toEqual(['first']);
  });

  it('does not list a write that the process did not finish', async () => {
    contents.set('/app/gatelight/photo.partial', 'sec');

    expect(await files.getAllKeys()).toEqual([]);
  });

  it('lists a key that contains a slash unchanged', async () => {
    await files.setItem('site/user/photo.jpg', 'value');

    expect(await files.getAllKeys()).toEqual(['site/user/photo.jpg']);
  });

  it('resolves to null for a removed key', async () => {
    await files.setItem('photo', 'value');
    await files.removeItem('photo');

    expect(await files.getItem('photo')).toBeNull();
  });

  it('resolves when a missing key is removed', async () => {
    await expect(files.removeItem('photo')).resolves.toBeUndefined();
  });

  it('rejects when an existing file cannot be read', async () => {
    await files.setItem('photo', 'value');
    fileSystem.readFile.mockRejectedValue(new Error('EIO'));

    await expect(files.getItem('photo')).rejects.toThrow('EIO');
  });
});
