import {ApiError, UPLOAD_FIELD_NAME} from '@cartpenny/domain';
import express, {
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import multer, {MulterError} from 'multer';

export const MAX_JSON_BYTE_SIZE = 1024 * 1024;

const parseJson = express.json({limit: MAX_JSON_BYTE_SIZE});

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
  await runMiddleware(parseJson, request, response);
  return request.body;
}

export async function readUploadedFile(
  request: Request,
  response: Response,
  maxByteSize: number,
): Promise<Buffer> {
  const parseUpload = multer({
    limits: {fileSize: maxByteSize, files: 1, fields: 8, fieldSize: 1024},
  }).single(UPLOAD_FIELD_NAME);
  try {
    await runMiddleware(parseUpload, request, response);
  } catch (error) {
    throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? new ApiError(
          413,
          'file_too_large',
          `file must be at most ${maxByteSize} bytes`,
          {maxByteSize},
        )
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
  return request.file.buffer;
}
