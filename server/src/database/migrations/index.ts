import {accountsMigration} from './001-accounts';
import {offersMigration} from './002-offers';
import {receiptsMigration} from './003-receipts';
import {ledgerMigration} from './004-ledger';
import {reviewsMigration} from './005-reviews';
import {listsMigration} from './006-lists';
import {scansMigration} from './007-scans';
import {storesMigration} from './008-stores';
import {catalogMigration} from './009-catalog';
import {supportMigration} from './010-support';
import {notificationsMigration} from './011-notifications';
import {productRequestClientsMigration} from './012-product-request-clients';
import {heartbeatsMigration} from './013-heartbeats';
import {listItemTuplesMigration} from './014-list-item-tuples';
import {receiptIdentifiersMigration} from './015-receipt-identifiers';
import {listItemColumnsMigration} from './016-list-item-columns';
import {sessionsMigration} from './017-sessions';
import {operationsMigration} from './018-operations';
import {offerVersionsMigration} from './019-offer-versions';
import {correctionsMigration} from './020-corrections';
import {purchasesMigration} from './021-purchases';
import {catalogImportsMigration} from './022-catalog-imports';
import {reportsMigration} from './023-reports';
import {householdsMigration} from './024-households';
import {digitalReceiptsMigration} from './025-digital-receipts';
import {spendingMigration} from './026-spending';
import {preferencesMigration} from './027-preferences';
import {catalogChangesMigration} from './028-catalog-changes';
import {nutrientsMigration} from './029-nutrients';
import {scanLabelsMigration} from './030-scan-labels';
import {offerImportKeysMigration} from './031-offer-import-keys';

/** SQL scripts by name, applied in name order. A released migration never changes. */
export const migrationScripts: Record<string, string> = {
  '001-accounts': accountsMigration,
  '002-offers': offersMigration,
  '003-receipts': receiptsMigration,
  '004-ledger': ledgerMigration,
  '005-reviews': reviewsMigration,
  '006-lists': listsMigration,
  '007-scans': scansMigration,
  '008-stores': storesMigration,
  '009-catalog': catalogMigration,
  '010-support': supportMigration,
  '011-notifications': notificationsMigration,
  '012-product-request-clients': productRequestClientsMigration,
  '013-heartbeats': heartbeatsMigration,
  '014-list-item-tuples': listItemTuplesMigration,
  '015-receipt-identifiers': receiptIdentifiersMigration,
  '016-list-item-columns': listItemColumnsMigration,
  '017-sessions': sessionsMigration,
  '018-operations': operationsMigration,
  '019-offer-versions': offerVersionsMigration,
  '020-corrections': correctionsMigration,
  '021-purchases': purchasesMigration,
  '022-catalog-imports': catalogImportsMigration,
  '023-reports': reportsMigration,
  '024-households': householdsMigration,
  '025-digital-receipts': digitalReceiptsMigration,
  '026-spending': spendingMigration,
  '027-preferences': preferencesMigration,
  '028-catalog-changes': catalogChangesMigration,
  '029-nutrients': nutrientsMigration,
  '030-scan-labels': scanLabelsMigration,
  '031-offer-import-keys': offerImportKeysMigration,
};
