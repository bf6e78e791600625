import type {StaffRole} from '@cartpenny/domain';
import type {ComponentType} from 'react';
import CircularsPage from './pages/catalog/CircularsPage';
import ImportPage from './pages/catalog/ImportPage';
import OffersPage from './pages/catalog/OffersPage';
import RetailersPage from './pages/catalog/RetailersPage';
import StoresPage from './pages/catalog/StoresPage';
import PayoutsPage from './pages/payouts/PayoutsPage';
import ReviewPage from './pages/review/ReviewPage';
import TicketsPage from './pages/tickets/TicketsPage';

export interface Section {
  title: string;
  /** The page also handles the paths below this one. */
  path: string;
  role: StaffRole | 'staff';
  Page: ComponentType;
}

export const SECTIONS: Section[] = [
  {title: 'Receipts', path: '/receipts', role: 'reviewer', Page: ReviewPage},
  {title: 'Tickets', path: '/tickets', role: 'staff', Page: TicketsPage},
  {title: 'Payouts', path: '/payouts', role: 'admin', Page: PayoutsPage},
  {title: 'Offers', path: '/offers', role: 'admin', Page: OffersPage},
  {title: 'Retailers', path: '/retailers', role: 'admin', Page: RetailersPage},
  {title: 'Stores', path: '/stores', role: 'admin', Page: StoresPage},
  {title: 'Circulars', path: '/circulars', role: 'admin', Page: CircularsPage},
  {title: 'Import', path: '/import', role: 'admin', Page: ImportPage},
];
