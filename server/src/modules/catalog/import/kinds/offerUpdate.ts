import type {OfferInput, ReceiptIdentifier} from '@cartpenny/domain';
import {difference, mapValues, uniq} from 'es-toolkit';
import type {StoredOffer} from '../../catalogOfferRepository';
import {createTypeChangeError} from '../../catalogOfferService';
import {pickFields} from '../cellParsers';
import type {ImportScope, RecordUpdate} from '../fileLayout';
import {IDENTIFIER_KIND_BY_FIELD} from './offerCells';

/** These determine each other, so they change together. */
const TYPE_FIELDS = ['cashBack', 'couponCode'];
const DATE_FIELDS = ['startsAt', 'endsAt'];
const ENDED_NOTE =
  'This offer was ended, and stays so. Give it a new last day under Offers to restart it.';

/** Without a column of regions, an offer keeps its own and gains those of each added retailer that has none of them. */
function extendRegions(
  {retailers}: ImportScope,
  stored: StoredOffer,
  offer: OfferInput,
): string[] {
  const addedRegions = difference(offer.retailerIds, stored.retailerIds)
    .map(retailerId => retailers.find(({id}) => id === retailerId)!.regions)
    .filter(
      regions => !regions.some(region => stored.regions.includes(region)),
    );
  return uniq([stored.regions, ...addedRegions].flat()).sort();
}

export function planOfferUpdate(
  scope: ImportScope,
  stored: StoredOffer,
  offer: OfferInput,
): RecordUpdate {
  const fields = scope.presentFields
    .flatMap(field => (TYPE_FIELDS.includes(field) ? TYPE_FIELDS : field))
    .filter(field => !(stored.isEndedEarly && DATE_FIELDS.includes(field)));
  const formatIdentifiers = (
    {receiptTerms}: OfferInput,
    identifierKind: ReceiptIdentifier['kind'],
  ): string[] =>
    receiptTerms
      .filter(({kind}) => kind === identifierKind)
      .map(
        ({retailerId, value}) =>
          `${scope.retailerNames.get(retailerId)}: ${value}`,
      );
  const isTypeChanged =
    fields.includes('cashBack') && offer.cashBack !== stored.cashBack;
  return {
    values: {
      regions: extendRegions(scope, stored, offer),
      ...pickFields(offer, fields),
    },
    additions: mapValues(IDENTIFIER_KIND_BY_FIELD, kind =>
      difference(
        formatIdentifiers(offer, kind),
        formatIdentifiers(stored, kind),
      ),
    ),
    note: stored.isEndedEarly ? ENDED_NOTE : undefined,
    refusal:
      isTypeChanged && stored.isActivated ? createTypeChangeError() : undefined,
  };
}
