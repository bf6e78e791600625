import {
  DAY_MS,
  getCalendarDate,
  type ListEdit,
  type ReceiptLine,
} from '@cartpenny/domain';
import {sumBy} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import type {ServerContext} from '../../server/src/context';
import {findOrCreateUser} from '../../server/src/modules/auth/userService';
import {applyListOperations} from '../../server/src/modules/lists/listService';
import {saveImage} from '../../server/src/modules/media/mediaService';
import {applyEdits} from '../../server/src/modules/preferences/preferenceService';
import {findReceipt} from '../../server/src/modules/receipts/receiptRepository';
import {renderReceiptImage} from '../receipts';
import {LOCAL_TIME_ZONE} from '../samples/sampleReceipts';
import {SEED_RETAILERS} from './catalog';
import {insertApprovedReceipt} from './insertApprovedReceipt';
import {RETURNING_SHOPPER_EMAIL} from './testLogins';

const RETAILERS = SEED_RETAILERS.slice(0, 3);
const TRIP_AGE_DAYS = [8, 15, 22];

/** Each product's price at each of RETAILERS: for one unit, or per pound if it has a weight. */
const WEEKLY_PRODUCTS: [
  description: string,
  prices: number[],
  weightPounds?: number,
][] = [
  ['WHOLE MILK 1GAL', [379, 349, 399]],
  ['LARGE EGGS 12CT', [329, 349, 289]],
  ['BANANAS', [69, 59, 65], 2.4],
  ['MEADOWBELL GRK YOGURT 32OZ', [599, 549, 629]],
  ['WHOLE WHEAT BREAD 20OZ', [319, 299, 349]],
  ['BONELESS CHICKEN BREAST', [429, 449, 399], 2.5],
  ['ATLANTIC SALMON FILLET', [1199, 1299, 1099], 1.5],
  ['EMBERLINE GROUND COFFEE', [999, 1099, 949]],
  ['CASA TAVOLA PENNE', [199, 179, 219]],
  ['MARINARA SAUCE 24OZ', [299, 279, 329]],
  ['THICK CUT BACON 16OZ', [699, 649, 749]],
];

const QUANTITIES_BY_ITEM = {
  'Chicken breast': 1,
  Salmon: 1,
  Coffee: 1,
  Penne: 2,
  'Marinara sauce': 2,
  Bacon: 2,
  Butter: 2,
  'Birthday candles': 1,
};

function createLines(retailerIndex: number): ReceiptLine[] {
  return WEEKLY_PRODUCTS.map(([description, prices, weightPounds]) => ({
    description,
    itemCode: null,
    quantity: 1,
    amountCents: Math.round(prices[retailerIndex]! * (weightPounds ?? 1)),
    weight: weightPounds ? {value: weightPounds, unit: 'lb'} : undefined,
    region: null,
  }));
}

async function seedTrip(
  context: ServerContext,
  userId: string,
  receiptId: string,
  tripIndex: number,
): Promise<void> {
  const retailer = RETAILERS[tripIndex]!;
  const lines = createLines(tripIndex);
  const totalCents = sumBy(lines, ({amountCents}) => amountCents);
  const approvedAt = new Date(
    context.clock.now().getTime() - TRIP_AGE_DAYS[tripIndex]! * DAY_MS,
  );
  const image = await renderReceiptImage(
    {
      lines: lines.map(({description, quantity, amountCents}) => ({
        description,
        quantity,
        amountCents,
      })),
      taxCents: 0,
      retailerName: retailer.name,
      purchaseDate: getCalendarDate(approvedAt, LOCAL_TIME_ZONE),
    },
    {seed: TRIP_AGE_DAYS[tripIndex]},
  );
  await insertApprovedReceipt(context, {
    id: receiptId,
    userId,
    retailerId: retailer.id,
    totalCents,
    approvedAt,
    timeZone: LOCAL_TIME_ZONE,
    offers: [],
    imageKeys: [await saveImage(context, userId, image)],
    lines,
  });
}

async function seedList(context: ServerContext, userId: string): Promise<void> {
  const edits: ListEdit[] = [
    {kind: 'createList', fields: {name: 'Groceries', type: 'grocery'}},
    ...Object.entries(QUANTITIES_BY_ITEM).map(
      ([text, quantity], position): ListEdit => ({
        kind: 'addItem',
        itemId: randomUUID(),
        fields: {text, quantity, position, barcode: null, checked: false},
      }),
    ),
  ];
  const operation = {
    listId: randomUUID(),
    deviceId: randomUUID(),
    updatedAt: context.clock.now().toISOString(),
  };
  await applyListOperations(context, userId, {
    operations: edits.map(edit => ({...operation, id: randomUUID(), edit})),
    revisions: [],
  });
}

/** Gives the returning shopper, once, three stores, a weekly trip to each, and a list that lacks some of what is due. */
export async function seedPlanning(context: ServerContext): Promise<void> {
  const {id: userId} = await findOrCreateUser(context, RETURNING_SHOPPER_EMAIL);
  const receiptIds = TRIP_AGE_DAYS.map(
    (_ageDays, index) => `${userId.slice(0, -4)}f00${index}`,
  );
  if (await findReceipt(context.database, receiptIds[0]!)) {
    return;
  }
  for (const [index, receiptId] of receiptIds.entries()) {
    await seedTrip(context, userId, receiptId, index);
  }
  await seedList(context, userId);
  const editedAt = context.clock.now().toISOString();
  await applyEdits(
    context.database,
    userId,
    RETAILERS.map(({id: key}) => ({
      id: randomUUID(),
      name: 'favoriteRetailers',
      key,
      value: true,
      editedAt,
    })),
  );
}
