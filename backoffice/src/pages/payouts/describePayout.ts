import {
  formatPayoutDestination,
  PAYOUT_METHOD_LABELS,
  type Payout,
  type PayoutHoldReason,
  type StaffPayout,
} from '@cartpenny/domain';
import type {ChipProps} from '@mui/material';
import {capitalize} from 'es-toolkit';

const HOLD_REASON_LABELS: Record<PayoutHoldReason, string> = {
  shared_destination: 'Destination used by another account',
  over_amount: 'Over the hold amount',
  account_suspended: 'Shopper was suspended',
  database_restored: 'May have been paid before a restore',
  mailbox_debt: 'Another account of this mailbox owes money',
  mailbox_suspended: 'Another account of this mailbox is suspended',
};

export function describeShopper({
  userEmail,
}: Pick<StaffPayout, 'userEmail'>): string {
  return userEmail ?? 'Deleted account';
}

export function describeDestination({
  method,
  destination,
}: StaffPayout): string {
  return `${PAYOUT_METHOD_LABELS[method]} · ${destination ? formatPayoutDestination(destination) : 'not recorded'}`;
}

/** Returns "Failed: receiver account invalid" for `FAILED` with `RECEIVER_ACCOUNT_INVALID`. */
export function describeProviderStatus({
  providerStatus,
  providerReason,
}: StaffPayout): string {
  const isStatusRepeated =
    providerStatus && providerReason?.startsWith(providerStatus);
  const codes = [!isStatusRepeated && providerStatus, providerReason].filter(
    Boolean,
  );
  return capitalize(codes.join(': ').replaceAll('_', ' '));
}

export function getStatusAppearance(payout: Payout & {needsStaff?: boolean}): {
  label: string;
  color: ChipProps['color'];
} {
  if (payout.status === 'sent') {
    return {label: 'Sent', color: 'success'};
  }
  if (payout.status === 'failed') {
    return payout.isCancelRequested
      ? {label: 'Canceled', color: 'default'}
      : {label: payout.failureMessage ? 'Refused' : 'Failed', color: 'error'};
  }
  if (payout.isHeld || payout.needsStaff) {
    return {label: payout.isHeld ? 'Held' : 'Needs a result', color: 'warning'};
  }
  if (payout.isUnclaimed) {
    return {label: 'Unclaimed', color: 'default'};
  }
  return {
    label: payout.isDelayed ? 'Delayed' : 'In progress',
    color: 'default',
  };
}

export function describeHoldReasons({holdReasons}: StaffPayout): string {
  return holdReasons.map(reason => HOLD_REASON_LABELS[reason]).join('. ');
}

export function describeStatusReason(payout: StaffPayout): string {
  return payout.isHeld
    ? describeHoldReasons(payout)
    : (payout.failureMessage ?? describeProviderStatus(payout));
}
