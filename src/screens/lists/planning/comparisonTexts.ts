import {
  formatCents,
  formatCount,
  isWeightUnknown,
  sumNetCents,
  type Retailer,
  type RetailerComparison,
  type RetailerTotal,
} from '@cartpenny/domain';

export type RetailerGetter = (retailerId: string) => Pick<Retailer, 'name'>;

/** Returns how much less the cheapest retailer costs than the next, or null if none is ranked. */
export function getLeadCents({
  totals: [first, second],
  comparedCount,
}: RetailerComparison): number | null {
  return comparedCount > 0
    ? second!.comparedCents! - first!.comparedCents!
    : null;
}

export function describeVerdict(
  comparison: RetailerComparison,
  getRetailer: RetailerGetter,
): {title: string; leadText: string | null; basisText: string} {
  const {items, totals, comparedCount} = comparison;
  const leadCents = getLeadCents(comparison);
  if (leadCents === null) {
    return {
      title: 'Nothing to compare yet',
      leadText: null,
      basisText:
        totals.length < 2
          ? 'Add a second store to see which is cheaper.'
          : 'No item has a comparable price at two of your stores. Each receipt you add brings more prices.',
    };
  }
  const [firstName, secondName] = totals.map(
    ({retailerId}) => getRetailer(retailerId).name,
  );
  const rankedCount = totals.filter(
    ({comparedCents}) => comparedCents !== null,
  ).length;
  const unweighedIds = new Set(
    totals
      .flatMap(({purchases}) => purchases)
      .filter(({quote}) => isWeightUnknown(quote))
      .map(({itemId}) => itemId),
  );
  const weightText =
    unweighedIds.size > 0
      ? ` For ${formatCount(unweighedIds.size, 'item')} with no weight, the price of a pound counts.`
      : '';
  return {
    title:
      leadCents > 0
        ? `${firstName} is cheapest`
        : `${firstName} and ${secondName} tie`,
    leadText:
      leadCents > 0
        ? `${formatCents(leadCents)} less than ${secondName}`
        : null,
    basisText: `Compared on ${comparedCount} of ${formatCount(items.length, 'item')}: those with a price at ${rankedCount === 2 ? 'both' : `all ${rankedCount}`} stores, after offers.${weightText}`,
  };
}

/** Says what the list costs at a retailer, as far as it has prices. */
export function describeCoverage(
  {purchases, comparedCents}: RetailerTotal,
  {items, comparedCount}: RetailerComparison,
): string {
  if (purchases.length === 0) {
    return 'No prices for this list';
  }
  const cents = sumNetCents(purchases);
  const countText = `${purchases.length} of ${formatCount(items.length, 'item')} priced`;
  const costText =
    cents === comparedCents
      ? countText
      : `${countText}, ${formatCents(cents)} in all`;
  return comparedCents === null && comparedCount > 0
    ? `Not ranked: ${costText}`
    : costText;
}
