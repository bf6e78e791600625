import {
  ApiError,
  MAX_DOCUMENT_BYTES,
  MAX_RECEIPT_IMAGE_COUNT,
} from '@cartpenny/domain';
import {partition} from 'es-toolkit/array/partition';
import type {TemporaryDocument, TemporaryImage} from '../../device';
import {generateId} from '../../utils/generateId';
import type {AccountServices} from '../accountServices';
import type {FileContent} from '../MediaService';
import {RECEIPT_QUEUE_TASK_NAME} from './taskNames';
import {
  getPhotoFailure,
  hasUsableFile,
  type EnteredValues,
  type QueuedSubmission,
  type ReceiptPhoto,
  type UnsentReceipt,
} from './unsentReceipt';
import type {UnsentReceiptRepository} from './UnsentReceiptRepository';

export interface AddFileOptions {
  /** The photo that the new one replaces. */
  replacedPath?: string;
  /** The values of a new draft. */
  initialValues?: EnteredValues;
  /** The rejected receipt that a new draft replaces. */
  retakenReceiptId?: string;
}

const PASTED_TEXT_NAME = 'Pasted text';

export function isImageFile({mimeType}: TemporaryDocument): boolean {
  return mimeType.startsWith('image/');
}

function assertNotSent(receipt: UnsentReceipt | undefined): undefined {
  if (receipt?.isOutcomeUnknown) {
    throw new ApiError(
      409,
      'receipt_already_sent',
      `receipt ${receipt.id} may already be saved on the server`,
    );
  }
}

function replacePhotos(
  draft: UnsentReceipt,
  photos: ReceiptPhoto[],
): UnsentReceipt {
  if (photos.length > MAX_RECEIPT_IMAGE_COUNT) {
    throw new ApiError(
      422,
      'too_many_images',
      `a receipt must have at most ${MAX_RECEIPT_IMAGE_COUNT} photos`,
    );
  }
  return {...draft, ...getPhotoFailure(photos), photos, prefill: null};
}

/** A document is a receipt's only file, so it takes, or gives up, the position of refused files only. */
function insertFile(
  photos: ReceiptPhoto[],
  file: ReceiptPhoto,
  replacedPath: string | undefined,
): ReceiptPhoto[] {
  if (!file.document && !photos[0]?.document) {
    return photos.some(({path}) => path === replacedPath)
      ? photos.map(photo => (photo.path === replacedPath ? file : photo))
      : [...photos, file];
  }
  if (hasUsableFile(photos)) {
    throw new ApiError(
      422,
      'too_many_files',
      'a receipt with a document must have no other file',
    );
  }
  return [file];
}

/** Edits a draft, and moves it into and out of the queue. */
export class ReceiptDraftService {
  constructor(
    private readonly services: AccountServices,
    private readonly repository: UnsentReceiptRepository,
  ) {}

  /** Creates the draft with its first photo. Adds every usable image, then rejects with the first failure. */
  addPhotos(
    receiptId: string,
    images: TemporaryImage[],
    options: AddFileOptions = {},
  ): Promise<void> {
    return this.runAdditions(
      images.map(image => () => this.addPhoto(receiptId, image, options)),
    );
  }

  /**
   * As `addPhotos`, for files of any type. The images together, and each document, are one receipt.
   * The first of these is `receiptId`. Resolves with the number of other drafts.
   */
  async addFiles(
    receiptId: string,
    files: TemporaryDocument[],
    options: AddFileOptions = {},
  ): Promise<number> {
    const [images, documents] = partition(files, isImageFile);
    const ownDocuments = documents.splice(0, images.length > 0 ? 0 : 1);
    await this.runAdditions([
      ...images.map(image => () => this.addPhoto(receiptId, image, options)),
      ...ownDocuments.map(
        file => () => this.addDocument(receiptId, file, options),
      ),
      ...documents.map(file => () => this.addDocument(generateId(), file, {})),
    ]);
    return documents.length;
  }

  async addText(
    receiptId: string,
    text: string,
    options: AddFileOptions = {},
  ): Promise<void> {
    await this.addDocument(
      receiptId,
      {text, fileName: PASTED_TEXT_NAME},
      options,
    );
    this.runQueue();
  }

