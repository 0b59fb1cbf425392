import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { type ComponentType, createElement, useEffect } from 'react';

import { QueryState } from '@/components/ui/States';
import { useAssets } from '@/hooks/useAssets';

const AFTER_GARAGE_MS = 50;

// One file for them all. Expo Router's async routes would put whatever two screens share into the first download.
const screensQuery = queryOptions({
  queryKey: ['lazy-screens'],
  queryFn: () => import('./screens'),
  networkMode: 'always',
  staleTime: 'static',
  structuralSharing: false,
  meta: { persist: false },
});

/** A browser fetches these screens apart from the Garage, which need not wait for them. */
export function lazyScreen(name: keyof typeof import('./screens')): ComponentType {
  return function LazyScreen() {
    return <QueryState query={useQuery(screensQuery)}>{(screens) => createElement(screens[name])}</QueryState>;
  };
}

/** It starts once the screens have arrived. */
export function lazyBackgroundWork(name: keyof typeof import('./screens')): ComponentType {
  return function LazyBackgroundWork() {
    const { data: screens } = useQuery({ ...screensQuery, enabled: false });
    return screens && createElement(screens[name]);
  };
}

export function usePrefetchScreens(): void {
  const client = useQueryClient();
  const isGarageComing = useAssets().isLoading;
  useEffect(() => {
    if (isGarageComing) return;
    const timer = setTimeout(() => void client.prefetchQuery(screensQuery), AFTER_GARAGE_MS);
    return () => clearTimeout(timer);
  }, [client, isGarageComing]);
}
