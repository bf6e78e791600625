import {createTestApi, type TestUser} from '../../../../dev/testing';

/** Returns `user` with a client that calls `apiProcess`. */
export function connectUser(
  user: TestUser,
  apiProcess: {url: string},
): TestUser {
  return {...user, api: createTestApi(apiProcess, user.token)};
}
