import {
  formatStorePostalCode,
  getPostalCodeRegion,
  IMPORT_COLUMNS,
  normalizePostalCode,
  storeFormSchema,
  type Retailer,
  type StoreInput,
} from '@cartpenny/domain';
import {FieldError} from '../../catalogChange';
import {createStoreKey} from '../../importKeys';
import {findRegionMismatch, RetailerIndex} from '../../retailerIndex';
import {parseRegionCell, parseRetailerCell} from '../cellParsers';
import type {
  FileLayout,
  ImportScope,
  KeyedRecord,
  WriteCounts,
} from '../fileLayout';
import {countWrites, upsertRecords} from '../importRepository';

type StoreField = keyof typeof IMPORT_COLUMNS.stores;
type StoreRecord = StoreInput & KeyedRecord;

const USDA_REGION = 'US';

function writeStores(
  {transaction, presentFields}: ImportScope,
  records: StoreRecord[],
): Promise<WriteCounts> {
  return upsertRecords(
    transaction,
    {
      table: 'stores',
      conflictTarget: 'import_key',
      insertedFields: [...storeFormSchema.keyof().options, 'importKey'],
      updatedFields: [...presentFields, 'retailerId', 'region'],
    },
    records,
  ).then(countWrites);
}

function inferRegion(
  postalCodeCell: string,
  {name, regions}: Retailer,
): string | undefined {
  const postalCode = normalizePostalCode(formatStorePostalCode(postalCodeCell));
  if (!postalCode && regions.length > 1) {
    throw new FieldError(
      'region',
      `${name} operates in several regions. Enter the store's region or a valid postal code`,
    );
  }
  return postalCode ? getPostalCodeRegion(postalCode) : regions[0];
}

export const STORE_LAYOUT: FileLayout<StoreField, StoreRecord> = {
  columns: IMPORT_COLUMNS.stores,
  identityDescription: 'retailer and store number or address',
  async createImporter(scope) {
    const retailerIndex = new RetailerIndex(scope.retailers);
    return {
      parseRow(cells) {
        const retailer = parseRetailerCell(
          'retailerId',
          cells.retailerId,
          retailerIndex,
        );
        const store = storeFormSchema.parse({
          ...cells,
          retailerId: retailer.id,
          name: cells.name || retailer.name,
          region: cells.region
            ? parseRegionCell(cells.region)
            : inferRegion(cells.postalCode, retailer),
        });
        const mismatch = findRegionMismatch([retailer], [store.region]);
        if (mismatch) {
          throw new FieldError('retailerId', mismatch);
        }
        return {importKey: createStoreKey(store, cells.id), ...store};
      },
      writeBatch: records => writeStores(scope, records),
    };
  },
};

/** USDA's file of SNAP retailers. It lists every kind of shop and has no retailer column. */
export const USDA_STORE_LAYOUT: FileLayout<
  Exclude<StoreField, 'retailerId' | 'region'>,
  StoreRecord
> = {
  columns: {
    id: {headings: ['Record_ID'], isRequired: true},
    name: {headings: ['Store_Name'], isRequired: true},
    address: {headings: ['Store_Street_Address'], isRequired: true},
    city: {headings: ['City']},
    state: {headings: ['State']},
    postalCode: {headings: ['Zip_Code']},
    lat: {headings: ['Latitude'], isRequired: true},
    lng: {headings: ['Longitude'], isRequired: true},
  },
  identityDescription: 'Record_ID',
  async createImporter(scope) {
    const retailerIndex = new RetailerIndex(
      scope.retailers.filter(({regions}) => regions.includes(USDA_REGION)),
    );
    const {lat, lng} = storeFormSchema.shape;
    return {
      parseRow(cells) {
        const retailer = retailerIndex.findByStoreName(cells.name);
        if (!retailer) {
          return 'unknownRetailer';
        }
        if (
          !lat.safeParse(cells.lat).success ||
          !lng.safeParse(cells.lng).success
        ) {
          return 'noCoordinates';
        }
        if (!/^\d{1,15}(\.0+)?$/.test(cells.id)) {
          throw new FieldError('id', "Enter USDA's record number");
        }
        return {
          importKey: `usda:${Number(cells.id)}`,
          ...storeFormSchema.parse({
            retailerId: retailer.id,
            region: USDA_REGION,
            ...cells,
          }),
        };
      },
      writeBatch: records => writeStores(scope, records),
    };
  },
};
