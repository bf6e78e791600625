import {
  IMPORT_COLUMNS,
  retailerFormSchema,
  splitList,
  type RetailerInput,
} from '@cartpenny/domain';
import {
  findStoredRetailers,
  type StoredRetailer,
} from '../../catalogRepository';
import {createImportKey} from '../../importKeys';
import {
  describeRemovedRegions,
  describeRetailer,
} from '../../recordDescriptions';
import {RetailerIndex} from '../../retailerIndex';
import {parseRegionsCell, pickFields} from '../cellParsers';
import type {FileLayout} from '../fileLayout';

export const RETAILER_LAYOUT: FileLayout<
  keyof typeof IMPORT_COLUMNS.retailers,
  RetailerInput,
  StoredRetailer
> = {
  columns: IMPORT_COLUMNS.retailers,
  identityDescription: 'name',
  table: 'retailers',
  insertedFields: Object.keys(IMPORT_COLUMNS.retailers),
  describeRecord: describeRetailer,
  createImporter({transaction, retailers, presentFields}) {
    const retailerIndex = new RetailerIndex<RetailerInput>(retailers);
    const idsByKey = new Map(
      retailers.map(({id, name}) => [createImportKey(name), id]),
    );
    return {
      parseRow(cells, errors) {
        const regions = parseRegionsCell(cells.regions);
        const retailer = errors.parseValues(retailerFormSchema, {
          ...cells,
          regions,
        });
        const entry = retailer ?? {
          name: cells.name,
          aliases: splitList(cells.aliases),
          regions,
        };
        const conflict = retailerIndex.findNameConflict(entry, entry.name);
        if (conflict) {
          errors.addError(conflict.field, conflict.message);
        } else {
          retailerIndex.addRetailer(entry);
        }
        return (
          retailer && {...retailer, importKey: createImportKey(retailer.name)}
        );
      },
      async findRecords(records) {
        const storedRetailers = await findStoredRetailers(
          transaction,
          records.flatMap(({importKey}) => idsByKey.get(importKey) ?? []),
        );
        return storedRetailers.map(stored => ({
          ...stored,
          importKey: createImportKey(stored.name),
        }));
      },
      findConflict(stored, retailer) {
        const message = describeRemovedRegions(stored, retailer);
        return message ? {kind: 'removedRegion', message} : null;
      },
      planUpdate: (_stored, retailer) => ({
        values: pickFields(retailer, presentFields),
      }),
    };
  },
};
