import {ApiError, UPLOAD_FIELD_NAME} from '@cartpenny/domain';
import express, {
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import multer, {MulterError, type StorageEngine} from 'multer';
import type {TemporaryFile} from '../integrations/media/TemporaryFile';

export const MAX_JSON_BYTE_SIZE = 1024 * 1024;
const MAX_MULTIPART_OVERHEAD_BYTE_SIZE = 64 * 1024;

const parseJson = express.json({limit: MAX_JSON_BYTE_SIZE});

/** The parsers read an oversized body to its end before they refuse it. */
function isDeclaredLarger(request: Request, maxByteSize: number): boolean {
  return Number(request.get('Content-Length')) > maxByteSize;
}

function createFileSizeError(maxByteSize: number): ApiError {
  return new ApiError(
    413,
    'file_too_large',
    `file must be at most ${maxByteSize} bytes`,
    {maxByteSize},
  );
}

function runMiddleware(
  middleware: RequestHandler,
  request: Request,
  response: Response,
): Promise<void> {
  return new Promise((resolve, reject) => {
    middleware(request, response, (error: unknown) =>
      error ? reject(error) : resolve(),
    );
  });
}

export async function readJsonBody(
  request: Request,
  response: Response,
): Promise<unknown> {
  if (isDeclaredLarger(request, MAX_JSON_BYTE_SIZE)) {
    throw new ApiError(
      413,
      'request_too_large',
      `body must be at most ${MAX_JSON_BYTE_SIZE} bytes`,
    );
  }
  await runMiddleware(parseJson, request, response);
  return request.body;
}

/** Stops the work for a client that has disconnected. */
export function assertConnected(response: Response): void {
  if (response.destroyed) {
    throw new ApiError(408, 'request_aborted', 'the client disconnected');
  }
}

function createStorageEngine(file: TemporaryFile): StorageEngine {
  return {
    async _handleFile(_request, {stream}, callback) {
      try {
        for await (const chunk of stream) {
          await file.appendChunk(chunk);
        }
        callback(null, {});
      } catch (error) {
        callback(error);
      }
    },
    _removeFile: (_request, _file, callback) => callback(null),
  };
}

export async function readUploadedFile(
  request: Request,
  response: Response,
  maxByteSize: number,
  file: TemporaryFile,
): Promise<void> {
  assertConnected(response);
  if (
    isDeclaredLarger(request, maxByteSize + MAX_MULTIPART_OVERHEAD_BYTE_SIZE)
  ) {
    throw createFileSizeError(maxByteSize);
  }
  const parseUpload = multer({
    storage: createStorageEngine(file),
    limits: {fileSize: maxByteSize, files: 1, fields: 8, fieldSize: 1024},
  }).single(UPLOAD_FIELD_NAME);
  try {
    await runMiddleware(parseUpload, request, response);
  } catch (error) {
    if (error instanceof ApiError) {
      throw error;
    }
    throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? createFileSizeError(maxByteSize)
      : new ApiError(
          400,
          'invalid_request',
          `multipart body is invalid: ${(error as Error).message}`,
        );
  }
  if (!request.file) {
    throw new ApiError(
      400,
      'invalid_request',
      `request must be multipart with a file in the "${UPLOAD_FIELD_NAME}" field`,
    );
  }
}
