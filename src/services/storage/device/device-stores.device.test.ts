import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';

import { deviceFileStore } from './device-file-store';
import { deviceKeyValueStore } from './device-key-value-store';

describe('deviceKeyValueStore', () => {
  beforeEach(async () => {
    await AsyncStorage.clear();
    jest.clearAllMocks();
  });

  test('reads values in key order, with null for an absent key', async () => {
    await deviceKeyValueStore.writeEntries([
      ['a', '1'],
      ['b', '2'],
    ]);

    expect(await deviceKeyValueStore.readValues(['b', 'absent', 'a'])).toEqual(['2', null, '1']);
  });

  test('lists the keys that are not deleted', async () => {
    await deviceKeyValueStore.writeEntries([
      ['a', '1'],
      ['b', '2'],
    ]);

    await deviceKeyValueStore.deleteKeys(['a']);

    expect(await deviceKeyValueStore.listKeys()).toEqual(['b']);
  });

  test('does not pass an empty batch to AsyncStorage', async () => {
    await deviceKeyValueStore.writeEntries([]);
    await deviceKeyValueStore.deleteKeys([]);

    expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
    expect(AsyncStorage.multiRemove).not.toHaveBeenCalled();
  });
});

describe('deviceFileStore', () => {
  const documentPath = { directory: 'documents', name: 'a.json' } as const;
  const cachePath = { directory: 'cache', name: 'b.json' } as const;

  beforeEach(() => deviceFileStore.deleteAllFiles());

  test('reads back the text that it wrote', async () => {
    await deviceFileStore.writeFile(documentPath, 'Col d’Èze');

    expect(await deviceFileStore.readFile(documentPath)).toBe('Col d’Èze');
  });

  test('reads a deleted file as null', async () => {
    await deviceFileStore.writeFile(documentPath, '{}');

    await deviceFileStore.deleteFile(documentPath);

    expect(await deviceFileStore.readFile(documentPath)).toBeNull();
  });

  test('ignores the deletion of an absent file', async () => {
    await expect(deviceFileStore.deleteFile(documentPath)).resolves.toBeUndefined();
  });

  test('writes to the system’s cache directory again after it was emptied', async () => {
    await deviceFileStore.writeFile(cachePath, 'old');
    new Directory(Paths.cache, 'library').delete();

    await deviceFileStore.writeFile(cachePath, 'new');

    expect(await new File(Paths.cache, 'library', 'b.json').text()).toBe('new');
  });

  test('lists only its own files in a directory', async () => {
    await deviceFileStore.writeFile(documentPath, '{}');
    await deviceFileStore.writeFile(cachePath, '{}');
    new File(Paths.cache, 'picked.gpx').write('<gpx/>');

    expect(await deviceFileStore.listFileNames('cache')).toEqual(['b.json']);
  });

  test('deletes the copies of picked files with its own', async () => {
    await deviceFileStore.writeFile(documentPath, '{}');
    new File(Paths.cache, 'picked.gpx').write('<gpx/>');

    await deviceFileStore.deleteAllFiles();

    expect([...Paths.document.list(), ...Paths.cache.list()]).toEqual([]);
  });
});
