import {z} from 'zod';
import {idSchema} from '../common';

/** An offer whose product is on a receipt that does not claim it. */
export const missedOfferSchema = z.object({
  offerId: idSchema,
  offerTitle: z.string(),
  amountCents: z.int(),
  /** Text for the shopper. */
  reason: z.string(),
  /** False if an activation on the purchase date is all that the offer lacks. */
  isActivated: z.boolean(),
  /** Other offers that fit the same line equally well. */
  tiedOfferIds: z.array(idSchema),
});
export type MissedOffer = z.infer<typeof missedOfferSchema>;
