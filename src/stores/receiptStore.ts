import type {ReceiptFormOutput, ReceiptSummary} from '@cartpenny/domain';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {TemporaryImage} from '../device';
import {buildSubmission} from '../services/receipts/draftClaims';
import {PrefillService} from '../services/receipts/PrefillService';
import {
  ReceiptDraftService,
  type AddPhotoOptions,
} from '../services/receipts/ReceiptDraftService';
import {
  EMPTY_HISTORY,
  ReceiptHistoryService,
  type ReceiptHistory,
} from '../services/receipts/ReceiptHistoryService';
import {
  ReceiptQueue,
  type UploadProgress,
} from '../services/receipts/ReceiptQueue';
import {
  PREFILL_TASK_NAME,
  PURCHASED_LINE_TASK_NAME,
  RECEIPT_LIST_TASK_NAME,
  RECEIPT_QUEUE_TASK_NAME,
  SPENDING_TASK_NAME,
} from '../services/receipts/taskNames';
import type {
  EnteredValues,
  UnsentReceipt,
} from '../services/receipts/unsentReceipt';
import {UnsentReceiptRepository} from '../services/receipts/UnsentReceiptRepository';
import {requestNotificationPermission} from './notificationStore';
import type {OfferStore} from './offerStore';
import type {StoreDependencies} from './storeDependencies';

/** The tasks behind ReceiptsSection and SpendingSection. The queue retries on its own. */
export const RECEIPT_TASK_NAMES = [RECEIPT_LIST_TASK_NAME, SPENDING_TASK_NAME];

interface ReceiptState extends ReceiptHistory {
  /** Drafts and queued receipts, newest first. */
  unsentReceipts: UnsentReceipt[];
  uploadProgress: UploadProgress | null;
  /** Creates the draft with its first photo. */
  addPhotos(
    receiptId: string,
    images: TemporaryImage[],
    options?: AddPhotoOptions,
  ): Promise<void>;
  removePhoto(receiptId: string, path: string): Promise<void>;
  enterValues(receiptId: string, values: EnteredValues): Promise<void>;
  selectOffer(
    receiptId: string,
    offerId: string,
    isSelected: boolean,
  ): Promise<void>;
  /** Resolves once the draft is queued, without waiting for the network. */
  submitDraft(receiptId: string, values: ReceiptFormOutput): Promise<void>;
  /** Returns a queued receipt to a draft. */
  reopenReceipt(receiptId: string): Promise<void>;
  deleteUnsentReceipt(receiptId: string): Promise<void>;
  refreshReceipt(receiptId: string): Promise<void>;
  loadNextPage(): Promise<void>;
  fetchMonthReceipts(month: string): Promise<ReceiptSummary[]>;
}
export type ReceiptStore = StoreApi<ReceiptState>;

export function createReceiptStore({
  services,
  settings,
  offers,
}: StoreDependencies & {offers: OfferStore}): ReceiptStore {
  const {device, sync} = services;
  const repository = new UnsentReceiptRepository(services);
  const history = new ReceiptHistoryService(services);
  const drafts = new ReceiptDraftService(services, repository);
  const prefills = new PrefillService(services, repository, offers.getState);
  const queue = new ReceiptQueue(services, repository, receipt =>
    history.recordReceipt(receipt),
  );

  const store = createStore<ReceiptState>(() => ({
    ...EMPTY_HISTORY,
    unsentReceipts: [],
    uploadProgress: null,
    addPhotos: (receiptId, images, options) =>
      drafts.addPhotos(receiptId, images, options),
    removePhoto: (receiptId, path) => drafts.removePhoto(receiptId, path),

    async enterValues(receiptId, values) {
      await drafts.editDraft(receiptId, {enteredValues: values});
      if (values.retailerId !== undefined) {
        void sync.runTask(PREFILL_TASK_NAME);
      }
    },

    selectOffer: (receiptId, offerId, isSelected) =>
      drafts.editDraft(receiptId, {
        selectionByOfferId: {[offerId]: isSelected},
      }),

    async submitDraft(receiptId, values) {
      await drafts.enqueueDraft(receiptId, draft =>
        buildSubmission(
          draft,
          offers.getState(),
          values,
          device.locale.getTimeZone(),
        ),
      );
      void requestNotificationPermission({services, settings});
    },

    reopenReceipt: receiptId => drafts.reopenReceipt(receiptId),
    deleteUnsentReceipt: receiptId => drafts.deleteReceipt(receiptId),
    refreshReceipt: receiptId => history.refreshReceipt(receiptId),
    loadNextPage: () => history.loadNextPage(),
    fetchMonthReceipts: month => history.fetchMonthReceipts(month),
  }));

  sync.registerTask({
    name: RECEIPT_QUEUE_TASK_NAME,
    load: () => repository.loadReceipts(),
    run: () => queue.drainQueue(),
    countUnsentChanges: async () => repository.listReceipts().length,
  });
  sync.registerTask({
    name: PREFILL_TASK_NAME,
    run: () => prefills.refreshPrefills(),
  });
  sync.registerTask({
    name: RECEIPT_LIST_TASK_NAME,
    load: () => history.loadHistory(),
    run: () => history.refreshList(),
  });
  sync.registerTask({
    name: SPENDING_TASK_NAME,
    run: () => history.refreshSpending(),
  });
  sync.registerTask({
    name: PURCHASED_LINE_TASK_NAME,
    run: () => history.refreshPurchasedLines(),
  });

  repository.changes.subscribe(unsentReceipts =>
    store.setState({unsentReceipts}),
  );
  history.changes.subscribe(changes => store.setState(changes));
  queue.progressChanges.subscribe(uploadProgress =>
    store.setState({uploadProgress}),
  );
  offers.subscribe((state, previousState) => {
    if (state.activationsByOfferId !== previousState.activationsByOfferId) {
      void sync.runTask(PREFILL_TASK_NAME);
    }
  });
  return store;
}
