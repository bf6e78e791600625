import {
  dealInputSchema,
  IMPORT_COLUMNS,
  type DealInput,
} from '@cartpenny/domain';
import {createImportKey} from '../../importKeys';
import {RetailerIndex} from '../../retailerIndex';
import {parseRetailerCell} from '../cellParsers';
import type {FileLayout, KeyedRecord} from '../fileLayout';
import {countWrites, upsertRecords} from '../importRepository';

export const DEAL_LAYOUT: FileLayout<
  keyof typeof IMPORT_COLUMNS.circulars,
  DealInput & KeyedRecord
> = {
  columns: IMPORT_COLUMNS.circulars,
  identityDescription: 'retailer, title and first day',
  async createImporter({transaction, retailers, parseDateCell}) {
    const retailerIndex = new RetailerIndex(retailers);
    return {
      parseRow(cells) {
        const deal = dealInputSchema.parse({
          ...cells,
          retailerId: parseRetailerCell(
            'retailerId',
            cells.retailerId,
            retailerIndex,
          ).id,
          weekStart: parseDateCell('weekStart', cells.weekStart),
          weekEnd: parseDateCell('weekEnd', cells.weekEnd),
        });
        return {
          importKey: createImportKey(
            deal.retailerId,
            deal.weekStart,
            deal.title,
          ),
          ...deal,
        };
      },
      writeBatch: records =>
        upsertRecords(
          transaction,
          {
            table: 'circularDeals',
            conflictTarget: 'retailer_id, week_start, title',
            insertedFields: dealInputSchema.keyof().options,
            updatedFields: ['priceText', 'weekEnd'],
          },
          records,
        ).then(countWrites),
    };
  },
};
