import type {InstantColumn} from '../../database/columns';

export interface MediaTables {
  media: {
    key: string;
    /** The uploader; null for an image that belongs to no account, such as an offer's. */
    userId: string | null;
    /** SHA-256 of the uploaded bytes, which reveals a resubmitted photo. */
    contentHash: string;
    width: number;
    height: number;
    createdAt: InstantColumn;
  };
}
