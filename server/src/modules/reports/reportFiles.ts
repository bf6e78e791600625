import {
  formatBrand,
  getReportFileName,
  getStatementFileName,
  MOVEMENT_KINDS,
  MOVEMENT_LABELS,
  REPORT_GROUP_LABELS,
  sumLiability,
  type BrandReport,
  type BrandReportRow,
  type BrandStatement,
  type BrandStatementQuery,
  type FinancePeriod,
  type FinanceReport,
  type OfferFigures,
  type ReportGroup,
  type ReportInterval,
} from '@cartpenny/domain';
import {createCsvDownload, type CsvColumns} from '../../http/csv';
import type {DownloadResponse} from '../../http/routeHandler';

const FIGURE_COLUMNS: CsvColumns<OfferFigures> = {
  Activations: row => row.activationCount,
  Redemptions: row => row.redemptionCount,
  'Credited (USD)': row => ({cents: row.creditedCents}),
  Reversals: row => row.reversalCount,
  'Reversed (USD)': row => ({cents: row.reversedCents}),
  'Cost (USD)': row => ({cents: row.costCents}),
};

const BRAND_COLUMNS: CsvColumns<BrandReportRow> = {
  Brand: row => formatBrand(row.brand!),
};

const COLUMNS_BY_GROUP: Record<ReportGroup, CsvColumns<BrandReportRow>> = {
  brand: BRAND_COLUMNS,
  offer: {
    ...BRAND_COLUMNS,
    Offer: row => row.offerTitle,
    'Offer id': row => row.offerId,
  },
  retailer: {Retailer: row => row.retailerName},
  day: {Day: row => row.periodId},
  month: {Month: row => row.periodId},
};

export function createFinanceFile(
  report: FinanceReport,
  interval: ReportInterval,
): DownloadResponse {
  return createCsvDownload<FinancePeriod>(
    getReportFileName('finance', interval, report),
    {
      [REPORT_GROUP_LABELS[interval]]: ({id}) => id,
      'Opening (USD)': ({opening}) => ({cents: sumLiability(opening)}),
      ...Object.fromEntries(
        MOVEMENT_KINDS.map(kind => [
          `${MOVEMENT_LABELS[kind]} (USD)`,
          ({centsByKind}: FinancePeriod) => ({cents: centsByKind[kind]}),
        ]),
      ),
      'Closing (USD)': ({closing}) => ({cents: sumLiability(closing)}),
      'Pending (USD)': ({closing}) => ({cents: closing.pendingCents}),
      'Available (USD)': ({closing}) => ({cents: closing.availableCents}),
      'Time zone': () => report.timeZone,
    },
    report.periods,
  );
}

export function createBrandReportFile(
  report: BrandReport,
  groupBy: ReportGroup,
): DownloadResponse {
  return createCsvDownload(
    getReportFileName('redemptions', groupBy, report),
    {
      ...COLUMNS_BY_GROUP[groupBy],
      ...FIGURE_COLUMNS,
      'Time zone': () => report.timeZone,
    },
    report.rows,
  );
}

export function createStatementFile(
  statement: BrandStatement,
  query: BrandStatementQuery,
): DownloadResponse {
  return createCsvDownload<BrandReportRow>(
    getStatementFileName(query, statement.isFinal),
    {
      Month: () => query.month,
      ...COLUMNS_BY_GROUP.offer,
      ...COLUMNS_BY_GROUP.retailer,
      'Cash back each (USD)': row => ({cents: row.amountCents}),
      ...FIGURE_COLUMNS,
      'Time zone': () => statement.timeZone,
    },
    statement.rows,
  );
}
