import type {RouteTable} from '@cartpenny/domain';
import type {RouteHandlers} from '../http/routeHandler';
import {accountHandlers} from './accounts';
import {auditHandlers} from './audit';
import {authHandlers} from './auth';
import {catalogHandlers} from './catalog';
import {circularHandlers} from './circulars';
import {correctionHandlers} from './corrections';
import {linkHandlers} from './links';
import {listHandlers} from './lists';
import {mediaHandlers} from './media';
import {notificationHandlers} from './notifications';
import {offerHandlers} from './offers';
import {payoutHandlers} from './payouts';
import {preferenceHandlers} from './preferences';
import {productHandlers} from './products';
import {receiptHandlers} from './receipts';
import {reportHandlers} from './reports';
import {reviewHandlers} from './reviews';
import {rewardHandlers} from './rewards';
import {scanHandlers} from './scans';
import {shopperHandlers} from './shoppers';
import {spendingHandlers} from './spending';
import {staffHandlers} from './staff';
import {storeLocatorHandlers} from './storeLocator';
import {createSyncHandlers} from './sync';
import {ticketHandlers} from './tickets';

export const handlerTable: {[Group in keyof RouteTable]: RouteHandlers<Group>} =
  {
    auth: authHandlers,
    accounts: accountHandlers,
    media: mediaHandlers,
    offers: offerHandlers,
    receipts: receiptHandlers,
    spending: spendingHandlers,
    reviews: reviewHandlers,
    rewards: rewardHandlers,
    payouts: payoutHandlers,
    corrections: correctionHandlers,
    lists: listHandlers,
    scans: scanHandlers,
    preferences: preferenceHandlers,
    sync: createSyncHandlers(() => handlerTable),
    links: linkHandlers,
    products: productHandlers,
    storeLocator: storeLocatorHandlers,
    circulars: circularHandlers,
    catalog: catalogHandlers,
    tickets: ticketHandlers,
    notifications: notificationHandlers,
    shoppers: shopperHandlers,
    reports: reportHandlers,
    staff: staffHandlers,
    audit: auditHandlers,
  };
