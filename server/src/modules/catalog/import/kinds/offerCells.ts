import {
  OFFER_CATEGORIES,
  OFFER_CATEGORY_LABELS,
  offerFormSchema,
  receiptIdentifierSchema,
  splitList,
  type IMPORT_COLUMNS,
  type OfferCategory,
  type OfferInput,
  type ReceiptIdentifier,
  type Retailer,
} from '@cartpenny/domain';
import {FieldError} from '../../catalogChange';
import {createNameKey, type RetailerIndex} from '../../retailerIndex';
import {
  checkRetailerRegions,
  parseRegionsCell,
  parseRetailerCell,
} from '../cellParsers';
import type {ImportScope} from '../fileLayout';
import type {RowErrors} from '../rowErrors';

export type OfferField = keyof typeof IMPORT_COLUMNS.offers;
type OfferCells = Record<OfferField, string>;

interface RowContext extends Pick<ImportScope, 'parseDateCell'> {
  errors: RowErrors;
  retailerIndex: RetailerIndex;
}

const ZONED_TIME_PATTERN = /^[\d-]{10}T[\d:.]+(Z|[+-]\d\d:\d\d)$/;
const NO_LIMIT_KEYS = ['nolimit', 'none', 'unlimited'];
export const IDENTIFIER_KIND_BY_FIELD = {
  receiptAliases: 'alias',
  itemNumbers: 'item_number',
} as const;

const CATEGORY_BY_KEY = new Map(
  OFFER_CATEGORIES.flatMap(category =>
    [category, OFFER_CATEGORY_LABELS[category]].map(
      name => [createNameKey(name), category] as const,
    ),
  ),
);

function parseCategory(cell: string): OfferCategory {
  const category = CATEGORY_BY_KEY.get(createNameKey(cell));
  if (!category) {
    throw new FieldError(
      'category',
      `Enter one of ${Object.values(OFFER_CATEGORY_LABELS).join(', ')}`,
    );
  }
  return category;
}

function parseCashBack({cashBack, couponCode}: OfferCells): boolean {
  const key = createNameKey(cashBack);
  if (key === '') {
    return couponCode === '';
  }
  const isCashBack = ['cashback', 'yes', 'y', 'true', '1'].includes(key);
  if (!isCashBack && !['coupon', 'no', 'n', 'false', '0'].includes(key)) {
    throw new FieldError('cashBack', 'Enter Cash back or Coupon');
  }
  return isCashBack;
}

/** Returns null for a cell that sets no limit. */
function parseLimitCell(cell: string): string | null {
  return cell === '' || NO_LIMIT_KEYS.includes(createNameKey(cell))
    ? null
    : cell;
}

function parseRetailers(
  cell: string,
  {errors, retailerIndex}: RowContext,
): Retailer[] {
  // A comma separates names unless it is part of one.
  return splitList(cell)
    .flatMap(name =>
      retailerIndex.findByName(name) ? name : splitList(name, /,/),
    )
    .flatMap(
      name =>
        errors.tryParse(() =>
          parseRetailerCell('retailerIds', name, retailerIndex),
        ) ?? [],
    );
}

function parseReceiptIdentifier(
  field: keyof typeof IDENTIFIER_KIND_BY_FIELD,
  entry: string,
  retailers: Retailer[],
  retailerIndex: RetailerIndex,
): ReceiptIdentifier[] {
  const kind = IDENTIFIER_KIND_BY_FIELD[field];
  const [, retailerName, value = entry] = /^([^:]+):(.*)$/.exec(entry) ?? [];
  const identifierRetailers = retailerName
    ? [parseRetailerCell(field, retailerName, retailerIndex)]
    : retailers;
  // The same number is another product at another retailer.
  if (kind === 'item_number' && identifierRetailers.length > 1) {
    throw new FieldError(
      field,
      `Name each number's retailer, like "${retailers[0]!.name}: ${entry}"`,
    );
  }
  return identifierRetailers.map(({id}) => {
    const {data, error} = receiptIdentifierSchema.safeParse({
      retailerId: id,
      kind,
      value,
    });
    if (error) {
      throw new FieldError(field, error.issues[0]!.message);
    }
    return data;
  });
}

export function parseOfferCells(
  cells: OfferCells,
  context: RowContext,
): OfferInput | undefined {
  const {errors, retailerIndex, parseDateCell} = context;
  const parseBoundary = (field: OfferField): string | undefined =>
    ZONED_TIME_PATTERN.test(cells[field])
      ? cells[field]
      : errors.tryParse(() => parseDateCell(field, cells[field]));
  const retailers = parseRetailers(cells.retailerIds, context);
  const regions = cells.regions
    ? parseRegionsCell(cells.regions)
    : retailers.flatMap(retailer => retailer.regions);
  if (!cells.regions && retailers.length === 0) {
    errors.suppressFields('regions');
  }
  const offer = errors.parseValues(offerFormSchema, {
    ...cells,
    imageKey: null,
    category: errors.tryParse(() => parseCategory(cells.category)),
    cashBack: errors.tryParse(() => parseCashBack(cells)),
    minQuantity: cells.minQuantity || '1',
    maxPerUser: cells.maxPerUser || '1',
    reviewMode:
      cells.reviewMode.toLowerCase().replace(/^auto$/, 'automatic') || 'manual',
    budgetCents: parseLimitCell(cells.budgetCents),
    maxActivationCount: parseLimitCell(cells.maxActivationCount) ?? '',
    retailerIds: retailers.map(({id}) => id),
    regions,
    startsAt: parseBoundary('startsAt'),
    endsAt: parseBoundary('endsAt'),
    receiptTerms: (['receiptAliases', 'itemNumbers'] as const).flatMap(field =>
      splitList(cells[field]).flatMap(
        entry =>
          errors.tryParse(() =>
            parseReceiptIdentifier(field, entry, retailers, retailerIndex),
          ) ?? [],
      ),
    ),
  });
  checkRetailerRegions('retailerIds', retailers, regions, errors);
  return offer;
}
