import type { Claim } from '@warranty-garage/domain';

import { api } from './client';

export const fetchClaims = (signal: AbortSignal) => api.get<Claim[]>('/claims', { signal });
