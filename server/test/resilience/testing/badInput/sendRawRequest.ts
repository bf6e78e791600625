import {
  request,
  type IncomingMessage,
  type OutgoingHttpHeaders,
} from 'node:http';
import {text} from 'node:stream/consumers';

interface RawRequest {
  method: string;
  path: string;
  headers?: OutgoingHttpHeaders;
  body?: string | Buffer;
}

/** Encodes a lone surrogate as invalid UTF-8, where `encodeURIComponent` would throw. */
export function encodeUrlValue(value: unknown): string {
  return String(value)
    .split('\ud800')
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

export function createMultipartBody(
  file: string | Buffer,
  disposition: string = 'name="file"; filename="upload"',
): Pick<RawRequest, 'headers' | 'body'> {
  const parts = [
    `--boundary\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`,
    file,
    '\r\n--boundary--\r\n',
  ];
  return {
    headers: {'Content-Type': 'multipart/form-data; boundary=boundary'},
    body: Buffer.concat(parts.map(part => Buffer.from(part))),
  };
}

/** Sends the path and body unchanged, which the typed client and `fetch` do not. */
export async function sendRawRequest(
  server: {url: string},
  {token}: {token: string},
  {method, path, headers, body}: RawRequest,
): Promise<{status: number; text: string}> {
  const response = await new Promise<IncomingMessage>((resolve, reject) =>
    request(
      server.url,
      {
        method,
        path,
        headers: {
          Authorization: `Bearer ${token}`,
          'Content-Type': 'application/json',
          ...headers,
        },
      },
      resolve,
    )
      .on('error', reject)
      .end(body),
  );
  return {status: response.statusCode!, text: await text(response)};
}
