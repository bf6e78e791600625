import {z} from 'zod';
import {HOUR_MS, idSchema, instantSchema, MINUTE_MS} from '../common';
import {payoutSchema} from '../payouts';

export const CLEARING_PERIOD_HOURS = 48;
export const CLEARING_PERIOD_MS = CLEARING_PERIOD_HOURS * HOUR_MS;
export const REWARD_PAGE_SIZE = 30;

export const rewardEntrySchema = z.object({
  id: idSchema,
  receiptId: idSchema.nullable(),
  offerId: idSchema.nullable(),
  offerTitle: z.string().nullable(),
  /** Negative for a payout. */
  amountCents: z.int(),
  state: z.enum(['pending', 'available', 'paid', 'reversed']),
  availableAt: instantSchema.nullable(),
  payout: payoutSchema.nullable(),
  /** Set on a goodwill credit only. */
  goodwillReason: z.string().nullable().default(null),
  /** Set on a reversed credit only. */
  reversalReason: z.string().nullable().default(null),
  reversedAt: instantSchema.nullable().default(null),
  createdAt: instantSchema,
});
export type RewardEntry = z.infer<typeof rewardEntrySchema>;

export const balanceSchema = z.object({
  pendingCents: z.int(),
  /** Negative while the user owes a reversed credit that was already paid out. */
  availableCents: z.int(),
  /** The sum of the credits that are not reversed. */
  earnedCents: z.int(),
  /** The pending money that clears first. */
  nextClearing: z
    .object({amountCents: z.int(), availableAt: instantSchema})
    .nullable(),
});
export type Balance = z.infer<typeof balanceSchema>;

/** A ledger entry, or the sum of entries that share a sign and a state. */
export interface LedgerAmount {
  amountCents: number;
  /** When a credit clears; null for a debit. */
  availableAt: string | null;
  isReversed: boolean;
}

export function getRewardState(
  {availableAt, isReversed}: LedgerAmount,
  now: Date,
): RewardEntry['state'] {
  if (isReversed) {
    return 'reversed';
  }
  if (availableAt === null) {
    return 'paid';
  }
  return new Date(availableAt) > now ? 'pending' : 'available';
}

function sumAmounts(amounts: LedgerAmount[]): number {
  return amounts.reduce((sumCents, {amountCents}) => sumCents + amountCents, 0);
}

/** The credits of one receipt clear milliseconds apart, so those within a minute of the first count together. */
function findNextClearing(
  pendingAmounts: LedgerAmount[],
): Balance['nextClearing'] {
  if (pendingAmounts.length === 0) {
    return null;
  }
  const getClearingTimeMs = ({availableAt}: LedgerAmount): number =>
    Date.parse(availableAt!);
  const firstTimeMs = Math.min(...pendingAmounts.map(getClearingTimeMs));
  const nextAmounts = pendingAmounts.filter(
    amount => getClearingTimeMs(amount) - firstTimeMs < MINUTE_MS,
  );
  const lastTimeMs = Math.max(...nextAmounts.map(getClearingTimeMs));
  return {
    amountCents: sumAmounts(nextAmounts),
    availableAt: new Date(lastTimeMs).toISOString(),
  };
}

export function calculateBalance(amounts: LedgerAmount[], now: Date): Balance {
  const filterByState = (...states: RewardEntry['state'][]): LedgerAmount[] =>
    amounts.filter(amount => states.includes(getRewardState(amount, now)));
  const pendingAmounts = filterByState('pending');
  return {
    pendingCents: sumAmounts(pendingAmounts),
    availableCents: sumAmounts(filterByState('available', 'paid')),
    earnedCents: sumAmounts(filterByState('pending', 'available')),
    nextClearing: findNextClearing(pendingAmounts),
  };
}
