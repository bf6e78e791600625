import {
  IMPORT_COLUMNS,
  retailerFormSchema,
  type RetailerInput,
} from '@cartpenny/domain';
import {FieldError} from '../../catalogChange';
import {createImportKey} from '../../importKeys';
import {RetailerIndex} from '../../retailerIndex';
import {parseRegionsCell} from '../cellParsers';
import type {FileLayout, KeyedRecord} from '../fileLayout';
import {countWrites, upsertRecords} from '../importRepository';

export const RETAILER_LAYOUT: FileLayout<
  keyof typeof IMPORT_COLUMNS.retailers,
  RetailerInput & KeyedRecord
> = {
  columns: IMPORT_COLUMNS.retailers,
  identityDescription: 'name',
  async createImporter({transaction, retailers, presentFields}) {
    const retailerIndex = new RetailerIndex<RetailerInput>(retailers);
    return {
      parseRow(cells) {
        const retailer = retailerFormSchema.parse({
          ...cells,
          regions: parseRegionsCell(cells.regions),
        });
        const conflict = retailerIndex.findNameConflict(
          retailer,
          retailer.name,
        );
        if (conflict) {
          throw new FieldError(conflict.field, conflict.message);
        }
        retailerIndex.addRetailer(retailer);
        return {...retailer, importKey: createImportKey(retailer.name)};
      },
      writeBatch: records =>
        upsertRecords(
          transaction,
          {
            table: 'retailers',
            conflictTarget: 'lower(name)',
            insertedFields: ['name', 'regions', 'aliases'],
            updatedFields: presentFields,
          },
          records,
        ).then(countWrites),
    };
  },
};
