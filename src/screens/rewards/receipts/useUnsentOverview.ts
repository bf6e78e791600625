import {
  countSubmissionDaysLeft,
  formatCount,
  parseAmountCents,
  parseTypedDate,
} from '@cartpenny/domain';
import type {StatusAppearance} from '../../../components/tones';
import {useAppStore, useDevice} from '../../../context/RuntimeContext';
import {useToday} from '../../../hooks/useToday';
import {getDraftValues} from '../../../services/receipts/draftClaims';
import type {UnsentReceipt} from '../../../services/receipts/unsentReceipt';
import type {ReceiptOverview} from './receiptAppearance';
import {useCanUpload} from './useUnsentReceipt';

const DEADLINE_WARNING_DAYS = 3;

/** The refusals of the purchase itself, which stand unless a value was mistyped. */
const TITLE_BY_FINAL_REFUSAL: Record<string, string> = {
  duplicate_receipt: 'Already sent',
  purchase_date_too_old: 'Too old for cash back',
  activated_after_purchase: 'Not eligible',
  outside_offer_period: 'Not eligible',
  limit_reached: 'Not eligible',
  us_only: 'Not sent',
  account_suspended: 'Not sent',
};

export function needsFix({isRefused, errorCode}: UnsentReceipt): boolean {
  return isRefused && !TITLE_BY_FINAL_REFUSAL[errorCode ?? ''];
}

function getUnsentAppearance(
  {submission, errorCode, isRefused}: UnsentReceipt,
  canUpload: boolean,
): StatusAppearance {
  if (!submission) {
    return isRefused
      ? {
          title: TITLE_BY_FINAL_REFUSAL[errorCode ?? ''] ?? 'Needs a fix',
          tone: 'error',
        }
      : {title: 'Draft', tone: 'neutral', icon: 'edit'};
  }
  return canUpload && errorCode === null
    ? {title: 'Uploading', tone: 'info', icon: 'cloud-upload'}
    : {title: 'Waiting to upload', tone: 'warning', icon: 'cloud-upload'};
}

function describeDeadline(daysLeft: number): string | null {
  if (daysLeft > DEADLINE_WARNING_DAYS) {
    return null;
  }
  if (daysLeft > 0) {
    return `${formatCount(daysLeft, 'day')} left to send this receipt`;
  }
  return daysLeft === 0
    ? 'Today is the last day to send this receipt'
    : 'This receipt is too old for cash back';
}

export function useUnsentOverview(
  receipt: UnsentReceipt,
): ReceiptOverview & {deadlineWarning: string | null; isTooOld: boolean} {
  const {clock, locale} = useDevice();
  const values = {...getDraftValues(receipt), ...receipt.submission};
  const canUpload = useCanUpload();
  const retailerName = useAppStore(
    'offers',
    state => state.retailersById[values.retailerId ?? '']?.name ?? null,
  );
  const now = clock.now();
  const timeZone = values.timeZone ?? locale.getTimeZone();
  const purchaseDate = parseTypedDate(values.purchaseDate, useToday());
  const daysLeft =
    purchaseDate === null || values.isSpendingOnly
      ? Infinity
      : countSubmissionDaysLeft(purchaseDate, now, timeZone);
  return {
    retailerName,
    purchaseDate,
    totalCents: parseAmountCents(values.total),
    isReturn: values.isReturn,
    appearance: getUnsentAppearance(receipt, canUpload),
    deadlineWarning: describeDeadline(daysLeft),
    isTooOld: daysLeft < 0,
  };
}
