import type {RouteTable} from '@cartpenny/domain';
import type {RouteHandlers} from '../http/routeHandler';
import {accountHandlers} from './accounts/accountRoutes';
import {authHandlers} from './auth/authRoutes';
import {catalogHandlers} from './catalog/catalogRoutes';
import {circularHandlers} from './circulars/circularRoutes';
import {linkHandlers} from './links/linkRoutes';
import {listHandlers} from './lists/listRoutes';
import {mediaHandlers} from './media/mediaRoutes';
import {notificationHandlers} from './notifications/notificationRoutes';
import {offerHandlers} from './offers/offerRoutes';
import {payoutHandlers} from './payouts/payoutRoutes';
import {productHandlers} from './products/productRoutes';
import {receiptHandlers} from './receipts/receiptRoutes';
import {reviewHandlers} from './reviews/reviewRoutes';
import {rewardHandlers} from './rewards/rewardRoutes';
import {scanHandlers} from './scans/scanRoutes';
import {storeHandlers} from './stores/storeRoutes';
import {ticketHandlers} from './tickets/ticketRoutes';

export const handlerTable: {[Group in keyof RouteTable]: RouteHandlers<Group>} =
  {
    auth: authHandlers,
    accounts: accountHandlers,
    media: mediaHandlers,
    offers: offerHandlers,
    receipts: receiptHandlers,
    reviews: reviewHandlers,
    rewards: rewardHandlers,
    payouts: payoutHandlers,
    lists: listHandlers,
    scans: scanHandlers,
    links: linkHandlers,
    products: productHandlers,
    stores: storeHandlers,
    circulars: circularHandlers,
    catalog: catalogHandlers,
    tickets: ticketHandlers,
    notifications: notificationHandlers,
  };
