import {
  createListNotFoundError,
  getErrorCode,
  isStoreLabel,
  type ListItem,
  type Offer,
  type ShoppingList,
} from '@cartpenny/domain';
import {Mutex} from 'async-mutex';
import {Emitter} from '../../utils/emitter';
import {generateId} from '../../utils/generateId';
import type {ItemActions} from '../lists/itemActions';
import type {ProductLookup, ProductService} from '../products/ProductService';
import {createListIndexGetter, getOfferMatcher} from './matchers';
import {
  checkScannedItem,
  commitScanEdit,
  increaseQuantity,
  type ScanEdit,
  type ScanTarget,
} from './scanEdits';

const MAX_SCAN_COUNT = 10;

export interface AisleScan {
  id: string;
  listId: string;
  gtin: string;
  target: ScanTarget;
  /** Undefined while the request is in progress. */
  lookup: ProductLookup | undefined;
  /** From the product's record, or else from an offer that lists the barcode. */
  label: {name: string; brand: string | null} | null;
  /** Null while the product has no name, and if the edit failed. */
  edit: ScanEdit | null;
  errorCode: string | null;
  isUndone: boolean;
}

/** The parts of other resources that a trip reads and edits. */
export interface TripSources {
  getLists(): ItemActions & {
    lists: ShoppingList[];
    listsById: Record<string, ShoppingList>;
  };
  getOffers(): {offers: Offer[]; offersById: Record<string, Offer>};
}

function getItemBarcode({gtin}: AisleScan): string | null {
  return isStoreLabel(gtin) ? null : gtin;
}

export class AisleScanService {
  /** Emits the recent scans, newest first. */
  readonly changes = new Emitter<AisleScan[]>();
  readonly getListIndex = createListIndexGetter();
  /** Serializes edits, so that a double tap or a late lookup cannot apply a scan twice. */
  private readonly mutex = new Mutex();
  private scans: AisleScan[] = [];

  constructor(
    private readonly products: ProductService,
    private readonly sources: TripSources,
  ) {}

  /** Resolves once the result from local data is published. A weak signal cannot delay it. */
  async scanBarcode(
    listId: string,
    gtin: string,
    target: ScanTarget,
  ): Promise<void> {
    const id = generateId();
    await this.mutex.runExclusive(async () => {
      const scan = await this.applyLookup({
        id,
        listId,
        gtin,
        target,
        lookup: await this.products.findLocalProduct(gtin),
        label: null,
        edit: null,
        errorCode: null,
        isUndone: false,
      });
      this.publishScans([scan, ...this.scans].slice(0, MAX_SCAN_COUNT));
      if (!scan.lookup) {
        void this.retryScan(id);
      }
    });
  }

  /** Repeats the lookup, and the edit if there is none yet. Never rejects. */
  async retryScan(scanId: string): Promise<void> {
    const gtin = this.scans.find(({id}) => id === scanId)?.gtin;
    if (gtin) {
      const lookup = await this.products.lookUpProduct(gtin);
      await this.updateScan(scanId, scan =>
        this.applyLookup({...scan, lookup}),
      );
    }
  }

  async retryLookups(): Promise<void> {
    await Promise.all(
      this.scans
        .filter(
          ({lookup}) =>
            lookup?.status === 'offline' || lookup?.status === 'failed',
        )
        .map(({id}) => this.retryScan(id)),
    );
  }

  /** Gives each scan whose lookup failed the result of a later lookup, such as an automatic retry. */
  async replaceFailedLookups(
    lookupsByGtin: Record<string, ProductLookup>,
  ): Promise<void> {
    for (const {id, gtin, lookup: previousLookup} of this.scans) {
      const lookup = lookupsByGtin[gtin];
      if (
        previousLookup?.status === 'failed' &&
        lookup &&
        lookup !== previousLookup
      ) {
        await this.updateScan(id, scan => this.applyLookup({...scan, lookup}));
      }
    }
  }

