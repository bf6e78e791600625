import {accountRoutes} from './accounts/routes';
import type {RouteDefinition, RouteGroup} from './api';
import {auditRoutes} from './audit/routes';
import {authRoutes} from './auth/routes';
import {catalogRoutes} from './catalog/routes';
import {circularRoutes} from './circulars/routes';
import {correctionRoutes} from './corrections/routes';
import {linkRoutes} from './links/routes';
import {listRoutes} from './lists/routes';
import {mediaRoutes} from './media/routes';
import {notificationRoutes} from './notifications/routes';
import {offerRoutes} from './offers/routes';
import {payoutRoutes} from './payouts/routes';
import {preferenceRoutes} from './preferences/routes';
import {productRoutes} from './products/routes';
import {receiptRoutes} from './receipts/routes';
import {reportRoutes} from './reports/routes';
import {reviewRoutes} from './reviews/routes';
import {rewardRoutes} from './rewards/routes';
import {scanRoutes} from './scans/routes';
import {shopperRoutes} from './shoppers/routes';
import {spendingRoutes} from './spending/routes';
import {staffRoutes} from './staff/routes';
import {storeLocatorRoutes} from './storeLocator/routes';
import {syncRoutes} from './sync/routes';
import {ticketRoutes} from './tickets/routes';

/** Every API route. Server validation, the typed clients and `/openapi.json` derive from it. */
export const routeTable = {
  auth: authRoutes,
  accounts: accountRoutes,
  media: mediaRoutes,
  offers: offerRoutes,
  receipts: receiptRoutes,
  spending: spendingRoutes,
  reviews: reviewRoutes,
  rewards: rewardRoutes,
  payouts: payoutRoutes,
  corrections: correctionRoutes,
  lists: listRoutes,
  scans: scanRoutes,
  preferences: preferenceRoutes,
  sync: syncRoutes,
  links: linkRoutes,
  products: productRoutes,
  storeLocator: storeLocatorRoutes,
  circulars: circularRoutes,
  catalog: catalogRoutes,
  tickets: ticketRoutes,
  notifications: notificationRoutes,
  shoppers: shopperRoutes,
  reports: reportRoutes,
  staff: staffRoutes,
  audit: auditRoutes,
};

export type RouteTable = typeof routeTable;

export interface RouteEntry {
  groupName: string;
  routeName: string;
  route: RouteDefinition;
}

export function listRouteEntries(): RouteEntry[] {
  return Object.entries<RouteGroup>(routeTable).flatMap(([groupName, group]) =>
    Object.entries(group).map(([routeName, route]) => ({
      groupName,
      routeName,
      route,
    })),
  );
}
