import { createContext, use, useMemo } from 'react';

import { useServices } from '../services';
import { type ApiClient, createApiClient } from './client';

export const ApiContext = createContext<ApiClient | null>(null);

/** The client that sends the session token and the active community's id. */
export function useApi(): ApiClient {
  const api = use(ApiContext);
  if (!api) {
    throw new Error('useApi must be called inside SessionProvider');
  }
  return api;
}

/** A client whose requests identify neither the user nor the community. */
export function useAnonymousApi(): ApiClient {
  const { apiUrl, fetch } = useServices();
  return useMemo(() => createApiClient({ apiUrl, fetch }), [apiUrl, fetch]);
}
