import type {InstantColumn} from '../../database/columns';

export interface MediaTables {
  media: {
    key: string;
    /** The uploader; null for an image that belongs to no account, such as an offer's. */
    userId: string | null;
    /** The guest's ticket whose token uploaded the image. */
    ticketId: string | null;
    /** SHA-256 of the uploaded bytes, which reveals a resubmitted photo. */
    contentHash: string;
    width: number;
    height: number;
    createdAt: InstantColumn;
  };
  /** Files that may exist without a `media` row. A trigger adds the key of each deleted row, also in a cascade. */
  orphanedMediaFiles: {key: string; removeAfter: InstantColumn};
}
