import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

import { fileStorage } from '../../../src/services/device/fileStorage';
import { keyValueStorage } from '../../../src/services/device/keyValueStorage';
import { tokenStorage } from '../../../src/services/device/tokenStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store');

beforeEach(() => jest.clearAllMocks());

describe('keyValueStorage', () => {
  it('reads values in the order of the keys, with null for a missing key', async () => {
    await keyValueStorage.writeEntries([
      ['a', '1'],
      ['b', '2'],
    ]);

    expect(await keyValueStorage.readValues(['b', 'missing', 'a'])).toEqual(['2', null, '1']);
  });

  it('does not list a removed key', async () => {
    await keyValueStorage.writeEntries([['removed', '1']]);
    await keyValueStorage.removeKeys(['removed']);

    expect(await keyValueStorage.listKeys()).not.toContain('removed');
  });

  it.each([
    ['readValues', 'multiGet'],
    ['writeEntries', 'multiSet'],
    ['removeKeys', 'multiRemove'],
  ])('%s does not pass an empty list to %s', async (methodName, libraryMethodName) => {
    await keyValueStorage[methodName]([]);

    expect(AsyncStorage[libraryMethodName]).not.toHaveBeenCalled();
  });

  it('rejects when the write fails', async () => {
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk is full'));

    await expect(keyValueStorage.writeEntries([['a', '1']])).rejects.toThrow('disk is full');
  });
});

describe('tokenStorage', () => {
  it('writes the token under a key that SecureStore accepts', async () => {
    await tokenStorage.writeToken('secret');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^[\w.-]+$/),
      'secret',
      expect.anything(),
    );
  });
});

describe('fileStorage', () => {
  const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff);

  async function createPhotoDirectory(directoryName) {
    const directory = fileStorage.openPhotoDirectory(directoryName);
    await directory.writePhoto('photo-1', JPEG_BYTES);
    return directory;
  }

  it('stores a photo in the document directory', async () => {
    const directory = await createPhotoDirectory('uri');

    expect(await directory.getPhotoUri('photo-1')).toMatch('/document/photos/uri/photo-1.jpg');
  });

  it('lists photo ids without the extension', async () => {
    const directory = await createPhotoDirectory('list');

    expect(await directory.listPhotoIds()).toEqual(['photo-1']);
  });

  it('replaces a photo with the same id', async () => {
    const directory = await createPhotoDirectory('replace');
    await directory.writePhoto('photo-1', Uint8Array.of(1));

    expect(await directory.readPhoto('photo-1')).toEqual(Uint8Array.of(1));
  });

  it('does not list a removed photo', async () => {
    const directory = await createPhotoDirectory('remove');
    await directory.removePhoto('photo-1');

    expect(await directory.listPhotoIds()).toEqual([]);
  });

  it.each([
    ['listPhotoIds', []],
    ['getPhotoUri', null],
    ['readPhoto', null],
    ['removePhoto', undefined],
  ])('%s resolves to %p before the directory exists', async (methodName, expectedResult) => {
    const directory = fileStorage.openPhotoDirectory('missing');

    expect(await directory[methodName]('photo-1')).toEqual(expectedResult);
  });

  it('replaces an export with the same name', async () => {
    await fileStorage.writeExportFile('Gear register.csv', 'an earlier, longer export');
    const uri = await fileStorage.writeExportFile('Gear register.csv', 'Größe');

    expect(await new File(uri).text()).toBe('Größe');
  });
});
