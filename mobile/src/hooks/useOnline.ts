import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);
const isOnline = () => onlineManager.isOnline();

/** Whether our server can be reached. */
export const useOnline = (): boolean => useSyncExternalStore(subscribe, isOnline);
