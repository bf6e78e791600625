import {
  addCalendarDays,
  getCalendarDate,
  MIN_ORDER_NUMBER_LENGTH,
  RECEIPT_WINDOW_DAYS,
  type CalendarDate,
  type ReceiptLine,
} from '@cartpenny/domain';
import {isNotNil, range, uniq} from 'es-toolkit';
import {calculateHmac} from '../../../security/secrets';
import type {StoredReceipt} from '../receiptRepository';
import type {PurchaseFingerprint} from '../receiptTables';

/** 96 bits in base64url. */
const HASH_LENGTH = 16;
const ANY_RETAILER = '*';
const ALL_RETAILERS = 'all';
/** A shorter order number can be another retailer's too. */
const MIN_GLOBAL_ORDER_NUMBER_LENGTH = 12;

export interface FingerprintSource extends StoredReceipt {
  contentHashes: string[];
  extractedRetailerId: string | null;
}

/** Stored hashes depend on this form, so it must not change. */
function getDescriptionKey({description}: ReceiptLine): string {
  return description.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** Returns the order number with one form of the characters that OCR confuses, or null if it identifies no purchase. */
export function getOrderKey({extraction}: StoredReceipt): string | null {
  const orderNumber = extraction?.orderNumber ?? '';
  return orderNumber.length < MIN_ORDER_NUMBER_LENGTH
    ? null
    : orderNumber.replaceAll('O', '0').replace(/[IL]/g, '1');
}

function listReadings<Value>(...values: (Value | null | undefined)[]): Value[] {
  return uniq(values.filter(isNotNil));
}

function listWindowDates({
  submittedAt,
  timeZone,
}: StoredReceipt): CalendarDate[] {
  const submissionDate = getCalendarDate(submittedAt, timeZone);
  return range(RECEIPT_WINDOW_DAYS + 1).map(ageDays =>
    addCalendarDays(submissionDate, -ageDays),
  );
}

/**
 * Entered and OCR values both count, so that retyping one hides nothing. A date or retailer that
 * OCR did not read can be false, so the lines then stand for every possible one. A fingerprint
 * for a `lookup` also finds those of an unread retailer.
 */
export function createFingerprint(
  secret: string,
  source: FingerprintSource,
  purpose: 'storage' | 'lookup',
): PurchaseFingerprint {
  const hashValues = (kind: string, ...values: (string | number)[]): string =>
    calculateHmac(secret, `receipt-${kind}`, ...values).slice(0, HASH_LENGTH);
  const {extraction, extractedRetailerId} = source;
  const {purchaseTime, transactionNumber} = extraction ?? {};
  const retailerIds = listReadings(source.retailerId, extractedRetailerId);
  const dates = listReadings(source.purchaseDate, extraction?.purchaseDate);
  const totals = listReadings(source.totalCents, extraction?.totalCents);
  const lines = extraction?.lines.length ? extraction.lines : source.lines;

  const possibleRetailerIds =
    purpose === 'lookup' || (extraction && extractedRetailerId === null)
      ? [...retailerIds, ANY_RETAILER]
      : retailerIds;
  const possibleDates =
    extraction?.purchaseDate === null ? listWindowDates(source) : dates;
  // With the time and transaction number in place of the date, a copy with an edited date is found too.
  const occasions =
    purchaseTime && transactionNumber
      ? [...dates, `${purchaseTime} ${transactionNumber}`]
      : dates;
  const orderKey = getOrderKey(source);
  const orderScopes =
    purpose === 'storage' ||
    extractedRetailerId === null ||
    (orderKey?.length ?? 0) >= MIN_GLOBAL_ORDER_NUMBER_LENGTH
      ? [...possibleRetailerIds, ALL_RETAILERS]
      : possibleRetailerIds;
  return {
    orderHashes: orderKey
      ? orderScopes.map(scope => hashValues('order', scope, orderKey))
      : [],
    imageHashes: source.contentHashes.map(hash => hashValues('image', hash)),
    valueHashes: retailerIds.flatMap(retailerId =>
      occasions.flatMap(occasion =>
        totals.map(total => hashValues('values', retailerId, occasion, total)),
      ),
    ),
    dayHashes: possibleRetailerIds.flatMap(retailerId =>
      possibleDates.map(date => hashValues('day', retailerId, date)),
    ),
    lineHashes: uniq(
      lines.flatMap(line => [getDescriptionKey(line), line.amountCents]),
    ).map(value => hashValues('line', value)),
    timeHash: purchaseTime ? hashValues('time', purchaseTime) : null,
    transactionNumberHash: transactionNumber
      ? hashValues('transaction', transactionNumber)
      : null,
  };
}
