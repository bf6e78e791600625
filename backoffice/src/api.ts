import {createApiClient} from '@cartpenny/domain';
import axios, {isAxiosError} from 'axios';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {queryClient} from './queryClient';

const REQUEST_TIMEOUT_MS = 20_000;

/** The token lasts as long as the browser tab, because staff can share a computer. */
export const useSessionStore = create<{token: string | null}>()(
  persist((): {token: string | null} => ({token: null}), {
    name: 'cartpenny-session',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

function clearSession(): void {
  useSessionStore.setState({token: null});
  queryClient.clear();
}

const http = axios.create({timeout: REQUEST_TIMEOUT_MS});
http.interceptors.request.use(config => {
  const {token} = useSessionStore.getState();
  config.headers.setAuthorization(token && `Bearer ${token}`);
  return config;
});
http.interceptors.response.use(undefined, (error: unknown) => {
  if (isAxiosError(error) && error.response?.status === 401) {
    clearSession();
  }
  throw error;
});

export const api = createApiClient(http);

export async function signOut(): Promise<void> {
  await api.auth.signOut().finally(clearSession);
}
