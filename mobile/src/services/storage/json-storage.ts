import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';

/** From a failed save until the query cache is next saved. */
export const isDiskFull = createStore(() => false);

function noteFailure(error: unknown): never {
  isDiskFull.setState(true);
  throw error;
}

/** JSON values in AsyncStorage, under one prefix. A write that fails, as on a full disk, rejects. */
export function jsonStorage(prefix: string) {
  const ownKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  return {
    prefix,
    async read<Value>(key: string): Promise<Value | null> {
      const text = await AsyncStorage.getItem(prefix + key);
      return text === null ? null : (JSON.parse(text) as Value);
    },
    write: (key: string, value: unknown) =>
      AsyncStorage.setItem(prefix + key, JSON.stringify(value)).catch(noteFailure),
    remove: (key: string) => AsyncStorage.removeItem(prefix + key),
    keys: async () => (await ownKeys()).map((key) => key.slice(prefix.length)),
    async clear(matches: (key: string) => boolean = () => true) {
      const keys = (await ownKeys()).filter((key) => matches(key.slice(prefix.length)));
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}

export type JsonStorage = ReturnType<typeof jsonStorage>;

export const deviceStorage = jsonStorage('device/');

/** What one account keeps on this phone. It all goes at sign-out. */
export const accountStorage = (accountId: string): JsonStorage => jsonStorage(`account/${accountId}/`);
