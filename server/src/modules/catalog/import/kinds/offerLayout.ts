import {
  IMPORT_COLUMNS,
  offerInputSchema,
  type ImportResult,
  type OfferInput,
} from '@cartpenny/domain';
import {applyBudgets} from '../../../budgets';
import {createTypeChangeError} from '../../catalogOfferService';
import {
  findActivatedOfferTypes,
  findOfferIds,
  insertReceiptIdentifiers,
  listUnbudgetedTitles,
} from '../../catalogOfferRepository';
import {createOfferKey} from '../../importKeys';
import {RetailerIndex} from '../../retailerIndex';
import type {
  FileLayout,
  ImportScope,
  KeyedRecord,
  WriteCounts,
} from '../fileLayout';
import {countWrites, upsertRecords} from '../importRepository';
import {parseOfferCells, type OfferField} from './offerCells';

type OfferRecord = OfferInput & KeyedRecord;

const OFFER_FIELDS = offerInputSchema.keyof().exclude(['receiptTerms']).options;
/** These determine each other, so they change together. */
const TYPE_FIELDS = ['cashBack', 'couponCode'];
const MAX_REPORTED_TITLE_COUNT = 20;

function reportUnbudgetedOffers(
  result: ImportResult,
  batchTitles: string[],
): void {
  const {count = 0, titles = []} = result.unbudgetedOffers ?? {};
  if (batchTitles.length > 0) {
    result.unbudgetedOffers = {
      count: count + batchTitles.length,
      titles: [...titles, ...batchTitles].slice(0, MAX_REPORTED_TITLE_COUNT),
    };
  }
}

async function writeOffers(
  {transaction, now, result, presentFields}: ImportScope,
  records: OfferRecord[],
): Promise<WriteCounts> {
  const writtenRows = await upsertRecords(
    transaction,
    {
      table: 'offers',
      conflictTarget: 'import_key',
      insertedFields: [...OFFER_FIELDS, 'importKey', 'editedAt'],
      timestampFields: ['editedAt'],
      updatedFields: presentFields.flatMap(field =>
        TYPE_FIELDS.includes(field) ? TYPE_FIELDS : field,
      ),
      updateExpressions: {
        startsAt:
          'case when stored.is_ended_early then stored.starts_at else excluded.starts_at end',
        endsAt:
          'case when stored.is_ended_early then stored.ends_at else excluded.ends_at end',
      },
    },
    records.map(record => ({...record, editedAt: now})),
  );
  const offerIds = await findOfferIds(
    transaction,
    records.map(({importKey}) => importKey),
  );
  const idsWithNewIdentifiers = await insertReceiptIdentifiers(
    transaction,
    records.flatMap(({importKey, receiptTerms}) =>
      receiptTerms.map(identifier => ({
        ...identifier,
        offerId: offerIds.get(importKey)!,
      })),
    ),
  );
  const writtenIds = writtenRows.map(({id}) => id);
  await applyBudgets(transaction, writtenIds, now);
  reportUnbudgetedOffers(
    result,
    await listUnbudgetedTitles(transaction, [...offerIds.values()]),
  );
  const {createdCount} = countWrites(writtenRows);
  const changedIds = new Set([...writtenIds, ...idsWithNewIdentifiers]);
  return {createdCount, updatedCount: changedIds.size - createdCount};
}

export const OFFER_LAYOUT: FileLayout<OfferField, OfferRecord> = {
  columns: IMPORT_COLUMNS.offers,
  identityDescription: 'id (or, with no id, title, first day and regions)',
  async createImporter(scope) {
    const retailerIndex = new RetailerIndex(scope.retailers);
    const activatedTypes = await findActivatedOfferTypes(scope.transaction);
    const hasTypeColumn = TYPE_FIELDS.some(field =>
      scope.presentFields.includes(field),
    );
    return {
      parseRow(cells) {
        const offer = parseOfferCells(
          cells,
          retailerIndex,
          scope.parseDateCell,
        );
        const importKey = createOfferKey(offer, cells.id);
        if (
          hasTypeColumn &&
          activatedTypes.get(importKey) === !offer.cashBack
        ) {
          throw createTypeChangeError();
        }
        return {...offer, importKey};
      },
      writeBatch: records => writeOffers(scope, records),
    };
  },
};
