import {addCalendarDays, type CalendarDate} from '@cartpenny/domain';
import type {SeededRandom} from './seededRandom';

export interface PurchaseItem {
  description: string;
  itemCode: string;
  quantity: number;
  /** The price of one unit, or of one pound if `weightPounds` is set. */
  unitCents: number;
  weightPounds: number | null;
  amountCents: number;
  discountCents: number;
  depositCents: number;
  isVoided: boolean;
}

export interface Purchase {
  purchaseDate: CalendarDate;
  items: PurchaseItem[];
  discountCents: number;
  subtotalCents: number;
  taxCents: number;
  totalCents: number;
}

/** What a receipt format can print. */
export interface PurchaseOptions {
  descriptionLength: number;
  isTitleCase?: boolean;
  /** Omitted by a format that prints no item codes. */
  createItemCode?(random: SeededRandom, isWeighed: boolean): string;
  features: ('quantity' | 'weight' | 'discount' | 'deposit' | 'void')[];
}

const PACKAGED_PRODUCTS = `
  CHEERIOS HONEY NUT CEREAL, CHOBANI GRK YOGURT VAN, TIDE PODS SPRING 42CT,
  BARILLA PENNE RIGATE, HEINZ KETCHUP 32OZ, JIF CREAMY PNT BUTTER,
  OREO DOUBLE STUF COOKIES, TROPICANA ORANGE JUICE, BOUNTY PAPER TOWELS 6PK,
  COLGATE TOTAL WHITENING, KRAFT MAC N CHEESE, LAYS CLASSIC CHIPS,
  WHOLE MILK 1 GAL, LARGE BROWN EGGS 12CT, SOURDOUGH BREAD SLICED,
  CHICKEN TENDERS FAMILY PK, CASHEWS ROASTED SALTED, SMART BALANCE SPREAD,
  FOLGERS CLASSIC ROAST, DAWN ULTRA DISH SOAP, TILLAMOOK SHARP CHEDDAR,
  CAMPBELLS TOMATO SOUP, QUAKER OLD FASHION OATS, DOVE BODY WASH 22OZ,
  SPARKLING WATER LIME 8PK, GROUND TURKEY LEAN, BLACK BEANS LOW SODIUM,
  FLOUR TORTILLAS 10CT, JASMINE RICE 5LB, EXTRA VIRGIN OLIVE OIL,
  FROZEN SWEET PEAS, UNSALTED BUTTER QTRS, RITZ CRACKERS ORIGINAL,
  SILK ALMOND MILK UNSWT, HUMMUS ROASTED GARLIC, BACON THICK CUT,
  COCA COLA ZERO 12PK, MAPLE SYRUP AMBER, BABY SPINACH ORGANIC, ZIPLOC FREEZER BAGS`
  .split(',')
  .map(name => name.trim());

const WEIGHED_PRODUCTS = [
  'BANANAS',
  'GALA APPLES',
  'ROMA TOMATOES',
  'YELLOW ONIONS',
  'RED GRAPES',
  'BROCCOLI CROWNS',
  'SWEET POTATOES',
];

function generateItem(
  random: SeededRandom,
  options: PurchaseOptions,
): PurchaseItem {
  const hasFeature = (
    feature: PurchaseOptions['features'][number],
    probability: number,
  ): boolean =>
    options.features.includes(feature) && random.getBoolean(probability);
  const weightPounds = hasFeature('weight', 0.15)
    ? random.getInteger(40, 380) / 100
    : null;
  const isWeighed = weightPounds !== null;
  const quantity =
    !isWeighed && hasFeature('quantity', 0.15) ? random.getInteger(2, 5) : 1;
  const unitCents =
    random.getInteger(5, isWeighed ? 39 : 129) * 10 +
    random.getElement([9, 9, 9, 8, 7, 4, 0]);
  const amountCents = Math.round(unitCents * (weightPounds ?? quantity));
  const isVoided = amountCents === unitCents && hasFeature('void', 0.06);
  return {
    description: random
      .getElement(isWeighed ? WEIGHED_PRODUCTS : PACKAGED_PRODUCTS)
      .replace(/\B[A-Z]/g, letter =>
        options.isTitleCase ? letter.toLowerCase() : letter,
      )
      .slice(0, options.descriptionLength)
      .trim(),
    itemCode: options.createItemCode?.(random, isWeighed) ?? '',
    quantity,
    unitCents,
    weightPounds,
    amountCents,
    discountCents:
      !isVoided && hasFeature('discount', 0.15)
        ? Math.ceil(amountCents / 50) * 10
        : 0,
    depositCents:
      !isVoided && !isWeighed && hasFeature('deposit', 0.1)
        ? random.getElement([5, 10, 60])
        : 0,
    isVoided,
  };
}

export function sumItems(
  items: PurchaseItem[],
  getValue: (item: PurchaseItem) => number,
): number {
  return items.reduce(
    (sum, item) => sum + (item.isVoided ? 0 : getValue(item)),
    0,
  );
}

export function createPurchase(
  purchaseDate: CalendarDate,
  items: PurchaseItem[],
  taxCents: number,
): Purchase {
  const discountCents = sumItems(items, item => item.discountCents);
  const subtotalCents =
    sumItems(items, item => item.amountCents + item.depositCents) -
    discountCents;
  return {
    purchaseDate,
    items,
    discountCents,
    subtotalCents,
    taxCents,
    totalCents: subtotalCents + taxCents,
  };
}

export function generatePurchase(
  random: SeededRandom,
  options: PurchaseOptions,
  itemCount: number,
): Purchase {
  const items: PurchaseItem[] = [];
  while (items.length < itemCount) {
    const previousItem = items.at(-1);
    const isRepeat =
      previousItem?.weightPounds === null &&
      !previousItem.isVoided &&
      random.getBoolean(0.12);
    items.push(isRepeat ? previousItem : generateItem(random, options));
  }
  return createPurchase(
    addCalendarDays('2023-01-01', random.getInteger(0, 900)),
    items,
    Math.round(
      sumItems(items, item => item.amountCents) *
        random.getElement([0, 0.02, 0.035, 0.0725]),
    ),
  );
}
