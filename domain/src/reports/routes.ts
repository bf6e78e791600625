import {z} from 'zod';
import type {RouteGroup} from '../api';
import {
  brandReportQuerySchema,
  brandReportSchema,
  brandStatementQuerySchema,
  brandStatementSchema,
} from './brandReport';
import {CSV_DOWNLOAD} from './dateRange';
import {financeQuerySchema, financeReportSchema} from './financeReport';

export const reportRoutes = {
  getOptions: {
    summary: 'Get the reporting time zone and every brand that had an offer',
    method: 'GET',
    path: '/staff/reports/options',
    access: 'admin',
    response: z.object({
      timeZone: z.string(),
      today: z.iso.date(),
      brands: z.array(z.string()),
    }),
  },
  getFinanceReport: {
    summary: 'Get the liability and its movements by day or month',
    method: 'GET',
    path: '/staff/reports/finance',
    access: 'admin',
    query: financeQuerySchema,
    response: financeReportSchema,
  },
  downloadFinanceReport: {
    summary: 'Download the finance report as CSV',
    method: 'GET',
    path: '/staff/reports/finance.csv',
    access: 'admin',
    query: financeQuerySchema,
    ...CSV_DOWNLOAD,
  },
  getBrandReport: {
    summary: 'Get activations, redemptions and cost',
    method: 'GET',
    path: '/staff/reports/brands',
    access: 'admin',
    query: brandReportQuerySchema,
    response: brandReportSchema,
  },
  downloadBrandReport: {
    summary: 'Download the brand report as CSV',
    method: 'GET',
    path: '/staff/reports/brands.csv',
    access: 'admin',
    query: brandReportQuerySchema,
    ...CSV_DOWNLOAD,
  },
  getBrandStatement: {
    summary: "Get a brand's statement for a month",
    method: 'GET',
    path: '/staff/reports/statement',
    access: 'admin',
    query: brandStatementQuerySchema,
    response: brandStatementSchema,
  },
  downloadBrandStatement: {
    summary: "Download a brand's statement as CSV",
    method: 'GET',
    path: '/staff/reports/statement.csv',
    access: 'admin',
    query: brandStatementQuerySchema,
    ...CSV_DOWNLOAD,
  },
} satisfies RouteGroup;
