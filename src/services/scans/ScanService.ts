import {
  ApiError,
  containsSignInSecret,
  escapeScanValue,
  getScanTitle,
  MAX_DELETED_SCAN_COUNT,
  MAX_SCAN_LENGTH,
  SCAN_PAGE_SIZE,
  parseScanContent,
  routeTable,
  type LinkVerdict,
  type ScanLabel,
  type ScanOperation,
} from '@cartpenny/domain';
import {pick} from 'es-toolkit/object/pick';
import type {DecodedCode} from '../../device';
import {generateId} from '../../utils/generateId';
import {GUEST_USER_ID, type AccountServices} from '../accountServices';
import type {Transaction} from '../database/Database';
import {ProductPrefetcher} from '../products/ProductPrefetcher';
import {createRead} from '../sync/ReadBatcher';
import {ProductRepository} from '../products/ProductRepository';
import type {NewOutboxEntry} from '../sync/OutboxRepository';
import {requestLinkVerdict} from './requestLinkVerdict';
import {
  ScanRepository,
  type Scan,
  type ScanCounts,
  type ScanQuery,
} from './ScanRepository';
import {SCAN_TASK_NAME, ScanSync} from './ScanSync';
import {UnsafeLinkRepository} from './UnsafeLinkRepository';

export const SCAN_PRODUCTS_TASK_NAME = 'scan-products';
const SCAN_INDEX_TASK_NAME = 'scan-index';
/** An older scan gets its product when it is opened. */
const MAX_PREFETCHED_SCAN_COUNT = 1000;

const RECORD_KEYS = [
  'id',
  'format',
  'linkVerdict',
  'isFavorite',
  'favoriteChangedAt',
  'scannedAt',
  'name',
  'retailerId',
  'labelChangedAt',
] as const;

type ScanEdit = NewOutboxEntry<ScanOperation>;

function createInsertEdit(
  scan: Omit<Scan, 'localOnly' | 'product'>,
): NewOutboxEntry<Extract<ScanOperation, {type: 'create'}>> {
  return {
    operation: {
      id: generateId(),
      type: 'create',
      scan: {
        ...pick(scan, RECORD_KEYS),
        escapedValue: escapeScanValue(scan.rawValue),
      },
    },
    description: `Save scan "${getScanTitle(scan.content)}"`,
  };
}

export class ScanService {
  readonly sync: ScanSync;
  private readonly repository: ScanRepository;
  private readonly unsafeLinks: UnsafeLinkRepository;
  private readonly prefetcher: ProductPrefetcher;
  private isIndexed = false;

  constructor(private readonly services: AccountServices) {
    this.repository = new ScanRepository(services.userId);
    this.unsafeLinks = new UnsafeLinkRepository(services.userId);
    this.prefetcher = new ProductPrefetcher(services);
    this.sync = new ScanSync(services, this.repository);
    services.sync.registerTask({
      name: SCAN_TASK_NAME,
      notificationKinds: [],
      listReads: async () => [
        createRead(routeTable.scans.listChanges, {
          since: (await this.sync.readCursor())?.revision ?? 0,
        }),
      ],
      load: async () => {
        if (!services.isGuest) {
          await this.importGuestScans();
          await this.sync.loadDownloadState();
        }
      },
      run: async () => {
        // Indexing detaches sign-in secrets from the feed, which could otherwise delete them.
        await this.reindexScans();
        await this.sync.syncScans();
      },
    });
    services.sync.registerTask({
      name: SCAN_INDEX_TASK_NAME,
      isPublic: true,
      run: () => this.reindexScans(),
    });
    services.sync.registerTask({
      name: SCAN_PRODUCTS_TASK_NAME,
      notificationKinds: [],
      isPublic: true,
      run: () => this.downloadProducts(),
    });
  }

  findScan(scanId: string): Promise<Scan | null> {
    return this.repository.findScan(this.services.database, scanId);
  }

  listScans(query: ScanQuery): Promise<Scan[]> {
    return this.repository.listScans(this.services.database, query);
  }

