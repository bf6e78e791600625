/** Uploads and downloads pass through a temporary file, so that a slow client holds neither memory nor a database connection. */
import {MINUTE_MS} from '@cartpenny/domain';
import type {Request, Response} from 'express';
import {pipeline} from 'node:stream/promises';
import type {ServerContext} from '../context';
import {TemporaryFile} from '../integrations/media/TemporaryFile';
import {assertConnected, readUploadedFile} from './readBody';
import type {DownloadResponse} from './routeHandler';

export const TRANSFER_LIMITS = {
  uploads: {maxUserCount: 10, maxProcessCount: 200},
  downloads: {maxUserCount: 2, maxProcessCount: 30},
};
const DOWNLOAD_IDLE_TIMEOUT_MS = MINUTE_MS;

export interface Transfer {
  context: ServerContext;
  request: Request;
  response: Response;
  /** Whose limits and turn the transfer uses. */
  subject: string;
}

function runTransfer<Result>(
  {context, subject}: Transfer,
  kind: keyof typeof TRANSFER_LIMITS,
  action: (file: TemporaryFile) => Promise<Result>,
): Promise<Result> {
  const {maxUserCount, maxProcessCount} = TRANSFER_LIMITS[kind];
  return context.concurrencyLimiter.runWithinLimits(
    [
      [{name: `open ${kind} per user`, maxCount: maxUserCount}, subject],
      [{name: `open ${kind} per process`, maxCount: maxProcessCount}],
    ],
    async () => {
      const file = await TemporaryFile.create(context.config.MEDIA_DIRECTORY);
      return action(file).finally(() => file.close());
    },
  );
}

export function receiveUpload<Result>(
  transfer: Transfer,
  maxByteSize: number,
  processFile: (bytes: Buffer) => Promise<Result>,
): Promise<Result> {
  const {context, request, response, subject} = transfer;
  return runTransfer(transfer, 'uploads', async file => {
    await readUploadedFile(request, response, maxByteSize, file);
    return context.uploadQueue.runTask(subject, async () => {
      assertConnected(response);
      return processFile(await file.readBytes());
    });
  });
}

export function sendDownload(
  transfer: Transfer,
  contentType: string,
  createDownload: () => Promise<DownloadResponse>,
): Promise<void> {
  const {context, response, subject} = transfer;
  return runTransfer(transfer, 'downloads', async file => {
    const {fileName, writeContent} = await createDownload();
    await context.downloadQueue.runTask(subject, () =>
      writeContent(async chunk => {
        assertConnected(response);
        await file.appendChunk(chunk);
      }),
    );
    assertConnected(response);
    response
      .attachment(fileName)
      .type(contentType)
      .set('Cache-Control', 'no-store')
      .set('Content-Length', String(file.byteSize))
      .setTimeout(DOWNLOAD_IDLE_TIMEOUT_MS);
    await pipeline(file.createReadStream(), response).catch(
      (error: NodeJS.ErrnoException) => {
        // A client that disconnects is no server fault.
        if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
          throw error;
        }
      },
    );
  });
}
