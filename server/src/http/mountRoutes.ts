import {listRouteEntries, type RouteDefinition} from '@cartpenny/domain';
import {once} from 'es-toolkit';
import type {Express, RequestHandler, Response} from 'express';
import {z} from 'zod';
import type {ServerContext} from '../context';
import {handlerTable} from '../modules/handlers';
import {authorizeRequest} from './authorizeRequest';
import {getClientAddress} from './clientAddress';
import {sendJson} from './compressResponses';
import {holdLongPoll, isLongPoll} from './holdLongPoll';
import {parseInput} from './parseInput';
import {readJsonBody} from './readBody';
import type {Caller, DownloadResponse, FileResponse} from './routeHandler';
import {receiveUpload, sendDownload} from './transfers';

type UntypedHandler = (
  context: ServerContext,
  request: never,
) => Promise<unknown>;

/** Returns a controller that aborts when the client disconnects. */
function createRequestController(response: Response): AbortController {
  const controller = new AbortController();
  if (response.destroyed) {
    controller.abort();
  }
  response.once('close', () => {
    if (!response.writableFinished) {
      controller.abort();
    }
  });
  return controller;
}

function sendFile(
  response: Response,
  {filePath, isPublic}: FileResponse,
): void {
  response.sendFile(filePath, {
    dotfiles: 'allow',
    headers: {
      'Cache-Control': isPublic
        ? 'public, max-age=31536000, immutable'
        : 'no-store',
    },
  });
}

/** A compiled schema gives the same results and errors through generated code. */
function compileSchemas(route: RouteDefinition): RouteDefinition {
  const {params, query, body, response} = route;
  return {
    ...route,
    params: params && z.compile(params),
    query: query && z.compile(query),
    body: body && z.compile(body),
    response: response === 'file' ? response : z.compile(response),
  };
}

function createRequestHandler(
  context: ServerContext,
  route: RouteDefinition,
  handler: UntypedHandler,
): RequestHandler {
  return async (request, response) => {
    const authorize = (): Promise<Caller> =>
      authorizeRequest(context, request, route.access);
    const getController = once(() => createRequestController(response));
    // Authorization comes first, so that a refused caller's body is never buffered.
    const {user, guestTicketId} = await authorize();
    const routeRequest = {
      user,
      guestTicketId,
      ipAddress: getClientAddress(request),
      params:
        route.params && parseInput(route.params, request.params, 'params'),
      query: route.query && parseInput(route.query, request.query, 'query'),
      body:
        route.body &&
        parseInput(route.body, await readJsonBody(request, response), 'body'),
      createAbortSignal: (): AbortSignal => getController().signal,
    };
    const runHandler = (extraFields?: object): Promise<unknown> =>
      handler(context, Object.assign(routeRequest, extraFields) as never);
    const subject = user?.id ?? routeRequest.ipAddress;
    const transfer = {context, request, response, subject};
    if (route.download) {
      return sendDownload(
        transfer,
        route.download.contentType,
        runHandler as () => Promise<DownloadResponse>,
      );
    }
    let result: unknown;
    if (route.upload) {
      result = await receiveUpload(transfer, route.upload.maxByteSize, file =>
        runHandler({file}),
      );
    } else if (user && isLongPoll(routeRequest.query ?? routeRequest.body)) {
      result = await holdLongPoll(context, {
        user,
        runHandler,
        authorize,
        abort: () => getController().abort(),
      });
    } else {
      result = await runHandler();
    }
    if (route.response === 'file') {
      sendFile(response, result as FileResponse);
    } else {
      // Parsing drops every column that the response schema does not declare.
      const body = route.response.parse(result);
      sendJson(request, response.set('Cache-Control', 'no-store'), body);
    }
  };
}

export function mountRoutes(app: Express, context: ServerContext): void {
  const handlers: Record<string, Record<string, UntypedHandler>> = handlerTable;
  for (const {groupName, routeName, route} of listRouteEntries()) {
    const method = route.method.toLowerCase() as Lowercase<
      RouteDefinition['method']
    >;
    app[method](
      route.path,
      createRequestHandler(
        context,
        compileSchemas(route),
        handlers[groupName]![routeName]!,
      ),
    );
  }
}
