import {
  ApiError,
  buildRoutePath,
  MAX_IMAGE_BYTE_SIZE,
  MINUTE_MS,
  routeTable,
  TICKET_TOKEN_HEADER,
  UPLOAD_FIELD_NAME,
  type ApiClient,
  type ReceiptDocument,
  type RequestOptions,
} from '@cartpenny/domain';
import type {DeviceServices, FileDescription, TemporaryImage} from '../device';
import {generateId} from '../utils/generateId';
import {createAuthorizationHeaders} from './createAppApi';
import {AccountClosedError} from './database/Database';

const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

/** Returns the directory of an account's files, which sign-out removes. */
export function getUserDirectory(userId: string): string {
  return `users/${userId || 'guest'}`;
}

export type FileContent = {uri: string} | {text: string};

interface MediaAccount {
  userId: string;
  token: string | null;
  signal: AbortSignal;
}

/** One account's files: saved on the device, uploaded and downloaded. */
export class MediaService {
  private readonly downloadsByKey = new Map<string, Promise<string | null>>();

  constructor(
    private readonly device: DeviceServices,
    private readonly api: ApiClient,
    private readonly account: MediaAccount,
  ) {}

  /** Moves a photo to persistent storage and returns its path. */
  async savePhoto({uri, byteSize}: TemporaryImage): Promise<string> {
    if (byteSize > MAX_IMAGE_BYTE_SIZE) {
      throw new ApiError(
        413,
        'file_too_large',
        `byteSize must be at most ${MAX_IMAGE_BYTE_SIZE}, received ${byteSize}`,
      );
    }
    return this.saveFile(`photos/${generateId()}.jpg`, {uri});
  }

  /** Moves a document, or writes text, to persistent storage and returns its path. */
  saveDocument(content: FileContent): Promise<string> {
    return this.saveFile(`documents/${generateId()}`, content);
  }

  /** Uploads a saved photo and returns its media key. */
  async uploadPhoto(path: string, options?: RequestOptions): Promise<string> {
    const request = await this.createUploadRequest(path, options);
    return (await this.api.media.uploadImage(request)).key;
  }

  async uploadDocument(
    path: string,
    options?: RequestOptions,
  ): Promise<ReceiptDocument> {
    const request = await this.createUploadRequest(path, options);
    return this.api.receipts.uploadDocument(request);
  }

  /** Returns a local URI for an uploaded image, downloading it once. */
  getImageUri(key: string, ticketToken?: string): Promise<string | null> {
    const download =
      this.downloadsByKey.get(key) ??
      this.downloadImage(key, ticketToken).finally(() =>
        this.downloadsByKey.delete(key),
      );
    this.downloadsByKey.set(key, download);
    return download;
  }

  removeDownloadedImage(key: string): Promise<void> {
    return this.device.files.removePath(this.getDownloadPath(key));
  }

  /** Saves a download route's response to a file, never in memory, and opens the share sheet with it. */
  async shareDownload(
    url: string,
    description: FileDescription,
  ): Promise<void> {
    const {files, share} = this.device;
    const path = `${getUserDirectory(this.account.userId)}/downloads/${generateId()}`;
    try {
      await files.downloadFile(
        url,
        createAuthorizationHeaders(this.account.token),
        path,
      );
    } catch (error) {
      if (Object(error).status === 429) {
        throw new ApiError(429, 'rate_limited', String(error));
      }
      // The platform reports no error body, so an API call finds out whether the connection or the session ended.
      await this.api.auth.getCurrentUser();
      throw error;
    }
    try {
      await this.discardIfAccountClosed(path);
      await share.shareLocalFile((await files.getFileUri(path))!, description);
    } finally {
      await files.removePath(path);
    }
  }

  private getDownloadPath(key: string): string {
    return `${getUserDirectory(this.account.userId)}/downloads/${key}.jpg`;
  }

  private async saveFile(
    relativePath: string,
    content: FileContent,
  ): Promise<string> {
    const {files} = this.device;
    const path = `${getUserDirectory(this.account.userId)}/${relativePath}`;
    await ('text' in content
      ? files.saveText(content.text, path)
      : files.saveImage(content.uri, path));
    await this.discardIfAccountClosed(path);
    return path;
  }

  private async createUploadRequest(
    path: string,
    options: RequestOptions | undefined,
  ): Promise<RequestOptions & {formData: FormData}> {
    const formData = new FormData();
    formData.append(
      UPLOAD_FIELD_NAME,
      (await this.device.files.createUploadPart(path)) as Blob,
    );
    return {formData, timeoutMs: UPLOAD_TIMEOUT_MS, ...options};
  }

  private async downloadImage(
    key: string,
    ticketToken: string | undefined,
  ): Promise<string | null> {
    const {files, http} = this.device;
    const path = this.getDownloadPath(key);
    const cachedUri = await files.getFileUri(path);
    if (cachedUri) {
      return cachedUri;
    }
    const headers = {
      ...createAuthorizationHeaders(this.account.token),
      ...(ticketToken && {[TICKET_TOKEN_HEADER]: ticketToken}),
    };
    await files.downloadFile(
      http.apiUrl + buildRoutePath(routeTable.media.getImage, {key}),
      headers,
      path,
    );
    await this.discardIfAccountClosed(path);
    return files.getFileUri(path);
  }

  private async discardIfAccountClosed(path: string): Promise<void> {
    if (this.account.signal.aborted) {
      await this.device.files.removePath(path);
      throw new AccountClosedError();
    }
  }
}
