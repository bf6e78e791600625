import type {RouteInputKey, RouteTable} from '@cartpenny/domain';
import type {z} from 'zod';
import type {ServerContext} from '../context';
import type {SessionUser} from '../modules/auth';

/** The result of a route whose response is `'file'`. A file's content never changes. */
export interface FileResponse {
  filePath: string;
  isPublic: boolean;
}

/** The result of a route with `download`. */
export interface DownloadResponse {
  fileName: string;
  /** Produces the file in order, awaiting each write. Use one transaction at a time, and `readRowBatches` for its rows. */
  writeContent(writeChunk: ChunkWriter): Promise<void>;
}

export type ChunkWriter = (chunk: string | Uint8Array) => Promise<void>;

/** The identities that a request has proved. */
export interface Caller {
  user: SessionUser | null;
  /** The ticket whose token the request carries, on a `ticket` route. */
  guestTicketId: string | undefined;
}

/** A request that has passed the route's access policy and schemas. */
export type RouteRequest<Route> = {
  [Key in RouteInputKey<Route>]: z.output<Route[Key]>;
} & {
  user: Route extends {access: 'public' | 'ticket'}
    ? SessionUser | null
    : SessionUser;
  guestTicketId: Caller['guestTicketId'];
  ipAddress: string;
  file: Route extends {upload: object} ? Buffer : undefined;
  /** Returns a signal that aborts when the client disconnects. */
  createAbortSignal(): AbortSignal;
  /** A long poll calls it if its result has no changes, which spares a second lookup of its session. */
  onIdle?(): void;
};

type RouteResult<Route> = Route extends {download: object}
  ? DownloadResponse
  : Route extends {response: z.ZodType}
    ? z.input<Route['response']>
    : FileResponse;

/** The handlers of one group of the route table. A missing handler does not compile. */
export type RouteHandlers<Group extends keyof RouteTable> = {
  [Name in keyof RouteTable[Group]]: (
    context: ServerContext,
    request: RouteRequest<RouteTable[Group][Name]>,
  ) => Promise<RouteResult<RouteTable[Group][Name]>>;
};
