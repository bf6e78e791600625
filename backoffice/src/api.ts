import {createApiClient, getErrorCode} from '@cartpenny/domain';
import axios, {isAxiosError} from 'axios';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {queryClient} from './queryClient';

const REQUEST_TIMEOUT_MS = 20_000;
const REVOCATION_RETRY_DELAY_MS = 5000;
export const CURRENT_USER_QUERY_KEY = ['currentUser'];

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
  // A page that is not loaded cannot remove its own saved state.
  sessionStorage.clear();
}

const http = axios.create({timeout: REQUEST_TIMEOUT_MS});
http.interceptors.request.use(config => {
  const {token} = useSessionStore.getState();
  config.headers.setAuthorization(token && `Bearer ${token}`);
  return config;
});
http.interceptors.response.use(undefined, (error: unknown) => {
  const status = isAxiosError(error) && error.response?.status;
  if (status === 401) {
    clearSession();
  } else if (status === 403) {
    void queryClient.invalidateQueries({queryKey: CURRENT_USER_QUERY_KEY});
  }
  throw error;
});

export const api = createApiClient(http);

/** Retries for as long as the tab is open. */
function revokeToken(token: string | null): void {
  createApiClient(
    axios.create({
      timeout: REQUEST_TIMEOUT_MS,
      headers: {Authorization: `Bearer ${token}`},
    }),
  )
    .auth.signOut()
    .catch((error: unknown) => {
      if (getErrorCode(error) !== 'unauthenticated') {
        setTimeout(() => revokeToken(token), REVOCATION_RETRY_DELAY_MS);
      }
    });
}

export function signOut(): void {
  revokeToken(useSessionStore.getState().token);
  clearSession();
}
