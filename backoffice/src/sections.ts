import type {StaffRole} from '@cartpenny/domain';
import type {ComponentType} from 'react';
import {createLazyPage} from './components/navigation/createLazyPage';
import type {SectionLink} from './components/navigation/SectionMenu';

export interface Section extends SectionLink {
  role: StaffRole | 'staff';
  Page: ComponentType;
}

/** In navigation order. Daily work has no group, so that it is one click away. */
export const SECTIONS: Section[] = [
  {
    title: 'Receipts',
    path: '/receipts',
    role: 'reviewer',
    Page: createLazyPage(() => import('./pages/review/ReviewPage')),
  },
  {
    title: 'Tickets',
    path: '/tickets',
    role: 'staff',
    Page: createLazyPage(() => import('./pages/tickets/TicketsPage')),
  },
  {
    title: 'Shoppers',
    path: '/shoppers',
    role: 'staff',
    Page: createLazyPage(() => import('./pages/shoppers/ShoppersPage')),
  },
  {
    title: 'Payouts',
    path: '/payouts',
    group: 'Money',
    role: 'admin',
    Page: createLazyPage(() => import('./pages/payouts/PayoutsPage')),
  },
  {
    title: 'Finance',
    path: '/finance',
    group: 'Money',
    role: 'admin',
    Page: createLazyPage(() => import('./pages/finance/FinancePage')),
  },
  {
    title: 'Brand reports',
    path: '/brand-reports',
    group: 'Money',
    role: 'admin',
    Page: createLazyPage(() => import('./pages/reports/BrandReportPage')),
  },
  {
    title: 'Statements',
    path: '/statements',
    group: 'Money',
    role: 'admin',
    Page: createLazyPage(() => import('./pages/reports/StatementPage')),
  },
  {
    title: 'Offers',
    path: '/offers',
    group: 'Catalog',
    role: 'admin',
    Page: createLazyPage(() => import('./pages/catalog/OffersPage')),
  },
  {
    title: 'Retailers',
    path: '/retailers',
    group: 'Catalog',
    role: 'admin',
    Page: createLazyPage(() => import('./pages/catalog/RetailersPage')),
  },
  {
    title: 'Stores',
    path: '/stores',
    group: 'Catalog',
    role: 'admin',
    Page: createLazyPage(() => import('./pages/catalog/StoresPage')),
  },
  {
    title: 'Circulars',
    path: '/circulars',
    group: 'Catalog',
    role: 'admin',
    Page: createLazyPage(() => import('./pages/catalog/CircularsPage')),
  },
  {
    title: 'Import',
    path: '/import',
    group: 'Catalog',
    role: 'admin',
    Page: createLazyPage(() => import('./pages/catalog/ImportPage')),
  },
  {
    title: 'Staff',
    path: '/staff',
    group: 'Admin',
    role: 'admin',
    Page: createLazyPage(() => import('./pages/staff/StaffPage')),
  },
  {
    title: 'Audit log',
    path: '/audit',
    group: 'Admin',
    role: 'admin',
    Page: createLazyPage(() => import('./pages/audit/AuditPage')),
  },
];
