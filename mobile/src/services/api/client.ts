import { getAdapter } from 'axios';
import { createStore } from 'zustand';

import { recheckConnection } from '@/services/connection';
import { currentToken, expireSession } from '@/services/session/session';
import { apiUrl } from './address';
import { createApi } from './http';

/** The latest request that got a 404. Its record may have been deleted on another device. */
export const lastNotFound = createStore(() => ({ path: '' }));

export const api = createApi({
  baseURL: apiUrl,
  async adapter(config) {
    // React Native's `fetch` rejects files in form data, and reports no upload progress.
    const response = await getAdapter('xhr')(config);
    if (response.status === 404) lastNotFound.setState({ path: config.url });
    return response;
  },
  token: currentToken,
  onUnauthorized: (token, code) => void expireSession(token, code),
  onSilence: recheckConnection,
});