  async removePhoto(receiptId: string, removedPath: string): Promise<void> {
    await this.repository.updateReceipt(receiptId, draft =>
      replacePhotos(
        draft,
        draft.photos.filter(({path}) => path !== removedPath),
      ),
    );
    this.runQueue();
  }

  /** Merges the shopper's input into a draft, which withdraws a refusal of its earlier values. */
  editDraft(
    receiptId: string,
    edit: Partial<Pick<UnsentReceipt, 'enteredValues' | 'selectionByOfferId'>>,
  ): Promise<void> {
    return this.repository.updateReceipt(receiptId, draft => ({
      ...(draft.isRefused && getPhotoFailure(draft.photos)),
      enteredValues: {...draft.enteredValues, ...edit.enteredValues},
      selectionByOfferId: {
        ...draft.selectionByOfferId,
        ...edit.selectionByOfferId,
      },
    }));
  }

  async enqueueDraft(
    receiptId: string,
    getSubmission: (draft: UnsentReceipt) => QueuedSubmission,
  ): Promise<void> {
    await this.repository.updateReceipt(receiptId, draft => {
      const photoErrorCode =
        draft.photos.length === 0
          ? 'photo_missing'
          : getPhotoFailure(draft.photos).errorCode;
      if (photoErrorCode) {
        throw new ApiError(
          422,
          photoErrorCode,
          `receipt ${receiptId} has a missing or refused photo`,
        );
      }
      return {
        submission: getSubmission(draft),
        errorCode: null,
        isRefused: false,
      };
    });
    this.runQueue();
  }

  reopenReceipt(receiptId: string): Promise<void> {
    return this.repository.updateReceipt(receiptId, receipt => {
      assertNotSent(receipt);
      return receipt.submission ? {submission: null, errorCode: null} : {};
    });
  }

  deleteReceipt(receiptId: string): Promise<void> {
    return this.repository.transformReceipt(receiptId, assertNotSent);
  }

  private async runAdditions(
    additions: (() => Promise<void>)[],
  ): Promise<void> {
    const errors: unknown[] = [];
    for (const addFile of additions) {
      await addFile().catch(error => errors.push(error));
    }
    this.runQueue();
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  private async addPhoto(
    receiptId: string,
    image: TemporaryImage,
    options: AddFileOptions,
  ): Promise<void> {
    const path = await this.services.media.savePhoto(image);
    await this.addSavedFile(
      receiptId,
      {path, key: null, errorCode: null},
      options,
    );
  }

  private async addDocument(
    receiptId: string,
    source: FileContent & {fileName: string; byteSize?: number},
    options: AddFileOptions,
  ): Promise<void> {
    const {fileName, byteSize = 0} = source;
    const file = {
      path: await this.services.media.saveDocument(source),
      key: null,
      errorCode: byteSize > MAX_DOCUMENT_BYTES ? 'document_too_large' : null,
      document: {fileName},
    };
    await this.addSavedFile(receiptId, file, options);
  }

  private async addSavedFile(
    receiptId: string,
    file: ReceiptPhoto,
    {replacedPath, initialValues = {}, retakenReceiptId}: AddFileOptions,
  ): Promise<void> {
    const {device} = this.services;
    const emptyDraft: UnsentReceipt = {
      id: receiptId,
      createdAt: device.clock.now().toISOString(),
      retakenReceiptId,
      photos: [],
      enteredValues: initialValues,
      selectionByOfferId: {},
      prefill: null,
      submission: null,
      isOutcomeUnknown: false,
      errorCode: null,
      isRefused: false,
    };
    try {
      await this.repository.transformReceipt(receiptId, (draft = emptyDraft) =>
        replacePhotos(draft, insertFile(draft.photos, file, replacedPath)),
      );
    } catch (error) {
      await device.files.removePath(file.path);
      throw error;
    }
  }

  private runQueue(): void {
    void this.services.sync.runTask(RECEIPT_QUEUE_TASK_NAME);
  }
}
