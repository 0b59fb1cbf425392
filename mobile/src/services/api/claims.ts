import type { Claim } from '@warranty-garage/domain';

import { api } from './client';

export const fetchClaims = (signal: AbortSignal) => api.get<Claim[]>('/claims', { signal });

export const markClaimRead = (id: string, eventsRead: number) => api.put(`/claims/${id}/read`, { eventsRead });
