import {
  createApiClient,
  sessionEndReasonSchema,
  type ApiClient,
  type SessionEndReason,
} from '@cartpenny/domain';
import axios, {isAxiosError} from 'axios';
import type {HttpTransport} from '../device';

const REQUEST_TIMEOUT_MS = 20_000;
export const BULK_REQUEST_TIMEOUT_MS = 120_000;

interface AppApiOptions {
  token?: string | null;
  signal?: AbortSignal;
  onUnauthenticated?(reason: SessionEndReason): void;
}

export function createAuthorizationHeaders(
  token: string | null | undefined,
): Record<string, string> {
  return token ? {Authorization: `Bearer ${token}`} : {};
}

/** Creates a client with a fixed token, so that one account's request is never sent as another's. */
export function createAppApi(
  {apiUrl, adapter}: HttpTransport,
  {token, signal, onUnauthenticated}: AppApiOptions,
): ApiClient {
  const http = axios.create({
    baseURL: apiUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: createAuthorizationHeaders(token),
  });
  http.interceptors.request.use(config => ({
    ...config,
    signal: signal?.aborted ? signal : (config.signal ?? signal),
  }));
  http.interceptors.response.use(undefined, (error: unknown) => {
    if (
      isAxiosError(error) &&
      error.response?.data?.code === 'unauthenticated'
    ) {
      onUnauthenticated?.(
        sessionEndReasonSchema.parse(error.response.data.details?.reason),
      );
    }
    throw error;
  });
  return createApiClient(http);
}
