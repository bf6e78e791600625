import type {
  DateOrder,
  ImportKind,
  ImportResult,
  PreviewRow,
} from '@cartpenny/domain';
import type {Generated} from 'kysely';
import type {InstantColumn, JsonColumn} from '../../database/columns';

export interface CatalogTables {
  catalogImports: {
    id: Generated<string>;
    staffUserId: string | null;
    kind: ImportKind;
    fileName: string;
    encoding: string;
    readOptions: JsonColumn<{dateOrder?: DateOrder; sheetName?: string}>;
    isDryRun: boolean;
    chunkCount: number;
    progress: Generated<number>;
    result: JsonColumn<ImportResult> | null;
    createdAt: InstantColumn;
    /** The time of the last progress report; null until a worker starts the import. */
    heartbeatAt: InstantColumn | null;
  };
  /** An uploaded file, which any worker can stream. It is deleted once it can no longer be saved. */
  catalogImportChunks: {importId: string; chunkIndex: number; bytes: Buffer};
  catalogImportRows: Omit<PreviewRow, 'details'> & {
    importId: string;
    details: JsonColumn<PreviewRow['details']>;
  };
}
