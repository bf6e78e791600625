import {
  findPayoutAmountRefusal,
  formatPayoutDestination,
  parseAmountCents,
  payoutAccountInputSchema,
  type PayoutAccount,
} from '@cartpenny/domain';
import {z} from 'zod';
import type {CashOutInput} from '../../../services/rewards/CashOutService';
import {describeErrorCode} from '../../../utils/errorMessages';

export function getAccountFormValues(
  account: PayoutAccount | null,
): PayoutAccount {
  return {
    method: account?.method ?? 'paypal',
    destination: formatPayoutDestination(account?.destination ?? ''),
  };
}

export function createCashOutSchema(
  availableCents: number,
): z.ZodType<CashOutInput, PayoutAccount & {amountCents: string}> {
  return payoutAccountInputSchema.extend({
    amountCents: z
      .string()
      .transform(parseAmountCents)
      .pipe(
        z
          .int('Enter an amount, like 5.00')
          .superRefine((amountCents, context) => {
            const refusal = findPayoutAmountRefusal(
              amountCents,
              availableCents,
            );
            if (refusal) {
              context.addIssue(describeErrorCode(refusal));
            }
          }),
      ),
  });
}
