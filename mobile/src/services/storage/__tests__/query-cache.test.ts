import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { accountStorage, isDiskFull } from '@/services/storage/json-storage';
import { migrateLegacyCache } from '@/services/storage/legacy-cache';
import { openQueryCache } from '@/services/storage/query-cache';

const ANDROID_CAPACITY = 6_000_000;

const storedLength = async () => (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join('').length;

/** What a screen gets after a relaunch with no signal. */
async function readOffline(...queryKey: string[]) {
  onlineManager.setOnline(false);
  const { client, close } = openQueryCache('u1');
  const queryFn = jest.fn();
  void client.prefetchQuery({ queryKey, queryFn });
  await jest.advanceTimersByTimeAsync(10);
  close();
  expect(queryFn).not.toHaveBeenCalled();
  return client.getQueryState(queryKey)!;
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

test('far more than AsyncStorage holds is read back offline, and leaves it room', async () => {
  const cache = openQueryCache('u1');
  const claims = 'c'.repeat(2 * ANDROID_CAPACITY);
  cache.client.setQueryData(['claims'], claims);
  for (let n = 0; n < 500; n++) cache.client.setQueryData(['documents', `a${n}`], 'd'.repeat(n * 40));
  expect(await cache.flush()).toBe(true);

  expect(await storedLength()).toBeLessThan(ANDROID_CAPACITY / 100);
  expect((await readOffline('claims')).data === claims).toBe(true);
  for (const n of [1, 499]) expect((await readOffline('documents', `a${n}`)).data).toHaveLength(n * 40);
  expect(await readOffline('documents', 'unseen')).toMatchObject({ data: undefined, fetchStatus: 'paused' });
});

test('the latest value is read as a query grows and shrinks', async () => {
  const cache = openQueryCache('u1');
  for (const length of [1, 5000, 2, 6000]) {
    cache.client.setQueryData(['documents', 'a1'], 'd'.repeat(length));
    await cache.flush();
    expect((await readOffline('documents', 'a1')).data).toHaveLength(length);
  }
  await cache.forget(['a1']);
  expect((await readOffline('documents', 'a1')).data).toBeUndefined();
});

test('an unchanged reply is not written again', async () => {
  const { client } = openQueryCache('u1');
  for (let fetches = 0; fetches < 3; fetches++) {
    await client.fetchQuery({ queryKey: ['claims'], queryFn: () => [{ id: 'c1' }], staleTime: 0 });
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect(AsyncStorage.multiSet).toHaveBeenCalledTimes(1);
});

test('a full disk is reported, and what it refused is saved once there is room', async () => {
  const cache = openQueryCache('u1');
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('SQLITE_FULL'));
  cache.client.setQueryData(['claims'], ['refused']);
  await jest.advanceTimersByTimeAsync(1000);
  expect(isDiskFull.getState()).toBe(true);

  cache.client.setQueryData(['assets'], []);
  await jest.advanceTimersByTimeAsync(1000);
  expect(isDiskFull.getState()).toBe(false);
  expect((await readOffline('claims')).data).toEqual(['refused']);
});

test('0.1.0’s cache is moved over, and stays until that has worked', async () => {
  const storage = accountStorage('u1');
  const text = JSON.stringify([{ queryKey: ['documents', 'a1'], state: { data: ['old'], dataUpdatedAt: 1 } }]);
  await AsyncStorage.setItem('account/u1/cache/1/0', text.slice(0, 20));
  await AsyncStorage.setItem('account/u1/cache/1/1', text.slice(20));

  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await migrateLegacyCache(openQueryCache('u1'), storage);
  expect(await storage.keys()).toHaveLength(2);

  await migrateLegacyCache(openQueryCache('u1'), storage);
  expect(await storage.keys()).toEqual([]);
  expect((await readOffline('documents', 'a1')).data).toEqual(['old']);
});
