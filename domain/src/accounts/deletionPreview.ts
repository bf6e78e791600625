import {z} from 'zod';
import {formatCents, formatCount} from '../common';

export const deletionPreviewSchema = z.object({
  availableCents: z.int(),
  pendingCents: z.int(),
  /** The sum of the payouts that have no final result. */
  unsettledPayoutCents: z.int(),
  /** The user's own lists that have other members. */
  sharedLists: z.array(z.object({name: z.string(), otherMemberCount: z.int()})),
});
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;

export interface DeletionWarning {
  kind: 'balance' | 'sharedLists' | 'payout' | 'erasedData' | 'retainedData';
  title: string;
  lines: string[];
}

/** Returns the consequences of deletion in the shopper's words, for the app and the web page. */
export function listDeletionWarnings({
  availableCents,
  pendingCents,
  unsettledPayoutCents,
  sharedLists,
}: DeletionPreview): DeletionWarning[] {
  const warnings: (DeletionWarning | false)[] = [
    availableCents + pendingCents > 0 && {
      kind: 'balance',
      title: `You'll forfeit ${formatCents(availableCents + pendingCents)}`,
      lines: [
        `${formatCents(availableCents)} available and ${formatCents(pendingCents)} pending can't be paid out afterward.`,
      ],
    },
    sharedLists.length > 0 && {
      kind: 'sharedLists',
      title: `Others will lose ${formatCount(sharedLists.length, 'shared list')}`,
      lines: sharedLists.map(
        ({name, otherMemberCount}) =>
          `${name} (${formatCount(otherMemberCount, 'other member')})`,
      ),
    },
    unsettledPayoutCents > 0 && {
      kind: 'payout',
      title: `${formatCents(unsettledPayoutCents)} is on its way to you`,
      lines: [
        "We'll still send it. If it fails or goes unclaimed, there will be no account to return it to, so it's safest to wait until it arrives.",
      ],
    },
    {
      kind: 'erasedData',
      title: 'Your data is erased for good',
      lines: [
        'Your profile, lists, scans, receipts, photos and support tickets are deleted, and every device is signed out. The photo links in a data export stop working.',
      ],
    },
    {
      kind: 'retainedData',
      title: 'What we keep',
      lines: [
        "Payment records stay, without your name or e-mail address. So does a coded record of the offers and receipts you've redeemed, the payout accounts you've used and any suspension or money you owe, so signing up again won't reset offer limits. Items you added to other people's lists stay on those lists.",
      ],
    },
  ];
  return warnings.filter(warning => warning !== false);
}
