import {
  ApiError,
  getErrorCode,
  isPermanentRefusal,
  NO_RESPONSE_STATUS,
  type Receipt,
} from '@cartpenny/domain';
import {Emitter} from '../../utils/emitter';
import type {AccountServices} from '../accountServices';
import {ACTIVATION_QUEUE_NAME} from '../offers/ActivationService';
import {advanceUpload} from './advanceUpload';
import {ExtractionPendingError} from './extractionPoll';
import {PREFILL_TASK_NAME} from './taskNames';
import {
  getImageKeys,
  getPhotoFailure,
  listFileImageKeys,
  resetUpload,
} from './unsentReceipt';
import type {UnsentReceiptRepository} from './UnsentReceiptRepository';

export interface UploadProgress {
  path: string;
  fraction: number;
}

/** Uploads the files of every unsent receipt, and submits the queued ones. */
export class ReceiptQueue {
  readonly progressChanges = new Emitter<UploadProgress | null>();

  constructor(
    private readonly services: AccountServices,
    private readonly repository: UnsentReceiptRepository,
    private readonly recordReceipt: (receipt: Receipt) => Promise<void>,
  ) {}

  /** One receipt's failure blocks no other. It is thrown at the end, so that the task is retried. */
  async drainQueue(): Promise<void> {
    const errors: unknown[] = [];
    for (const {id} of [...this.repository.listReceipts()].reverse()) {
      try {
        await this.uploadPhotos(id);
        await this.submitReceipt(id);
      } catch (error) {
        errors.push(error);
        const errorCode =
          error instanceof ExtractionPendingError ? null : getErrorCode(error);
        await this.repository.updateReceipt(id, ({isRefused}) =>
          isRefused ? {} : {errorCode},
        );
      }
    }
    void this.services.sync.runTask(PREFILL_TASK_NAME);
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  /** Claims a sent receipt's missed offers, whose activations must be queued or confirmed. */
  async claimMissedOffers(receiptId: string): Promise<void> {
    await this.flushActivations();
    await this.recordReceipt(
      await this.services.api.receipts.claimMissedOffers({params: {receiptId}}),
    );
  }

  private async uploadPhotos(receiptId: string): Promise<void> {
    for (;;) {
      const file = this.repository
        .findReceipt(receiptId)
        ?.photos.find(({key, errorCode}) => !key && !errorCode);
      if (!file) {
        return;
      }
      const {path} = file;
      const uploadedPhoto = await advanceUpload(this.services, file, {
        onUploadProgress: fraction =>
          this.progressChanges.emit({path, fraction}),
      }).catch(error => {
        this.progressChanges.emit(null);
        throw error;
      });
      await this.repository.updateReceipt(receiptId, receipt => {
        const photos = receipt.photos.map(photo =>
          photo.path === path ? uploadedPhoto : photo,
        );
        const failure = getPhotoFailure(photos);
        return {
          ...failure,
          photos,
          submission: failure.isRefused ? null : receipt.submission,
        };
      });
    }
  }

  /** The server judges claims by the activations that it has, so those queued offline must arrive first. */
  private async flushActivations(): Promise<void> {
    const {database, outbox, sync} = this.services;
    await sync.runTask(ACTIVATION_QUEUE_NAME);
    const operations = await outbox.listOperations(
      database,
      ACTIVATION_QUEUE_NAME,
      1,
    );
    if (operations.length > 0) {
      throw new ApiError(
        NO_RESPONSE_STATUS,
        'activations_unsent',
        `queue ${ACTIVATION_QUEUE_NAME} must be empty before a submission`,
      );
    }
  }

  private async submitReceipt(receiptId: string): Promise<void> {
    if (!this.repository.findReceipt(receiptId)?.submission) {
      return;
    }
    await this.flushActivations();
    await this.repository.updateReceipt(receiptId, receipt => ({
      isOutcomeUnknown: Boolean(receipt.submission && getImageKeys(receipt)),
    }));
    const receipt = this.repository.findReceipt(receiptId);
    const imageKeys = receipt && getImageKeys(receipt);
    if (!receipt?.isOutcomeUnknown || !receipt.submission || !imageKeys) {
      return;
    }
    try {
      await this.recordReceipt(
        await this.services.api.receipts.submitReceipt({
          body: {...receipt.submission, id: receiptId, imageKeys},
        }),
      );
    } catch (error) {
      if (!isPermanentRefusal(error)) {
        throw error;
      }
      return this.recordRefusal(receiptId, error);
    }
    await this.repository.transformReceipt(receiptId, () => undefined);
  }

  /** A refusal returns the receipt to a draft, except for dropped uploads, which the retry repeats. */
  private async recordRefusal(
    receiptId: string,
    {code, message, details}: ApiError,
  ): Promise<void> {
    const droppedKeys = [details.imageKeys ?? []].flat();
    if (droppedKeys.length === 0) {
      return this.repository.updateReceipt(receiptId, () => ({
        isOutcomeUnknown: false,
        submission: null,
        errorCode: code,
        isRefused: true,
      }));
    }
    await this.repository.updateReceipt(receiptId, ({photos}) => ({
      isOutcomeUnknown: false,
      photos: photos.map(photo =>
        listFileImageKeys(photo).some(key => droppedKeys.includes(key))
          ? resetUpload(photo)
          : photo,
      ),
    }));
    throw new ApiError(NO_RESPONSE_STATUS, 'upload_expired', message);
  }
}
