import {listRouteEntries, STAFF_ROLES} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import {
  createTestApi,
  createTestUser,
  startTestServer,
} from '../../../dev/testing';

const routes = listRouteEntries().map(entry => ({...entry, ...entry.route}));
const filterByPolicy = (...policies) =>
  routes.filter(({access}) => policies.includes(access));

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function createPlaceholderInput({path}) {
  return {
    params: Object.fromEntries(
      [...path.matchAll(/:(\w+)/g)].map(([, name]) => [name, randomUUID()]),
    ),
  };
}

function requestStatus(api, route, input = createPlaceholderInput(route)) {
  return api[route.groupName][route.routeName](input).then(
    () => 200,
    error => error.status,
  );
}

test.each(filterByPolicy('public'))(
  '$method $path admits a guest',
  async route => {
    expect([200, 400, 404]).toContain(
      await requestStatus(createTestApi(server), route),
    );
  },
);

test.each(routes.filter(({access}) => access !== 'public'))(
  '$method $path refuses a guest and an unknown token',
  async route => {
    expect(await requestStatus(createTestApi(server), route)).toBe(401);
    expect(
      await requestStatus(createTestApi(server, 'unknown-token'), route),
    ).toBe(401);
  },
);

test.each(filterByPolicy('user'))(
  '$method $path admits any user and addresses no resource',
  async route => {
    const user = await createTestUser(server);
    expect([200, 400]).toContain(await requestStatus(user.api, route));
    expect(route.path).not.toContain(':');
  },
);

test.each(filterByPolicy('staff', ...STAFF_ROLES))(
  '$method $path admits only $access',
  async route => {
    for (const role of [undefined, ...STAFF_ROLES]) {
      const user = await createTestUser(server, {role});
      const isAllowed =
        role === 'admin' ||
        role === route.access ||
        (role !== undefined && route.access === 'staff');
      const expectedStatuses = isAllowed ? [200, 400, 404] : [403];
      expect(expectedStatuses.map(status => ({role, status}))).toContainEqual({
        role,
        status: await requestStatus(user.api, route),
      });
    }
  },
);

test.each(filterByPolicy('owner', 'ticket'))(
  "$method $path hides one user's resource from another",
  async route => {
    const {accessFixtures} = require(
      `../modules/${route.groupName}/testing/accessFixtures`,
    );
    const [owner, otherUser] = [
      await createTestUser(server),
      await createTestUser(server),
    ];
    const input = await accessFixtures[route.routeName](server, owner);

    expect(await requestStatus(otherUser.api, route, input)).toBe(
      route.params ? 404 : 200,
    );
    expect([401, 404]).toContain(
      await requestStatus(createTestApi(server), route, {
        ...input,
        ticketToken: 'unknown-token',
      }),
    );
    expect(await requestStatus(owner.api, route, input)).toBe(200);
  },
);

test('/openapi.json describes every route', async () => {
  const {paths} = await (await fetch(`${server.url}/openapi.json`)).json();
  const operationIds = Object.values(paths).flatMap(operations =>
    Object.values(operations).map(({operationId}) => operationId),
  );
  expect(operationIds.sort()).toEqual(
    routes.map(({groupName, routeName}) => `${groupName}.${routeName}`).sort(),
  );
});
