import {getErrorCode, type SessionEndReason} from '@cartpenny/domain';
import type {HttpTransport} from '../../device';
import {createAppApi} from '../createAppApi';

/** Revokes the session if it is still live, and resolves with how it ended. Rejects if the server gives no verdict. */
export async function revokeToken(
  http: HttpTransport,
  token: string,
): Promise<SessionEndReason> {
  let endReason: SessionEndReason = 'revoked';
  await createAppApi(http, {
    token,
    onUnauthenticated(reason) {
      endReason = reason;
    },
  })
    .auth.signOut()
    .catch((error: unknown) => {
      if (getErrorCode(error) !== 'unauthenticated') {
        throw error;
      }
    });
  return endReason;
}
