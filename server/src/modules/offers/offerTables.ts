import type {Offer, OfferTerms, ReviewMode} from '@cartpenny/domain';
import type {Generated} from 'kysely';
import type {InstantColumn} from '../../database/columns';

type TermColumns = Omit<OfferTerms, 'startsAt' | 'endsAt'> & {
  couponCode: string | null;
  startsAt: InstantColumn;
  endsAt: InstantColumn;
};

export interface OfferTables {
  retailers: {
    id: Generated<string>;
    name: string;
    regions: string[];
    /** Other names on receipts and in store files. */
    aliases: Generated<string[]>;
    logoKey: string | null;
    color: string | null;
  };
  offers: TermColumns & {
    id: Generated<string>;
    imageKey: Offer['imageKey'];
    reviewMode: Generated<ReviewMode>;
    budgetCents: number | null;
    maxActivationCount: number | null;
    /** Set when the activations reach `maxActivationCount`. A trigger derives it again when that changes. */
    isFull: Generated<boolean>;
    /** Set when an admin or the budget ends the offer, so that a re-import does not restart it. */
    isEndedEarly: Generated<boolean>;
    /** Identifies the offer across imports. */
    importKey: string | null;
    /** The operator's own id: empty for none, null if only `importKey` can hold one. */
    externalId: Generated<string | null>;
    /** A trigger renews it on every change. */
    revision: Generated<number>;
    /** A trigger increments it on a change of the terms, and copies them to `offerVersions`. */
    version: Generated<number>;
    /** Every edit must set it, so that an activation queued before the edit gets the earlier version. */
    editedAt: InstantColumn | null;
  };
  /** A trigger records each offer's latest change or deletion, in commit order. */
  offerChanges: {offerId: string; createdRevision: number; revision: number};
  /** Includes the current version. Only an early end changes a row. */
  offerVersions: TermColumns & {
    offerId: string;
    version: number;
    editedAt: InstantColumn | null;
  };
  /** How a retailer's receipts print an offer's products. */
  offerReceiptIdentifiers: {
    offerId: string;
    retailerId: string;
    kind: 'alias' | 'item_number';
    value: string;
    /** The version whose product it identifies. */
    offerVersion: Generated<number>;
  };
  /** These still apply to the activations up to `removedAt`, because a purchase can have relied on them. */
  removedReceiptIdentifiers: OfferTables['offerReceiptIdentifiers'] & {
    removedAt: InstantColumn;
  };
  activations: {
    userId: string;
    offerId: string;
    offerVersion: Generated<number>;
    /** Differs from the version's amount only in an activation that is older than its offer's first version. */
    amountCents: number;
    activatedAt: InstantColumn;
    /** Later than `activatedAt` if the activation was queued offline. */
    receivedAt: InstantColumn;
    /** The time of the latest early end that the shopper was told of. */
    endNotifiedAt: InstantColumn | null;
  };
  /** Keyed by `users.mailboxSubject`, so that neither another spelling of an address nor registering again resets a limit. */
  redemptions: {authSubject: string; offerId: string; redeemedCount: number};
}
