import {
  formatCents,
  formatGtin,
  getDayEndInstant,
  getDayStartInstant,
  getOfferEndDate,
  getOfferStartDate,
  IMPORT_COLUMNS,
  isSameProduct,
  OFFER_CATEGORY_LABELS,
  offerInputSchema,
  type ImportResult,
  type OfferCategory,
  type OfferInput,
} from '@cartpenny/domain';
import {applyBudgets} from '../../../budgets';
import {
  findStoredOffers,
  insertReceiptIdentifiers,
  type StoredOffer,
} from '../../catalogOfferRepository';
import {OFFER_RULES} from '../../duplicates/offerRules';
import {createOfferKey} from '../../importKeys';
import {describeOffer, formatDescription} from '../../recordDescriptions';
import {RetailerIndex} from '../../retailerIndex';
import type {FileLayout} from '../fileLayout';
import {parseOfferCells, type OfferField} from './offerCells';
import {planOfferUpdate} from './offerUpdate';

const OFFER_FIELDS = offerInputSchema.keyof().exclude(['receiptTerms']).options;
const MAX_REPORTED_TITLE_COUNT = 20;

function reportUnbudgetedOffer(result: ImportResult, title: string): void {
  const offers = (result.unbudgetedOffers ??= {count: 0, titles: []});
  if (offers.count++ < MAX_REPORTED_TITLE_COUNT) {
    offers.titles.push(title);
  }
}

export const OFFER_LAYOUT: FileLayout<OfferField, OfferInput, StoredOffer> = {
  columns: IMPORT_COLUMNS.offers,
  identityDescription: 'id (or, with no id, title, first day and regions)',
  table: 'offers',
  insertedFields: [...OFFER_FIELDS, 'importKey'],
  timestampField: 'editedAt',
  duplicateRules: OFFER_RULES,
  describeRecord: describeOffer,
  valueFormatters: {
    amountCents: formatCents,
    budgetCents: formatCents,
    category: (category: OfferCategory) => OFFER_CATEGORY_LABELS[category],
    cashBack: (cashBack: boolean) => (cashBack ? 'Cash back' : 'Coupon'),
    productBarcodes: formatGtin,
    retailerIds: (id: string, names) => names.get(id),
    startsAt(instant: string) {
      const date = getOfferStartDate(instant, 'UTC');
      return getDayStartInstant(date) === instant ? date : instant;
    },
    endsAt(instant: string) {
      const date = getOfferEndDate(instant, 'UTC');
      return getDayEndInstant(date) === instant ? date : instant;
    },
  },
  createImporter(scope) {
    const {transaction, retailerNames, parseDateCell} = scope;
    const retailerIndex = new RetailerIndex(scope.retailers);
    return {
      parseRow(cells, errors) {
        const offer = parseOfferCells(cells, {
          errors,
          retailerIndex,
          parseDateCell,
        });
        return offer && {...offer, importKey: createOfferKey(offer)};
      },
      findRecords: offers =>
        findStoredOffers(
          transaction,
          offers.map(({importKey}) => importKey),
        ),
      findConflict(stored, offer) {
        if (isSameProduct(stored, offer)) {
          return null;
        }
        const text = formatDescription(describeOffer(stored, retailerNames));
        return {
          kind: 'reusedId',
          message: offer.externalId
            ? `The id ${offer.externalId} belongs to another product, ${text}. Adding this row moves the id to it, and leaves that offer running.`
            : `This offer has since been changed to another product, ${text}.`,
        };
      },
      planUpdate: (stored, offer) => planOfferUpdate(scope, stored, offer),
      onPlan({title, cashBack, budgetCents}) {
        if (cashBack && !budgetCents) {
          reportUnbudgetedOffer(scope.result, title);
        }
      },
      async onWrite(offers) {
        await insertReceiptIdentifiers(
          transaction,
          offers.flatMap(({id, receiptTerms}) =>
            receiptTerms.map(identifier => ({...identifier, offerId: id})),
          ),
        );
        await applyBudgets(
          transaction,
          offers.map(({id}) => id),
          scope.now,
        );
      },
    };
  },
};
