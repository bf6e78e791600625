import {
  isPermanentRefusal,
  EMPTY_PREFILL,
  type ReceiptPrefill,
} from '@cartpenny/domain';
import type {AccountServices} from '../accountServices';
import {getMatchInput, type ActivatedOffers} from './draftClaims';
import {ExtractionPendingError, POLL_TIMEOUT_SECONDS} from './extractionPoll';
import {getImageKeys, type UnsentReceipt} from './unsentReceipt';
import type {UnsentReceiptRepository} from './UnsentReceiptRepository';

/** Keeps each draft's OCR values and matches current. */
export class PrefillService {
  constructor(
    private readonly services: AccountServices,
    private readonly repository: UnsentReceiptRepository,
    private readonly getOffers: () => ActivatedOffers,
  ) {}

  /** Rejects while an extraction is pending, so that the task polls again with backoff. */
  async refreshPrefills(): Promise<void> {
    await Promise.all(
      this.repository.listReceipts().map(draft => this.refreshPrefill(draft)),
    );
  }

  private async refreshPrefill(draft: UnsentReceipt): Promise<void> {
    const imageKeys = getImageKeys(draft);
    const matchInput = getMatchInput(draft, this.getOffers());
    if (
      draft.submission ||
      !imageKeys ||
      draft.prefill?.matchInput === matchInput
    ) {
      return;
    }
    const prefill = await this.requestPrefill(draft, imageKeys);
    if (prefill.status === 'pending') {
      throw new ExtractionPendingError(`receipt ${draft.id}`);
    }
    await this.repository.updateReceipt(draft.id, receipt =>
      getImageKeys(receipt)?.join() === imageKeys.join()
        ? {prefill: {...prefill, matchInput}}
        : {},
    );
  }

  private async requestPrefill(
    {enteredValues, prefill}: UnsentReceipt,
    imageKeys: string[],
  ): Promise<ReceiptPrefill> {
    try {
      return await this.services.api.receipts.requestPrefill({
        body: {
          imageKeys,
          retailerId: enteredValues.retailerId,
          timeZone: this.services.device.locale.getTimeZone(),
          timeoutSeconds: POLL_TIMEOUT_SECONDS,
        },
      });
    } catch (error) {
      if (!isPermanentRefusal(error)) {
        throw error;
      }
      return {...(prefill ?? EMPTY_PREFILL), status: 'failed'};
    }
  }
}
