import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { File } from 'expo-file-system';

import { ApiError } from '@/services/api/errors';
import { textFiles } from '@/services/device/text-files';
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

/** The next write to AsyncStorage fails, and so does the next to a file, partway. */
function fillDisk() {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('SQLITE_FULL'));
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
    this.write('{"bus');
    throw new Error('ENOSPC');
  });
}

async function saveLegacyCache(queryKey: string[], data: unknown) {
  const text = JSON.stringify([{ queryKey, state: { data, dataUpdatedAt: 1 } }]);
  await AsyncStorage.setItem('account/u1/cache/1/0', text.slice(0, 20));
  await AsyncStorage.setItem('account/u1/cache/1/1', text.slice(20));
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
  fillDisk();
  cache.client.setQueryData(['claims'], ['refused']);
  await jest.advanceTimersByTimeAsync(1000);
  expect(isDiskFull.getState()).toBe(true);
  expect(await textFiles('queries', 'u1').names()).toEqual([]);

  cache.client.setQueryData(['assets'], []);
  await jest.advanceTimersByTimeAsync(1000);
  expect(isDiskFull.getState()).toBe(false);
  expect((await readOffline('claims')).data).toEqual(['refused']);
});

test('0.1.0’s cache is moved over, and stays until that has worked', async () => {
  const storage = accountStorage('u1');
  await saveLegacyCache(['documents', 'a1'], ['old']);

  fillDisk();
  await migrateLegacyCache(openQueryCache('u1'), storage);
  expect(await storage.keys()).toHaveLength(2);

  await migrateLegacyCache(openQueryCache('u1'), storage);
  expect(await storage.keys()).toEqual([]);
  expect((await readOffline('documents', 'a1')).data).toEqual(['old']);
});

test('a repeated migration keeps what was saved since the first', async () => {
  await saveLegacyCache(['assets'], ['old']);
  fillDisk();
  const cache = openQueryCache('u1');
  await migrateLegacyCache(cache, accountStorage('u1'));
  cache.client.setQueryData(['assets'], ['new']);
  await cache.flush();

  await migrateLegacyCache(openQueryCache('u1'), accountStorage('u1'));
  expect(await accountStorage('u1').keys()).toEqual([]);
  expect((await readOffline('assets')).data).toEqual(['new']);
});

test('what a full AsyncStorage refuses goes to a file', async () => {
  const cache = openQueryCache('u1');
  cache.client.setQueryData(['assets'], ['old']);
  await cache.flush();

  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('QuotaExceededError'));
  cache.client.setQueryData(['assets'], ['new']);
  expect(await cache.flush()).toBe(true);
  expect((await readOffline('assets')).data).toEqual(['new']);
});

test('a change made while a query is being read back is not overwritten', async () => {
  const before = openQueryCache('u1');
  before.client.setQueryData(['claims'], ['old']);
  await before.flush();

  onlineManager.setOnline(false);
  const { client } = openQueryCache('u1');
  void client.prefetchQuery({ queryKey: ['claims'], queryFn: jest.fn() });
  client.setQueryData(['claims'], ['new']);
  await jest.advanceTimersByTimeAsync(1000);
  expect(client.getQueryData(['claims'])).toEqual(['new']);
});

test('retries back off, so that ten of them last three minutes', async () => {
  const queryFn = jest.fn().mockRejectedValue(new ApiError(503));
  void openQueryCache('u1').client.prefetchQuery({ queryKey: ['copy-text'], queryFn, retry: 10 });
  await jest.advanceTimersByTimeAsync(170_000);
  expect(queryFn).toHaveBeenCalledTimes(10);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(queryFn).toHaveBeenCalledTimes(11);
});
