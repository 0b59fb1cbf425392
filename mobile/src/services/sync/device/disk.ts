import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage, RecordStorage } from '@/services/sync/ports';
import type { QueuedFile } from '@/services/sync/records';

/** On iOS a value that shrinks to 1,024 characters has its file deleted before it is saved elsewhere. */
const OWN_FILE_LENGTH = 1025;

async function replaceItem(key: string, json: string): Promise<void> {
  const before = await AsyncStorage.getItem(key);
  try {
    await AsyncStorage.setItem(key, json.padEnd(OWN_FILE_LENGTH));
  } catch (error) {
    // iOS keeps a failed write in memory, and would read it back as if it were on disk.
    await (before === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, before));
    throw error;
  }
}

/** Apart from the account's cache, which sign-out wipes. */
export function recordStorage(accountId: string): RecordStorage {
  const prefix = `queue/${accountId}/`;
  return {
    async readAll() {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      return keys.length === 0 ? [] : (await AsyncStorage.multiGet(keys)).flatMap(([, json]) => json ?? []);
    },
    read: (id) => AsyncStorage.getItem(prefix + id),
    write: (id, json) => replaceItem(prefix + id, json),
    remove: (id) => AsyncStorage.removeItem(prefix + id),
  };
}

/** The system may empty the cache folder, but not this one. Its path changes when iOS updates the app. */
const folderOf = (accountId: string) => new Directory(Paths.document, 'queue', accountId);

/** Null if the file is gone. */
export async function queuedFileUri(accountId: string, { id }: QueuedFile): Promise<string | null> {
  const file = new File(folderOf(accountId), id);
  return file.exists ? file.uri : null;
}

export function fileStorage(accountId: string): FileStorage {
  const fileOf = (id: string) => new File(folderOf(accountId), id);
  return {
    async keep(id, uri) {
      folderOf(accountId).create({ intermediates: true, idempotent: true });
      await new File(uri).copy(fileOf(id));
    },
    async formPart({ id, mimeType }) {
      const file = fileOf(id);
      // React Native's FormData takes a file by its address.
      return file.exists ? ({ uri: file.uri, name: id, type: mimeType } as unknown as Blob) : null;
    },
    async remove(id) {
      const file = fileOf(id);
      if (file.exists) file.delete();
    },
    async list() {
      const folder = folderOf(accountId);
      return folder.exists ? folder.list().map(({ name }) => name) : [];
    },
  };
}
