import {
  formatPayoutDestination,
  PAYOUT_METHOD_LABELS,
  type StaffPayout,
} from '@cartpenny/domain';

export function describeShopper({userEmail}: StaffPayout): string {
  return userEmail ?? 'Deleted account';
}

export function describeDestination({
  method,
  destination,
}: StaffPayout): string {
  return `${PAYOUT_METHOD_LABELS[method]} · ${destination ? formatPayoutDestination(destination) : 'not recorded'}`;
}

/** Returns "No reply" for `NO_REPLY`. */
export function describeProviderStatus({providerStatus}: StaffPayout): string {
  const code = providerStatus ?? 'QUEUED';
  return code.charAt(0) + code.slice(1).toLowerCase().replaceAll('_', ' ');
}
