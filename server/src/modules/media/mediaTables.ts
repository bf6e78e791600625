import type {InstantColumn} from '../../database/columns';
import type {DocumentType} from '../../integrations/documents/detectFileType';

export interface MediaTables {
  media: {
    key: string;
    /** The uploader; null for an image that belongs to no account, such as an offer's. */
    userId: string | null;
    /** The guest's ticket whose token uploaded the image. */
    ticketId: string | null;
    /** SHA-256 of the uploaded or rendered bytes, which reveals a resubmitted image. */
    contentHash: string;
    /** The type and SHA-256 of the document that this page was rendered from; null for an uploaded image. */
    documentType: DocumentType | null;
    documentHash: string | null;
    width: number;
    height: number;
    createdAt: InstantColumn;
  };
  /** Files that may exist without a `media` row. Triggers add each deleted image and each document that was read or deleted, also in a cascade. */
  orphanedMediaFiles: {key: string; removeAfter: InstantColumn};
}