  /** Lists the loyalty cards, newest first. */
  listCards(): Promise<Scan[]> {
    return this.repository.listCards(this.services.database);
  }

  countScans(): Promise<ScanCounts> {
    return this.repository.countScans(this.services.database);
  }

  countDeviceOnlyScans(): Promise<number> {
    return this.repository.countDeviceOnlyScans(this.services.database);
  }

  /** With `label`, the scan is a favorite. */
  async recordScan(
    {rawValue, format}: DecodedCode,
    label?: ScanLabel,
  ): Promise<Scan> {
    if (rawValue.length > MAX_SCAN_LENGTH) {
      throw new ApiError(
        422,
        'code_too_long',
        `rawValue must have at most ${MAX_SCAN_LENGTH} characters, received ${rawValue.length}`,
      );
    }
    const scannedAt = this.services.device.clock.now().toISOString();
    const scan: Scan = {
      id: generateId(),
      rawValue,
      format,
      content: parseScanContent(rawValue, format),
      linkVerdict: null,
      isFavorite: label !== undefined,
      favoriteChangedAt: scannedAt,
      scannedAt,
      name: label?.name ?? null,
      retailerId: label?.retailerId ?? null,
      labelChangedAt: label ? scannedAt : null,
      localOnly: this.services.isGuest,
      product: null,
    };
    await this.commitEdits(() => [createInsertEdit(scan)]);
    return scan;
  }

  /** A deletion is final, so the restored scan has a new id. */
  restoreScan(scan: Scan): Promise<void> {
    return this.commitEdits(() => [
      createInsertEdit({...scan, id: generateId()}),
    ]);
  }

  setFavorite(scan: Scan, isFavorite: boolean): Promise<void> {
    return this.commitEdits(() => [this.createFavoriteEdit(scan, isFavorite)]);
  }

  /** A scan that gets a name or a retailer also becomes a favorite. */
  setLabel(scan: Scan, label: ScanLabel): Promise<void> {
    const labelEdit: ScanEdit = {
      operation: {
        ...label,
        id: generateId(),
        type: 'set_label',
        scanId: scan.id,
        changedAt: this.getChangeTime(scan.labelChangedAt),
      },
      description: `Name the scan "${getScanTitle(scan.content)}"`,
    };
    return this.commitEdits(() =>
      (label.name ?? label.retailerId) && !scan.isFavorite
        ? [labelEdit, this.createFavoriteEdit(scan, true)]
        : [labelEdit],
    );
  }

  deleteScan(scan: Scan): Promise<void> {
    return this.commitEdits(() => [
      {
        operation: {id: generateId(), type: 'delete', scanIds: [scan.id]},
        description: `Delete scan "${getScanTitle(scan.content)}"`,
      },
    ]);
  }

  /** One operation covers every scan that came through the feed. Only the others are deleted by id. */
  clearScans(): Promise<void> {
    return this.commitEdits(async transaction => {
      const cursor = await this.sync.readCursor(transaction);
      const scanIds = await this.repository.listUnconfirmedIds(transaction);
      const operations: ScanOperation[] = [
        {
          id: generateId(),
          type: 'clear',
          throughRevision: cursor?.revision ?? 0,
        },
      ];
      while (scanIds.length > 0) {
        operations.push({
          id: generateId(),
          type: 'delete',
          scanIds: scanIds.splice(-MAX_DELETED_SCAN_COUNT),
        });
      }
      return operations.map(operation => ({
        operation,
        description: 'Clear scan history',
      }));
    });
  }

  /** Checks `url` and saves the verdict, and never rejects. A failed check does not lift an earlier `unsafe` of that URL. */
  async checkLink(scanId: string, url: string): Promise<LinkVerdict> {
    const verdict = await requestLinkVerdict(this.services.api, url);
    // The caller needs the verdict even if SQLite fails; the next check saves it again.
    const scan = await this.findScan(scanId).catch(() => null);
    const linkVerdict = await this.mergeVerdict(url, verdict).catch(
      () => verdict,
    );
    if (scan && scan.linkVerdict !== linkVerdict) {
      await this.commitEdits(() => [
        {
          operation: {
            id: generateId(),
            type: 'set_verdict',
            scanId,
            linkVerdict,
          },
          description: `Save the safety check of ${getScanTitle(scan.content)}`,
        },
      ]).catch(() => {});
    }
    return linkVerdict;
  }

