import {isSameProduct, type Offer} from '@cartpenny/domain';
import {uniq} from 'es-toolkit';
import {sql, type Selectable} from 'kysely';
import type {Database, Tables} from '../../database/schema';
import type {ActivatedOffer} from './shopperOffers';
import {findVersionsByOfferId} from './versionRepository';

export type ReceiptIdentifierRow = Selectable<
  Tables['offerReceiptIdentifiers']
> & {removedAt: string | null};

/** Lists a retailer's current and removed aliases and item numbers of `offers`, except those of another product that has had an offer's id. */
export async function listReceiptIdentifiers(
  database: Database,
  retailerId: string,
  offers: Offer[],
): Promise<ReceiptIdentifierRow[]> {
  const {rows: identifiers} = await sql<ReceiptIdentifierRow>`
    select * from (
      select *, null::timestamptz as removed_at from offer_receipt_identifiers
      union all table removed_receipt_identifiers
    ) identifiers
    where retailer_id = ${retailerId} and offer_id = any(${offers.map(({id}) => id)})`.execute(
    database,
  );
  const versionsByOfferId = await findVersionsByOfferId(
    database,
    uniq(identifiers.map(({offerId}) => offerId)),
  );
  const otherProductVersions = offers.flatMap(offer =>
    (versionsByOfferId[offer.id] ?? []).filter(
      version => !isSameProduct(offer, version),
    ),
  );
  return identifiers.filter(
    ({offerId, offerVersion}) =>
      !otherProductVersions.some(
        other => other.offerId === offerId && other.version === offerVersion,
      ),
  );
}

/** Stores how a retailer prints the product that a shopper activated. */
export async function insertReceiptAlias(
  transaction: Database,
  {activation: {offerId, offerVersion}}: Pick<ActivatedOffer, 'activation'>,
  retailerId: string,
  value: string,
): Promise<void> {
  await transaction
    .insertInto('offerReceiptIdentifiers')
    .values({offerId, offerVersion, retailerId, kind: 'alias', value})
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
