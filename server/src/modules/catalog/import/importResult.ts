import type {ImportResult} from '@cartpenny/domain';

/** A fault that stops the reading of a file. Its message tells the operator how to fix it. */
export class FileError extends Error {
  constructor(
    message: string,
    readonly rowNumber: number | null = null,
  ) {
    super(message);
  }
}

export function createEmptyResult(): ImportResult {
  return {
    rowCount: 0,
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    skippedCounts: {unknownRetailer: 0, noCoordinates: 0, duplicate: 0},
    ignoredColumns: [],
    errorCount: 0,
    errors: [],
  };
}

export function createFailedResult({
  message,
  rowNumber,
}: FileError): ImportResult {
  return {
    ...createEmptyResult(),
    errorCount: 1,
    errors: [{rowNumber, column: null, value: '', message}],
  };
}
