import { Directory, File, Paths, UploadType } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { files } from '../../src/services/files.js';
import { secureStore } from '../../src/services/secureStore.js';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

const FILE_URL = 'https://api.quibble.test/file';

// jest-expo runs expo-file-system on that package's in-memory implementation of its native module.
const deleteAllFiles = () =>
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());

afterEach(() => deleteAllFiles());

describe('files', () => {
  test.each([
    ['cache/music/a.flac', 'cache'],
    ['photos/a.jpg', 'document'],
  ])('stores %s under the %s directory', async (path, rootName) => {
    await files.writeFile(path, 'abc');

    expect(await new File(Paths[rootName], path).text()).toBe('abc');
  });

  test('lists files by relative path', async () => {
    await files.writeFile('photos/a.jpg', 'abc');

    expect(await files.listFiles('photos')).toEqual([{ path: 'photos/a.jpg', size: 3 }]);
  });

  test('lists nothing in a directory that does not exist', async () => {
    expect(await files.listFiles('photos')).toEqual([]);
  });

  test('reads a range of appended bytes', async () => {
    await files.writeFile('cache/a.zip', '');
    await files.appendFile('cache/a.zip', Uint8Array.of(1, 2));
    await files.appendFile('cache/a.zip', Uint8Array.of(3, 4));

    expect([...(await files.readRange(files.getUri('cache/a.zip'), 1, 2))]).toEqual([2, 3]);
  });

  test('closes the handle when appending fails', async () => {
    const handle = { writeBytes: jest.fn(), close: jest.fn() };
    handle.writeBytes.mockImplementation(() => {
      throw new Error('No space left on device');
    });
    jest.spyOn(File.prototype, 'open').mockReturnValueOnce(handle);

    await expect(files.appendFile('cache/a.zip', Uint8Array.of(1))).rejects.toThrow('No space');
    expect(handle.close).toHaveBeenCalled();
  });

  test('copies over an existing file', async () => {
    await files.writeFile('cache/new.jpg', 'new');
    await files.writeFile('photos/a.jpg', 'previous');

    await files.copyFile(files.getUri('cache/new.jpg'), 'photos/a.jpg');

    expect(await new File(files.getUri('photos/a.jpg')).text()).toBe('new');
  });

  test('deletes a directory with its files', async () => {
    await files.writeFile('rulebooks/1/1.jpg', 'abc');

    await files.deleteDirectory('rulebooks');

    expect(new Directory(Paths.document, 'rulebooks').exists).toBe(false);
  });

  test('ignores the deletion of an absent file', async () => {
    await expect(files.deleteFile('photos/absent.jpg')).resolves.toBeUndefined();
  });

  test('moves a finished download to its path', async () => {
    await files.downloadFile(FILE_URL, 'art/a.jpg');

    expect(files.hasFile('art/a.jpg')).toBe(true);
  });

  test('leaves no file at the path of a failed download', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
      destination.write('partial');
      throw new Error('Connection reset');
    });

    await expect(files.downloadFile(FILE_URL, 'art/a.jpg')).rejects.toThrow('Connection reset');
    expect(files.hasFile('art/a.jpg')).toBe(false);
  });

  test.each([
    ['with a signal', { signal: new AbortController().signal }, { sessionType: 'background' }],
    ['without a signal', {}, { sessionType: 'foreground', uploadType: UploadType.BINARY_CONTENT }],
    [
      'as a form',
      { multipart: { fieldName: 'file' } },
      { fieldName: 'file', uploadType: UploadType.MULTIPART },
    ],
  ])('chooses the native options of an upload %s', async (_name, options, expected) => {
    const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 204 });

    await files.uploadFile(files.getUri('photos/a.jpg'), FILE_URL, options);

    expect(upload).toHaveBeenCalledWith(FILE_URL, expect.objectContaining(expected));
  });
});

describe('secureStore', () => {
  test('returns a stored item', async () => {
    await secureStore.setItem('session', 'token');

    expect(await secureStore.getItem('session')).toBe('token');
  });

  test('keeps an item readable while the phone is locked', async () => {
    await secureStore.setItem('session', 'token');

    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session', 'token', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
    });
  });

  test('returns null for a deleted item', async () => {
    await secureStore.setItem('session', 'token');

    await secureStore.deleteItem('session');

    expect(await secureStore.getItem('session')).toBeNull();
  });

  test('ignores an item of a previous installation', async () => {
    await secureStore.setItem('session', 'token');

    deleteAllFiles();

    expect(await secureStore.getItem('session')).toBeNull();
  });
});
