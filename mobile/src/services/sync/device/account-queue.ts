import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { t } from '@/i18n';

import { api } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import type { Account } from '@/services/session/account';
import { currentAccount } from '@/services/session/session';
import type { QueuePorts } from '@/services/sync/ports';
import { createQueue, type Queue } from '@/services/sync/queue';
import { fileStorage, recordStorage } from './disk';

const INSUFFICIENT_STORAGE = 507;

/** In the shape that every form already shows. */
function reportFullDisk(): never {
  throw new ApiError(INSUFFICIENT_STORAGE, { code: 'disk_full', detail: t.queue.diskFull });
}

function devicePorts(account: Account): QueuePorts {
  const records = recordStorage(account.id);
  const files = fileStorage(account.id);
  return {
    records: { ...records, write: (id, json) => records.write(id, json).catch(reportFullDisk) },
    files: { ...files, keep: (id, uri) => files.keep(id, uri).catch(reportFullDisk) },
    // The client signs with whoever is signed in now, and one account's work must never go out as another's.
    post: (...request) =>
      currentAccount()?.id === account.id ? api.post(...request) : Promise.reject(new ApiError(0)),
    isOnline: () => onlineManager.isOnline(),
    now: () => Date.now(),
    setTimer(run, ms) {
      const timer = setTimeout(run, ms);
      return () => clearTimeout(timer);
    },
    random: Math.random,
    newId: () => randomUUID(),
  };
}

const queues = new WeakMap<Account, Queue>();

/** It reads the disk at once, and sends nothing until it is opened. */
export function queueOf(account: Account): Queue {
  const existing = queues.get(account);
  if (existing) return existing;
  const queue = createQueue(devicePorts(account));
  queues.set(account, queue);
  void queue.wake();
  return queue;
}
