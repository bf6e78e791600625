import {normalizeSearchText} from '../common';
import {
  formatBrand,
  type BrandStatementQuery,
  type ReportGroup,
} from './brandReport';
import type {DateRange} from './dateRange';

export const AUDIT_FILE_NAME = 'audit-log.csv';

export function getReportFileName(
  reportName: 'finance' | 'redemptions',
  groupBy: ReportGroup,
  {startDate, endDate}: DateRange,
): string {
  return `${reportName}-by-${groupBy}-${startDate}-to-${endDate}.csv`;
}

export function getStatementFileName(
  {brand, month}: BrandStatementQuery,
  isFinal: boolean,
): string {
  const brandWords =
    normalizeSearchText(formatBrand(brand)).match(/[a-z\d]+/g) ?? [];
  return `${['statement', ...brandWords, month].join('-')}${isFinal ? '' : '-partial'}.csv`;
}
