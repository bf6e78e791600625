import {ApiError} from '@cartpenny/domain';

export function throwStorageError(error: unknown): never {
  throw new ApiError(
    503,
    'storage_unavailable',
    `writing to MEDIA_DIRECTORY failed with ${(error as NodeJS.ErrnoException).code}`,
  );
}
