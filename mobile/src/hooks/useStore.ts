import { useSyncExternalStore } from 'react';

import type { Store } from '@/lib/store';

export const useStore = <Value>(store: Store<Value>): Value => useSyncExternalStore(store.subscribe, store.get);
