import {
  normalizeSearchText,
  type Retailer,
  type RetailerInput,
} from '@cartpenny/domain';

/** Words that follow a chain's name without naming another business. */
const GENERIC_WORD_PATTERN =
  /^(stores?|(super)?markets?|marketplace|super|(super)?center|grocery|grocers?|foods?|fresh|fare|pharmacy|wholesale|company|co|inc|llc|no|[a-z]|\d+)$/;
const MAX_STORE_NAME_LENGTH = 200;
const OTHER_TRADE_PATTERN = /^(liquors?|fuel|gas)$/;
/** A single digit is not evidence of a chain: independent shops number their second branch. */
const STORE_NUMBER_PATTERN = /\d\d/;

export function splitWords(name: string): string[] {
  return (
    normalizeSearchText(name)
      .replaceAll('&', ' and ')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Returns `name` without case, accents, spaces or punctuation, so that "Wal-Mart" equals "Walmart". */
export function createNameKey(name: string): string {
  return splitWords(name).join('');
}

/** Returns why `retailers` cannot be used in `regions`, or null. */
export function findRegionMismatch(
  retailers: Retailer[],
  regions: string[],
): string | null {
  const retailer = retailers.find(
    candidate => !candidate.regions.some(region => regions.includes(region)),
  );
  return retailer
    ? `${retailer.name} does not operate in ${regions.join(' or ')}`
    : null;
}

/** Finds retailers by their names and aliases. */
export class RetailerIndex<
  Entry extends RetailerInput = RetailerInput & Retailer,
> {
  private readonly retailersByKey = new Map<string, Entry>();

  constructor(retailers: Entry[]) {
    retailers.forEach(retailer => this.addRetailer(retailer));
  }

  addRetailer(retailer: Entry): void {
    for (const name of [retailer.name, ...retailer.aliases]) {
      this.retailersByKey.set(createNameKey(name), retailer);
    }
    this.retailersByKey.delete('');
  }

  findByName(name: string): Entry | undefined {
    return this.retailersByKey.get(createNameKey(name));
  }

  /** Finds the retailer whose name begins `storeName` and is followed by a store number or by generic words only. */
  findByStoreName(storeName: string): Entry | undefined {
    const words = splitWords(
      storeName
        .slice(0, MAX_STORE_NAME_LENGTH)
        .replace(/(?<=[a-z])(?=\d)/gi, ' '),
    );
    for (let wordCount = words.length; wordCount > 0; wordCount--) {
      const retailer = this.retailersByKey.get(
        words.slice(0, wordCount).join(''),
      );
      if (retailer) {
        const suffix = words.slice(wordCount);
        const isBranch =
          suffix.every(word => GENERIC_WORD_PATTERN.test(word)) ||
          (suffix.some(word => STORE_NUMBER_PATTERN.test(word)) &&
            !suffix.some(word => OTHER_TRADE_PATTERN.test(word)));
        return isBranch ? retailer : undefined;
      }
    }
    return undefined;
  }

  /** Finds a name or alias of `retailer` that identifies a retailer other than the one named `ownName`. */
  findNameConflict(
    retailer: RetailerInput,
    ownName?: string,
  ): {field: 'name' | 'aliases'; message: string} | null {
    for (const [index, name] of [
      retailer.name,
      ...retailer.aliases,
    ].entries()) {
      const owner = this.findByName(name);
      if (owner && owner.name.toLowerCase() !== ownName?.toLowerCase()) {
        return {
          field: index === 0 ? 'name' : 'aliases',
          message: `"${name}" already names the retailer ${owner.name}`,
        };
      }
    }
    return null;
  }
}
