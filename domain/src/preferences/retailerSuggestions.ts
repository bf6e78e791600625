const RECENT_MONTH_COUNT = 6;
const MAX_DISTANCE_KM = 40;
const MAX_SUGGESTION_COUNT = 8;

export interface RetailerSuggestion {
  retailerId: string;
  receiptCount: number;
  /** The distance of the nearest store, or null if none is known nearby. */
  distanceKm: number | null;
}

interface SuggestionSources {
  /** The retailers that can be suggested. */
  retailers: readonly {id: string}[];
  /** Oldest first. */
  spendingMonths: readonly {
    retailers: {retailerId: string | null; receiptCount: number}[];
  }[];
  /** Nearest first. */
  stores: readonly {retailerId: string; distanceKm: number}[];
}

/** Returns the retailers of recent receipts, most receipts first, and then those with the nearest stores. */
export function suggestRetailers({
  retailers,
  spendingMonths,
  stores,
}: SuggestionSources): RetailerSuggestion[] {
  const suggestionsById = new Map<string | null, RetailerSuggestion>(
    retailers.map(({id}) => [
      id,
      {retailerId: id, receiptCount: 0, distanceKm: null},
    ]),
  );
  for (const month of spendingMonths.slice(-RECENT_MONTH_COUNT)) {
    for (const {retailerId, receiptCount} of month.retailers) {
      const suggestion = suggestionsById.get(retailerId);
      if (suggestion) {
        suggestion.receiptCount += receiptCount;
      }
    }
  }
  for (const {retailerId, distanceKm} of stores) {
    const suggestion = suggestionsById.get(retailerId);
    if (suggestion && distanceKm <= MAX_DISTANCE_KM) {
      suggestion.distanceKm ??= distanceKm;
    }
  }
  return [...suggestionsById.values()]
    .filter(
      ({receiptCount, distanceKm}) => receiptCount > 0 || distanceKm !== null,
    )
    .sort(
      (left, right) =>
        right.receiptCount - left.receiptCount ||
        (left.distanceKm ?? MAX_DISTANCE_KM) -
          (right.distanceKm ?? MAX_DISTANCE_KM),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
