import {
  countSubmissionDaysLeft,
  formatCount,
  getCalendarDate,
  parseAmountCents,
  parseTypedDate,
} from '@cartpenny/domain';
import type {StatusAppearance} from '../../../components/tones';
import {useAppStore, useDevice} from '../../../context/RuntimeContext';
import {getDraftValues} from '../../../services/receipts/draftClaims';
import type {UnsentReceipt} from '../../../services/receipts/unsentReceipt';
import type {ReceiptOverview} from './receiptAppearance';
import {useCanUpload} from './useUnsentReceipt';

const DEADLINE_WARNING_DAYS = 3;

function getUnsentAppearance(
  {submission, errorCode, isRefused}: UnsentReceipt,
  canUpload: boolean,
): StatusAppearance {
  if (!submission) {
    return isRefused
      ? {title: 'Needs a fix', tone: 'error'}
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
    : 'This receipt is too old to send';
}

export function useUnsentOverview(
  receipt: UnsentReceipt,
): ReceiptOverview & {deadlineWarning: string | null} {
  const {clock, locale} = useDevice();
  const values = {...getDraftValues(receipt), ...receipt.submission};
  const canUpload = useCanUpload();
  const retailerName = useAppStore(
    'offers',
    state => state.retailersById[values.retailerId ?? '']?.name ?? null,
  );
  const now = clock.now();
  const timeZone = values.timeZone ?? locale.getTimeZone();
  const purchaseDate = parseTypedDate(
    values.purchaseDate,
    getCalendarDate(now, timeZone),
  );
  return {
    retailerName,
    purchaseDate,
    totalCents: parseAmountCents(values.total),
    appearance: getUnsentAppearance(receipt, canUpload),
    deadlineWarning:
      purchaseDate &&
      describeDeadline(countSubmissionDaysLeft(purchaseDate, now, timeZone)),
  };
}