  /** An edit must win over the value that it replaces, even if this device's clock is behind. */
  private getChangeTime(previousChangeAt: string | null): string {
    return new Date(
      Math.max(
        this.services.device.clock.now().getTime(),
        previousChangeAt ? Date.parse(previousChangeAt) + 1 : 0,
      ),
    ).toISOString();
  }

  private createFavoriteEdit(scan: Scan, isFavorite: boolean): ScanEdit {
    return {
      operation: {
        id: generateId(),
        type: 'set_favorite',
        scanId: scan.id,
        isFavorite,
        changedAt: this.getChangeTime(scan.favoriteChangedAt),
      },
      description: `${isFavorite ? 'Favorite' : 'Unfavorite'} "${getScanTitle(scan.content)}"`,
    };
  }

  /** Saves a completed check of `url`, and answers a failed one from the saved checks. */
  private async mergeVerdict(
    url: string,
    verdict: LinkVerdict,
  ): Promise<LinkVerdict> {
    const {database} = this.services;
    // Indexing fills `unsafeLinks` from the scans of an earlier version.
    await this.reindexScans();
    if (verdict === 'unknown') {
      return (await this.unsafeLinks.hasUrl(database, url))
        ? 'unsafe'
        : verdict;
    }
    await (verdict === 'unsafe'
      ? this.unsafeLinks.saveUrls(database, [url])
      : this.unsafeLinks.deleteUrl(database, url));
    return verdict;
  }

  private async reindexScans(): Promise<void> {
    const reindexPage = (): Promise<number> =>
      this.services.database.runTransaction(transaction =>
        this.repository.reindexScans(transaction),
      );
    while (!this.isIndexed && (await reindexPage()) > 0) {
      this.sync.changes.emit();
    }
    this.isIndexed = true;
  }

  /** Completes scans whose lookup failed, such as those made offline. */
  private async downloadProducts(): Promise<void> {
    const gtins = await this.repository.listUnresolvedGtins(
      this.services.database,
      MAX_PREFETCHED_SCAN_COUNT,
    );
    if ((await this.prefetcher.prefetchProducts(gtins)) < gtins.length) {
      this.sync.changes.emit();
    }
  }

  private publishEdits(
    transaction: Transaction,
    edits: ScanEdit[],
  ): Promise<void> {
    return this.sync.publishEdits(
      transaction,
      edits.filter(({operation}) => !containsSignInSecret(operation)),
    );
  }

  private commitEdits(
    createEdits: (transaction: Transaction) => ScanEdit[] | Promise<ScanEdit[]>,
  ): Promise<void> {
    return this.services.database.runTransaction(async transaction => {
      const edits = await createEdits(transaction);
      for (const {operation} of edits) {
        await this.repository.applyOperation(transaction, operation);
      }
      await this.publishEdits(transaction, edits);
    });
  }

  private importGuestScans(): Promise<void> {
    const {database, userId} = this.services;
    const guestRepository = new ScanRepository(GUEST_USER_ID);
    return database.runTransaction(async transaction => {
      for (;;) {
        const scans = await guestRepository.listScans(transaction, {
          limit: SCAN_PAGE_SIZE,
        });
        if (scans.length === 0) {
          await this.unsafeLinks.importGuestUrls(transaction);
          return new ProductRepository(userId).importGuestProducts(transaction);
        }
        const edits = scans.map(createInsertEdit);
        await guestRepository.deleteScans(
          transaction,
          scans.map(({id}) => id),
        );
        await this.repository.saveRecords(
          transaction,
          edits.map(({operation}) => operation.scan),
        );
        await this.publishEdits(transaction, edits);
      }
    });
  }
}