  /** Applies a scan of an unknown product under the name that the shopper gave it. */
  nameScan(scanId: string, name: string): Promise<void> {
    return this.updateScan(scanId, async scan => ({
      ...scan,
      edit:
        scan.edit ??
        (await this.commitEdit({...scan, label: {name, brand: null}})),
    }));
  }

  undoScan(scanId: string): Promise<void> {
    return this.updateScan(scanId, async scan => {
      await scan.edit?.undo();
      return {...scan, isUndone: true};
    });
  }

  addUnits(scanId: string, unitCount: number): Promise<void> {
    return this.updateScan(scanId, async scan => {
      const {listId, edit} = scan;
      if (!edit) {
        return scan;
      }
      const lists = this.sources.getLists();
      // Another scan or member may have changed the quantity since this edit.
      const item =
        lists.listsById[listId]?.items.find(({id}) => id === edit.item.id) ??
        edit.item;
      return {
        ...scan,
        edit: await increaseQuantity(lists, listId, {...edit, item}, unitCount),
      };
    });
  }

  /** Makes an added product the one that `replaceableItem` stands for. */
  replaceItem(scanId: string): Promise<void> {
    return this.updateScan(scanId, async scan => {
      const item = scan.edit?.replaceableItem;
      if (!item) {
        return scan;
      }
      const edit = await checkScannedItem(
        this.sources.getLists(),
        scan.listId,
        item,
        getItemBarcode(scan),
      );
      await scan.edit?.undo();
      return {...scan, edit: {...edit, outcome: 'replaced'}};
    });
  }

  /** Waits for a scan in progress, so that its card does not reappear in the next scanner. */
  clearScans(): void {
    void this.mutex.runExclusive(() => this.publishScans([]));
  }

  private publishScans(scans: AisleScan[]): void {
    this.changes.emit((this.scans = scans));
  }

  private updateScan(
    scanId: string,
    computeScan: (scan: AisleScan) => Promise<AisleScan>,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const scan = this.scans.find(({id}) => id === scanId);
      if (scan && !scan.isUndone) {
        const nextScan = await computeScan(scan);
        this.publishScans(
          this.scans.map(other => (other === scan ? nextScan : other)),
        );
      }
    });
  }

  private findLabel({gtin, lookup}: AisleScan): AisleScan['label'] {
    if (lookup?.status === 'found' && lookup.product.name) {
      return {name: lookup.product.name, brand: lookup.product.brand};
    }
    const {offers, offersById} = this.sources.getOffers();
    const offer =
      offersById[getOfferMatcher(offers).findOfferIds('', gtin)[0] ?? ''];
    return offer ? {name: offer.title, brand: offer.brand} : null;
  }

  /** A failed edit is part of the result, so that the allergen check still shows. */
  private async applyLookup(unlabeledScan: AisleScan): Promise<AisleScan> {
    const scan = {...unlabeledScan, label: this.findLabel(unlabeledScan)};
    try {
      return {
        ...scan,
        edit: scan.edit ?? (await this.commitEdit(scan)),
        errorCode: null,
      };
    } catch (error) {
      return {...scan, errorCode: getErrorCode(error)};
    }
  }

  private async commitEdit(scan: AisleScan): Promise<ScanEdit | null> {
    const {listId, target, label} = scan;
    const lists = this.sources.getLists();
    const list = lists.listsById[listId];
    if (!list) {
      throw createListNotFoundError(listId);
    }
    const barcode = getItemBarcode(scan);
    const matchedItems = this.getListIndex(list)
      .matcher.findItemIds({barcode, name: null, brand: null, ...label})
      .flatMap(
        (itemId): ListItem | [] =>
          list.items.find(({id}) => id === itemId) ?? [],
      );
    const text = label?.name ?? matchedItems[0]?.text;
    return text === undefined
      ? null
      : commitScanEdit(lists, listId, target, {text, barcode}, matchedItems);
  }
}
