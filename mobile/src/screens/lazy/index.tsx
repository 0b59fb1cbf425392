import type { ComponentType } from 'react';

import * as screens from './screens';

/** A phone has the whole app installed, so there is nothing to fetch. */
export const lazyScreen = (name: keyof typeof screens): ComponentType => screens[name];

export const lazyBackgroundWork = lazyScreen;

export function usePrefetchScreens(): void {}
