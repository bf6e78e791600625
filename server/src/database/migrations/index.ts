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
};
