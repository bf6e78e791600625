import {
  countSubmissionDaysLeft,
  formatCount,
  getCalendarDate,
  parseAmountCents,
  parseTypedDate,
  type CalendarDate,
  type ReceiptStatus,
} from '@cartpenny/domain';
import type {StatusAppearance} from '../../../components/tones';
import {useAppStore, useDevice} from '../../../context/RuntimeContext';
import {getDraftValues} from '../../../services/receipts/draftClaims';
import type {UnsentReceipt} from '../../../services/receipts/unsentReceipt';
import {useCanUpload} from './useUnsentReceipt';

const DEADLINE_WARNING_DAYS = 3;

export const APPEARANCE_BY_STATUS: Record<ReceiptStatus, StatusAppearance> = {
  submitted: {title: 'Submitted', tone: 'info', icon: 'schedule'},
  in_review: {title: 'In review', tone: 'info', icon: 'visibility'},
  approved: {title: 'Approved', tone: 'success'},
  partially_approved: {title: 'Partly approved', tone: 'warning', icon: 'rule'},
  rejected: {title: 'Rejected', tone: 'error', icon: 'cancel'},
  spending_only: {title: 'Spending only', tone: 'neutral', icon: 'bar-chart'},
};

/** What a row or a heading shows of a receipt, sent or not. */
export interface ReceiptOverview {
  retailerName: string | null;
  purchaseDate: CalendarDate | null;
  totalCents: number | null;
  appearance: StatusAppearance;
}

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
