import {
  createReceiptFormSchema,
  routeTable,
  type ReceiptFormOutput,
} from '@cartpenny/domain';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {isInForeground} from '../device/isInForeground';
import {
  buildSubmission,
  getDraftValues,
} from '../services/receipts/draftClaims';
import {PrefillService} from '../services/receipts/PrefillService';
import {
  EMPTY_HISTORY,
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
import {createRead} from '../services/sync/ReadBatcher';
import {requestNotificationPermission, showNotification} from './notifications';
import type {OfferStore} from './offerStore';
import type {StoreDependencies} from './storeDependencies';

/** The tasks behind ReceiptsSection and SpendingSection. The queue retries on its own. */
export const RECEIPT_TASK_NAMES = [RECEIPT_LIST_TASK_NAME, SPENDING_TASK_NAME];

interface ReceiptState extends ReceiptHistory {
  /** Drafts and queued receipts, newest first. */
  unsentReceipts: UnsentReceipt[];
  uploadProgress: UploadProgress | null;
  enterValues(receiptId: string, values: EnteredValues): Promise<void>;
  /** Resolves once the draft is queued, without waiting for the network. */
  submitDraft(receiptId: string, values: ReceiptFormOutput): Promise<void>;
  /** Queues a draft whose date is too old for cash back, with its saved values. */
  keepForSpending(receiptId: string): Promise<void>;
  claimMissedOffers(receiptId: string): Promise<void>;
}
export type ReceiptStore = StoreApi<ReceiptState>;

export function createReceiptStore({
  services,
  settings,
  offers,
}: StoreDependencies & {offers: OfferStore}): ReceiptStore {
  const {device, receiptDrafts, receiptHistory, sync} = services;
  const repository = services.unsentReceipts;
  const prefills = new PrefillService(services, repository, offers.getState);
  const queue = new ReceiptQueue(services, repository, receipt =>
    receiptHistory.recordReceipt(receipt),
  );

  const store = createStore<ReceiptState>(() => ({
    ...EMPTY_HISTORY,
    unsentReceipts: [],
    uploadProgress: null,

    async enterValues(receiptId, values) {
      await receiptDrafts.editDraft(receiptId, {enteredValues: values});
      if (values.retailerId !== undefined) {
        void sync.runTask(PREFILL_TASK_NAME);
      }
    },

    async submitDraft(receiptId, values) {
      await receiptDrafts.enqueueDraft(receiptId, draft =>
        buildSubmission(
          draft,
          offers.getState(),
          values,
          device.locale.getTimeZone(),
        ),
      );
      void requestNotificationPermission({services, settings});
    },

    keepForSpending(receiptId) {
      const timeZone = device.locale.getTimeZone();
      const schema = createReceiptFormSchema(
        device.clock.now(),
        timeZone,
        true,
      );
      return receiptDrafts.enqueueDraft(receiptId, draft =>
        buildSubmission(
          draft,
          offers.getState(),
          {...schema.parse(getDraftValues(draft)), isSpendingOnly: true},
          timeZone,
        ),
      );
    },

    claimMissedOffers: receiptId => queue.claimMissedOffers(receiptId),
  }));

  sync.registerTask({
    name: RECEIPT_QUEUE_TASK_NAME,
    isUpload: true,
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
    notificationKinds: ['money'],
    listReads: () => [createRead(routeTable.receipts.listReceipts)],
    load: () => receiptHistory.loadHistory(),
    run: () => receiptHistory.refreshList(),
  });
  sync.registerTask({
    name: SPENDING_TASK_NAME,
    notificationKinds: ['money'],
    listReads: () => [createRead(routeTable.receipts.getSpending)],
    run: () => receiptHistory.refreshSpending(),
  });
  sync.registerTask({
    name: PURCHASED_LINE_TASK_NAME,
    notificationKinds: ['money'],
    listReads: () => [createRead(routeTable.receipts.listPurchasedLines)],
    run: () => receiptHistory.refreshPurchasedLines(),
  });

  repository.changes.subscribe(unsentReceipts =>
    store.setState({unsentReceipts}),
  );
  store.subscribe((state, previousState) => {
    for (const {id, isRefused} of state.unsentReceipts) {
      // Without a notification, a receipt that a background fetch returned to a draft would expire.
      if (
        isRefused &&
        previousState.unsentReceipts.some(
          receipt => receipt.id === id && receipt.submission,
        ) &&
        !isInForeground(device.lifecycle)
      ) {
        void showNotification(
          {services, settings},
          {
            id: `refused-receipt-${id}`,
            title: "Your receipt wasn't sent",
            body: 'Open it to see what needs a fix.',
            url: `cartpenny://receipts/${id}`,
          },
        );
      }
    }
  });
  receiptHistory.changes.subscribe(changes => store.setState(changes));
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
