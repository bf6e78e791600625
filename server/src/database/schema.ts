import type {Kysely} from 'kysely';
import type {AuditTables} from '../modules/audit/auditTables';
import type {AuthTables} from '../modules/auth/authTables';
import type {CatalogTables} from '../modules/catalog/catalogTables';
import type {CircularTables} from '../modules/circulars/circularTables';
import type {ListTables} from '../modules/lists/listTables';
import type {MediaTables} from '../modules/media/mediaTables';
import type {NotificationTables} from '../modules/notifications/notificationTables';
import type {OfferTables} from '../modules/offers/offerTables';
import type {PayoutTables} from '../modules/payouts/payoutTables';
import type {ProductTables} from '../modules/products/productTables';
import type {ReceiptTables} from '../modules/receipts/receiptTables';
import type {ReviewTables} from '../modules/reviews/reviewTables';
import type {RewardTables} from '../modules/rewards/rewardTables';
import type {ScanTables} from '../modules/scans/scanTables';
import type {StoreTables} from '../modules/stores/storeTables';
import type {TicketTables} from '../modules/tickets/ticketTables';

export interface Tables
  extends
    AuditTables,
    AuthTables,
    CatalogTables,
    CircularTables,
    ListTables,
    MediaTables,
    NotificationTables,
    OfferTables,
    PayoutTables,
    ProductTables,
    ReceiptTables,
    ReviewTables,
    RewardTables,
    ScanTables,
    StoreTables,
    TicketTables {}

/** The connection pool or a transaction. Names are camelCase here and snake_case in PostgreSQL. */
export type Database = Kysely<Tables>;
