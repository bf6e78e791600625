import {
  dealInputSchema,
  IMPORT_COLUMNS,
  type DealInput,
} from '@cartpenny/domain';
import {DEAL_RULES, type StoredDeal} from '../../duplicates/dealRules';
import {createImportKey} from '../../importKeys';
import {describeDeal} from '../../recordDescriptions';
import {RetailerIndex} from '../../retailerIndex';
import {parseRetailerCell, pickFields} from '../cellParsers';
import type {FileLayout, KeyedRecord} from '../fileLayout';
import {findDeals} from '../importRepository';

function addImportKey<Deal extends DealInput>(deal: Deal): Deal & KeyedRecord {
  return {
    importKey: createImportKey(deal.retailerId, deal.weekStart, deal.title),
    ...deal,
  };
}

export const DEAL_LAYOUT: FileLayout<
  keyof typeof IMPORT_COLUMNS.circulars,
  DealInput,
  StoredDeal
> = {
  columns: IMPORT_COLUMNS.circulars,
  identityDescription: 'retailer, title and first day',
  table: 'circularDeals',
  insertedFields: Object.keys(IMPORT_COLUMNS.circulars),
  duplicateRules: DEAL_RULES,
  describeRecord: describeDeal,
  createImporter({transaction, retailers, presentFields, parseDateCell}) {
    const retailerIndex = new RetailerIndex(retailers);
    return {
      parseRow(cells, errors) {
        const parseDate = (field: keyof typeof cells): string | undefined =>
          errors.tryParse(() => parseDateCell(field, cells[field]));
        const deal = errors.parseValues(dealInputSchema, {
          ...cells,
          retailerId: errors.tryParse(() =>
            parseRetailerCell('retailerId', cells.retailerId, retailerIndex),
          )?.id,
          weekStart: parseDate('weekStart'),
          weekEnd: parseDate('weekEnd'),
        });
        return deal && addImportKey(deal);
      },
      findRecords: async deals =>
        (await findDeals(transaction, deals)).map(addImportKey),
      planUpdate: (_stored, deal) => ({
        values: pickFields(deal, presentFields),
      }),
    };
  },
};
