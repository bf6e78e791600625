import {isAxiosError, type AxiosInstance} from 'axios';
import type {z} from 'zod';
import {
  ApiError,
  buildRoutePath,
  errorBodySchema,
  NO_RESPONSE_STATUS,
  TICKET_TOKEN_HEADER,
  type RouteDefinition,
  type RouteInputKey,
} from './api';
import {listRouteEntries, type RouteTable} from './routeTable';

export interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  ticketToken?: string;
  /** Receives the uploaded fraction, 0 to 1. */
  onUploadProgress?(fraction: number): void;
}

type RouteInput<Route> = {
  [Key in RouteInputKey<Route>]: z.input<Route[Key]>;
} & (Route extends {upload: object} ? {formData: FormData} : unknown);

export type RouteResponse<Route> = Route extends {response: z.ZodType}
  ? z.output<Route['response']>
  : ArrayBuffer;

type RouteCall<Route> = keyof RouteInput<Route> extends never
  ? (options?: RequestOptions) => Promise<RouteResponse<Route>>
  : (
      input: RouteInput<Route> & RequestOptions,
    ) => Promise<RouteResponse<Route>>;

/** Calling a download route reads the file into memory. A phone passes its address to the platform's downloader. */
type DownloadMembers<Route> = Route extends {download: object}
  ? {getUrl(input: RouteInput<Route>): string}
  : unknown;

/** One function per route, grouped by resource. Each rejects with an ApiError. */
export type ApiClient = {
  [Group in keyof RouteTable]: {
    [Name in keyof RouteTable[Group]]: RouteCall<RouteTable[Group][Name]> &
      DownloadMembers<RouteTable[Group][Name]>;
  };
};

interface UntypedInput extends RequestOptions {
  params?: Record<string, unknown>;
  query?: unknown;
  body?: unknown;
  formData?: FormData;
}

async function convertToApiError(error: unknown): Promise<ApiError> {
  const response = isAxiosError(error) ? error.response : undefined;
  const body: unknown =
    response?.config.responseType === 'arraybuffer'
      ? await new Response(response.data).json().catch(() => null)
      : response?.data;
  const errorBody = errorBodySchema.safeParse(body).data;
  if (response && errorBody) {
    return new ApiError(
      response.status,
      errorBody.code,
      errorBody.message,
      errorBody.details,
    );
  }
  // A status from a proxy or captive portal is not the API's verdict, so it must not discard queued work.
  return new ApiError(NO_RESPONSE_STATUS, 'network_error', String(error), {
    httpStatus: response?.status,
  });
}

async function callRoute(
  http: AxiosInstance,
  route: RouteDefinition,
  input: UntypedInput,
): Promise<unknown> {
  const {onUploadProgress} = input;
  const response = await http
    .request({
      method: route.method,
      url: buildRoutePath(route, input.params),
      params: input.query,
      data: input.formData ?? input.body,
      headers: {
        [TICKET_TOKEN_HEADER]: input.ticketToken,
        // React Native on Android rejects a FormData body under axios's default content type.
        ...(input.formData && {'Content-Type': 'multipart/form-data'}),
      },
      responseType: route.response === 'file' ? 'arraybuffer' : undefined,
      signal: input.signal,
      timeout: input.timeoutMs,
      onUploadProgress:
        onUploadProgress && (event => onUploadProgress(event.progress ?? 0)),
    })
    .catch(async (error: unknown) => {
      throw await convertToApiError(error);
    });
  if (route.response === 'file') {
    return response.data;
  }
  const result = route.response.safeParse(response.data);
  if (!result.success) {
    throw new ApiError(
      NO_RESPONSE_STATUS,
      'invalid_response',
      `response of ${route.method} ${route.path} does not match its schema: ${result.error.message}`,
    );
  }
  return result.data;
}

export function createApiClient(http: AxiosInstance): ApiClient {
  const client: Record<string, Record<string, unknown>> = {};
  for (const {groupName, routeName, route} of listRouteEntries()) {
    (client[groupName] ??= {})[routeName] = Object.assign(
      (input: UntypedInput = {}) => callRoute(http, route, input),
      route.download && {
        getUrl: ({params, query}: UntypedInput): string =>
          http.getUri({url: buildRoutePath(route, params), params: query}),
      },
    );
  }
  return client as ApiClient;
}
