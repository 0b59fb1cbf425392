import { type Day, localDay } from '@warranty-garage/domain';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const TICK_MS = 15_000;

const listeners = new Set<() => void>();
let stopTicking: (() => void) | undefined;

function startTicking(): () => void {
  const tick = () => listeners.forEach((listener) => listener());
  const timer = setInterval(tick, TICK_MS);
  const appState = AppState.addEventListener('change', tick);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) stopTicking = startTicking();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTicking?.();
  };
}

let now = new Date();

/** The same `Date` for a whole tick, as React needs of a snapshot. */
function readNow(): Date {
  if (Math.abs(Date.now() - now.getTime()) >= TICK_MS / 2) now = new Date();
  return now;
}

const readToday = () => localDay(new Date());

/** The time, to within a few seconds. */
export const useNow = (): Date => useSyncExternalStore(subscribe, readNow);

/** The phone's calendar day. It moves on at midnight, also while the app is open. */
export const useToday = (): Day => useSyncExternalStore(subscribe, readToday);
