import {
  formatCents,
  formatDate,
  type OfferFigures,
  type ReportRange,
} from '@cartpenny/domain';
import dayjs from 'dayjs';
import type {TableColumn} from '../../components/DataTable';

const MONTH_ID_LENGTH = 'YYYY-MM'.length;

export function formatPeriod(
  periodId: string,
  dayFormat: string = 'MMM D, YYYY',
): string {
  return dayjs(periodId).format(
    periodId.length === MONTH_ID_LENGTH ? 'MMM YYYY' : dayFormat,
  );
}

export function describeRange({
  startDate,
  endDate,
  timeZone,
}: ReportRange): string {
  return `${formatDate(startDate)} to ${formatDate(endDate)}, in the ${timeZone} time zone.`;
}

export function formatFigure(count: number | null): string {
  return count?.toLocaleString('en-US') ?? '–';
}

export function createAmountColumn<Row>(
  heading: string,
  getCents: (row: Row) => number,
  totalRow: Row,
): TableColumn<Row> {
  return {
    heading,
    align: 'right',
    total: formatCents(getCents(totalRow)),
    renderCell: row => formatCents(getCents(row)),
    getSortValue: getCents,
  };
}

export function createCountColumn(
  heading: string,
  name: 'activationCount' | 'redemptionCount' | 'reversalCount',
  total: OfferFigures,
): TableColumn<OfferFigures> {
  return {
    heading,
    align: 'right',
    total: formatFigure(total[name]),
    renderCell: row => formatFigure(row[name]),
    getSortValue: row => row[name] ?? 0,
  };
}

export function createCostColumns(
  total: OfferFigures,
): TableColumn<OfferFigures>[] {
  return [
    createCountColumn('Redemptions', 'redemptionCount', total),
    createAmountColumn('Credited', row => row.creditedCents, total),
    createCountColumn('Reversals', 'reversalCount', total),
    createAmountColumn('Reversed', row => row.reversedCents, total),
    createAmountColumn('Cost', row => row.costCents, total),
  ];
}
