import type {Offer} from '@cartpenny/domain';
import type {Generated} from 'kysely';
import type {InstantColumn} from '../../database/columns';

export interface OfferTables {
  retailers: {
    id: Generated<string>;
    name: string;
    regions: string[];
    /** Other names on receipts and in store files. */
    aliases: Generated<string[]>;
  };
  offers: Omit<Offer, 'id' | 'startsAt' | 'endsAt'> & {
    id: Generated<string>;
    couponCode: string | null;
    startsAt: InstantColumn;
    endsAt: InstantColumn;
    /** Set when an admin ends the offer, so that a re-import does not restart it. */
    isEndedEarly: Generated<boolean>;
    /** Identifies the offer across imports. */
    importKey: string | null;
    /** A trigger renews it on every change. */
    revision: Generated<number>;
  };
  /** How a retailer's receipts print an offer's products. */
  offerReceiptIdentifiers: {
    offerId: string;
    retailerId: string;
    kind: 'alias' | 'item_number';
    value: string;
  };
  activations: {
    userId: string;
    offerId: string;
    amountCents: number;
    activatedAt: InstantColumn;
    /** Later than `activatedAt` if the activation was queued offline. */
    receivedAt: InstantColumn;
  };
  /** Keyed by auth subject, so that deleting an account and registering again resets no limit. */
  redemptions: {authSubject: string; offerId: string; redeemedCount: number};
}
