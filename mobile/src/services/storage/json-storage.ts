import AsyncStorage from '@react-native-async-storage/async-storage';

/** JSON values in AsyncStorage, under one prefix. A write that fails, as on a full disk, rejects. */
export function jsonStorage(prefix: string) {
  const ownKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  return {
    prefix,
    async read<Value>(key: string): Promise<Value | null> {
      const text = await AsyncStorage.getItem(prefix + key);
      return text === null ? null : (JSON.parse(text) as Value);
    },
    write: (key: string, value: unknown) => AsyncStorage.setItem(prefix + key, JSON.stringify(value)),
    remove: (key: string) => AsyncStorage.removeItem(prefix + key),
    keys: async () => (await ownKeys()).map((key) => key.slice(prefix.length)),
    async clear() {
      const keys = await ownKeys();
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}

export type JsonStorage = ReturnType<typeof jsonStorage>;

export const deviceStorage = jsonStorage('device/');

/** What one account keeps on this phone. It all goes at sign-out. */
export const accountStorage = (accountId: string): JsonStorage => jsonStorage(`account/${accountId}/`);
