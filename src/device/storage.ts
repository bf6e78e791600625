export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection, opened on first use. Callers serialize statements and issue BEGIN and COMMIT. */
export interface SqlDriver {
  /** Runs one statement. A committed write is durable when the promise resolves. */
  executeStatement(
    sql: string,
    parameters: readonly SqlValue[],
  ): Promise<SqlRow[]>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A value that the platform's `FormData.append` sends as a file. */
export type UploadPart = Blob | {uri: string; name: string; type: string};

/** Persistent app-private files. Paths are relative, because the iOS container path changes on update. */
export interface FileStorage {
  /** Moves a temporary image or document to `path`, creating its directories, so that sign-out leaves no copy. */
  saveImage(sourceUri: string, path: string): Promise<void>;
  /** Writes `text` to `path` as UTF-8, creating its directories. */
  saveText(text: string, path: string): Promise<void>;
  /** Saves the response body at `path`. Unless the status is 200, rejects with any `status` and leaves no file. */
  downloadFile(
    url: string,
    headers: Record<string, string>,
    path: string,
  ): Promise<void>;
  /** Returns a URI for `<Image>`, or null if no file is at `path`. */
  getFileUri(path: string): Promise<string | null>;
  createUploadPart(path: string): Promise<UploadPart>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  removePath(path: string): Promise<void>;
}
