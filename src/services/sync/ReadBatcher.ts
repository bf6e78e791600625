import {
  listRouteEntries,
  MAX_BATCHED_READ_COUNT,
  type ApiClient,
  type RouteDefinition,
  type RouteResponse,
  type RouteTable,
} from '@cartpenny/domain';
import {omitBy} from 'es-toolkit/object/omitBy';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import type {z} from 'zod';
import {replaceRows} from '../database/bulkStatements';
import type {Database} from '../database/Database';

/** In UTF-16 code units, each at most 3 bytes, so a row stays under the 2 MB that Android can read. */
const MAX_CACHED_BODY_LENGTH = 500_000;

type ReadRoute = RouteDefinition & {method: 'GET'; response: z.ZodType};
type ReadResult = RouteResponse<
  RouteTable['sync']['runReads']
>['results'][number];
type RouteCall = (input?: {query?: object}) => Promise<unknown>;

/** A GET request that a task is about to make. */
export interface Read {
  route: ReadRoute;
  query: Record<string, string | number>;
}

interface PrefetchedRead extends Read {
  taskName: string;
  isTaken: boolean;
  result: Promise<ReadResult>;
}

function omitUndefinedValues(query: unknown = {}): Read['query'] {
  return omitBy(
    query as Read['query'],
    value => value === undefined,
  ) as Read['query'];
}

export function createRead<Route extends ReadRoute>(
  route: Route,
  query?: z.input<Route['query']>,
): Read {
  return {route, query: omitUndefinedValues(query)};
}

/**
 * Sends the first reads of several tasks as one request, whose response omits the bodies that the device holds.
 * A result serves one identical call of `api`, during its task's run. Any other call makes its own request,
 * so a read that is undeclared, declared wrongly or failed in the batch costs a request and is never stale.
 */
export class ReadBatcher {
  readonly api: ApiClient;
  private readonly readsByPath = new Map<string, PrefetchedRead>();

  constructor(
    private readonly directApi: ApiClient,
    private readonly database: Database,
    private readonly userId: string,
  ) {
    const directCalls = directApi as unknown as Record<
      string,
      Record<string, RouteCall>
    >;
    const calls: typeof directCalls = {};
    for (const {groupName, routeName, route} of listRouteEntries()) {
      const sendRequest = directCalls[groupName]![routeName]!;
      (calls[groupName] ??= {})[routeName] = Object.assign(
        this.wrapCall(route, sendRequest),
        sendRequest,
      );
    }
    this.api = calls as unknown as ApiClient;
  }

  prefetchReads(readsByTaskName: Map<string, Read[]>): void {
    const readsByPath = new Map<string, Read & {taskName: string}>();
    readsByTaskName.forEach((taskReads, taskName) =>
      taskReads.forEach(read =>
        readsByPath.set(read.route.path, {...read, taskName}),
      ),
    );
    const reads = Array.from(readsByPath.values()).slice(
      0,
      MAX_BATCHED_READ_COUNT,
    );
    if (reads.length < 2) {
      return;
    }
    const batchRequest = this.sendBatch(reads).catch(() => []);
    reads.forEach((read, index) =>
      this.readsByPath.set(read.route.path, {
        ...read,
        isTaken: false,
        result: batchRequest.then(results => results[index] ?? null),
      }),
    );
  }

  discardReads(taskName: string): void {
    this.readsByPath.forEach((read, path) => {
      if (read.taskName === taskName) {
        this.readsByPath.delete(path);
      }
    });
  }

  private wrapCall(route: RouteDefinition, sendRequest: RouteCall): RouteCall {
    if (route.method !== 'GET') {
      // A read that starts after a write must reflect it.
      return input =>
        sendRequest(input).finally(() => this.readsByPath.clear());
    }
    return async input => {
      const read = this.takeRead(route.path, input?.query);
      const body =
        read && (await this.resolveBody(read).catch(() => undefined));
      return (
        (body && read?.route.response.safeParse(body).data) ??
        sendRequest(input)
      );
    };
  }

  private takeRead(path: string, query: unknown): PrefetchedRead | undefined {
    const read = this.readsByPath.get(path);
    if (!read) {
      return undefined;
    }
    if (read.isTaken || !isEqual(read.query, omitUndefinedValues(query))) {
      // The task's remaining results would be older than the response to this call.
      this.discardReads(read.taskName);
      return undefined;
    }
    read.isTaken = true;
    return read;
  }

  private async sendBatch(reads: Read[]): Promise<ReadResult[]> {
    const rows = await this.database.query<{path: string; hash: string}>(
      'SELECT path, hash FROM cached_responses WHERE user_id = ?',
      [this.userId],
    );
    const {results} = await this.directApi.sync.runReads({
      body: {
        reads: reads.map(({route: {path}, query}) => ({
          path,
          query,
          hash: rows.find(row => row.path === path)?.hash,
        })),
      },
    });
    return results;
  }

  private async resolveBody(read: PrefetchedRead): Promise<unknown> {
    const result = await read.result;
    if (!result) {
      return undefined;
    }
    const {path} = read.route;
    if (result.body === undefined) {
      const [row] = await this.database.query<{body_json: string}>(
        'SELECT body_json FROM cached_responses WHERE user_id = ? AND path = ? AND hash = ?',
        [this.userId, path, result.hash],
      );
      return row && JSON.parse(row.body_json);
    }
    const bodyJson = JSON.stringify(result.body);
    if (bodyJson.length <= MAX_CACHED_BODY_LENGTH) {
      await replaceRows(this.database, 'cached_responses', [
        {user_id: this.userId, path, hash: result.hash, body_json: bodyJson},
      ]);
    }
    return result.body;
  }
}
