import {routeTable} from '@cartpenny/domain';
import compression from 'compression';
import type {RequestHandler} from 'express';

/** HTML is omitted, because a page can hold a token. Images are already compressed. */
const COMPRESSED_TYPE_PATTERN = /^(application\/json|text\/(javascript|css))\b/;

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

/** A download is not compressed, since it has signed links and its own flow control. A long poll writes once, so none is delayed. */
export function compressResponses(): RequestHandler {
  return compression({
    filter: (request, response) =>
      isCompressedRoute(request) &&
      response.statusCode === 200 &&
      !response.hasHeader('Content-Disposition') &&
      COMPRESSED_TYPE_PATTERN.test(response.get('Content-Type') ?? ''),
  });
}
