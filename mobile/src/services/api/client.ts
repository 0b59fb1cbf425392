import { doubtConnection } from '@/services/connection';
import { currentToken, expireSession } from '@/services/session/session';
import { apiUrl } from './address';
import { createApi } from './http';

export const api = createApi({
  baseURL: apiUrl,
  // React Native's `fetch` rejects files in form data, and reports no upload progress.
  adapter: 'xhr',
  token: currentToken,
  onUnauthorized: (token) => void expireSession(token),
  onSilence: doubtConnection,
});
