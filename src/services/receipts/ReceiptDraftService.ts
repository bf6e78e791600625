import {ApiError, MAX_RECEIPT_IMAGE_COUNT} from '@cartpenny/domain';
import type {TemporaryImage} from '../../device';
import type {AccountServices} from '../accountServices';
import {RECEIPT_QUEUE_TASK_NAME} from './taskNames';
import {
  getPhotoFailure,
  type EnteredValues,
  type QueuedSubmission,
  type ReceiptPhoto,
  type UnsentReceipt,
} from './unsentReceipt';
import type {UnsentReceiptRepository} from './UnsentReceiptRepository';

export interface AddPhotoOptions {
  /** The photo that the new one replaces. */
  replacedPath?: string;
  /** The values of a new draft. */
  initialValues?: EnteredValues;
  /** The rejected receipt that a new draft replaces. */
  retakenReceiptId?: string;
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

/** Edits a draft, and moves it into and out of the queue. */
export class ReceiptDraftService {
  constructor(
    private readonly services: AccountServices,
    private readonly repository: UnsentReceiptRepository,
  ) {}

  /** Creates the draft with its first photo. Adds every usable image, then rejects with the first failure. */
  async addPhotos(
    receiptId: string,
    images: TemporaryImage[],
    options: AddPhotoOptions = {},
  ): Promise<void> {
    const errors: unknown[] = [];
    for (const image of images) {
      await this.addPhoto(receiptId, image, options).catch(error =>
        errors.push(error),
      );
    }
    this.runQueue();
    if (errors.length > 0) {
      throw errors[0];
    }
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

  private async addPhoto(
    receiptId: string,
    image: TemporaryImage,
    {replacedPath, initialValues = {}, retakenReceiptId}: AddPhotoOptions,
  ): Promise<void> {
    const {device, media} = this.services;
    const path = await media.savePhoto(image);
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
      await this.repository.transformReceipt(
        receiptId,
        (draft = emptyDraft) => {
          const photos = [...draft.photos];
          const index = photos.findIndex(photo => photo.path === replacedPath);
          photos[index < 0 ? photos.length : index] = {
            path,
            key: null,
            errorCode: null,
          };
          return replacePhotos(draft, photos);
        },
      );
    } catch (error) {
      await device.files.removePath(path);
      throw error;
    }
  }

  private runQueue(): void {
    void this.services.sync.runTask(RECEIPT_QUEUE_TASK_NAME);
  }
}
