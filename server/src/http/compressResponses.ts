import {routeTable} from '@cartpenny/domain';
import compression from 'compression';
import type {Request, Response} from 'express';

/** HTML is omitted, because a page can hold a token. Images are already compressed. */
const COMPRESSED_TYPE_PATTERN = /^(application\/json|text\/(javascript|css))\b/;
/** A smaller body, such as one list edit, takes longer to compress than to send. */
const MIN_COMPRESSED_BYTE_SIZE = 4096;

/**
 * The size of a compressed response can reveal a secret that is beside another person's text.
 * Tokens are issued only in responses to writes, so only reads are compressed.
 */
export function isCompressedRoute({
  method,
  path,
}: {
  method: string;
  path: string;
}): boolean {
  return method === 'GET' || path === routeTable.sync.runReads.path;
}

/** Do not use it for a download, which has signed links and its own flow control. */
export const compressResponses = compression({
  threshold: MIN_COMPRESSED_BYTE_SIZE,
  filter: (request, response) =>
    isCompressedRoute(request) &&
    response.statusCode === 200 &&
    COMPRESSED_TYPE_PATTERN.test(response.get('Content-Type') ?? ''),
});

/** The middleware replaces five methods of a response, so a small body, such as an idle poll's, bypasses it. */
export function sendJson(
  request: Request,
  response: Response,
  body: unknown,
): void {
  const json = JSON.stringify(body);
  const sendBody = (): unknown => response.type('json').send(json);
  if (Buffer.byteLength(json) < MIN_COMPRESSED_BYTE_SIZE) {
    sendBody();
  } else {
    compressResponses(request, response, sendBody);
  }
}
