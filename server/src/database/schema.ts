import type {Kysely} from 'kysely';
import type {AuditTables} from '../modules/audit';
import type {AuthTables} from '../modules/auth';
import type {BudgetTables} from '../modules/budgets';
import type {CatalogTables} from '../modules/catalog';
import type {CircularTables} from '../modules/circulars';
import type {ListTables} from '../modules/lists';
import type {MediaTables} from '../modules/media';
import type {NotificationTables} from '../modules/notifications';
import type {OfferTables} from '../modules/offers';
import type {PayoutTables} from '../modules/payouts';
import type {PreferenceTables} from '../modules/preferences';
import type {ProductTables} from '../modules/products';
import type {ReceiptTables} from '../modules/receipts';
import type {ReportTables} from '../modules/reports';
import type {ReviewTables} from '../modules/reviews';
import type {LedgerTables} from '../modules/ledger';
import type {ScanTables} from '../modules/scans';
import type {ShopperTables} from '../modules/shoppers';
import type {StoreLocatorTables} from '../modules/storeLocator';
import type {SuspensionTables} from '../modules/suspensions';
import type {TicketTables} from '../modules/tickets';

export interface Tables
  extends
    AuditTables,
    AuthTables,
    BudgetTables,
    CatalogTables,
    CircularTables,
    ListTables,
    MediaTables,
    NotificationTables,
    OfferTables,
    PayoutTables,
    PreferenceTables,
    ProductTables,
    ReceiptTables,
    ReportTables,
    ReviewTables,
    LedgerTables,
    ScanTables,
    ShopperTables,
    StoreLocatorTables,
    SuspensionTables,
    TicketTables {}

/** The connection pool or a transaction. Names are camelCase here and snake_case in PostgreSQL. */
export type Database = Kysely<Tables>;
