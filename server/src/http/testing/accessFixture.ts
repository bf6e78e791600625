import type {TestServer, TestUser} from '../../../../dev/testing';

/**
 * For each `owner` or `ticket` route of a group, a function that creates a
 * resource of `owner` and returns a valid request for it. A group's fixtures
 * are `accessFixtures` in `modules/<group>/testing/accessFixtures.ts`.
 */
export type AccessFixtures = Record<
  string,
  (
    server: TestServer,
    owner: TestUser,
  ) => Promise<{
    params?: object;
    query?: object;
    body?: object;
    formData?: FormData;
  }>
>;
