import {getCalendarDate} from '@cartpenny/domain';
import {renderOrderDocument} from '../receipts';
import type {Sample} from './sample';
import {createBasket} from './sampleBaskets';
import {LOCAL_TIME_ZONE, LONG_PURCHASE} from './sampleReceipts';

const STAPLE_COUNT = 3;
const FIRST_STAPLE_INDEX = 8;

const ORDER_FILES = [
  ['order.pdf', 'application/pdf', 'pdf'],
  ['order.eml', 'message/rfc822', 'email'],
  ['screenshot.png', 'image/png', 'screenshot'],
] as const;

/** Lists one online order of today in several formats. Each label is a file name. */
export function listSampleOrders(now: Date): Sample[] {
  const {retailer, offers} = LONG_PURCHASE;
  const {lines, taxCents} = createBasket(
    offers,
    STAPLE_COUNT,
    FIRST_STAPLE_INDEX,
  );
  const purchaseDate = getCalendarDate(now, LOCAL_TIME_ZONE);
  const order = {
    retailerName: retailer.name,
    purchaseDate,
    orderNumber: `4100527${purchaseDate.replaceAll('-', '')}`,
    items: lines,
    taxCents,
    tipCents: 500,
  };
  return ORDER_FILES.map(([label, mimeType, format]) => ({
    label,
    mimeType,
    renderImage: () => renderOrderDocument(order, format),
  }));
}
