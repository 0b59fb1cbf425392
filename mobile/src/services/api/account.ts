import type { Deployment, Session, SessionRequest, User, UserChanges } from '@warranty-garage/domain';

import { api } from './client';

export const createSession = (request: SessionRequest) => api.post<Session>('/auth/session', request);

export const deleteSession = () => api.delete('/auth/session', { timeout: 5000 });

export const fetchMe = () => api.get<User>('/me');

export const updateMe = (changes: UserChanges) => api.patch<User>('/me', changes);

export const deleteMe = () => api.delete('/me');

export const fetchDeployment = () => api.get<Deployment>('/deployment');
