import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { apiUrl } from './api/address';
import { createApi } from './api/http';
import { onNetworkChange } from './device/network';

/** A captive portal serves a page, so it never answers 204. */
const PROBE = { timeout: 8000, validateStatus: (status: number) => status === 204 };
const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 15_000;

const probe = createApi({ baseURL: apiUrl, adapter: 'xhr', token: () => undefined });

let latestCheck = 0;
let isChecking = false;
let nextCheck: ReturnType<typeof setTimeout> | undefined;

/**
 * "Online" means that our server answers, so Wi-Fi with no internet counts as offline.
 * The result goes to react-query's `onlineManager`. While it is offline, the check repeats.
 */
export async function checkConnection(wait = FIRST_WAIT_MS): Promise<boolean> {
  const check = ++latestCheck;
  isChecking = true;
  clearTimeout(nextCheck);
  const reached = await probe.head('/health/live', PROBE).then(
    () => true,
    () => false,
  );
  if (check === latestCheck) {
    isChecking = false;
    onlineManager.setOnline(reached);
    if (!reached) nextCheck = setTimeout(() => void checkConnection(Math.min(wait * 2, LONGEST_WAIT_MS)), wait);
  }
  return reached;
}

/** False while offline, and from when a request goes unanswered until the check that it starts is answered. */
export const isServerResponding = (): boolean => onlineManager.isOnline() && !isChecking;

/** Many requests time out together, and share one check. */
export function recheckConnection(): void {
  if (isServerResponding()) void checkConnection();
}

/** Follows the network and the app's returns to the foreground, until the returned function is called. */
export function watchConnection(): () => void {
  // Replaces react-query's own listener, which believes the browser's "online" event.
  onlineManager.setEventListener(() => undefined);
  const stopNetwork = onNetworkChange(() => void checkConnection());
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active' && !onlineManager.isOnline()) void checkConnection();
  });
  return () => {
    stopNetwork();
    appState.remove();
    latestCheck++;
    isChecking = false;
    clearTimeout(nextCheck);
  };
}
