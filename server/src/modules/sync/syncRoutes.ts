import {ApiError, listRouteEntries, type RouteTable} from '@cartpenny/domain';
import {hash} from 'node:crypto';
import type {ServerContext} from '../../context';
import {isLongPoll} from '../../http/holdLongPoll';
import {parseInput} from '../../http/parseInput';
import type {RouteHandlers, RouteRequest} from '../../http/routeHandler';

const HASH_LENGTH = 22;

type BatchRequest = RouteRequest<RouteTable['sync']['runReads']>;
type HandlerTable = Record<
  string,
  Record<string, (context: ServerContext, request: never) => Promise<unknown>>
>;

const ENTRIES_BY_PATH = new Map(
  listRouteEntries()
    .filter(
      ({route}) => route.method === 'GET' && !route.params && !route.download,
    )
    .map(entry => [entry.route.path, entry]),
);

/** Returns what the route's own request would, or undefined if the caller cannot read it in a batch. */
async function runRead(
  context: ServerContext,
  handlers: HandlerTable,
  request: BatchRequest,
  read: BatchRequest['body']['reads'][number],
): Promise<unknown> {
  const entry = ENTRIES_BY_PATH.get(read.path);
  if (!entry) {
    return undefined;
  }
  const {groupName, routeName, route} = entry;
  const isAllowed =
    route.access === 'public' || (route.access === 'user' && request.user);
  if (!isAllowed || route.response === 'file' || isLongPoll(read.query)) {
    return undefined;
  }
  try {
    const query = route.query && parseInput(route.query, read.query, 'query');
    return route.response.parse(
      await handlers[groupName]![routeName]!(context, {
        ...request,
        body: undefined,
        query,
      } as never),
    );
  } catch (error) {
    if (error instanceof ApiError) {
      return undefined;
    }
    throw error;
  }
}

/** `getHandlers` returns the handler table, which includes the result of this function. */
export function createSyncHandlers(
  getHandlers: () => HandlerTable,
): RouteHandlers<'sync'> {
  return {
    async runReads(context, request) {
      const results = [];
      // One at a time, so that a batch holds one connection and a later read is never the older one.
      for (const read of request.body.reads) {
        const body = await runRead(context, getHandlers(), request, read);
        if (body === undefined) {
          results.push(null);
        } else {
          const bodyHash = hash(
            'sha256',
            JSON.stringify(body),
            'base64url',
          ).slice(0, HASH_LENGTH);
          results.push({
            hash: bodyHash,
            body: bodyHash === read.hash ? undefined : body,
          });
        }
      }
      return {results};
    },
  };
}
