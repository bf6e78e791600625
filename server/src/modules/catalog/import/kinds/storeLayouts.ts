import {
  DEFAULT_REGION,
  formatStorePostalCode,
  getPostalCodeRegion,
  IMPORT_COLUMNS,
  normalizePostalCode,
  storeFormSchema,
  type Retailer,
  type StoreInput,
} from '@cartpenny/domain';
import {FieldError} from '../../catalogChange';
import {STORE_RULES, type StoredStore} from '../../duplicates/storeRules';
import {createStoreKey} from '../../importKeys';
import {describeStore} from '../../recordDescriptions';
import {RetailerIndex} from '../../retailerIndex';
import {
  checkRetailerRegions,
  parseRegionCell,
  parseRetailerCell,
  pickFields,
} from '../cellParsers';
import type {FileLayout, ImportScope, RowImporter} from '../fileLayout';
import {findStores} from '../importRepository';

type StoreField = keyof typeof IMPORT_COLUMNS.stores;
type StoreLayout<Field extends string> = FileLayout<
  Field,
  StoreInput,
  StoredStore
>;

const USDA_REGION = 'US';

function createStoreLayout<Field extends string>(
  columns: StoreLayout<Field>['columns'],
  identityDescription: string,
  createRowParser: (
    scope: ImportScope,
  ) => RowImporter<Field, StoreInput>['parseRow'],
): StoreLayout<Field> {
  return {
    columns,
    identityDescription,
    table: 'stores',
    insertedFields: [...storeFormSchema.keyof().options, 'importKey'],
    duplicateRules: STORE_RULES,
    describeRecord: describeStore,
    valueFormatters: {retailerId: (id: string, names) => names.get(id)},
    createImporter(scope) {
      const updatedFields = [...scope.presentFields, 'retailerId', 'region'];
      return {
        parseRow: createRowParser(scope),
        findRecords: stores => findStores(scope.transaction, stores),
        planUpdate: (_stored, store) => ({
          values: pickFields(store, updatedFields),
        }),
      };
    },
  };
}

function inferRegion(
  postalCodeCell: string,
  retailer: Retailer | undefined,
): string | undefined {
  const postalCode = normalizePostalCode(formatStorePostalCode(postalCodeCell));
  if (!postalCode && retailer && retailer.regions.length > 1) {
    throw new FieldError(
      'region',
      `${retailer.name} operates in several regions. Enter the store's region or a valid postal code`,
    );
  }
  return postalCode ? getPostalCodeRegion(postalCode) : retailer?.regions[0];
}

export const STORE_LAYOUT = createStoreLayout<StoreField>(
  IMPORT_COLUMNS.stores,
  'retailer and store number or address',
  ({retailers}) => {
    const retailerIndex = new RetailerIndex(retailers);
    return (cells, errors) => {
      const retailer = errors.tryParse(() =>
        parseRetailerCell('retailerId', cells.retailerId, retailerIndex),
      );
      if (!retailer && !cells.name) {
        errors.suppressFields('name');
      }
      const region = cells.region
        ? parseRegionCell(cells.region)
        : errors.tryParse(() => inferRegion(cells.postalCode, retailer));
      const store = errors.parseValues(storeFormSchema, {
        ...cells,
        retailerId: retailer?.id,
        name: cells.name || retailer?.name,
        // The row already has an error if the region is unknown. Any region lets the postal code be checked.
        region: region ?? DEFAULT_REGION,
      });
      if (retailer && region) {
        checkRetailerRegions('retailerId', [retailer], [region], errors);
      }
      return store && {importKey: createStoreKey(store), ...store};
    };
  },
);

/** USDA's file of SNAP retailers. It lists every kind of shop and has no retailer column. */
export const USDA_STORE_LAYOUT = createStoreLayout(
  {
    recordId: {headings: ['Record_ID'], isRequired: true},
    name: {headings: ['Store_Name'], isRequired: true},
    address: {headings: ['Store_Street_Address'], isRequired: true},
    city: {headings: ['City']},
    state: {headings: ['State']},
    postalCode: {headings: ['Zip_Code']},
    lat: {headings: ['Latitude'], isRequired: true},
    lng: {headings: ['Longitude'], isRequired: true},
  },
  'Record_ID',
  ({retailers}) => {
    const retailerIndex = new RetailerIndex(
      retailers.filter(({regions}) => regions.includes(USDA_REGION)),
    );
    const {lat, lng} = storeFormSchema.shape;
    return (cells, errors) => {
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
      if (!/^\d{1,15}(\.0+)?$/.test(cells.recordId)) {
        errors.addError('recordId', "Enter USDA's record number");
      }
      const store = errors.parseValues(storeFormSchema, {
        retailerId: retailer.id,
        // A record number is not the retailer's store number.
        externalId: '',
        region: USDA_REGION,
        ...cells,
      });
      return store && {importKey: `usda:${Number(cells.recordId)}`, ...store};
    };
  },
);
