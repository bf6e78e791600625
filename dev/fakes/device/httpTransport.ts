import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {HttpTransport, NetworkMonitor} from '../../../src/device';

/** Calls `sendRequest` late to delay a request, twice to repeat it, or throws `createNetworkError(config)` to drop it or its response. */
type RequestInterceptor = (
  config: InternalAxiosRequestConfig,
  sendRequest: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export interface FakeHttpTransport extends HttpTransport {
  interceptor: RequestInterceptor | null;
  /** Fails every in-flight request with a network error. */
  dropConnections(): void;
}

export function createNetworkError(
  config: InternalAxiosRequestConfig,
): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
}

/** Wraps `baseAdapter` so that new and in-flight requests fail while `network` is disconnected. */
export function createFakeHttpTransport(
  apiUrl: string,
  network: NetworkMonitor,
  baseAdapter: AxiosAdapter,
): FakeHttpTransport {
  const connections = new Set<AbortController>();
  let isOnline = true;

  function dropConnections(): void {
    connections.forEach(connection => connection.abort());
    connections.clear();
  }

  network.subscribe(isConnected => {
    isOnline = isConnected;
    if (!isConnected) {
      dropConnections();
    }
  });

  const transport: FakeHttpTransport = {
    apiUrl,
    interceptor: null,
    dropConnections,
    async adapter(config) {
      if (!isOnline) {
        throw createNetworkError(config);
      }
      const connection = new AbortController();
      const {signal} = connection;
      const cancelRequest = (): void => connection.abort();
      const sendRequest = async (): Promise<AxiosResponse> => {
        signal.throwIfAborted();
        return baseAdapter({...config, signal});
      };
      connections.add(connection);
      config.signal?.addEventListener?.('abort', cancelRequest);
      try {
        return await new Promise<AxiosResponse>((resolve, reject) => {
          // axios reports this error as a cancellation if config.signal is aborted.
          signal.onabort = () => reject(createNetworkError(config));
          const response =
            transport.interceptor?.(config, sendRequest) ?? sendRequest();
          response.then(resolve, reject);
        });
      } finally {
        connections.delete(connection);
        config.signal?.removeEventListener?.('abort', cancelRequest);
      }
    },
  };
  return transport;
}
